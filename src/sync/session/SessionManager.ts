import isDeepEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Profile } from '../../domain/documents';
import { AuthError, type Unsubscribe } from '../../services/backend';
import type { Services } from '../../services/services';
import { PushRegistration } from '../push/PushRegistration';
import { RetryLoop } from '../RetryLoop';
import { SyncEngine, type SyncServices } from '../SyncEngine';
import { applyTimeout, isTimeout } from '../timing';
import { eraseAccount } from './eraseAccount';
import { deleteSession, readSession, writeSession } from './storedSession';

type SessionServices = SyncServices & Pick<Services, 'pushGateway'>;

export type Session =
  | { status: 'loading' }
  | { status: 'storageFailed' }
  /** `expiredEmail` names an account that Firebase signed out. Its data is still stored. */
  | { status: 'signedOut'; expiredEmail: string | null }
  | { status: 'signedIn'; engine: SyncEngine };

async function applyAuthTimeout<T>(request: Promise<T>): Promise<T> {
  try {
    return await applyTimeout(request);
  } catch (error) {
    throw isTimeout(error) ? new AuthError('unreachable') : error;
  }
}

function isProfileUnusable(error: unknown): boolean {
  return (
    error instanceof AuthError &&
    (error.code === 'profile_missing' || error.code === 'unsupported_role')
  );
}

/** Decides which account is open. The stored session opens first; Firebase confirms it later. */
export class SessionManager {
  readonly store = createStore<{ session: Session }>(() => ({ session: { status: 'loading' } }));
  private readonly runInOrder = pLimit(1);
  private profileLoop: RetryLoop | undefined;
  private pushRegistration: PushRegistration | null = null;
  private unsubscribeFromUser: Unsubscribe | undefined;

  constructor(private readonly services: SessionServices) {}

  restoreSession(): Promise<void> {
    return this.runInOrder(async () => {
      try {
        const stored = await readSession(this.services.storage);
        if (stored && !stored.is_expired) {
          await this.openAccount(stored.profile);
        } else {
          this.setSession({ status: 'signedOut', expiredEmail: stored?.profile.email ?? null });
        }
      } catch {
        this.setSession({ status: 'storageFailed' });
      }
    });
  }

  /** Rejects with AuthError, or with the storage's error. */
  signIn(email: string, password: string): Promise<void> {
    const { backend, storage } = this.services;
    return this.runInOrder(async () => {
      const uid = await applyAuthTimeout(backend.signIn(email, password));
      try {
        const profile = await applyAuthTimeout(backend.fetchProfile(uid));
        await writeSession(storage, { profile, is_expired: false });
        await this.openAccount(profile);
      } catch (error) {
        await backend.signOut();
        throw error;
      }
    });
  }

  sendPasswordReset(email: string): Promise<void> {
    return applyAuthTimeout(this.services.backend.sendPasswordReset(email));
  }

  /** Erases the account's data, pending items included. Reopens the account if erasing fails. */
  signOut(): Promise<void> {
    return this.runInOrder(async () => {
      const profile = this.getEngine()?.store.getState().profile;
      if (!profile) {
        return;
      }
      await this.closeAccount();
      await this.pushRegistration?.deleteToken();
      try {
        await eraseAccount(this.services, profile.id);
        await deleteSession(this.services.storage);
        await this.services.backend.signOut();
      } catch (error) {
        await this.openAccount(profile);
        throw error;
      }
      this.setSession({ status: 'signedOut', expiredEmail: null });
    });
  }

  close(): Promise<void> {
    return this.runInOrder(() => this.closeAccount());
  }

  private getEngine(): SyncEngine | null {
    const { session } = this.store.getState();
    return session.status === 'signedIn' ? session.engine : null;
  }

  private setSession(session: Session): void {
    this.store.setState({ session });
  }

  private async openAccount(profile: Profile): Promise<void> {
    await this.closeAccount();
    const engine = await SyncEngine.loadAccount(this.services, profile);
    engine.start();
    this.setSession({ status: 'signedIn', engine });

    const { backend, pushGateway, storage } = this.services;
    this.profileLoop = new RetryLoop(() => this.refreshProfile(engine).then(() => false));
    this.pushRegistration =
      pushGateway && new PushRegistration(pushGateway, storage, backend.createAccountApi(profile));
    this.unsubscribeFromUser = backend.subscribeToUser(uid => {
      if (uid === profile.id) {
        this.profileLoop?.requestRun();
        this.pushRegistration?.start();
      } else {
        this.expireSession(engine);
      }
    });
  }

  private async closeAccount(): Promise<void> {
    this.unsubscribeFromUser?.();
    this.profileLoop?.stop();
    this.pushRegistration?.stop();
    await this.getEngine()?.close();
  }

  /** Runs `task` in order, unless another account has been opened or `engine` closed by then. */
  private runIfCurrent(engine: SyncEngine, task: () => Promise<void>): Promise<void> {
    return this.runInOrder(() => (this.getEngine() === engine ? task() : undefined));
  }

  private expireSession(engine: SyncEngine): Promise<void> {
    const { profile } = engine.store.getState();
    return this.runIfCurrent(engine, async () => {
      await this.closeAccount();
      this.setSession({ status: 'signedOut', expiredEmail: profile.email });
      // If this write fails, the next start-up opens the account and expires it again.
      await writeSession(this.services.storage, { profile, is_expired: true }).catch(() => {});
    });
  }

  private async refreshProfile(engine: SyncEngine): Promise<void> {
    const storedProfile = engine.store.getState().profile;
    try {
      const profile = await applyTimeout(this.services.backend.fetchProfile(storedProfile.id));
      if (!isDeepEqual(profile, storedProfile)) {
        await this.runIfCurrent(engine, async () => {
          await writeSession(this.services.storage, { profile, is_expired: false });
          await this.openAccount(profile);
        });
      }
    } catch (error) {
      if (!isProfileUnusable(error)) {
        throw error;
      }
      await this.expireSession(engine);
    }
  }
}
