import { AGE_GROUPS, ageBandOn, type AgeBand, type ChildIdentity } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { TASK_PACKAGES } from '../../../content/library';
import { useRoster, useToday } from '../../../hooks/data';
import { PackagePanel } from './PackagePanel';

/** The chips choose only which lists are shown. A child always gets the one for their own age. */
export function PackageList({ child }: { child?: ChildIdentity }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [firstChild] = useRoster();
  const birthDate = (child ?? firstChild)?.birthDate;
  const [chosen, choose] = useState<AgeBand>();
  const ageGroup = chosen ?? (birthDate ? ageBandOn(birthDate, today) : '6-8');
  return (
    <>
      <ChipRow
        label={t('library.ageGroup')}
        choices={AGE_GROUPS.map((value) => ({ value, label: t(`library.ages.${value}`) }))}
        value={ageGroup}
        onChange={choose}
      />
      {TASK_PACKAGES.map((pack) => (
        <PackagePanel key={pack.id} pack={pack} ageGroup={ageGroup} childId={child?.id} />
      ))}
    </>
  );
}
