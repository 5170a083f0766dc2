import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useToastStore } from '../../store/toastStore';
import { Row } from '../layout/Stack';

/** For the buttons at a page's top right, which a toast then leaves uncovered. */
export function ClearOfToasts({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    useToastStore.setState({ clearance: width });
    return () => useToastStore.setState({ clearance: 0 });
  }, [isFocused, width]);

  return (
    <Row gap="sm" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {children}
    </Row>
  );
}
