import { AGE_GROUPS, AREAS } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { IconButton } from '../../../components/buttons/IconButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { AppTextInput } from '../../../components/fields/AppTextInput';
import { Column, Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { findTemplates, type TaskTemplate, type TemplateFilter } from '../../../content/library';
import { keepSearchedTitle } from '../../../store/searchedTitleStore';
import { radii, space } from '../../../theme';
import { TemplateRow } from './TemplateRow';

interface Props {
  childId?: string;
  filter: TemplateFilter;
  onFilter: (filter: TemplateFilter) => void;
}

export const NO_FILTER: TemplateFilter = { query: '', ageGroup: null, area: null };

export function TemplateBrowser({ childId, filter, onFilter }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useRef<FlatList<TaskTemplate>>(null);
  const templates = useMemo(() => findTemplates(filter), [filter]);

  function refine(change: Partial<TemplateFilter>): void {
    onFilter({ ...filter, ...change });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function writeOwn(): void {
    keepSearchedTitle(filter.query);
    navigation.navigate('TaskEditor', { from: 'search', ...(childId && { childId }) });
  }

  const chips = (
    <Column gap="sm">
      <ChipRow
        label={t('library.ageGroup')}
        choices={[
          { value: null, label: t('library.everyAge') },
          ...AGE_GROUPS.map((value) => ({ value, label: t(`library.ages.${value}`) })),
        ]}
        value={filter.ageGroup}
        onChange={(ageGroup) => refine({ ageGroup })}
      />
      <ChipRow
        label={t('taskEditor.area')}
        choices={[
          { value: null, label: t('library.everyArea') },
          ...AREAS.map((value) => ({ value, label: t(`area.${value}`) })),
        ]}
        value={filter.area}
        onChange={(area) => refine({ area })}
      />
      <Row gap="sm" wrap style={styles.count}>
        <AppText variant="small" tone="muted" aria-live="polite">
          {t('library.tasks', { n: templates.length })}
        </AppText>
        {templates.length > 0 && (
          <PillButton
            variant="plain"
            size="compact"
            icon="create-outline"
            label={t('library.writeOwn')}
            onPress={writeOwn}
          />
        )}
      </Row>
    </Column>
  );
  const nothingFound = (
    <EmptyState emoji="🔎" title={t('library.notFound')} body={t('library.notFoundBody')}>
      <PillButton variant="soft" label={t('library.writeOwn')} onPress={writeOwn} />
      <PillButton variant="plain" label={t('library.showAll')} onPress={() => refine(NO_FILTER)} />
    </EmptyState>
  );

  return (
    <Column gap="sm" grow>
      <Row gap="sm">
        <AppTextInput
          label={t('library.search')}
          placeholder={t('library.searchExample')}
          value={filter.query}
          onChangeText={(query) => refine({ query })}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.search}
        />
        {filter.query !== '' && (
          <IconButton
            icon="close"
            label={t('library.clearSearch')}
            onPress={() => refine({ query: '' })}
          />
        )}
      </Row>
      <FlatList
        ref={list}
        data={templates}
        renderItem={({ item }) => <TemplateRow template={item} childId={childId} />}
        ListHeaderComponent={chips}
        ListEmptyComponent={nothingFound}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={styles.toPageEdges}
        contentContainerStyle={styles.rows}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { borderRadius: radii.chip, paddingHorizontal: space.lg },
  count: { justifyContent: 'space-between' },
  toPageEdges: { marginHorizontal: -space.lg },
  rows: { paddingHorizontal: space.lg, paddingBottom: space.xxl },
});
