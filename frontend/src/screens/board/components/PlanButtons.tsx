import type { ChildIdentity } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { Row } from '../../../components/layout/Stack';

interface Props {
  child: ChildIdentity;
  hasTasks: boolean;
}

export const PlanButtons = memo(function PlanButtons({ child, hasTasks }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const forChild = { childId: child.id };
  const link = { size: 'compact', about: child.name, grow: true } as const;
  return (
    <Row gap="sm" wrap>
      <PillButton
        {...link}
        variant="soft"
        icon="add"
        label={t('board.addTask')}
        onPress={() => navigation.navigate('TaskEditor', forChild)}
      />
      {hasTasks ? (
        <PillButton
          {...link}
          variant="soft"
          label={t('board.allTasks')}
          onPress={() => navigation.navigate('TaskList', forChild)}
        />
      ) : (
        <PillButton
          {...link}
          label={t('board.packages')}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Library',
              params: { ...forChild, tab: 'packages' },
            })
          }
        />
      )}
    </Row>
  );
});
