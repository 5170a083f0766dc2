import type { ChildIdentity } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoster } from '../../hooks/data';
import { ChildIcon } from '../cards/ChildIcon';
import { ChipRow } from './ChipRow';
import type { Choice } from './ChoiceChip';

export function childChoiceOf(child: ChildIdentity): Choice<string> {
  return { value: child.id, label: child.name, picture: <ChildIcon child={child} size={30} /> };
}

interface Props {
  childId: string;
  onChange: (childId: string) => void;
}

/** Picks one child. A family with one child needs no picker. */
export function ChildChips({ childId, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const children = useRoster();
  if (children.length < 2) return null;
  return (
    <ChipRow
      label={t('common.child')}
      choices={children.map(childChoiceOf)}
      value={childId}
      onChange={onChange}
    />
  );
}
