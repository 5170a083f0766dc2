import type { ReactElement, ReactNode } from 'react';
import { Copy } from '../text/Copy';
import { Column, Row } from './Flow';

interface Props {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <Column grow>
          <Copy variant="heading" level={2}>
            {title}
          </Copy>
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}
