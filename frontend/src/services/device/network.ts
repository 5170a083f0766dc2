import NetInfo from '@react-native-community/netinfo';
import { watchForeground } from './foreground';

/** Tells when the phone loses its network, finds one, or moves to another. */
export function watchNetwork(onChange: (hasNetwork: boolean) => void): void {
  // By default the library pings a host of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let known: string | undefined;
  NetInfo.addEventListener(({ type, isConnected }) => {
    const hasNetwork = isConnected !== false;
    const network: string = hasNetwork ? type : 'none';
    const isNews = known === undefined ? !hasNetwork : network !== known;
    known = network;
    if (isNews) onChange(hasNetwork);
  });
  // iOS reports no change that happened while the app was in the background.
  watchForeground((isInFront) => {
    if (isInFront) void NetInfo.refresh();
  });
}
