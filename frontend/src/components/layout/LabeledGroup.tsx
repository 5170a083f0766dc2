import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { Column, Row } from './Stack';

interface Props {
  icon: IconName;
  label: string;
  children: ReactNode;
}

/** Rows inside a card, under a small heading. */
export function LabeledGroup({ icon, label, children }: Props): ReactElement {
  return (
    <Column role="group" aria-label={label} gap="xs">
      <Row gap="sm">
        <Icon name={icon} size={16} tone="accent" />
        <AppText variant="label" tone="accent">
          {label}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}
