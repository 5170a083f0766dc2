import { expect } from '@jest/globals';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { translate } from '../../../src/locales/i18n';
import { signIn, signOut } from '../../../src/services/account';
import { initApp } from '../../../src/services/lifecycle';
import { trySync } from '../../../src/services/sync/changes';
import { dropInvitation } from '../../../src/store/invitationStore';
import { hideToast } from '../../../src/store/toastStore';
import { device } from './device';
import { phoneFaultsIn } from './phoneFaults';

export { device };

/** Every step ends here, so whatever a test passes through is checked. */
function checked(found) {
  expect(phoneFaultsIn(screen.toJSON())).toEqual([]);
  expect(screen.queryByText(translate('crash.title'))).not.toBeOnTheScreen();
  return found;
}

export const seeText = (text) => screen.findAllByText(text).then(checked);

export const see = (role, name, state = {}) =>
  screen.findByRole(role, { name, ...state }).then(checked);

/** Does something to the phone, and lets the app answer. */
export async function happen(event) {
  await act(async () => void event());
  checked();
}

export async function tap(name, role = 'button') {
  // A sheet covers all else.
  const [front = screen.root] = screen.UNSAFE_queryAllByType('Modal');
  const target = await within(front).findByRole(role, { name, disabled: false });
  await happen(() => fireEvent.press(target));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await happen(() => fireEvent.changeText(field, text));
}

/** The native stack of iOS reports a swipe from the edge, also one that it was told to cancel. */
function swipeBack() {
  const { props } = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  const report = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
  report({ nativeEvent: { dismissCount: 1 } });
}

export const goBack = () => happen(Platform.OS === 'android' ? device.pressBack : swipeBack);

export function launch() {
  // Loading it starts the app, so a test sets up the phone first.
  const { App } = require('../../../App');
  // Compiled now, and not while a step waits for a screen.
  require('../../../src/navigation/laterScreens');
  render(<App />);
}

/** The app as this parent finds it on opening. */
export async function launchAs({ credentials }, firstTitle = 'Pano') {
  await initApp();
  await signOut();
  dropInvitation();
  hideToast();
  await signIn(credentials.email, credentials.password);
  await trySync();
  launch();
  await see('heading', firstTitle);
}
