import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { PageFrame } from '../../../components/layout/PageFrame';
import { Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { useRoster } from '../../../hooks/data';
import { enterChildMode, leaveChildMode } from '../../../services/childMode';
import { ALL_CHILDREN, useChildModeStore } from '../../../store/childModeStore';
import { sizes } from '../../../theme';
import { PinCheck } from '../../pin/components/PinCheck';
import { useBackButton } from '../useBackButton';
import { ChildPicker } from './ChildPicker';

/** The PIN, and behind it the Board or another child's turn. */
export function ParentGate({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isShared = useChildModeStore(({ childId }) => childId === ALL_CHILDREN);
  // Children who share the phone change turns by themselves.
  const hasChoice = useRoster().length > 1 && !isShared;
  const [isOpen, setOpen] = useState(false);
  const pass = hasChoice ? () => setOpen(true) : leaveChildMode;
  useBackButton(onClose);

  function handTo(childId: string): void {
    enterChildMode(childId);
    onClose();
  }

  const header = (
    <Row>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        size={sizes.childTouch}
        onPress={onClose}
      />
      <AppText variant="heading" level={1}>
        {t('childMode.title')}
      </AppText>
    </Row>
  );
  const toBoard = (
    <PillButton icon="home" label={t('childMode.toBoard')} onPress={leaveChildMode} />
  );
  return (
    <PageFrame header={header} footer={isOpen && toBoard}>
      {isOpen ? <ChildPicker onPick={handTo} /> : <PinCheck onRight={pass} onReset={pass} />}
    </PageFrame>
  );
}
