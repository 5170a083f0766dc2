import { showDay, type Note, type NoteType } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { RoundButton } from '../../../components/buttons/RoundButton';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { PictureTile } from '../../../components/cards/PictureTile';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Row } from '../../../components/layout/Flow';
import { LongList } from '../../../components/layout/LongList';
import { Copy } from '../../../components/text/Copy';
import { Glyph } from '../../../components/text/Glyph';
import { useNotes } from '../../../hooks/data';
import { useZoneClock } from '../../../hooks/useZoneClock';
import { extent, PASTELS } from '../../../theme';

const PICTURES: Record<NoteType, { emoji: string; color: string }> = {
  observation: { emoji: '🔎', color: PASTELS.yellow },
  appointment: { emoji: '🩺', color: PASTELS.sky },
  behaviour: { emoji: '💬', color: PASTELS.pink },
};

export function NoteList({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notes = useNotes(childId);
  const { wallClockOf } = useZoneClock();

  function panelOf({ id, type, date, text, remind }: Note): ReactElement {
    const { day, time } = wallClockOf(date);
    const title = t(`notes.types.${type}`);
    const when = `${showDay(day, 'numeric')} · ${time}`;
    return (
      <Panel key={id} role="group" aria-label={`${title}, ${when}`} gap="sm">
        <ListRow
          leading={<PictureTile {...PICTURES[type]} size={extent.touch} />}
          title={title}
          detail={when}
          trailing={
            <RoundButton
              icon="create-outline"
              label={`${t('common.edit')}: ${title}, ${when}`}
              onPress={() => navigation.navigate('NoteEditor', { childId, noteId: id })}
            />
          }
        />
        <Copy selectable>{text}</Copy>
        {remind && (
          <Row gap="xs">
            <Glyph name="notifications" size={16} tone="accent" />
            <Copy variant="label" tone="accent">
              {t('notes.reminds')}
            </Copy>
          </Row>
        )}
      </Panel>
    );
  }

  return (
    <>
      {notes.length === 0 && (
        <EmptyState emoji="📝" title={t('notes.empty')} body={t('notes.emptyBody')} />
      )}
      <PillButton
        size="compact"
        icon="add"
        label={t('notes.add')}
        onPress={() => navigation.navigate('NoteEditor', { childId })}
      />
      <LongList items={notes} renderItem={panelOf} />
    </>
  );
}
