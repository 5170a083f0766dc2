import { ageBandOn, type ChildIdentity } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import type { TaskPackage } from '../../../content/library';
import { useTasksById, useToday } from '../../../hooks/data';
import { planPackage } from '../../../services/packages';

interface Props {
  pack: TaskPackage;
  child: ChildIdentity;
}

/** How many tasks a package would add for one child, and what the child has of it already. */
export function PackagePreview({ pack, child }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const places = planPackage(pack, child, useTasksById(), today);
  const present = places.flatMap((place) => place.present?.title ?? []);
  const n = places.length - present.length;
  const ages = t(`library.ages.${ageBandOn(child.birthDate, today)}`);
  return (
    <Column role="group" aria-label={child.name} gap="none">
      <AppText variant="label">
        {t(n > 0 ? 'library.newFor' : 'library.nothingNewFor', { name: child.name, ages, n })}
      </AppText>
      {n > 0 && present.length > 0 && (
        <AppText variant="small" tone="growth">
          {t('library.alreadyAdded', { list: present.join(', ') })}
        </AppText>
      )}
    </Column>
  );
}
