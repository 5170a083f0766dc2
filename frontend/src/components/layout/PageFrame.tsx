import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { sizes, space, themedStyles } from '../../theme';
import { RevealingScrollView } from './RevealingScrollView';

export interface PageFrameProps {
  /** Stays above what scrolls. */
  header?: ReactNode;
  /** Stays below what scrolls, and above the keyboard. */
  footer?: ReactNode;
  /** False where the content is a list that scrolls by itself. */
  scrolls?: boolean;
  /** Lets the page grow to several columns on a wide screen. */
  isFullWidth?: boolean;
  /** A tab bar below already keeps clear of the home bar. */
  isAboveTabs?: boolean;
  /** Changes when the page shows something else, which then starts from its top. */
  showing?: number;
  children: ReactNode;
}

const UPPER_EDGES: Edge[] = ['top', 'left', 'right'];

/** The ground of every screen: safe area, keyboard, scrolling and a readable width. */
export function PageFrame({
  header,
  footer,
  scrolls = true,
  isFullWidth,
  isAboveTabs,
  showing,
  children,
}: PageFrameProps): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const shown = useRef(showing);
  useLayoutEffect(() => {
    if (showing !== shown.current) scroller.current?.scrollTo({ y: 0, animated: false });
    shown.current = showing;
  }, [showing]);

  const measure = [styles.measure, isFullWidth && styles.spread];
  return (
    <SafeAreaView role="main" edges={isAboveTabs ? UPPER_EDGES : undefined} style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={[measure, styles.header]}>{header}</View>}
        {scrolls ? (
          <RevealingScrollView
            ref={scroller}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[measure, styles.content]}
          >
            {children}
          </RevealingScrollView>
        ) : (
          <View style={[measure, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footerEdge}>
            <View style={[styles.measure, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  measure: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  spread: { maxWidth: sizes.spread },
  header: { paddingTop: space.md, paddingBottom: space.sm, gap: space.sm },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
  footerEdge: { borderTopWidth: sizes.line, borderColor: palette.border },
  footer: { paddingVertical: space.md, gap: space.sm },
}));
