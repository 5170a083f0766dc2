import type { AgeBand } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/cards/ListRow';
import { PictureTile } from '../../../components/cards/PictureTile';
import type { TaskPackage } from '../../../content/library';
import { formatWeekdays } from '../../../locales/formatWeekdays';

interface Props {
  pack: TaskPackage;
  /** Whose list stands under the heading. */
  ageGroup?: AgeBand;
}

export function PackageHeading({ pack, ageGroup }: Props): ReactElement {
  const { t } = useTranslation();
  const ages = ageGroup && t('common.age', { age: t(`library.ages.${ageGroup}`) });
  return (
    <ListRow
      leading={<PictureTile emoji={pack.icon} />}
      title={pack.titleTr}
      detail={[ages, formatWeekdays(pack.weekdays)].filter(Boolean).join(' · ')}
    />
  );
}
