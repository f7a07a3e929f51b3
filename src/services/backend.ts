import type { DocumentKey } from '../domain/documentKeys';
import type { AnyDocument, Profile } from '../domain/documents';
import type { BalanceResponse } from '../domain/mutations/balanceBatch';
import type { BalanceMutation } from '../domain/mutations/mutation';
import type { MutationPlan, PlanComputation } from '../domain/mutations/plan';
import type { DocumentQuery } from '../domain/queries';
import type { ServerRead } from '../domain/serverData';

export type Unsubscribe = () => void;

export type AuthErrorCode =
  | 'wrong_credentials'
  | 'invalid_email'
  | 'unreachable'
  | 'account_disabled'
  | 'too_many_attempts'
  | 'profile_missing'
  | 'unsupported_role'
  | 'unknown';

export class AuthError extends Error {
  readonly code: AuthErrorCode;

  constructor(code: AuthErrorCode) {
    super(`Authentication failed with code ${code}`);
    this.name = 'AuthError';
    this.code = code;
  }
}

/** A query result that the server has confirmed. */
export interface QuerySnapshot {
  /** Documents added or modified since the listener's previous snapshot. */
  changedDocuments: AnyDocument[];
  /** The id of every document in the result, malformed ones included. */
  ids: ReadonlySet<string>;
  malformedIds: ReadonlySet<string>;
}

export interface QueryObserver {
  onSnapshot(snapshot: QuerySnapshot): void;
  /** The server is unreachable. The listener stays attached. */
  onOffline(): void;
  /** The listener has ended and delivers nothing further. */
  onError(): void;
}

/** Server access for one account. Every call fails once another account is signed in. */
export interface AccountApi {
  subscribeToQuery(query: DocumentQuery, observer: QueryObserver): Unsubscribe;
  /** Reads from the server, leaving malformed documents out. */
  fetchQuery(query: DocumentQuery): Promise<AnyDocument[]>;
  /** Reads from the server, leaving malformed documents out. */
  fetchDocuments(keys: DocumentKey[]): Promise<ServerRead[]>;
  /** Computes a plan and commits its writes in one transaction. */
  commitPlan(computePlan: PlanComputation): Promise<MutationPlan>;
  applyBalanceMutations(mutations: BalanceMutation[]): Promise<BalanceResponse>;
  /** Offline, this and deletePushToken stay unsettled. They reach the server in call order. */
  savePushToken(installationId: string, token: string): Promise<void>;
  deletePushToken(installationId: string): Promise<void>;
  /** Reopens the listeners' connection without waiting for the SDK's backoff. */
  restartConnection(): Promise<void>;
}

/** Methods reject with AuthError. */
export interface Backend {
  /** Resolves to the uid. */
  signIn(email: string, password: string): Promise<string>;
  signOut(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  fetchProfile(uid: string): Promise<Profile>;
  subscribeToUser(listener: (uid: string | null) => void): Unsubscribe;
  createAccountApi(profile: Profile): AccountApi;
}
