import type { Child } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { radii, sizes, knownChildIcon } from '../../theme';
import { Column } from '../layout/Stack';
import { Icon, type IconName } from '../text/Icon';

interface DiscProps {
  icon: IconName;
  color: string;
  size: number;
}

export function IconDisc({ icon, color, size }: DiscProps): ReactElement {
  const disc = { width: size, height: size, borderRadius: radii.round, backgroundColor: color };
  return (
    <Column centered style={disc}>
      <Icon name={icon} size={size * 0.54} tone="onPastel" />
    </Column>
  );
}

interface Props {
  child: Pick<Child, 'color' | 'icon'>;
  size?: number;
}

export function ChildIcon({ child, size = sizes.picture }: Props): ReactElement {
  return <IconDisc icon={knownChildIcon(child.icon)} color={child.color} size={size} />;
}
