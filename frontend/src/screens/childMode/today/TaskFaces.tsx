import type { TaskEntry } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { PictureTile } from '../../../components/cards/PictureTile';
import { StarPill } from '../../../components/cards/StarPill';
import { Column, Row } from '../../../components/layout/Flow';
import { TaskPicture } from '../../../components/tasks/TaskPicture';
import { Copy } from '../../../components/text/Copy';
import { Glyph } from '../../../components/text/Glyph';
import { pictureOf } from '../../../content/pictures';
import { AREA_COLORS, corner, extent, PASTELS, space, tintOf, usePalette } from '../../../theme';
import { PopIn } from '../drawings/PopIn';
import { SmilingStar } from '../drawings/StarFlower';
import type { Reader } from '../reader';

const LOOKS = {
  open: { ground: undefined, icon: 'thumbs-up', ink: 'onPastel' },
  claimed: { ground: 'waitingSoft', icon: 'hourglass', ink: 'waiting' },
  done: { ground: 'growthSoft', icon: 'checkmark-circle', ink: 'growth' },
} as const;

interface Props extends Reader {
  entry: TaskEntry;
  state: keyof typeof LOOKS;
}

// Both faces keep their size in every state, so that a tap moves nothing.

export function SoberRow({ child, entry: { task, instance }, state }: Props): ReactElement {
  const { t } = useTranslation();
  const { ground, icon, ink } = LOOKS[state];
  const isOpen = state === 'open';
  const sign = (
    <Row
      gap="xs"
      centered
      style={[styles.sign, styles.rowSign, isOpen && { borderWidth: 2, borderColor: child.color }]}
    >
      {!isOpen && <Glyph name={icon} size={18} tone={ink} />}
      <Copy
        variant="label"
        tone={isOpen ? 'text' : ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`childMode.task.${state}`)}
      </Copy>
    </Row>
  );
  return (
    <Panel ground={ground} style={styles.row}>
      <ListRow
        leading={
          isOpen ? (
            <TaskPicture task={task} />
          ) : (
            <PictureTile emoji={pictureOf(task)} size={extent.touch} color={null} />
          )
        }
        title={task.title}
        detail={t('common.points', { points: instance.points })}
        trailing={sign}
      />
    </Panel>
  );
}

export function PictureCard({
  child,
  band,
  entry: { task, instance },
  state,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { shadow } = usePalette();
  const { ground, icon, ink } = LOOKS[state];
  const isOpen = state === 'open';
  const readsNumbers = band !== '3-5';
  const pastel = { open: AREA_COLORS[task.area], claimed: PASTELS.sky, done: PASTELS.green }[state];
  const raised = { backgroundColor: child.color, boxShadow: `inset 0 -4px 0 ${shadow}` };
  return (
    <Panel ground={ground} gap="sm" style={styles.tile}>
      <Column centered style={[styles.window, { backgroundColor: tintOf(pastel, 0.36) }]}>
        <View style={styles.picture}>
          <PictureTile emoji={pictureOf(task)} size={readsNumbers ? 104 : 128} color={null} />
        </View>
      </Column>
      <View style={styles.title}>
        <Copy variant="strong" centered>
          {task.title}
        </Copy>
      </View>
      <Row gap="xs" centered style={[styles.sign, isOpen && raised]}>
        <Glyph name={icon} size={24} tone={ink} />
        <Copy variant="strong" tone={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t(`childMode.task.${state}`)}
        </Copy>
      </Row>
      <PopIn key={state} style={styles.sticker}>
        {isOpen && readsNumbers && <StarPill points={instance.points} />}
        {state === 'claimed' && <PictureTile emoji="⏳" size={extent.button} color={null} />}
        {state === 'done' && <SmilingStar size={extent.field} />}
      </PopIn>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md, borderRadius: corner.chip },
  tile: { flexGrow: 1, padding: space.sm },
  window: { borderRadius: corner.card - space.sm },
  picture: { marginVertical: -space.sm },
  title: { flexGrow: 1, justifyContent: 'center' },
  sign: { minHeight: extent.touch, borderRadius: corner.round },
  rowSign: { width: 96 },
  sticker: { position: 'absolute', top: 2, right: 2 },
});
