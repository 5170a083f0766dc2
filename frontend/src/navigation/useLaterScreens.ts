import { useLaterScreensStore, type LaterScreens } from './laterScreensStore';
import { PendingScreen } from './PendingScreen';

type ScreenOf = <Name extends keyof LaterScreens>(
  name: Name,
) => LaterScreens[Name] | typeof PendingScreen;

/** Gives a later screen by its name, or its stand-in until it is loaded. */
export function useLaterScreens(): ScreenOf {
  const screens = useLaterScreensStore((state) => state.screens);
  return (name) => screens?.[name] ?? PendingScreen;
}
