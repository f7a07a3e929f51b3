import type { Mutation } from '../../src/domain/mutations/mutation';
import type { Services } from '../../src/services/services';
import type { AccountState } from '../../src/store/accountStore';
import type { EnqueueOptions } from '../../src/sync/outbox/ActionQueue';
import { SessionManager } from '../../src/sync/session/SessionManager';
import { writeSession } from '../../src/sync/session/storedSession';
import type { SyncEngine } from '../../src/sync/SyncEngine';
import type { Scenario } from '../data/scenario';
import { createDevSettings } from '../fakes/devSettings';
import { FakePaymentGateway } from '../fakes/FakePaymentGateway';
import { createMemoryBackend } from '../fakes/memoryBackend';
import { MemoryServer } from '../fakes/MemoryServer';
import {
  createMemoryMediaStore,
  createMemoryPhotoFiles,
  createSampleCamera,
  MemoryStorage,
} from '../fakes/memoryServices';
import { addOfflineSwitch } from '../fakes/offlineSwitch';

export interface FakePhoneOptions {
  scenario: Scenario;
  isSignedOut?: boolean;
  /** `offline` loses the connection after the first download; `neverConnected`, before it. */
  network?: 'online' | 'offline' | 'neverConnected';
  /** Receives the default services and returns those to replace. */
  overrideServices?: (defaults: Services) => Partial<Services>;
}

/** Enough for the longest promise chain of the in-memory fakes, none of which uses a timer. */
const MICROTASK_FLUSH_COUNT = 5000;

export async function flushMicrotasks(): Promise<void> {
  for (let index = 0; index < MICROTASK_FLUSH_COUNT; index += 1) {
    await Promise.resolve();
  }
}

/** The real session and sync engine on in-memory services. Imports nothing from React Native. */
export class FakePhone {
  readonly server = new MemoryServer();
  readonly storage = new MemoryStorage();
  readonly settings = createDevSettings();
  readonly paymentGateway = new FakePaymentGateway(this.settings);
  readonly mediaStore = createMemoryMediaStore();
  readonly openedUrls: string[] = [];
  readonly services: Services;
  sessionManager: SessionManager;

  static async startPhone(options: FakePhoneOptions): Promise<FakePhone> {
    const { scenario, isSignedOut, network = 'online' } = options;
    const phone = new FakePhone(options);
    if (!isSignedOut) {
      await writeSession(phone.storage, { profile: scenario.profile, is_expired: false });
    }
    await phone.setOnline(network !== 'neverConnected');
    await phone.sessionManager.restoreSession();
    await flushMicrotasks();
    if (!isSignedOut) {
      await phone.getEngine().handleBackground();
    }
    await phone.setOnline(network === 'online');
    return phone;
  }

  private constructor({ scenario, isSignedOut, overrideServices }: FakePhoneOptions) {
    this.server.addScenario(scenario);
    const defaults: Services = {
      backend: createMemoryBackend(this.server, isSignedOut ? null : scenario.profile.id),
      storage: this.storage,
      connectivity: {
        subscribe(listener) {
          listener(true);
          return () => {};
        },
      },
      camera: createSampleCamera(this.settings),
      photoFiles: createMemoryPhotoFiles(),
      haptics: { playSuccess() {}, playError() {} },
      linkOpener: {
        openUrl: async url => {
          this.openedUrls.push(url);
        },
        openAppSettings: async () => {
          this.openedUrls.push('app-settings:');
        },
      },
      DatePicker: () => null,
      MapView: null,
      mediaStore: this.mediaStore,
      paymentGateway: this.paymentGateway,
      pushGateway: null,
    };
    this.services = addOfflineSwitch(
      { ...defaults, ...overrideServices?.(defaults) },
      this.settings,
    );
    this.sessionManager = new SessionManager(this.services);
  }

  getEngine(): SyncEngine {
    const { session } = this.sessionManager.store.getState();
    if (session.status !== 'signedIn') {
      throw new Error(`session.status must be signedIn, but is ${session.status}`);
    }
    return session.engine;
  }

  getState(): AccountState {
    return this.getEngine().store.getState();
  }

  /** Enqueues one action, waits for whatever it starts, and returns the action id. */
  async enqueueAction(mutations: Mutation[], options?: EnqueueOptions): Promise<string> {
    const result = await this.getEngine().actions.enqueueAction(mutations, options);
    if (result.outcome !== 'stored') {
      throw new Error(`The action was not stored: ${JSON.stringify(result)}`);
    }
    await flushMicrotasks();
    return result.actionId;
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.settings.setState({ isOffline: !isOnline });
    await flushMicrotasks();
  }

  /** Discards everything in memory and opens the app again from storage. */
  async restartApp(): Promise<void> {
    await this.close();
    this.sessionManager = new SessionManager(this.services);
    await this.sessionManager.restoreSession();
    await flushMicrotasks();
  }

  close(): Promise<void> {
    return this.sessionManager.close();
  }
}
