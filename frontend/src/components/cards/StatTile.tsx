import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space } from '../../theme';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { Panel } from './Panel';

interface Props {
  icon: IconName;
  figure: string;
  label: string;
}

/** One number with its name. Several share a wrapping `Row`. */
export function StatTile({ icon, figure, label }: Props): ReactElement {
  return (
    <Panel
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      gap="none"
      centered
      style={styles.tile}
    >
      <Icon name={icon} tone="accent" />
      <AppText variant="title" centered>
        {figure}
      </AppText>
      <AppText variant="small" tone="muted" centered>
        {label}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 140,
    alignSelf: 'stretch',
    padding: space.md,
    borderRadius: radii.button,
  },
});
