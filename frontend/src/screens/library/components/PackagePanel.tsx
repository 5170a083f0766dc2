import type { AgeBand } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { Panel } from '../../../components/cards/Panel';
import { StarPill } from '../../../components/cards/StarPill';
import { Column, Row } from '../../../components/layout/Stack';
import { TaskPicture } from '../../../components/tasks/TaskPicture';
import { AppText } from '../../../components/text/AppText';
import { templatesOf, type TaskPackage } from '../../../content/library';
import { PackageHeading } from './PackageHeading';
import { PackageSheet } from './PackageSheet';

interface Props {
  pack: TaskPackage;
  ageGroup: AgeBand;
  childId?: string;
}

export function PackagePanel({ pack, ageGroup, childId }: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <Panel role="group" aria-label={pack.titleTr}>
      <PackageHeading pack={pack} ageGroup={ageGroup} />
      <Column gap="xs">
        {templatesOf(pack, ageGroup).map((template) => (
          <Row key={template.id} gap="sm">
            <TaskPicture task={template} size={32} />
            <Column grow>
              <AppText variant="small">{template.titleTr}</AppText>
            </Column>
            <StarPill points={template.defaultPoints} />
          </Row>
        ))}
      </Column>
      <PillButton
        size="compact"
        icon="add"
        label={t('library.addPackage')}
        about={pack.titleTr}
        onPress={() => setAsking(true)}
      />
      {isAsking && <PackageSheet pack={pack} childId={childId} onClose={() => setAsking(false)} />}
    </Panel>
  );
}
