import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../text/AppText';
import { Column, Row } from './Stack';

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
          <AppText variant="heading" level={2}>
            {title}
          </AppText>
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}
