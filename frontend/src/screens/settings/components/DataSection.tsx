import { LIMITS } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components/cards/Panel';
import { ErasureSheet } from '../../../components/feedback/ErasureSheet';
import { Section } from '../../../components/layout/Section';
import { useParents } from '../../../hooks/data';
import { useAction } from '../../../hooks/useAction';
import { downloadFamilyData } from '../../../services/dataExport';
import { useAccountStore } from '../../../store/accountStore';
import { ConsentRow } from './ConsentRow';
import { SettingRow } from './SettingRow';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const download = useAction(downloadFamilyData, { asToast: true });
  return (
    <Section title={t('settings.data.title')}>
      <Panel>
        <SettingRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          detail={t('settings.data.privacyDetail')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingRow
          icon={download.isBusy ? 'hourglass-outline' : 'download-outline'}
          title={t('settings.data.download')}
          detail={t(download.isBusy ? 'settings.data.downloading' : 'settings.data.downloadDetail')}
          onPress={download.run}
        />
        <SettingRow
          icon="arrow-undo-outline"
          title={t('settings.deleted.title')}
          detail={t('settings.deleted.detail', { days: LIMITS.purgeAfterDays })}
          onPress={() => navigation.navigate('DeletedChildren')}
        />
        <ConsentRow />
        <ErasureRow />
      </Panel>
    </Section>
  );
}

/** Shows once the family is known, since only then can the sheet say what will be erased. */
function ErasureRow(): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const parents = useParents();
  const ownId = useAccountStore(({ parent }) => parent?.userId);
  const role = parents.find(({ userId }) => userId === ownId)?.role;
  if (!role) return null;
  return (
    <>
      <SettingRow
        icon="trash-outline"
        isDestructive
        title={t('settings.erasure.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ErasureSheet
          standing={parents.length > 1 ? role : 'soleParent'}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
