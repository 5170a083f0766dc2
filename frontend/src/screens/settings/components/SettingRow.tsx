import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from '../../../components/cards/ListRow';
import { Icon, type IconName } from '../../../components/text/Icon';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'leading'> {
  icon: IconName;
  isDestructive?: boolean;
}

export function SettingRow({ icon, isDestructive, ...row }: Props): ReactElement {
  const tone = isDestructive ? 'danger' : 'accent';
  return <ListRow {...row} leading={<Icon name={icon} size={24} tone={tone} />} />;
}
