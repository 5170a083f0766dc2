import { initialOf } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { Column } from '../../../components/layout/Flow';
import { Copy } from '../../../components/text/Copy';
import { Glyph } from '../../../components/text/Glyph';
import { corner, space, themedStyles } from '../../../theme';

export function ParentDisc({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column aria-hidden centered style={styles.disc}>
      {name ? (
        <Copy variant="strong" tone="onFill" allowFontScaling={false}>
          {initialOf(name)}
        </Copy>
      ) : (
        <Glyph name="person" size={16} tone="onFill" />
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: space.xxl,
    height: space.xxl,
    // Takes the room of the other rows' icons.
    marginHorizontal: -space.xs,
    borderRadius: corner.round,
    backgroundColor: palette.accentFill,
  },
}));
