import type { ComponentProps, ReactElement } from 'react';
import type { Action } from '../../hooks/useAction';
import { Callout } from '../feedback/Callout';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { PillButton } from './PillButton';

interface Props extends Omit<ComponentProps<typeof PillButton>, 'onPress' | 'isBusy'> {
  action: Action<[]>;
}

/** A button that waits for the server, with the failure just above it. */
export function ActionButton({ action, ...button }: Props): ReactElement {
  useAnnouncement(action.failure);
  return (
    <>
      <Callout tone="problem" text={action.failure} />
      <PillButton {...button} isBusy={action.isBusy} onPress={action.run} />
    </>
  );
}
