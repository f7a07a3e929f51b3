import { connect, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK_HOST } from '../config';

/**
 * - `reset`: the connection is closed at once, and the server receives nothing.
 * - `dropRequest`: the server receives nothing, and the client is not told.
 * - `dropResponse`: the server handles the request, and the client receives nothing.
 * - `stallRequest`: the server receives the request only when it is released.
 */
export type Fault = 'reset' | 'dropRequest' | 'dropResponse' | 'stallRequest';

export interface NetworkConditions {
  readonly roundTripMs: number;
  selectFault(requestChunk: Buffer): Fault | null;
}

/** One client's connection to a loopback port. A TCP stream cannot skip bytes, so a fault lasts. */
export class ProxyConnection {
  private readonly server: Socket;
  private readonly stalledChunks: Buffer[] = [];
  private fault: Fault | null = null;
  private lastDelivery: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly client: Socket,
    serverPort: number,
    private readonly conditions: NetworkConditions,
  ) {
    this.server = connect({ host: LOOPBACK_HOST, port: serverPort, noDelay: true });
    client.on('data', chunk => this.handleRequestChunk(chunk));
    client.on('close', () => this.handleClientClose());
    client.on('error', () => client.destroy());
    this.server.on('data', chunk => this.deliverToClient(() => client.write(chunk)));
    this.server.on('close', () => this.deliverToClient(() => client.end()));
    this.server.on('error', () => this.server.destroy());
  }

  get isStalled(): boolean {
    return this.fault === 'stallRequest' && !this.server.destroyed;
  }

  /** Sends the stalled request, and resolves once the server has answered it. */
  releaseRequest(): Promise<void> {
    this.fault = null;
    this.server.write(Buffer.concat(this.stalledChunks.splice(0)));
    return new Promise(resolve => this.server.once('data', () => resolve()));
  }

  destroy(): void {
    this.client.destroy();
    this.server.destroy();
  }

  private handleRequestChunk(chunk: Buffer): void {
    this.fault ??= this.conditions.selectFault(chunk);
    if (this.fault === 'reset') {
      this.destroy();
    } else if (this.fault === 'stallRequest') {
      this.stalledChunks.push(chunk);
    } else if (this.fault !== 'dropRequest') {
      this.deliverAfterLatency(() => this.server.write(chunk));
    }
  }

  /** A stalled request outlives a client that has timed out, as it does in a real network. */
  private handleClientClose(): void {
    if (!this.isStalled) {
      this.deliverAfterLatency(() => this.server.end());
    }
  }

  private deliverToClient(deliver: () => void): void {
    if (!this.fault) {
      this.deliverAfterLatency(deliver);
    }
  }

  /** Chained, so that chunks keep their order when roundTripMs changes. */
  private deliverAfterLatency(deliver: () => void): void {
    const { roundTripMs } = this.conditions;
    const latency = roundTripMs > 0 ? sleep(roundTripMs / 2) : null;
    this.lastDelivery = Promise.all([this.lastDelivery, latency]).then(deliver);
  }
}
