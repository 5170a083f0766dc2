import { useNavigationState } from '@react-navigation/native';
import { Activity, useState, type ReactElement } from 'react';

interface Props {
  routeKey: string;
  children: ReactElement;
}

/**
 * Until a tab is first opened, React draws it in idle moments and runs none of its effects. So it
 * makes no call, and costs a tick nothing.
 */
export function PreparedTab({ routeKey, children }: Props): ReactElement {
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const [wasOpened, setOpened] = useState(isChosen);
  if (isChosen && !wasOpened) setOpened(true);
  return <Activity mode={wasOpened ? 'visible' : 'hidden'}>{children}</Activity>;
}
