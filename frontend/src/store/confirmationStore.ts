import { create } from 'zustand';

interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface OpenQuestion extends Question {
  answer: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ question: OpenQuestion | null }>(() => ({
  question: null,
}));

export function withdrawQuestion(): void {
  useConfirmationStore.getState().question?.answer(false);
}

/** Our own dialog, since `Alert.alert` does nothing on the web. */
export function askToConfirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      useConfirmationStore.setState({ question: null });
      resolve(isConfirmed);
    };
    useConfirmationStore.setState({ question: { ...question, answer } });
  });
}
