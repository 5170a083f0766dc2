import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { FullScreenMessage } from './FullScreenMessage';

const PICTURES = { gone: '👋', loading: '🌱', crash: '🧩' };

interface Props {
  cause: keyof typeof PICTURES;
  onOpenGate: () => void;
}

/** Stands in where the child's own page cannot show. It never says that a profile was deleted. */
export function AskFamilyPage({ cause, onOpenGate }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FullScreenMessage
      picture={PICTURES[cause]}
      title={t(`childMode.${cause}.title`)}
      sentence={t(`childMode.${cause}.body`)}
      answers={
        <PillButton
          size="child"
          variant="soft"
          icon="people"
          label={t('childMode.door')}
          onPress={onOpenGate}
        />
      }
    />
  );
}
