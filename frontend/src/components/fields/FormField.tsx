import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Column, Row } from '../layout/Stack';
import { AppText } from '../text/AppText';

interface Props {
  label: string;
  hint?: string;
  problem?: string;
  children: ReactNode;
}

/** The problem stands above the field, where no keyboard can cover it. */
export function FormField({ label, hint, problem, children }: Props): ReactElement {
  useAnnouncement(problem);
  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        <AppText variant="label">{label}</AppText>
        {problem !== undefined && (
          <AppText role="alert" variant="label" tone="danger">
            {problem}
          </AppText>
        )}
      </Row>
      {children}
      {hint !== undefined && problem === undefined && (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
