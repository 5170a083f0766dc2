import { weekdayOf } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { childChoiceOf } from '../../../components/buttons/ChildChips';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { PillButton } from '../../../components/buttons/PillButton';
import { Callout } from '../../../components/feedback/Callout';
import { Sheet } from '../../../components/feedback/Sheet';
import { Column } from '../../../components/layout/Stack';
import type { TaskPackage } from '../../../content/library';
import { useRoster, useToday } from '../../../hooks/data';
import { useAction } from '../../../hooks/useAction';
import { addPackage, type PackageOutcome } from '../../../services/packages';
import { PackageHeading } from './PackageHeading';

interface Props {
  pack: TaskPackage;
  /** The child whom the Board sent along. */
  childId?: string;
  onClose: () => void;
}

/** Stays open once a package is added, so that a sibling is two taps away. */
export function PackageSheet({ pack, childId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useRoster();
  const [chosenId, choose] = useState(childId);
  const child = children.find(({ id }) => id === chosenId || children.length === 1);
  const [outcome, setOutcome] = useState<PackageOutcome>();
  const add = useAction(async () => setOutcome(child && (await addPackage(pack, child.id))));

  function chooseChild(id?: string): void {
    if (add.isBusy) return;
    choose(id);
    setOutcome(undefined);
  }

  function openBoard(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Board' });
  }

  function addFirstChild(): void {
    onClose();
    navigation.navigate('ChildEditor');
  }

  if (children.length === 0) {
    return (
      <Sheet title={t('taskEditor.who')} onClose={onClose}>
        <PillButton icon="add" label={t('noChildren.add')} onPress={addFirstChild} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('taskEditor.who')} onClose={onClose}>
      <PackageHeading pack={pack} />
      <ChipRow
        wrap
        label={t('common.child')}
        choices={children.map(childChoiceOf)}
        value={child?.id}
        onChange={chooseChild}
      />
      {child && outcome ? (
        <>
          <OutcomeNote pack={pack} name={child.name} {...outcome} />
          <PillButton label={t('library.toBoard')} onPress={openBoard} />
        </>
      ) : (
        <ActionButton label={t('common.add')} disabled={!child} action={add} />
      )}
    </Sheet>
  );
}

interface NoteProps extends PackageOutcome {
  pack: TaskPackage;
  name: string;
}

function OutcomeNote({ pack, name, added, kept, paused }: NoteProps): ReactElement {
  const { t } = useTranslation();
  const runsToday = pack.weekdays.includes(weekdayOf(useToday()));
  const lines = [
    t(added > 0 ? 'library.added' : 'library.allThere', { name, n: added }),
    added > 0 && kept > 0 && t('library.someThere', { n: kept }),
    added > 0 && !runsToday && t('library.notToday'),
    paused > 0 && t('library.paused', { n: paused }),
  ];
  return (
    <Column role="alert">
      <Callout tone="praise" text={lines.filter(Boolean).join(' ')} />
    </Column>
  );
}
