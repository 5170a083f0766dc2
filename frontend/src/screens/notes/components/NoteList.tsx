import { formatDay, isUpcoming, upcomingNotesFirst, type Note } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { PictureTile } from '../../../components/cards/PictureTile';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import { Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { NoteAuthors } from '../../../components/text/NoteAuthors';
import { useNotes } from '../../../hooks/data';
import { useZoneClock } from '../../../hooks/useZoneClock';
import { serverNow } from '../../../services/clock';
import { sizes, PASTELS } from '../../../theme';

const PICTURES: Record<Note['type'], { emoji: string; color: string }> = {
  observation: { emoji: '🔎', color: PASTELS.yellow },
  appointment: { emoji: '🩺', color: PASTELS.sky },
  behaviour: { emoji: '💬', color: PASTELS.pink },
  unknown: { emoji: '📝', color: PASTELS.lavender },
};

export function NoteList({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = serverNow();
  const notes = upcomingNotesFirst(useNotes(childId), now);
  const { wallClockOf } = useZoneClock();

  function panelOf({ id, type, date, text, remind, authorIds }: Note): ReactElement {
    const { day, time } = wallClockOf(date);
    const title = t(`notes.types.${type}`);
    const when = `${formatDay(day, 'numeric')} · ${time}`;
    return (
      <Panel key={id} role="group" aria-label={`${title}, ${when}`} gap="sm">
        <ListRow
          leading={<PictureTile {...PICTURES[type]} size={sizes.touch} />}
          title={title}
          detail={when}
          trailing={
            <IconButton
              icon="create-outline"
              label={`${t('common.edit')}: ${title}, ${when}`}
              onPress={() => navigation.navigate('NoteEditor', { childId, noteId: id })}
            />
          }
        />
        <AppText selectable>{text}</AppText>
        <NoteAuthors authorIds={authorIds} />
        {remind && isUpcoming({ date }, now) && (
          <Row gap="xs">
            <Icon name="notifications" size={16} tone="accent" />
            <AppText variant="label" tone="accent">
              {t('notes.reminds')}
            </AppText>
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
      <PagedList items={notes} renderItem={panelOf} />
    </>
  );
}
