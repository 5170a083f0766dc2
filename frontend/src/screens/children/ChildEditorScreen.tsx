import { birthDateRule, fieldRules, LIMITS, normalizeText, type Child } from '@aile-panosu/core';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { removeChild, saveChild } from '../../api/children';
import { asEdit } from '../../api/edit';
import { DeleteButton } from '../../components/buttons/DeleteButton';
import { ChildIcon } from '../../components/cards/ChildIcon';
import { NotFoundPage } from '../../components/feedback/NotFoundPage';
import { ConsentField } from '../../components/fields/ConsentField';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { OtherVersion } from '../../components/fields/OtherVersion';
import { TextField } from '../../components/fields/TextField';
import { TILE_PICTURE_SIZE, TileField } from '../../components/fields/TileField';
import { EditorPage, whatIsGone, type Gone } from '../../components/layout/EditorPage';
import { NoteAuthors } from '../../components/text/NoteAuthors';
import type { RouteProps } from '../../config/routes';
import { useChildren, useToday } from '../../hooks/data';
import { useDraftIds } from '../../hooks/useDraftIds';
import { useEditor } from '../../hooks/useEditor';
import { useLastKnown } from '../../hooks/useLastKnown';
import { useNotesConsent } from '../../hooks/useNotesConsent';
import { useStoredValues } from '../../hooks/useStoredValues';
import { confirmChild } from '../../services/likelySlips';
import { CHILD_COLORS, CHILD_ICONS, radii } from '../../theme';
import { StyleSheet, View } from 'react-native';

const COLOR_NAMES = Object.keys(CHILD_COLORS) as (keyof typeof CHILD_COLORS)[];

export function ChildEditorScreen({ route }: RouteProps<'ChildEditor'>): ReactElement {
  const children = useChildren();
  const childId = route.params?.childId;
  const child = children.find(({ id }) => id === childId);
  const known = useLastKnown(child);
  if (childId && !known) return <NotFoundPage />;
  return <ChildForm child={known} siblings={children} gone={known && whatIsGone(child)} />;
}

/** A colour and an icon that no sibling has, while there is one. */
function freshLook(siblings: readonly Child[]): Pick<Child, 'color' | 'icon'> {
  const isFree = (look: string): boolean =>
    !siblings.some(({ color, icon }) => look === color || look === icon);
  return {
    color: Object.values(CHILD_COLORS).find(isFree) ?? CHILD_COLORS.lavender,
    icon: CHILD_ICONS.find(isFree) ?? CHILD_ICONS[0],
  };
}

function ChildForm({
  child,
  siblings,
  gone,
}: {
  child?: Child;
  gone: Gone;
  siblings: readonly Child[];
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const draftId = useDraftIds();
  const consent = useNotesConsent(child?.note);
  const { name, birthDate, color, icon, note } = child ?? {
    name: '',
    birthDate: '',
    note: '',
    ...freshLook(siblings),
  };

  const form = useEditor(
    { name, birthDate, color, icon, note, consents: false },
    async ({ consents, ...draft }) => {
      if (consents) await consent.give();
      await saveChild(
        child?.id ?? draftId(),
        asEdit({ ...draft, note: normalizeText(draft.note) }, child),
      );
    },
    (typed) => confirmChild(child?.id ?? draftId(), typed),
  );
  useStoredValues(form, child && { name, birthDate, color, icon, note });
  const { control } = form;
  const [chosenColor, typedNote] = useWatch({ control, name: ['color', 'note'] });

  const colors = COLOR_NAMES.map((colorName) => ({
    value: CHILD_COLORS[colorName],
    label: t(`childEditor.colors.${colorName}`),
    picture: <View style={[styles.swatch, { backgroundColor: CHILD_COLORS[colorName] }]} />,
  }));
  const icons = CHILD_ICONS.map((value) => ({
    value,
    label: t(`childEditor.icons.${value}`),
    picture: <ChildIcon child={{ color: chosenColor, icon: value }} size={TILE_PICTURE_SIZE} />,
  }));

  return (
    <EditorPage
      title={t(child ? 'childEditor.editTitle' : 'childEditor.newTitle')}
      editor={form}
      gone={gone}
    >
      <TextField
        control={control}
        name="name"
        label={t('childEditor.name')}
        rule={fieldRules.name}
        autoCapitalize="words"
        autoComplete="off"
      />
      <DateTimeField
        control={control}
        name="birthDate"
        mode="date"
        label={t('childEditor.birthDate')}
        hint={t('childEditor.birthDateHint')}
        latest={today}
        rule={birthDateRule(today)}
      />
      <TileField control={control} name="color" label={t('childEditor.color')} choices={colors} />
      <TileField control={control} name="icon" label={t('childEditor.icon')} choices={icons} />
      <TextField
        control={control}
        name="note"
        label={t('childEditor.note')}
        hint={t('childEditor.noteHint')}
        rule={fieldRules.optionalNote}
        multiline
      />
      {child && <NoteAuthors authorIds={child.noteAuthorIds} />}
      <OtherVersion control={control} name="note" stored={child?.note} />
      {consent.isNeededFor(typedNote) && <ConsentField control={control} name="consents" />}
      {child && !gone && (
        <DeleteButton
          label={t('childEditor.delete')}
          question={t('childEditor.deleteQuestion', { name })}
          consequence={t('childEditor.deleteConsequence', { days: LIMITS.purgeAfterDays })}
          onDelete={() =>
            removeChild(child.id, false).then(() => form.leave(StackActions.popToTop()))
          }
        />
      )}
    </EditorPage>
  );
}

const styles = StyleSheet.create({
  swatch: { width: TILE_PICTURE_SIZE, height: TILE_PICTURE_SIZE, borderRadius: radii.field + 1 },
});
