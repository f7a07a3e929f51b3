import type { PushMessage } from '../../src/services/vendors';
import { buildPushUrl } from '../fakes/pollingPushGateway';
import { findDocuments } from './emulatorAdmin';

/** Sends `message` to every token stored under the profile, as the dashboard does. */
export async function sendPush(uid: string, message: PushMessage): Promise<void> {
  for (const { token } of await findDocuments(`profiles/${uid}/push_tokens`)) {
    const response = await fetch(buildPushUrl(token), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(message),
    });
    if (!response.ok) {
      throw new Error(`POST of a push to token ${token} returned status ${response.status}`);
    }
  }
}
