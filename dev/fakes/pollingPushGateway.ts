import type { PushGateway, PushMessage } from '../../src/services/vendors';
import { RetryLoop } from '../../src/sync/RetryLoop';
import { generateId } from '../../src/utils/ids';
import { LOOPBACK_HOST, PORTS } from '../config';

export function buildPushUrl(token: string, host = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.vendorServer}/push/${encodeURIComponent(token)}`;
}

/** Long-polls the vendor server, which needs only fetch. Each start of the app has a new token. */
export function createPollingPushGateway(host = LOOPBACK_HOST): PushGateway {
  const token = generateId();

  return {
    register: async () => token,

    onMessage(listener) {
      const controller = new AbortController();
      const loop = new RetryLoop(async () => {
        const response = await fetch(buildPushUrl(token, host), { signal: controller.signal });
        const messages: PushMessage[] = await response.json();
        messages.forEach(message => listener(message));
        return true;
      });
      loop.requestRun();

      return () => {
        loop.stop();
        controller.abort();
      };
    },
  };
}
