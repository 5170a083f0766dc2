import { findExistingTask } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { StarPill } from '../../../components/cards/StarPill';
import { Row } from '../../../components/layout/Stack';
import { TaskPicture } from '../../../components/tasks/TaskPicture';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import type { TaskTemplate } from '../../../content/library';
import { withLikeTasks } from '../../../content/likeTasks';
import { useRoster, useTasksById } from '../../../hooks/data';
import { formatWeekdays } from '../../../locales/formatWeekdays';
import { radii, space } from '../../../theme';

interface Props {
  template: TaskTemplate;
  childId?: string;
}

export const TemplateRow = memo(function TemplateRow({ template, childId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ages = template.ageGroups.map((band) => t(`library.ages.${band}`)).join(', ');
  const days = template.once ? t('repeat.once') : formatWeekdays(template.defaultWeekdays);
  const tasks = [...useTasksById().values()];
  const wanted = withLikeTasks(template, template.defaultSlot);
  const owners = useRoster()
    .filter(({ id }) => id === (childId ?? id) && findExistingTask(wanted, id, tasks))
    .map(({ name }) => name);
  const params = { templateId: template.id, ...(childId && { childId }) };
  return (
    <AppPressable onPress={() => navigation.navigate('TaskEditor', params)} style={styles.row}>
      <Panel gap="xs" style={styles.panel}>
        <ListRow
          leading={<TaskPicture task={template} />}
          title={template.titleTr}
          detail={`${t(`area.${template.area}`)} · ${days}\n${t('common.age', { age: ages })}`}
          trailing={<StarPill points={template.defaultPoints} />}
        />
        {owners.length > 0 && (
          <Row gap="xs">
            <Icon name="checkmark-circle" size={16} tone="growth" />
            <AppText variant="small" tone="growth">
              {t('library.alreadyAdded', { list: owners.join(', ') })}
            </AppText>
          </Row>
        )}
      </Panel>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: { marginTop: space.sm },
  panel: { padding: space.md, paddingVertical: space.sm, borderRadius: radii.chip },
});
