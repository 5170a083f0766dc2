import { parseInviteCode, type Family } from '@aile-panosu/core';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { SegmentedControl } from '../../../components/buttons/SegmentedControl';
import { Panel } from '../../../components/cards/Panel';
import { CodeField } from '../../../components/fields/CodeField';
import { FamilyNameField, OwnNameField } from '../../../components/fields/FamilyFields';
import { useActionOfTab } from '../../../hooks/useActionOfTab';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { createFamilyAndShowCode, joinWithTypedCode } from '../../../services/familySetup';
import { useInvitation } from '../../../store/invitationStore';

/** One form for both ways, so that switching between them keeps what was typed. */
export function SetupForm({ onCreated }: { onCreated: (family: Family) => void }): ReactElement {
  const { t } = useTranslation();
  const invited = useInvitation().code;
  const { control, setValue, ...form } = useSubmitForm(
    { isJoining: invited !== null, name: '', code: invited ?? '', displayName: '' },
    ({ isJoining, name, code, displayName }) =>
      isJoining
        ? joinWithTypedCode(code, displayName)
        : createFamilyAndShowCode(name, displayName).then(onCreated),
  );
  const isJoining = useWatch({ control, name: 'isJoining' });
  const submit = useActionOfTab(isJoining, form.submit);
  const ways = [
    { value: false, label: t('setup.foundTab') },
    { value: true, label: t('setup.joinTab') },
  ];

  // On a phone, a link can arrive while the form is open.
  useEffect(() => {
    if (invited === null) return;
    setValue('isJoining', true);
    setValue('code', invited, { shouldValidate: true });
  }, [invited, setValue]);

  return (
    <Panel gap="lg">
      <SegmentedControl
        label={t('setup.way')}
        choices={ways}
        value={isJoining}
        onChange={(chosen) => setValue('isJoining', chosen)}
      />
      {isJoining ? (
        <CodeField
          control={control}
          name="code"
          label={t('setup.code.label')}
          hint={t('setup.code.hint')}
          placeholder={t('setup.code.pattern')}
          rule={(typed) => (parseInviteCode(typed) ? null : t('setup.code.misshapen'))}
        />
      ) : (
        <FamilyNameField control={control} name="name" />
      )}
      <OwnNameField
        control={control}
        name="displayName"
        onSubmitEditing={() => void submit.run()}
      />
      <ActionButton label={t(isJoining ? 'setup.join' : 'setup.found')} action={submit} />
    </Panel>
  );
}
