import { initialOf } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { Column } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { radii, space, themedStyles } from '../../../theme';

export function ParentDisc({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column aria-hidden centered style={styles.disc}>
      {name ? (
        <AppText variant="strong" tone="onFill" allowFontScaling={false}>
          {initialOf(name)}
        </AppText>
      ) : (
        <Icon name="person" size={16} tone="onFill" />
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
    borderRadius: radii.round,
    backgroundColor: palette.accentFill,
  },
}));
