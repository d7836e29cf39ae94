import { once } from 'node:events';
import http from 'node:http';
import net, { type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { LOOPBACK_HOST } from '../../../scripts/lib/emulatorSettings';
import { isGatewayHost, startGateway, type RequestFault } from './gateway';
import { getService, type Failure, type Service } from './serviceOutage';

interface Tunnel {
  service: Service;
  isHeld: boolean;
  client: Duplex;
  upstream: Duplex;
}

/** One browser context's network: an HTTP proxy that reaches only the gateway, and fails on demand. */
export class ClientNetwork {
  private mode: 'connected' | 'reset' | 'blackhole' = 'connected';
  private readonly tunnels = new Set<Tunnel>();
  private readonly faults = new Map<string, { fault: RequestFault; remainingCount: number }>();
  private readonly failures = new Map<Service, Failure>();
  private readonly proxy = http.createServer((_request, response) => response.writeHead(403).end());

  /** Returns the proxy's URL. */
  async start(siteDirectory?: string): Promise<string> {
    const gateway = await startGateway(
      (operation) => this.takeFault(operation),
      (host) => this.failures.get(getService(host)),
      siteDirectory,
    );
    this.proxy.on('close', gateway.close);
    this.proxy.on('connect', (request: http.IncomingMessage, client: Duplex) => {
      const host = request.url?.split(':')[0] ?? '';
      if (this.mode === 'reset' || !isGatewayHost(host)) client.destroy();
      else this.openTunnel(client, gateway.port, getService(host));
    });
    await once(this.proxy.listen(0, LOOPBACK_HOST), 'listening');
    return `http://${LOOPBACK_HOST}:${(this.proxy.address() as AddressInfo).port}`;
  }

  close(): void {
    this.reset();
    this.proxy.close();
  }

  /** Closes all connections and refuses new ones, so the client sees errors at once. */
  reset(): void {
    this.mode = 'reset';
    for (const { client } of this.tunnels) client.destroy();
  }

  /** Connections stay open but carry nothing, as on Wi-Fi without an uplink. */
  blackhole(): void {
    this.mode = 'blackhole';
    this.tunnels.forEach((tunnel) => this.updateTunnel(tunnel));
  }

  /** Fails one service, its open streams included, and leaves the others working. */
  failService(service: Service, failure: Failure): void {
    this.failures.set(service, failure);
    for (const tunnel of this.tunnels) {
      if (tunnel.service === service && failure !== 'no_answer') tunnel.client.destroy();
      else this.updateTunnel(tunnel);
    }
  }

  /** Ends an outage. Bytes that were held arrive late, as TCP retransmissions do. */
  restore(): void {
    this.mode = 'connected';
    this.faults.clear();
    this.failures.clear();
    this.tunnels.forEach((tunnel) => this.updateTunnel(tunnel));
  }

  /** The server runs the next `count` requests for `operation`, but their responses are lost. */
  dropResponses(operation: string, count = 1): void {
    this.faults.set(operation, { fault: 'drop_response', remainingCount: count });
  }

  /** The next `count` requests for `operation` fail without reaching the server. */
  rejectRequests(operation: string, count = Infinity): void {
    this.faults.set(operation, { fault: 'refuse', remainingCount: count });
  }

  private takeFault(operation: string): RequestFault | null {
    const entry = this.faults.get(operation);
    if (entry === undefined || entry.remainingCount === 0) return null;
    entry.remainingCount -= 1;
    return entry.fault;
  }

  private updateTunnel(tunnel: Tunnel): void {
    const { client, upstream, service } = tunnel;
    const isHeld = this.mode === 'blackhole' || this.failures.get(service) === 'no_answer';
    if (isHeld === tunnel.isHeld) return;
    tunnel.isHeld = isHeld;
    if (isHeld) [client, upstream].forEach((socket) => socket.unpipe());
    else client.pipe(upstream).pipe(client);
  }

  private openTunnel(client: Duplex, gatewayPort: number, service: Service): void {
    const upstream = net.connect({ host: LOOPBACK_HOST, port: gatewayPort, noDelay: true });
    const tunnel = { client, upstream, service, isHeld: true };
    const closeTunnel = () => {
      this.tunnels.delete(tunnel);
      client.destroy();
      upstream.destroy();
    };
    for (const socket of [client, upstream]) {
      socket.on('error', closeTunnel).on('close', closeTunnel);
    }
    this.tunnels.add(tunnel);
    client.write('HTTP/1.1 200 Connection Established\r\n\r\n');
    this.updateTunnel(tunnel);
  }
}
