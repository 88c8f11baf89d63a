import { randomUUID } from 'node:crypto';
import type { Profile } from '@cavalletto/domain/people/types';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import { BrowserOptionPicker } from '../../dev/app/BrowserPickers';
import { createEmulatorBackend } from '../../dev/app/emulatorBackend';
import { createFakePushReceiver } from '../../dev/app/fakePushReceiver';
import { MemoryNotifications } from '../../dev/app/MemoryNotifications';
import { fetchIdentityProof } from '../../dev/app/standInClient';
import { DEMO_PROJECT_ID } from '../../dev/ports';
import { clearDatabase } from '../../dev/server/clearDatabase';
import { App } from '../../src/App';
import type { Backend } from '../../src/services/firebase/backend';
import type { Services } from '../../src/services/types';
import { listUnnamedControls } from './accessibleNames';
import { pressButton } from './interactions';
import { MemoryStorage } from './MemoryStorage';
import { STAND_INS_URL } from './outbox';
import { TestDateTimePicker } from './TestDateTimePicker';

/** `stalled` is a network that reports a connection but carries no traffic. */
type NetworkState = 'online' | 'offline' | 'stalled';

/** Runs the real app against the emulators. Its storage outlives a relaunch, as a phone's does. */
export class TestPhone {
  readonly storage = new MemoryStorage();
  readonly secureStorage = new MemoryStorage();
  readonly files = {
    pickSpreadsheet: jest.fn(),
    shareCsv: jest.fn().mockResolvedValue(undefined),
    sharePdf: jest.fn().mockResolvedValue(undefined),
  };
  readonly calendar = { addEntry: jest.fn().mockResolvedValue('saved') };
  /** Its `permission` is 'granted' unless a test sets another before the launch. */
  readonly notifications = new MemoryNotifications();
  private readonly appName = randomUUID();
  private backend: Backend | null = null;
  private email = '';
  private readonly stalledRequestRejecters: ((error: Error) => void)[] = [];
  private networkState: NetworkState = 'online';
  private networkListener: (isOnline: boolean) => void = () => undefined;

  async launchApp(serviceOverrides: Partial<Services> = {}) {
    this.backend = createEmulatorBackend('127.0.0.1', {
      appName: this.appName,
      persistence: getReactNativePersistence(this.secureStorage),
      storage: this.storage,
    });
    if (this.networkState !== 'online') void disableNetwork(this.backend.firestore);
    render(<App services={{ ...this.createServices(this.backend), ...serviceOverrides }} />);
    await act(async () => undefined);
  }

  /** Launches the app and signs in, without waiting for the result. */
  async signIn(profile: Pick<Profile, 'email'>, serviceOverrides: Partial<Services> = {}) {
    if (!this.backend) await this.launchApp(serviceOverrides);
    this.email = profile.email;
    await pressButton('Sign in with academy account');
  }

  async closeApp() {
    if (!this.backend) return;
    const unnamedControls = listUnnamedControls();
    await cleanupAsync();
    // deleteApp waits for Auth's start-up request.
    this.stalledRequestRejecters.forEach((reject) => reject(new TypeError('App closed')));
    await deleteApp(this.backend.auth.app);
    this.backend = null;
    expect(unnamedControls).toEqual([]);
  }

  /** Sends `active` to each subscribed listener of the preset's AppState mock. */
  returnToForeground() {
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    const subscriptions = calls.filter((_, index) => !results[index].value.remove.mock.lastCall);
    act(() => subscriptions.forEach(([, listener]) => listener('active')));
  }

  async setNetworkState(state: NetworkState) {
    this.networkState = state;
    globalThis.fetch = {
      online: globalThis.nodeFetch,
      offline: () => Promise.reject(new TypeError('Network request failed')),
      stalled: () => new Promise((_resolve, reject) => this.stalledRequestRejecters.push(reject)),
    }[state];
    if (!this.backend) return;
    await (state === 'online' ? enableNetwork : disableNetwork)(this.backend.firestore);
    act(() => this.networkListener(state !== 'offline'));
  }

  /** Waits until the throttled cache write has caught up, then restarts the app on `state`. */
  async relaunchFromCache(state: NetworkState) {
    const queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
    await waitFor(() => {
      const storedText = this.storage.getContents();
      const unstoredQueries = queryClient
        .getQueryCache()
        .findAll({ type: 'active', predicate: (query) => query.meta?.isPersisted })
        .filter(
          (query) =>
            query.state.fetchStatus !== 'idle' || !storedText.includes(JSON.stringify(query.state)),
        );
      expect(unstoredQueries.map((query) => query.queryHash)).toEqual([]);
    });
    await this.closeApp();
    await this.setNetworkState(state);
    await this.launchApp();
  }

  private createServices(backend: Backend): Services {
    return {
      academyName: 'Accademia di Belle Arti',
      backend,
      storage: this.storage,
      identityProvider: { requestIdentity: () => fetchIdentityProof(STAND_INS_URL, this.email) },
      networkMonitor: {
        subscribe: (listener) => {
          this.networkListener = listener;
          listener(this.networkState !== 'offline');
          return () => undefined;
        },
      },
      files: this.files,
      calendar: this.calendar,
      notifications: this.notifications,
      pushGateway: createFakePushReceiver(STAND_INS_URL, this.storage, (notification) =>
        this.notifications.displayNotification(notification),
      ),
      DateTimePicker: TestDateTimePicker,
      OptionPicker: BrowserOptionPicker,
    };
  }
}

/** The phone of the current test. Each test starts with a new phone and an empty database. */
export let phone: TestPhone;

beforeEach(async () => {
  // Listeners update the app whenever the emulator answers, which no act() call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  phone = new TestPhone();
  await clearDatabase(DEMO_PROJECT_ID);
});

afterEach(() => phone.closeApp());
afterEach(() => phone.setNetworkState('online'));
