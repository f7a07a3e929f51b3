import {
  AuthError,
  type AccountApi,
  type Backend,
  type Unsubscribe,
} from '../../src/services/backend';
import type { Services } from '../../src/services/services';
import type { DevSettingsStore } from './devSettings';

type Request<Args extends unknown[], Result> = (...args: Args) => Promise<Result>;

/** Cuts `services` off from every server while the `isOffline` setting is on. */
export function addOfflineSwitch(services: Services, settings: DevSettingsStore): Services {
  const { backend, connectivity, mediaStore, pushGateway } = services;

  function guardRequest<Args extends unknown[], Result>(
    request: Request<Args, Result>,
    error = new Error('The request failed because isOffline is true'),
  ): Request<Args, Result> {
    return (...args) => (settings.getState().isOffline ? Promise.reject(error) : request(...args));
  }

  function subscribeWhileOnline(subscribe: () => Unsubscribe, onOffline?: () => void): Unsubscribe {
    let unsubscribe: Unsubscribe | undefined;
    function applySetting(): void {
      unsubscribe?.();
      unsubscribe = undefined;
      if (settings.getState().isOffline) {
        onOffline?.();
      } else {
        unsubscribe = subscribe();
      }
    }
    const unsubscribeFromSettings = settings.subscribe((current, previous) => {
      if (current.isOffline !== previous.isOffline) {
        applySetting();
      }
    });
    applySetting();
    return () => {
      unsubscribeFromSettings();
      unsubscribe?.();
    };
  }

  function guardAccountApi(api: AccountApi): AccountApi {
    return {
      subscribeToQuery: (query, observer) =>
        subscribeWhileOnline(() => api.subscribeToQuery(query, observer), observer.onOffline),
      fetchQuery: guardRequest(api.fetchQuery),
      fetchDocuments: guardRequest(api.fetchDocuments),
      commitPlan: guardRequest(api.commitPlan),
      applyBalanceMutations: guardRequest(api.applyBalanceMutations),
      savePushToken: guardRequest(api.savePushToken),
      deletePushToken: guardRequest(api.deletePushToken),
      restartConnection: api.restartConnection,
    };
  }

  const guardedBackend: Backend = {
    ...backend,
    signIn: guardRequest(backend.signIn, new AuthError('unreachable')),
    sendPasswordReset: guardRequest(backend.sendPasswordReset, new AuthError('unreachable')),
    fetchProfile: guardRequest(backend.fetchProfile, new AuthError('unreachable')),
    createAccountApi: profile => guardAccountApi(backend.createAccountApi(profile)),
  };

  return {
    ...services,
    backend: guardedBackend,
    connectivity: {
      subscribe: listener =>
        subscribeWhileOnline(
          () => connectivity.subscribe(listener),
          () => listener(false),
        ),
    },
    mediaStore: mediaStore && {
      ...mediaStore,
      upload: guardRequest(mediaStore.upload),
      remove: guardRequest(mediaStore.remove),
    },
    pushGateway: pushGateway && {
      register: guardRequest(() => pushGateway.register()),
      onMessage: listener => subscribeWhileOnline(() => pushGateway.onMessage(listener)),
    },
  };
}
