import { fieldRules, type ChildIdentity, type RestDay } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/buttons/ActionButton';
import { ChildIcon } from '../../components/cards/ChildIcon';
import { ListRow } from '../../components/cards/ListRow';
import { Panel } from '../../components/cards/Panel';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { Spinner } from '../../components/feedback/Spinner';
import { Page } from '../../components/layout/Page';
import { PagedList } from '../../components/layout/PagedList';
import { Section } from '../../components/layout/Section';
import { Column } from '../../components/layout/Stack';
import { AppText } from '../../components/text/AppText';
import type { RouteProps } from '../../config/routes';
import { useAbsenceAround, useRestDays, useRoster, useToday } from '../../hooks/data';
import { useAction } from '../../hooks/useAction';
import { formatDayRange } from '../../locales/formatDays';
import { endRestDays, removeRestDays } from '../../services/restDays';
import { RestDayForm } from './components/RestDayForm';

export function RestDaysScreen({ route }: RouteProps<'RestDays'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const restDays = useRestDays();
  const children = useRoster();
  const listed = children
    .flatMap((child) =>
      restDays.filter(({ childId }) => childId === child.id).map((rest) => ({ rest, child })),
    )
    .sort((a, b) => b.rest.from.localeCompare(a.rest.from));
  // A saved range, or a child who comes or goes, brings a fresh form with fresh ids.
  const [savedCount, setSavedCount] = useState(0);
  const asked = fieldRules.day(route.params?.day ?? '');
  const askedDay = 'value' in asked && savedCount === 0 ? asked.value : null;
  // One day out of a week away would mend nothing.
  const { data: absence, failure } = useAbsenceAround(askedDay);
  const day = askedDay ?? today;
  const suggested = absence ?? { childIds: children.map(({ id }) => id), from: day, to: day };
  const isLoading = askedDay !== null && absence === undefined && !failure;

  if (children.length === 0) {
    return (
      <Page title={t('rest.title')}>
        <NoChildrenYet />
      </Page>
    );
  }

  return (
    <Page title={t('rest.title')}>
      <AppText tone="muted">{t('rest.intro')}</AppText>
      {isLoading ? (
        <Spinner />
      ) : (
        <RestDayForm
          key={[savedCount, children.length].join()}
          suggested={suggested}
          onSaved={() => setSavedCount(savedCount + 1)}
        />
      )}
      {listed.length > 0 && (
        <Section title={t('rest.listed')}>
          <Panel>
            <PagedList
              items={listed}
              renderItem={(item) => <RestDayRow key={item.rest.id} {...item} />}
            />
          </Panel>
        </Section>
      )}
    </Page>
  );
}

function RestDayRow({ rest, child }: { rest: RestDay; child: ChildIdentity }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const removal = useAction(() => removeRestDays(rest, today), { asToast: true });
  const ending = useAction(() => endRestDays(rest, today), { asToast: true });
  const days = formatDayRange(rest, 'numeric');
  const button = { size: 'compact', about: `${child.name}, ${days}` } as const;
  return (
    <Column gap="xs">
      <ListRow
        leading={<ChildIcon child={child} size={36} />}
        title={child.name}
        detail={days}
        trailing={
          <ActionButton {...button} variant="plain" label={t('rest.remove')} action={removal} />
        }
      />
      {rest.from <= today && today < rest.to && (
        <ActionButton {...button} variant="soft" label={t('rest.end')} action={ending} />
      )}
    </Column>
  );
}
