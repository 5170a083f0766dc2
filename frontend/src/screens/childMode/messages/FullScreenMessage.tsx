import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { PictureTile } from '../../../components/cards/PictureTile';
import { PageFrame } from '../../../components/layout/PageFrame';
import { Column } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { PASTELS, space } from '../../../theme';
import { Halo } from '../drawings/Halo';

interface Props {
  /** A drawing, or an emoji. */
  picture: ReactElement | string;
  color?: string;
  isFestive?: boolean;
  title: string;
  sentence: string;
  answers: ReactNode;
  children?: ReactNode;
}

/** One thing on the whole screen: a picture in a halo, a large title and a sentence. */
export function FullScreenMessage({
  picture,
  color = PASTELS.yellow,
  isFestive = false,
  title,
  sentence,
  answers,
  children,
}: Props): ReactElement {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title} ${sentence}`),
    [title, sentence],
  );
  return (
    <PageFrame footer={answers}>
      <Column centered style={styles.stage}>
        <Halo color={color} isFestive={isFestive}>
          {typeof picture === 'string' ? (
            <PictureTile emoji={picture} size={160} color={null} />
          ) : (
            picture
          )}
        </Halo>
        <AppText variant="display" level={1} maxFontSizeMultiplier={1.3} centered>
          {title}
        </AppText>
        <AppText role="status" variant="heading" tone="muted" centered style={styles.sentence}>
          {sentence}
        </AppText>
        {children}
      </Column>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, marginBottom: -space.xl },
  sentence: { maxWidth: '100%' },
});
