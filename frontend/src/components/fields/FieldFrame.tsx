import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Column } from '../layout/Flow';
import { Copy } from '../text/Copy';

interface Props {
  label: string;
  hint?: string;
  problem?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, problem, children }: Props): ReactElement {
  useAnnouncement(problem);
  return (
    <Column gap="sm">
      <Copy variant="label">{label}</Copy>
      {children}
      {problem !== undefined && (
        <Copy role="alert" variant="label" tone="danger">
          {problem}
        </Copy>
      )}
      {hint !== undefined && problem === undefined && (
        <Copy variant="small" tone="muted">
          {hint}
        </Copy>
      )}
    </Column>
  );
}
