import type { AccountApi } from '../../src/services/backend';
import type { Services } from '../../src/services/services';

type ServicesOverride = (defaults: Services) => Partial<Services>;

/** For `overrideServices`: replaces some methods of the account API. */
export function overrideApi(
  getMethods: (api: AccountApi) => Partial<AccountApi>,
): ServicesOverride {
  return ({ backend }) => ({
    backend: {
      ...backend,
      createAccountApi(profile) {
        const api = backend.createAccountApi(profile);
        return { ...api, ...getMethods(api) };
      },
    },
  });
}

/** Listeners never answer, which shows the first load. */
export const STALLED_LISTENERS = overrideApi(() => ({ subscribeToQuery: () => () => {} }));

/** The server refuses every listener. */
export const FAILING_LISTENERS = overrideApi(() => ({
  subscribeToQuery(_query, observer) {
    Promise.resolve().then(observer.onError);
    return () => {};
  },
}));

/** A request that never settles. */
export function stallRequest(): Promise<never> {
  return new Promise(() => {});
}
