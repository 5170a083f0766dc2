import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmationStore } from '../../store/confirmationStore';
import { PillButton } from '../buttons/PillButton';
import { Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { Sheet } from './Sheet';

export function ConfirmationSheet(): ReactElement | null {
  const { t } = useTranslation();
  const question = useConfirmationStore((state) => state.question);
  if (!question) return null;
  const { title, body, confirmLabel, isDestructive, answer } = question;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      <AppText>{body}</AppText>
      <Row gap="sm" wrap>
        <PillButton grow variant="soft" label={t('common.cancel')} onPress={() => answer(false)} />
        <PillButton
          grow
          variant={isDestructive ? 'danger' : 'filled'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
      </Row>
    </Sheet>
  );
}
