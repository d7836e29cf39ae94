import { once } from 'node:events';
import http from 'node:http';
import net, { type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { LOOPBACK_HOST } from '../../../scripts/lib/emulatorSettings';
import { isGatewayHost, startGateway, type RequestFault } from './gateway';

interface Tunnel {
  client: Duplex;
  upstream: Duplex;
}

/** One browser context's network: an HTTP proxy that reaches only the gateway, and fails on demand. */
export class ClientNetwork {
  private mode: 'connected' | 'reset' | 'blackhole' = 'connected';
  private readonly tunnels = new Set<Tunnel>();
  private readonly faults = new Map<string, { fault: RequestFault; remainingCount: number }>();
  private readonly proxy = http.createServer((_request, response) => response.writeHead(403).end());

  /** Returns the proxy's URL. */
  async start(): Promise<string> {
    const gateway = await startGateway((operation) => this.takeFault(operation));
    this.proxy.on('close', gateway.close);
    this.proxy.on('connect', (request: http.IncomingMessage, client: Duplex) => {
      const host = request.url?.split(':')[0] ?? '';
      if (this.mode === 'reset' || !isGatewayHost(host)) client.destroy();
      else this.openTunnel(client, gateway.port);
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
    for (const { client, upstream } of this.tunnels) {
      client.unpipe();
      upstream.unpipe();
    }
  }

  /** Ends an outage. Bytes held by `blackhole` arrive late, as TCP retransmissions do. */
  restore(): void {
    if (this.mode === 'blackhole') {
      for (const { client, upstream } of this.tunnels) client.pipe(upstream).pipe(client);
    }
    this.mode = 'connected';
    this.faults.clear();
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

  private openTunnel(client: Duplex, gatewayPort: number): void {
    const upstream = net.connect({ host: LOOPBACK_HOST, port: gatewayPort, noDelay: true });
    const tunnel = { client, upstream };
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
    if (this.mode === 'connected') client.pipe(upstream).pipe(client);
  }
}
