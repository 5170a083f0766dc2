import type { Child } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/feedback/Callout';

export function DoneSoFar({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const tasks = child.doneCount;
  return <Callout tone="praise" text={tasks > 0 ? t('childMode.doneSoFar', { tasks }) : null} />;
}
