import type { MediaStore } from '../../src/services/vendors';
import { LOOPBACK_HOST, PORTS } from '../config';

/** Keeps files on the development machine's disk, through the vendor server. */
export function createDiskMediaStore(host = LOOPBACK_HOST): MediaStore {
  function buildUrl(key: string): string {
    return `http://${host}:${PORTS.vendorServer}/media/${encodeURIComponent(key)}`;
  }

  async function sendRequest(method: string, key: string, body?: Blob): Promise<void> {
    const response = await fetch(buildUrl(key), {
      method,
      body,
      headers: { 'Content-Type': 'image/jpeg' },
    });
    if (!response.ok) {
      throw new Error(`${method} of media key ${key} returned status ${response.status}`);
    }
  }

  return {
    async upload(localUri, key) {
      const file = await fetch(localUri);
      await sendRequest('PUT', key, await file.blob());
      return key;
    },
    remove: key => sendRequest('DELETE', key),
    getUrl: async storageKey => buildUrl(storageKey),
  };
}
