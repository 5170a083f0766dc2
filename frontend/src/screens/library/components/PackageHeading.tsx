import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/cards/ListRow';
import { PictureTile } from '../../../components/cards/PictureTile';
import type { TaskPackage } from '../../../content/library';
import { formatWeekdays } from '../../../locales/formatWeekdays';

export function PackageHeading({ pack }: { pack: TaskPackage }): ReactElement {
  const { t } = useTranslation();
  const size = t('library.tasks', { n: pack.templateIds.length });
  return (
    <ListRow
      leading={<PictureTile emoji={pack.icon} />}
      title={pack.titleTr}
      detail={`${size} · ${formatWeekdays(pack.weekdays)}`}
    />
  );
}
