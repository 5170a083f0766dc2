import { ageBandOn, type ChildIdentity } from '@aile-panosu/core';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/buttons/SegmentedControl';
import { Page } from '../../components/layout/Page';
import type { RouteProps, TabRoutes } from '../../config/routes';
import { useRoster, useToday } from '../../hooks/data';
import { PackageList } from './components/PackageList';
import { NO_FILTER, TemplateBrowser } from './components/TemplateBrowser';

const TABS = ['templates', 'packages'] as const;

/** The open tab lives in the route, so the Board can send a parent to either at any time. */
export function LibraryScreen({ route }: RouteProps<'Library'>): ReactElement {
  const child = useRoster().find(({ id }) => id === route.params?.childId);
  return <Library key={child?.id} child={child} showsPackages={route.params?.tab === 'packages'} />;
}

interface Props {
  /** Opened for a child, the library starts at that child's age. */
  child?: ChildIdentity;
  showsPackages: boolean;
}

function Library({ child, showsPackages }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Library'>>();
  const today = useToday();
  // Kept above both tabs, so that a search survives a look at the packages.
  const [filter, setFilter] = useState(
    child ? { ...NO_FILTER, ageGroup: ageBandOn(child.birthDate, today) } : NO_FILTER,
  );
  const tabs = (
    <SegmentedControl<(typeof TABS)[number]>
      label={t('library.sections')}
      choices={TABS.map((value) => ({ value, label: t(`library.${value}`) }))}
      value={showsPackages ? 'packages' : 'templates'}
      onChange={(tab) => navigation.setParams({ tab })}
    />
  );

  return (
    <Page
      title={t('tabs.Library')}
      subtitle={child && t('library.forChild', { name: child.name })}
      controls={tabs}
      scrolls={showsPackages}
    >
      {showsPackages ? (
        <PackageList child={child} />
      ) : (
        <TemplateBrowser childId={child?.id} filter={filter} onFilter={setFilter} />
      )}
    </Page>
  );
}
