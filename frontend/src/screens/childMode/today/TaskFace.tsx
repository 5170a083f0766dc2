import type { TaskEntry } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { StarPill } from '../../../components/cards/StarPill';
import { Column, Row } from '../../../components/layout/Flow';
import { TaskPicture } from '../../../components/tasks/TaskPicture';
import { Copy } from '../../../components/text/Copy';
import { Glyph } from '../../../components/text/Glyph';
import { corner, extent, space, usePalette } from '../../../theme';
import { PopIn } from '../drawings/PopIn';
import { SmilingStar } from '../drawings/StarFlower';
import { isSober, type Reader } from '../reader';

const LOOKS = {
  open: { ground: undefined, icon: 'thumbs-up', ink: 'onPastel' },
  claimed: { ground: 'waitingSoft', icon: 'hourglass', ink: 'waiting' },
  done: { ground: 'growthSoft', icon: 'checkmark-circle', ink: 'growth' },
} as const;

interface Props extends Reader {
  entry: TaskEntry;
  state: keyof typeof LOOKS;
}

/** A task as a picture tile, or as a row for a teenager. Its size is the same in every state. */
export function TaskFace({ child, band, entry: { task, instance }, state }: Props): ReactElement {
  const { t } = useTranslation();
  const { shadow } = usePalette();
  const { ground, icon, ink } = LOOKS[state];
  const isRow = isSober(band);
  const isOpen = state === 'open';
  const raised = { backgroundColor: child.color, boxShadow: `inset 0 -4px 0 ${shadow}` };

  const sign = (
    <Row
      gap="xs"
      centered
      style={[styles.sign, isRow ? styles.rowSign : styles.tileSign, isOpen && raised]}
    >
      {!(isRow && isOpen) && <Glyph name={icon} size={isRow ? 18 : 26} tone={ink} />}
      <Copy
        variant={isRow ? 'label' : 'strong'}
        tone={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`childMode.task.${state}`)}
      </Copy>
    </Row>
  );

  if (isRow) {
    return (
      <Panel ground={ground} style={styles.row}>
        <ListRow
          leading={<TaskPicture task={task} />}
          title={task.title}
          detail={t('common.points', { points: instance.points })}
          trailing={sign}
        />
      </Panel>
    );
  }

  const readsNumbers = band !== '3-5';
  return (
    <Panel ground={ground} gap="sm" style={styles.tile}>
      <TaskPicture task={task} size={readsNumbers ? 80 : 108} />
      <Column centered style={styles.title}>
        <Copy variant="strong" centered style={styles.words}>
          {task.title}
        </Copy>
      </Column>
      {sign}
      {state === 'done' ? (
        <PopIn style={styles.corner}>
          <SmilingStar size={extent.touch} />
        </PopIn>
      ) : (
        <View style={styles.corner}>{readsNumbers && <StarPill points={instance.points} />}</View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md, borderRadius: corner.chip },
  tile: { flexGrow: 1, alignItems: 'center', padding: space.sm + 2 },
  title: { flexGrow: 1, alignSelf: 'stretch' },
  words: { maxWidth: '100%' },
  sign: { minHeight: extent.touch, borderRadius: corner.round },
  rowSign: { width: 96 },
  tileSign: { alignSelf: 'stretch' },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
});
