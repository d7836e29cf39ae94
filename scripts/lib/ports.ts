import net from 'node:net';
import { LOOPBACK_HOST } from './emulatorSettings';

export function isPortListening(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = net.connect(port, LOOPBACK_HOST, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

export async function assertPortIsFree(port: number): Promise<void> {
  if (await isPortListening(port)) {
    throw new Error(`Port ${port} is in use. Stop its process, or set WARDLIGHT_PORT_OFFSET=100.`);
  }
}
