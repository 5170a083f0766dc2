import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { Spinner } from '../../components/feedback/Spinner';
import { Page } from '../../components/layout/Page';
import { useRoster } from '../../hooks/data';
import { enterChildMode } from '../../services/childMode';
import { ALL_CHILDREN } from '../../store/childModeStore';
import { NewPin } from '../pin/components/NewPin';
import { useHasPin } from '../pin/components/PinCheck';
import { ChildPicker } from './components/ChildPicker';

/** Asks only for what is not known yet: which child, and a PIN to come back with. */
export function ChildModeEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const children = useRoster();
  const hasPin = useHasPin();
  const [pickedId, pick] = useState<string>();
  const child = children.find(({ id }) => children.length === 1 || id === pickedId);
  const childId = child?.id ?? (pickedId === ALL_CHILDREN ? pickedId : undefined);

  useEffect(() => {
    if (childId && hasPin) enterChildMode(childId);
  }, [childId, hasPin]);

  function step(): ReactElement {
    if (children.length === 0) return <NoChildrenYet />;
    if (!childId) return <ChildPicker onPick={pick} />;
    return hasPin ? <Spinner /> : <NewPin />;
  }

  return <Page title={t('childMode.title')}>{step()}</Page>;
}
