import { weekdayOf } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { childChoiceOf } from '../../../components/buttons/ChildChips';
import { PillButton } from '../../../components/buttons/PillButton';
import { Callout } from '../../../components/feedback/Callout';
import { Sheet } from '../../../components/feedback/Sheet';
import { MultiSelectField } from '../../../components/fields/MultiSelectField';
import { Column } from '../../../components/layout/Stack';
import type { TaskPackage } from '../../../content/library';
import { useRoster, useToday } from '../../../hooks/data';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { addPackage, type PackageOutcome } from '../../../services/packages';
import { PackageHeading } from './PackageHeading';
import { PackagePreview } from './PackagePreview';

interface Props {
  pack: TaskPackage;
  /** The child whom the Board sent along. */
  childId?: string;
  onClose: () => void;
}

export function PackageSheet({ pack, childId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useRoster();
  const [outcomes, setOutcomes] = useState<PackageOutcome[]>([]);
  const atFirst = children.filter(({ id }) => id === childId || children.length === 1);
  const { control, submit } = useSubmitForm(
    { childIds: atFirst.map(({ id }) => id) },
    async ({ childIds }) => setOutcomes(await addPackage(pack, childIds)),
  );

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
    <Sheet title={t('library.addPackage')} onClose={onClose}>
      <PackageHeading pack={pack} />
      {outcomes.length > 0 ? (
        <>
          <OutcomeNotes pack={pack} outcomes={outcomes} />
          <PillButton label={t('library.toBoard')} onPress={openBoard} />
        </>
      ) : (
        <>
          {children.map((child) => (
            <PackagePreview key={child.id} pack={pack} child={child} />
          ))}
          <MultiSelectField
            control={control}
            name="childIds"
            label={t('taskEditor.who')}
            choices={children.map(childChoiceOf)}
          />
          <ActionButton label={t('common.add')} action={submit} />
        </>
      )}
    </Sheet>
  );
}

interface NotesProps {
  pack: TaskPackage;
  outcomes: PackageOutcome[];
}

function OutcomeNotes({ pack, outcomes }: NotesProps): ReactElement {
  const { t } = useTranslation();
  const runsToday = pack.weekdays.includes(weekdayOf(useToday()));
  const noteOn = ({ child: { name }, added, kept, paused }: PackageOutcome): string =>
    [
      t(added > 0 ? 'library.added' : 'library.allThere', { name, n: added }),
      added > 0 && kept > 0 && t('library.someThere', { n: kept }),
      paused > 0 && t('library.paused', { n: paused }),
    ]
      .filter(Boolean)
      .join(' ');
  const startsLater = !runsToday && outcomes.some(({ added }) => added > 0);
  const notes = [...outcomes.map(noteOn), ...(startsLater ? [t('library.notToday')] : [])];
  return (
    <Column role="alert">
      <Callout tone="praise" text={notes.join('\n')} />
    </Column>
  );
}
