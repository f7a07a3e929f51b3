import type { Scenario } from '../../../dev/data/scenario';
import { createMemoryAccountApi, createMemoryBackend } from '../../../dev/fakes/memoryBackend';
import { MemoryServer } from '../../../dev/fakes/MemoryServer';
import {
  createMemoryMediaStore,
  createMemoryPhotoFiles,
  MemoryStorage,
} from '../../../dev/fakes/memoryServices';
import type { DocumentSet } from '../../../src/domain/documentSet';
import type { Mutation } from '../../../src/domain/mutations/mutation';
import type { AccountState } from '../../../src/store/accountStore';
import { SyncEngine } from '../../../src/sync/SyncEngine';
import { ActionLog } from './ActionLog';
import { EventQueue, type EventKind } from './EventQueue';
import { SteppedNetwork } from './SteppedNetwork';
import { createSteppedStorage } from './steppedStorage';

/** Says what is right, and shares no code with the app. A check throws on a violation. */
export interface Model {
  checkCommit(before: DocumentSet, after: DocumentSet): void;
  checkPhoneState(state: AccountState): void;
  isApplied(mutation: Mutation): boolean;
}

/** More than any history needs. Reaching it means that the engine retries without backing off. */
const MAX_EVENT_COUNT = 2000;

/** The real SyncEngine on a storage and a network that move only when they are told to. */
export class Simulation {
  readonly server = new MemoryServer();
  readonly mediaStore = createMemoryMediaStore();
  readonly photoFiles = createMemoryPhotoFiles();
  readonly events = new EventQueue();
  readonly log = new ActionLog();
  readonly model: Model;
  engine: SyncEngine;
  private readonly storage = new MemoryStorage();
  private appProcess = new AbortController();
  private violation: unknown;
  private lastSerial = 0;

  constructor(
    readonly scenario: Scenario,
    createModel: (simulation: Simulation) => Model,
  ) {
    this.model = createModel(this);
    let before = this.server.documents;
    this.server.subscribeToCommits(() => {
      this.runCheck(() => this.model.checkCommit(before, this.server.documents));
      before = this.server.documents;
    });
    this.server.addScenario(scenario);
  }

  getState() {
    return this.engine.store.getState();
  }

  /** A number that makes an id or a timestamp unique, and the same whenever a seed is replayed. */
  takeSerial() {
    this.lastSerial += 1;
    return this.lastSerial;
  }

  /** A faultless connection to the same account, as from a second phone. */
  connectDirectly() {
    return createMemoryAccountApi(this.server, this.scenario.profile);
  }

  async launchApp() {
    const { profile } = this.scenario;
    this.appProcess = new AbortController();
    const network = new SteppedNetwork(this.events, this.appProcess.signal);
    const services = {
      backend: {
        ...createMemoryBackend(this.server, profile.id),
        createAccountApi: () => network.wrapAccountApi(this.connectDirectly()),
      },
      storage: createSteppedStorage(this.storage, this.events, this.appProcess.signal),
      connectivity: { subscribe: () => () => {} },
      photoFiles: this.photoFiles,
      mediaStore: network.wrapMediaStore(this.mediaStore),
    };
    this.engine = await SyncEngine.loadAccount(services, profile);
    this.model.checkPhoneState(this.getState());
    this.engine.store.subscribe((state, previousState) => {
      if (state.documents !== previousState.documents) {
        this.runCheck(() => this.model.checkPhoneState(state));
      }
    });
    this.engine.start();
    await this.runUntilIdle();
  }

  /** Runs no code of the engine: its timers vanish, and its pending promises never settle. */
  killApp({ doesWriteLand }: { doesWriteLand: boolean }) {
    this.appProcess.abort();
    jest.clearAllTimers();
    const writeInFlight = this.events.takeOldest('storageWrite');
    if (doesWriteLand) {
      writeInFlight?.complete();
    }
  }

  /** Lets the engine and the server run until each waits for an event or a timer. */
  async runUntilIdle() {
    await new Promise(resolve => setImmediate(resolve));
    if (this.violation) {
      throw this.violation;
    }
  }

  /** Completes events in order until `shouldStop` or until none is pending. */
  async completeEvents(shouldStop: (completedCount: number) => boolean = () => false) {
    for (let count = 0; this.events.pending.length > 0 && !shouldStop(count); count += 1) {
      if (count === MAX_EVENT_COUNT) {
        throw new Error(`Events are still pending after ${MAX_EVENT_COUNT} were completed`);
      }
      this.events.pending.shift().complete();
      await this.runUntilIdle();
    }
  }

  /** Completes events until one of `kind` is pending, and takes that one off the queue. */
  async takeNextEvent(kind: EventKind) {
    await this.completeEvents(() => this.events.pending.some(event => event.kind === kind));
    return this.events.takeOldest(kind);
  }

  /** A check runs inside the engine's own call stack, whose retry loops would swallow its error. */
  private runCheck(check: () => void) {
    try {
      check();
    } catch (error) {
      this.violation ??= error;
    }
  }
}
