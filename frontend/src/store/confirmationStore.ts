import { create } from 'zustand';

interface Confirmation {
  title: string;
  body: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface OpenConfirmation extends Confirmation {
  answer: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ question: OpenConfirmation | null }>(() => ({
  question: null,
}));

export function dismissConfirmation(): void {
  useConfirmationStore.getState().question?.answer(false);
}

/** Our own dialog, since `Alert.alert` does nothing on the web. */
export function askToConfirm(question: Confirmation): Promise<boolean> {
  dismissConfirmation();
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      useConfirmationStore.setState({ question: null });
      resolve(isConfirmed);
    };
    useConfirmationStore.setState({ question: { ...question, answer } });
  });
}
