import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { LOOPBACK_HOST, PORTS } from '../config';
import { ProxyConnection, type Fault, type NetworkConditions } from './ProxyConnection';

export const EMULATOR_NAMES = ['auth', 'firestore', 'functions'] as const;

/** A loopback TCP proxy that adds latency and faults between one phone and the emulators. */
export class EmulatorProxy implements NetworkConditions {
  /** Pass these to connectToEmulators. */
  readonly ports = { auth: 0, firestore: 0, functions: 0 };
  /** Half is added in each direction. It may change at any time. */
  roundTripMs = 0;
  private readonly servers: Server[] = [];
  private connections: ProxyConnection[] = [];
  private fault: Fault | null = null;
  private requestText = '';

  static async startProxy(): Promise<EmulatorProxy> {
    const proxy = new EmulatorProxy();
    for (const name of EMULATOR_NAMES) {
      proxy.ports[name] = await proxy.forwardPort(PORTS[name]);
    }
    return proxy;
  }

  /**
   * Applies `fault` to each later request that contains `requestText`, by default all of them.
   * Firestore's Node build uses gRPC, whose paths are compressed and cannot be matched.
   */
  injectFault(fault: Fault, requestText = ''): void {
    this.fault = fault;
    this.requestText = requestText;
  }

  /** A connection that already has a fault keeps it until it is reset or released. */
  clearFault(): void {
    this.fault = null;
  }

  selectFault(requestChunk: Buffer): Fault | null {
    return requestChunk.includes(this.requestText) ? this.fault : null;
  }

  countStalledRequests(): number {
    return this.getStalledConnections().length;
  }

  /** Resolves once the emulators have answered every stalled request. */
  async releaseStalledRequests(): Promise<void> {
    await Promise.all(this.getStalledConnections().map(connection => connection.releaseRequest()));
  }

  resetConnections(): void {
    this.connections.forEach(connection => connection.destroy());
    this.connections = [];
  }

  async close(): Promise<void> {
    this.resetConnections();
    await Promise.all(this.servers.map(server => once(server.close(), 'close')));
  }

  private getStalledConnections(): ProxyConnection[] {
    return this.connections.filter(connection => connection.isStalled);
  }

  /** Resolves to the free port that now leads to `emulatorPort`. */
  private async forwardPort(emulatorPort: number): Promise<number> {
    const server = createServer({ noDelay: true }, client => {
      this.connections.push(new ProxyConnection(client, emulatorPort, this));
    });
    this.servers.push(server);
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return (server.address() as AddressInfo).port;
  }
}
