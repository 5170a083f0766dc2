import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { StarPill } from '../../../components/cards/StarPill';
import { TaskPicture } from '../../../components/tasks/TaskPicture';
import type { TaskTemplate } from '../../../content/library';
import { radii, space } from '../../../theme';

interface Props {
  template: TaskTemplate;
  childId?: string;
}

export const TemplateRow = memo(function TemplateRow({ template, childId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ages = template.ageGroups.map((band) => t(`library.ages.${band}`)).join(', ');
  const params = { templateId: template.id, ...(childId && { childId }) };
  return (
    <AppPressable onPress={() => navigation.navigate('TaskEditor', params)} style={styles.row}>
      <Panel style={styles.panel}>
        <ListRow
          leading={<TaskPicture task={template} />}
          title={template.titleTr}
          detail={`${t(`area.${template.area}`)}\n${t('common.age', { age: ages })}`}
          trailing={<StarPill points={template.defaultPoints} />}
        />
      </Panel>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: { marginTop: space.sm },
  panel: { padding: space.md, paddingVertical: space.sm, borderRadius: radii.chip },
});
