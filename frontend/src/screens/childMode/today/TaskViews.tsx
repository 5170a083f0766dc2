import type { TaskEntry } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { PictureTile } from '../../../components/cards/PictureTile';
import { StarPill } from '../../../components/cards/StarPill';
import { Column, Row } from '../../../components/layout/Stack';
import { TaskPicture } from '../../../components/tasks/TaskPicture';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { pictureOf } from '../../../content/pictures';
import { AREA_COLORS, radii, sizes, PASTELS, space, tintOf, usePalette } from '../../../theme';
import type { ChildViewProps } from '../childView';
import { PopIn } from '../drawings/PopIn';
import { SmilingStar } from '../drawings/StarFlower';

const VARIANTS = {
  open: { background: undefined, icon: 'thumbs-up', foreground: 'onPastel' },
  claimed: { background: 'waitingSoft', icon: 'hourglass', foreground: 'waiting' },
  done: { background: 'growthSoft', icon: 'checkmark-circle', foreground: 'growth' },
} as const;

interface Props extends ChildViewProps {
  entry: TaskEntry;
  state: keyof typeof VARIANTS;
}

// Both faces keep their size in every state, so that a tap moves nothing.

export function TeenTaskRow({ child, entry: { task, instance }, state }: Props): ReactElement {
  const { t } = useTranslation();
  const { background, icon, foreground } = VARIANTS[state];
  const isOpen = state === 'open';
  const sign = (
    <Row
      gap="xs"
      centered
      style={[styles.sign, styles.rowSign, isOpen && { borderWidth: 2, borderColor: child.color }]}
    >
      {!isOpen && <Icon name={icon} size={18} tone={foreground} />}
      <AppText
        variant="label"
        tone={isOpen ? 'text' : foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`childMode.task.${state}`)}
      </AppText>
    </Row>
  );
  return (
    <Panel background={background} style={styles.row}>
      <ListRow
        leading={
          isOpen ? (
            <TaskPicture task={task} />
          ) : (
            <PictureTile emoji={pictureOf(task)} size={sizes.touch} color={null} />
          )
        }
        title={task.title}
        detail={t('common.points', { points: instance.points })}
        trailing={sign}
      />
    </Panel>
  );
}

export function TaskTile({ child, band, entry: { task, instance }, state }: Props): ReactElement {
  const { t } = useTranslation();
  const { shadow } = usePalette();
  const { background, icon, foreground } = VARIANTS[state];
  const isOpen = state === 'open';
  const readsNumbers = band !== '3-5';
  const pastel = { open: AREA_COLORS[task.area], claimed: PASTELS.sky, done: PASTELS.green }[state];
  const raised = { backgroundColor: child.color, boxShadow: `inset 0 -4px 0 ${shadow}` };
  return (
    <Panel background={background} gap="sm" style={styles.tile}>
      <Column centered style={[styles.window, { backgroundColor: tintOf(pastel, 0.36) }]}>
        <View style={styles.picture}>
          <PictureTile emoji={pictureOf(task)} size={readsNumbers ? 104 : 128} color={null} />
        </View>
      </Column>
      <View style={styles.title}>
        <AppText variant="strong" centered>
          {task.title}
        </AppText>
      </View>
      <Row gap="xs" centered style={[styles.sign, isOpen && raised]}>
        <Icon name={icon} size={24} tone={foreground} />
        <AppText variant="strong" tone={foreground} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t(`childMode.task.${state}`)}
        </AppText>
      </Row>
      <PopIn key={state} style={styles.sticker}>
        {isOpen && readsNumbers && <StarPill points={instance.points} />}
        {state === 'claimed' && <PictureTile emoji="⏳" size={sizes.button} color={null} />}
        {state === 'done' && <SmilingStar size={sizes.field} />}
      </PopIn>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md, borderRadius: radii.chip },
  tile: { flexGrow: 1, padding: space.sm },
  window: { borderRadius: radii.card - space.sm },
  picture: { marginVertical: -space.sm },
  title: { flexGrow: 1, justifyContent: 'center' },
  sign: { minHeight: sizes.touch, borderRadius: radii.round },
  rowSign: { width: 96 },
  sticker: { position: 'absolute', top: 2, right: 2 },
});
