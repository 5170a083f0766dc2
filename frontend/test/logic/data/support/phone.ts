import { randomUUID } from 'node:crypto';
import * as core from '@aile-panosu/core';
import axios from 'axios';
import { onTestFinished, vi } from 'vitest';
import { createMemoryNotifier } from './memoryNotifier';
import { createWire, settle } from './wire';

const SOURCE = '../../../../src';
const APP_MODULES = [
  'services/lifecycle',
  'services/account',
  'services/dataExport',
  'services/family',
  'services/rewardRequests',
  'services/marks',
  'services/restDays',
  'services/taskPauses',
  'services/serverChoice',
  'services/reminders/settings',
  'api/children',
  'api/client',
  'api/goals',
  'api/notes',
  'api/rewards',
  'api/tasks',
  'store/accountStore',
  'store/clockStore',
  'store/confirmationStore',
  'store/connectionStore',
  'store/familyStore',
  'store/invitationStore',
  'store/toastStore',
  'store/queueStore',
  'store/reminderStore',
  'store/unpaidTickStore',
  'store/viewStore',
  'hooks/data/index',
];

/** The storage packages over two maps. A run that has ended writes nothing more. */
function storageStandIns(phone, run) {
  const { disk, keychain } = phone;
  const change = async (action) => {
    if (run.hasEnded) return;
    action();
    phone.onStored();
  };
  const put = (pairs) =>
    pairs.some(([key]) => phone.hasNoRoomFor(key))
      ? Promise.reject(new Error('disk full'))
      : change(() => pairs.forEach(([key, text]) => disk.set(key, text)));
  return {
    '@react-native-async-storage/async-storage': {
      default: {
        getItem: async (key) => disk.get(key) ?? null,
        getAllKeys: async () => [...disk.keys()].reverse(),
        multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
        setItem: (key, text) => put([[key, text]]),
        multiSet: put,
        multiRemove: (keys) => change(() => keys.forEach((key) => disk.delete(key))),
      },
    },
    'expo-secure-store': {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
      getItemAsync: async (key) => keychain.get(key) ?? null,
      setItemAsync: (key, text) => change(() => keychain.set(key, text)),
      deleteItemAsync: (key) => change(() => keychain.delete(key)),
    },
  };
}

function deviceStandIns(phone, run) {
  const device = `${SOURCE}/services/device`;
  return {
    'expo-crypto': { randomUUID },
    [`${SOURCE}/services/reminders/deviceNotifier`]: {
      get deviceNotifier() {
        return run.hasEnded ? createMemoryNotifier() : phone.notifier;
      },
    },
    [`${device}/network`]: {
      watchNetwork(listener) {
        run.onNetwork = listener;
        if (!phone.hasNetwork) listener(false);
      },
    },
    [`${device}/foreground`]: { watchForeground: (listener) => (run.onForeground = listener) },
    [`${device}/storageEvents`]: { watchOtherTabs: (listener) => (run.onOtherTab = listener) },
    [`${device}/jsonFile`]: {
      shareJsonFile: async (name, json) => phone.offeredFiles.push({ name, json }),
      eraseSharedFiles: () => phone.offeredFiles.splice(0),
    },
    [`${device}/phoneClock`]: {
      phoneNow: () => Date.now() + phone.clockErrorMs,
      phoneTimeZone: () => phone.timeZone,
    },
  };
}

/** A phone that runs its own copy of the app's real stores and services. */
export function createPhone(serverUrl, traits = {}) {
  const phone = {
    disk: new Map(),
    keychain: new Map(),
    hasNoRoomFor: () => false,
    onStored: () => {},
    notifier: createMemoryNotifier(),
    offeredFiles: [],
    builtInAddress: serverUrl,
    hasNetwork: true,
    clockErrorMs: 0,
    timeZone: 'Europe/Istanbul',
    /** Takes the place of constants in `core`, which makes the app one of another version. */
    release: {},
    ...traits,

    /** Starts the app. One that is running dies first, with no chance to tidy up. */
    async start(prepareWire = () => {}) {
      phone.kill();
      const run = (phone.run = { hasEnded: false });
      phone.wire = createWire();
      phone.wire.isCut = !phone.hasNetwork;
      prepareWire(phone.wire);

      vi.resetModules();
      vi.stubEnv('EXPO_PUBLIC_API_URL', phone.builtInAddress);
      axios.defaults.adapter = phone.wire.adapter;
      const standIns = { ...storageStandIns(phone, run), ...deviceStandIns(phone, run) };
      for (const [path, standIn] of Object.entries(standIns)) vi.doMock(path, () => standIn);
      const { path: wirePath } = phone.wire;
      vi.doMock(`${SOURCE}/api/live`, async (importOriginal) => {
        const { openLiveSocket } = await importOriginal();
        return { openLiveSocket: (server, ...rest) => openLiveSocket(server + wirePath, ...rest) };
      });
      vi.doMock('@aile-panosu/core', () => ({ ...core, ...phone.release }));
      phone.app = {};
      for (const path of APP_MODULES) Object.assign(phone.app, await import(`${SOURCE}/${path}`));
      // Now, while axios's defaults hold this phone's wire.
      await phone.app.loadHttp();
      await phone.app.initApp();
      return phone;
    },

    kill() {
      if (!phone.run) return;
      phone.run.hasEnded = true;
      phone.wire.setCut(true);
    },

    async setNetwork(hasNetwork) {
      phone.hasNetwork = hasNetwork;
      phone.wire.setCut(!hasNetwork);
      phone.run.onNetwork(hasNetwork);
      await settle();
    },

    async setInFront(isInFront) {
      phone.run.onForeground(isInFront);
      await settle();
    },

    async signInAs({ credentials }) {
      await phone.app.signIn(credentials.email, credentials.password);
      await settle();
      return phone;
    },

    view: () => phone.app.readFamilyView(),
    cache: () => phone.app.useFamilyStore.getState().cache,
    parent: () => phone.app.useAccountStore.getState().parent,
    today: () => phone.app.useClockStore.getState().today,
    unsent: () => phone.app.useQueueStore.getState().marks,
    notice: () => phone.app.useToastStore.getState().toast?.text,
    isOnline: () => phone.app.useConnectionStore.getState().isOnline,
    balance: () => phone.view().children[0]?.pointsBalance,
    storedKeys: (start) => [...phone.disk.keys()].filter((key) => key.startsWith(start)),
    storedText: () => [...phone.disk.values(), ...phone.keychain.values()].join(),

    instanceOf: (task, day = phone.today()) =>
      phone.view().entriesByDay[day]?.find((entry) => entry.task.id === task.id)?.instance,
    statusOf: (task, day) => phone.instanceOf(task, day)?.status,
    mark: (task, status = 'done', day) =>
      phone.app.markInstance(phone.instanceOf(task, day), status),

    /** Every different value that a screen could have shown from now on. */
    record(read) {
      const seen = [read()];
      phone.app.useViewStore.subscribe(() => {
        if (read() !== seen.at(-1)) seen.push(read());
      });
      return seen;
    },
  };
  onTestFinished(phone.kill);
  return phone;
}
