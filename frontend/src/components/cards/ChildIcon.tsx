import type { Child } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { corner, extent, knownChildIcon } from '../../theme';
import { Column } from '../layout/Flow';
import { Glyph } from '../text/Glyph';

interface Props {
  child: Pick<Child, 'color' | 'icon'>;
  size?: number;
}

export function ChildIcon({ child, size = extent.picture }: Props): ReactElement {
  const disc = {
    width: size,
    height: size,
    borderRadius: corner.round,
    backgroundColor: child.color,
  };
  return (
    <Column centered style={disc}>
      <Glyph name={knownChildIcon(child.icon)} size={size * 0.54} tone="onPastel" />
    </Column>
  );
}
