import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Column, Row } from '../layout/Flow';
import { Copy } from '../text/Copy';

interface Props {
  label: string;
  hint?: string;
  problem?: string;
  children: ReactNode;
}

/** The problem stands above the field, where no keyboard can cover it. */
export function FieldFrame({ label, hint, problem, children }: Props): ReactElement {
  useAnnouncement(problem);
  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        <Copy variant="label">{label}</Copy>
        {problem !== undefined && (
          <Copy role="alert" variant="label" tone="danger">
            {problem}
          </Copy>
        )}
      </Row>
      {children}
      {hint !== undefined && problem === undefined && (
        <Copy variant="small" tone="muted">
          {hint}
        </Copy>
      )}
    </Column>
  );
}
