import type { ReactElement } from 'react';
import { Column, Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  earlierLabel: string;
  laterLabel: string;
  /** The present period: there is no stepping into the future. */
  isLatest: boolean;
  onStep: (step: -1 | 1) => void;
}

export function PeriodStepper({
  title,
  earlierLabel,
  laterLabel,
  isLatest,
  onStep,
}: Props): ReactElement {
  return (
    <Row gap="sm">
      <IconButton icon="chevron-back" label={earlierLabel} onPress={() => onStep(-1)} />
      <Column grow aria-live="polite">
        <AppText variant="strong" centered>
          {title}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={laterLabel}
        disabled={isLatest}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
