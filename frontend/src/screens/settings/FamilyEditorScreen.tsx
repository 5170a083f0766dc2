import type { Family } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { asEdit } from '../../api/edit';
import { NotFoundPage } from '../../components/feedback/NotFoundPage';
import { FamilyNameField, OwnNameField } from '../../components/fields/FamilyFields';
import { EditorPage } from '../../components/layout/EditorPage';
import { useFamily } from '../../hooks/data';
import { useEditor } from '../../hooks/useEditor';
import { useStoredValues } from '../../hooks/useStoredValues';
import { updateOwnParent } from '../../services/account';
import { confirmZoneChange, saveFamily } from '../../services/family';
import { useAccountStore } from '../../store/accountStore';
import { TimeZoneField } from './components/TimeZoneField';

export function FamilyEditorScreen(): ReactElement {
  const family = useFamily();
  return family ? <FamilyForm family={family} /> : <NotFoundPage />;
}

function FamilyForm({ family }: { family: Family }): ReactElement {
  const { t } = useTranslation();
  const ownName = useAccountStore(({ parent }) => parent?.displayName ?? '');
  const values = { name: family.name, timeZone: family.timeZone, displayName: ownName };
  const form = useEditor(
    values,
    async ({ displayName, ...draft }) => {
      await saveFamily(asEdit(draft, family));
      if (displayName !== ownName) await updateOwnParent({ displayName });
    },
    ({ timeZone }) => timeZone === family.timeZone || confirmZoneChange(timeZone),
  );
  useStoredValues(form, values);
  const { control } = form;
  return (
    <EditorPage title={t('settings.family.edit')} editor={form}>
      <FamilyNameField control={control} name="name" />
      <OwnNameField control={control} name="displayName" />
      <TimeZoneField control={control} name="timeZone" familyZone={family.timeZone} />
    </EditorPage>
  );
}
