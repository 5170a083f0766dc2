import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/buttons/SegmentedControl';
import { Page } from '../../components/layout/Page';
import type { RouteProps, TabRoutes } from '../../config/routes';
import { TASK_PACKAGES } from '../../content/library';
import { useChild } from '../../hooks/data';
import { PackagePanel } from './components/PackagePanel';
import { TemplateBrowser } from './components/TemplateBrowser';

const TABS = ['templates', 'packages'] as const;

/** The open tab lives in the route, so the Board can send a parent to either at any time. */
export function LibraryScreen({ route }: RouteProps<'Library'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Library'>>();
  const child = useChild(route.params?.childId);
  const showsPackages = route.params?.tab === 'packages';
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
        TASK_PACKAGES.map((pack) => <PackagePanel key={pack.id} pack={pack} childId={child?.id} />)
      ) : (
        <TemplateBrowser key={child?.id} child={child} />
      )}
    </Page>
  );
}
