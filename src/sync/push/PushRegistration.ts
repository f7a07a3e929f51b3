import { idSchema } from '../../domain/schemas';
import type { AccountApi } from '../../services/backend';
import type { KeyValueStorage } from '../../services/device';
import type { PushGateway } from '../../services/vendors';
import { generateId } from '../../utils/ids';
import { RetryLoop } from '../RetryLoop';
import { decodeValue, encodeValue } from '../storage/storageFormat';
import { applyTimeout } from '../timing';

const INSTALLATION_ID_KEY = 'installation_id';

/** Sign-out waits for the deletion, so this is far shorter than the request timeout. */
const DELETE_TIMEOUT_MS = 3000;

/** Names this phone's token document, so that a new token replaces the old one. */
async function getInstallationId(storage: KeyValueStorage): Promise<string> {
  const values = await storage.getMany([INSTALLATION_ID_KEY]);
  const storedId = decodeValue(values[INSTALLATION_ID_KEY], idSchema);
  if (storedId) {
    return storedId;
  }
  const newId = generateId();
  await storage.setMany({ [INSTALLATION_ID_KEY]: encodeValue(newId) });
  return newId;
}

/** Keeps this phone's push token under one account's profile, for the dashboard to send to. */
export class PushRegistration {
  private readonly loop = new RetryLoop(() => this.saveToken().then(() => false));
  private isStopped = false;

  constructor(
    private readonly gateway: PushGateway,
    private readonly storage: KeyValueStorage,
    private readonly api: AccountApi,
  ) {}

  /** Registers in the background, and retries until it succeeds. */
  start(): void {
    this.loop.requestRun();
  }

  stop(): void {
    this.isStopped = true;
    this.loop.stop();
  }

  /**
   * Never rejects, because sign-out must work offline. The token then stays on the server until the
   * account next signs out here online, which is why a PushMessage carries no customer data.
   */
  async deleteToken(): Promise<void> {
    const deletion = getInstallationId(this.storage).then(id => this.api.deletePushToken(id));
    await applyTimeout(deletion, DELETE_TIMEOUT_MS).catch(() => {});
  }

  /** Has no timeout: register can wait on a permission prompt, and the SDK resends the write. */
  private async saveToken(): Promise<void> {
    const token = await this.gateway.register();
    const installationId = await getInstallationId(this.storage);
    if (!this.isStopped) {
      await this.api.savePushToken(installationId, token);
    }
  }
}
