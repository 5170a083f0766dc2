import type { Child } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { PillButton } from '../../../components/buttons/PillButton';
import { ChildIcon } from '../../../components/cards/ChildIcon';
import { Column, Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { NoteAuthors } from '../../../components/text/NoteAuthors';

/** Kept low, so that a tapped day's tasks start on the same screen as the calendar. */
export function ChildSummary({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isNoteOpen, setNoteOpen] = useState(false);
  const link = { variant: 'soft', size: 'compact', about: child.name, grow: true } as const;
  return (
    <Column gap="xs">
      <Row gap="sm" wrap>
        <ChildIcon child={child} />
        <PillButton
          {...link}
          label={t('board.allTasks')}
          onPress={() => navigation.navigate('TaskList', { childId: child.id })}
        />
        <PillButton
          {...link}
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ChildEditor', { childId: child.id })}
        />
      </Row>
      {child.note !== '' && (
        <AppPressable
          aria-expanded={isNoteOpen}
          onPress={() => setNoteOpen(!isNoteOpen)}
          style={styles.note}
        >
          <AppText variant="small" tone="muted" numberOfLines={isNoteOpen ? undefined : 2}>
            {child.note}
          </AppText>
          <NoteAuthors authorIds={child.noteAuthorIds} />
        </AppPressable>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ note: { justifyContent: 'center' } });
