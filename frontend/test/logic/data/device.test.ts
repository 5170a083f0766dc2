import NetInfo from '@react-native-community/netinfo';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { shareJsonFile } from '../../../src/services/device/jsonFile';
import { watchNetwork } from '../../../src/services/device/network';
import { deviceNotifier } from '../../../src/services/reminders/deviceNotifier';

// Stand-ins that follow the packages' types. They show our side of each call, not the phone's.
const { requests, files } = vi.hoisted(() => ({ requests: new Map(), files: new Map() }));

vi.mock('react-native', () => ({
  Platform: { OS: 'android' },
  AppState: { addEventListener() {} },
}));
vi.mock('@react-native-community/netinfo', () => ({
  default: { configure: vi.fn(), addEventListener: vi.fn() },
}));
vi.mock('expo-application', () => ({}));
vi.mock('expo-intent-launcher', () => ({}));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: class {
    exists = files.size > 0;
    create() {}
    delete = () => files.clear();
  },
  File: class {
    constructor(_folder, name) {
      this.uri = name;
    }
    create() {}
    write = (text) => files.set(this.uri, text);
  },
}));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
  setNotificationHandler() {},
  setNotificationChannelAsync: vi.fn(async () => {}),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  scheduleNotificationAsync: async (request) => requests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => requests.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...requests.values()],
}));

afterEach(() => {
  Platform.OS = 'android';
  vi.useRealTimers();
  vi.clearAllMocks();
});

describe("the device's notifier", () => {
  test("schedules by the system's weekdays, lists and cancels", async () => {
    const when = new Date(2027, 0, 11, 19, 30);
    await deviceNotifier.schedule('weekly', when, [1, 7], 'Her hafta');
    await deviceNotifier.schedule('once', when, [], 'Bir kez');
    expect([...requests.values()].map(({ trigger }) => trigger)).toMatchObject([
      { type: 'weekly', weekday: 2, hour: 19, minute: 30 },
      { type: 'weekly', weekday: 1, hour: 19, minute: 30 },
      { type: 'date', date: when },
    ]);
    expect(Object.fromEntries(await deviceNotifier.scheduled())).toEqual({
      weekly: 'Her hafta',
      once: 'Bir kez',
    });
    await deviceNotifier.cancel('weekly');
    expect([...requests.keys()]).toEqual(['once']);
  });

  test('opens its channel before it asks on Android', async () => {
    await deviceNotifier.askPermission();
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledBefore(
      Notifications.requestPermissionsAsync,
    );
  });

  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (answer, permission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(answer);
    expect(await deviceNotifier.permission()).toBe(permission);
  });
});

describe('watching the network', () => {
  test("turns the library's ping off before it listens", () => {
    watchNetwork(() => {});
    expect(NetInfo.configure).toHaveBeenCalledBefore(NetInfo.addEventListener);
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test('tells of a lost, found or different network, and of nothing else', () => {
    const told = [];
    watchNetwork((hasNetwork) => told.push(hasNetwork));
    const [report] = NetInfo.addEventListener.mock.lastCall;
    for (const type of ['wifi', 'wifi', 'cellular', 'none', 'none', 'wifi']) {
      report({ type, isConnected: type !== 'none', isInternetReachable: false });
    }
    expect(told).toEqual([true, false, true]);
  });
});

describe('a shared file', () => {
  test('is gone when the sheet closes, even after a failure', async () => {
    Platform.OS = 'ios';
    shareAsync.mockImplementationOnce((uri) => Promise.reject(new Error(files.get(uri))));
    await expect(shareJsonFile('aile.json', '{"aile":1}')).rejects.toThrow('{"aile":1}');
    expect(files.size).toBe(0);
  });

  test('stays a minute longer on Android, for the app that was chosen', async () => {
    vi.useFakeTimers();
    await shareJsonFile('aile.json', '{}');
    expect(files.size).toBe(1);
    vi.advanceTimersByTime(60_000);
    expect(files.size).toBe(0);
  });
});
