import {
  fieldRules,
  isUpcoming,
  NOTE_TYPES,
  UNKNOWN,
  type Child,
  type Note,
  type NoteDraft,
} from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { restoreUnknownValues } from '../../api/decode';
import { asEdit } from '../../api/edit';
import { removeNote, saveNote } from '../../api/notes';
import { DeleteButton } from '../../components/buttons/DeleteButton';
import { Panel } from '../../components/cards/Panel';
import { NotFoundPage } from '../../components/feedback/NotFoundPage';
import { ConsentField } from '../../components/fields/ConsentField';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { OtherVersion } from '../../components/fields/OtherVersion';
import { ReminderToggle } from '../../components/fields/ReminderToggle';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { EditorPage, whatIsGone, type Gone } from '../../components/layout/EditorPage';
import type { RouteProps } from '../../config/routes';
import { useChild, useNotes } from '../../hooks/data';
import { useDraftIds } from '../../hooks/useDraftIds';
import { useEditor } from '../../hooks/useEditor';
import { useLastKnown } from '../../hooks/useLastKnown';
import { useNotesConsent } from '../../hooks/useNotesConsent';
import { useStoredValues } from '../../hooks/useStoredValues';
import { useZoneClock } from '../../hooks/useZoneClock';
import { serverNow } from '../../services/clock';
import { confirmNoteDay } from '../../services/likelySlips';

export function NoteEditorScreen({ route }: RouteProps<'NoteEditor'>): ReactElement {
  const { childId, noteId } = route.params;
  const child = useChild(childId);
  const note = useNotes(childId).find(({ id }) => id === noteId);
  const [knownChild, knownNote] = [useLastKnown(child), useLastKnown(note)];
  if (!knownChild || (noteId && !knownNote)) return <NotFoundPage />;
  return <NoteForm child={knownChild} note={note} gone={whatIsGone(child, noteId, note)} />;
}

function NoteForm({ child, note, gone }: { child: Child; note?: Note; gone: Gone }): ReactElement {
  const { t } = useTranslation();
  const draftId = useDraftIds();
  const consent = useNotesConsent(note?.text);
  const { wallClockOf, instantOf } = useZoneClock();
  const values = {
    type: note?.type ?? 'observation',
    text: note?.text ?? '',
    remind: note?.remind ?? false,
    consents: false,
    ...wallClockOf(note?.date ?? serverNow()),
  };

  const draftOf = (typed: typeof values): NoteDraft => ({
    childId: child.id,
    type: typed.type,
    text: typed.text,
    date: instantOf(typed),
    remind: typed.remind && (typed.type === 'appointment' || typed.type === UNKNOWN),
  });

  async function save(typed: typeof values): Promise<void> {
    if (typed.consents) await consent.give();
    const edit = asEdit(draftOf(typed), note && draftOf(values));
    await saveNote(note?.id ?? draftId(), restoreUnknownValues(edit, note));
  }

  const form = useEditor(values, save, (typed) => confirmNoteDay(typed, note && values.day));
  useStoredValues(form, note && values);
  const { control, leave } = form;
  const [type, text, day, time] = useWatch({ control, name: ['type', 'text', 'day', 'time'] });
  const isFilledIn = 'value' in fieldRules.day(day) && 'value' in fieldRules.time(time);
  const hasPassed = isFilledIn && !isUpcoming({ date: instantOf({ day, time }) }, serverNow());

  return (
    <EditorPage
      title={t(note ? 'notes.editTitle' : 'notes.newTitle')}
      subtitle={child.name}
      editor={form}
      gone={gone}
    >
      <SelectField
        control={control}
        name="type"
        label={t('notes.type')}
        choices={NOTE_TYPES.map((value) => ({ value, label: t(`notes.types.${value}`) }))}
      />
      <TextField
        control={control}
        name="text"
        label={t('notes.text')}
        placeholder={type === UNKNOWN ? undefined : t(`notes.examples.${type}`)}
        hint={t('childEditor.noteHint')}
        rule={fieldRules.note}
        multiline
      />
      <OtherVersion control={control} name="text" stored={note?.text} />
      {consent.isNeededFor(text) && <ConsentField control={control} name="consents" />}
      <DateTimeField
        control={control}
        name="day"
        mode="date"
        label={t('notes.day')}
        rule={fieldRules.day}
      />
      <DateTimeField
        control={control}
        name="time"
        mode="time"
        label={t('notes.time')}
        rule={fieldRules.time}
      />
      {type === 'appointment' && (
        <Panel>
          <ReminderToggle
            control={control}
            name="remind"
            hint={t('notes.remindHint')}
            obstacle={hasPassed ? t('notes.tooLateToRemind') : undefined}
          />
        </Panel>
      )}
      {note && (
        <DeleteButton
          label={t('notes.delete')}
          question={t('notes.deleteQuestion')}
          consequence={t('notes.deleteConsequence')}
          onDelete={() => removeNote(note.id).then(() => leave())}
        />
      )}
    </EditorPage>
  );
}
