import { jest } from '@jest/globals';
import axios from 'axios';
import { EventEmitter } from 'node:events';
import {
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';

/** What a phone's system holds and does, in place of the native modules. */
const mockDevice = {
  events: new EventEmitter().setMaxListeners(0),
  keychain: new Map(),
  fonts: new Set(),
  isConnected: true,
  sockets: [],
  notifications: new Map(),
  notificationPermission: { granted: false, canAskAgain: true },
  /** What the app answers when a reminder fires while it is open. */
  handleNotification: null,
  openChannel: jest.fn(async () => {}),
  openSystemPage: jest.fn(),
  /** The link with which the system started the app. */
  openingLink: null,
  shareSheet: jest.fn(),
  /** Answers for Android's date and time dialogs. */
  pickerDialog: jest.fn(),

  openLink: (url) => mockDevice.events.emit('url', { url }),
  bringToFront: () => mockDevice.events.emit('change', 'active'),
  reportNetwork: (isConnected) => mockDevice.events.emit('network', { type: 'wifi', isConnected }),
  setNetwork(isConnected) {
    mockDevice.isConnected = isConnected;
    mockDevice.reportNetwork(isConnected);
  },
  pressBack: () => DeviceEventEmitter.emit('hardwareBackPress'),
};
export { mockDevice as device };

function listen(event, listener) {
  mockDevice.events.on(event, listener);
  return { remove: () => mockDevice.events.off(event, listener) };
}

// The phone's clock agrees with the server's, whenever the tests run.
const realNow = Date.now;
Date.now = () => realNow() + Number(process.env.CLOCK_SHIFT_MS);

// Android 14.
if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

const SIZE = { width: 375, height: 740, scale: 3, fontScale: 1 };
Dimensions.set({ window: SIZE, screen: SIZE });

AppState.addEventListener.mockImplementation(listen);
Linking.addEventListener.mockImplementation(listen);
Linking.getInitialURL.mockImplementation(async () => mockDevice.openingLink);

Object.assign(NativeModules, {
  RNCDatePicker: { open: mockDevice.pickerDialog },
  RNCTimePicker: { open: mockDevice.pickerDialog },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  ShareModule: { share: async ({ message }) => mockDevice.shareSheet(message) },
  ActionSheetManager: {
    showShareActionSheetWithOptions({ message }, _onFailure, onSuccess) {
      mockDevice.shareSheet(message);
      onSuccess(true);
    },
  },
});

const sendCall = axios.getAdapter(axios.defaults.adapter);
axios.defaults.adapter = (call) =>
  mockDevice.isConnected ? sendCall(call) : Promise.reject(new Error('No network'));

globalThis.WebSocket = class extends require('ws') {
  constructor(url) {
    super(url);
    // A phone's socket throws nothing for an error that nobody listens to.
    mockDevice.sockets.push(this.on('error', () => {}));
    if (!mockDevice.isConnected) this.terminate();
  }
};

jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'GestureRoot' }));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  refresh() {},
  addEventListener: (listener) => mockDevice.events.on('network', listener),
}));

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = require('node:crypto');
  return { randomUUID, getRandomBytes: (length) => Uint8Array.from(randomBytes(length)) };
});

jest.mock('expo-application', () => ({ applicationId: 'app.ailepanosu' }));

jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({
  startActivity: mockDevice.openSystemPage,
}));

jest.mock('expo-font', () => ({
  loadAsync: async (fonts) => Object.keys(fonts).forEach((name) => mockDevice.fonts.add(name)),
  isLoaded: (name) => mockDevice.fonts.has(name),
}));

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setValueWithKeyAsync: async (text, key) => mockDevice.keychain.set(key, text),
  deleteValueWithKeyAsync: async (key) => mockDevice.keychain.delete(key),
}));

jest.mock('expo-notifications', () => ({
  ...require('expo-notifications/build/Notifications.types'),
  ...require('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: (handler) => Object.assign(mockDevice, handler),
  setNotificationChannelAsync: mockDevice.openChannel,
  dismissAllNotificationsAsync: async () => {},
  getPermissionsAsync: async () => mockDevice.notificationPermission,
  requestPermissionsAsync: async () => (mockDevice.notificationPermission = { granted: true }),
  getAllScheduledNotificationsAsync: async () => [...mockDevice.notifications.values()],
  cancelScheduledNotificationAsync: async (id) => mockDevice.notifications.delete(id),
  async scheduleNotificationAsync(request) {
    // The library's own check of a trigger.
    const { parseTrigger } = require('expo-notifications/build/scheduleNotificationAsync');
    const trigger = parseTrigger(request.trigger);
    mockDevice.notifications.set(request.identifier, { ...request, trigger });
  },
}));
