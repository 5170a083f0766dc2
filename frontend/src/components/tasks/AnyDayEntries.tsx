import type { ChildIdentity, Day } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRangeEntries } from '../../hooks/data';
import { LoadError } from '../feedback/LoadError';
import { Spinner } from '../feedback/Spinner';
import { DayEntries } from './DayEntries';
import { SetAsideButton } from './SetAsideButton';

/** The day list for any day so far. One that is older than the cache is read from the server. */
export function AnyDayEntries({ child, day }: { child: ChildIdentity; day: Day }): ReactElement {
  const { t } = useTranslation();
  const { entries, isLoading, failure, retry } = useRangeEntries(child.id, { from: day, to: day });
  if (failure) return <LoadError failure={failure} retry={retry} />;
  if (isLoading) return <Spinner />;
  return (
    <>
      <DayEntries child={child} day={day} entries={entries} emptyText={t('days.blank')} />
      {entries.length > 0 && <SetAsideButton name={child.name} entries={entries} day={day} />}
    </>
  );
}
