import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { space } from '../../theme';

interface Props extends Omit<ScrollViewProps, 'onScroll'> {
  ref?: Ref<ScrollView>;
}

type Reveal = (view: View | null) => void;

const RevealContext = createContext<Reveal>(() => {});

/** Scrolls no further than it takes to show a view. Of one that is too tall, it shows the top. */
export const useReveal = (): Reveal => useContext(RevealContext);

/** A scroll view whose content can ask to be shown, through `useReveal`. */
export function RevealingScrollView({ ref, ...props }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current);
  const offset = useRef(0);

  const reveal = useCallback<Reveal>((view) => {
    // A phone cuts a scroll short at the end of what it has drawn so far.
    requestAnimationFrame(() => {
      const frame = scroller.current?.getNativeScrollRef();
      frame?.measure((_x, _y, _width, frameHeight) =>
        // This place does not depend on how far the frame is scrolled.
        view?.measureLayout(frame, (_left, top, _viewWidth, height) => {
          const showsEnd = Math.max(offset.current, top + height + space.xl - frameHeight);
          const y = Math.max(0, Math.min(showsEnd, top - space.xl));
          scroller.current?.scrollTo({ y, animated: !useReducedMotion.getState() });
        }),
      );
    });
  }, []);

  return (
    <RevealContext value={reveal}>
      <ScrollView
        {...props}
        ref={scroller}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      />
    </RevealContext>
  );
}
