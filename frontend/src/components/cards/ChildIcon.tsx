import type { Child } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { radii, sizes, knownChildIcon } from '../../theme';
import { Column } from '../layout/Stack';
import { Icon } from '../text/Icon';

interface Props {
  child: Pick<Child, 'color' | 'icon'>;
  size?: number;
}

export function ChildIcon({ child, size = sizes.picture }: Props): ReactElement {
  const disc = {
    width: size,
    height: size,
    borderRadius: radii.round,
    backgroundColor: child.color,
  };
  return (
    <Column centered style={disc}>
      <Icon name={knownChildIcon(child.icon)} size={size * 0.54} tone="onPastel" />
    </Column>
  );
}
