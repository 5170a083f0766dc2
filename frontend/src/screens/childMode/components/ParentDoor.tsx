import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { RoundButton } from '../../../components/buttons/RoundButton';
import { Row } from '../../../components/layout/Flow';
import { PageFrame } from '../../../components/layout/PageFrame';
import { Copy } from '../../../components/text/Copy';
import { useRoster } from '../../../hooks/data';
import { enterChildMode, leaveChildMode } from '../../../services/childMode';
import { extent } from '../../../theme';
import { PinCheck } from '../../pin/components/PinCheck';
import { useBackButton } from '../useBackButton';
import { WhoseTurn } from './WhoseTurn';

/** The PIN, and behind it the Board or another child's turn. */
export function ParentDoor({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasChoice = useRoster().length > 1;
  const [isOpen, setOpen] = useState(false);
  const pass = hasChoice ? () => setOpen(true) : leaveChildMode;
  useBackButton(onClose);

  function handTo(childId: string): void {
    enterChildMode(childId);
    onClose();
  }

  const header = (
    <Row>
      <RoundButton
        icon="arrow-back"
        label={t('common.back')}
        size={extent.childTouch}
        onPress={onClose}
      />
      <Copy variant="heading" level={1}>
        {t('childMode.title')}
      </Copy>
    </Row>
  );
  const toBoard = (
    <PillButton icon="home" label={t('childMode.toBoard')} onPress={leaveChildMode} />
  );
  return (
    <PageFrame header={header} footer={isOpen && toBoard}>
      {isOpen ? <WhoseTurn onPick={handTo} /> : <PinCheck onRight={pass} onReset={pass} />}
    </PageFrame>
  );
}
