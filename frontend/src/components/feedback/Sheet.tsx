import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useUpdateHold } from '../../hooks/useUpdateHold';
import { radii, sizes, space, themedStyles } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { RevealingScrollView } from '../layout/RevealingScrollView';
import { Section } from '../layout/Section';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A dialog, open for as long as it is rendered. It covers toasts, so it shows its own failures,
 * and iOS presents only one at a time, so it asks for no further confirmation.
 */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isWide = useIsWide();
  const animation = useReducedMotion() ? 'none' : 'fade';
  const closeButton = <IconButton icon="close" label={t('common.close')} onPress={onClose} />;

  useUpdateHold(true);

  // The sheet moves only for a keyboard that opens after it.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  // The browser's back button can leave a tab, which stays mounted with its sheet.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={animation}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          isWide && styles.centered,
          { paddingLeft: left + space.sm, paddingRight: right + space.sm },
        ]}
      >
        <View
          style={[styles.sheet, { marginTop: top + space.sm, marginBottom: bottom + space.sm }]}
        >
          <RevealingScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Section title={title} action={closeButton}>
              <View style={styles.body}>{children}</View>
            </Section>
          </RevealingScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  centered: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheet,
    borderRadius: radii.card,
    backgroundColor: palette.page,
  },
  content: { padding: space.lg + space.xs },
  body: { gap: space.md },
}));
