import { spawn } from 'node:child_process';
import { once } from 'node:events';
import pWaitFor from 'p-wait-for';
import { ROOT_DIRECTORY } from './paths';
import { isPortListening } from './ports';
import { startServerProcess } from './startServerProcess';

/** Prints its port, and writes more output while it stops, as the Firebase CLI does. */
const SERVER_SOURCE = `
  const server = require('node:net').createServer((socket) => socket.destroy());
  server.listen(0, '127.0.0.1', () => console.log(String(server.address().port)));
  process.once('SIGINT', () => { console.log('Saving'); server.close(); });`;

async function readPort(stream: NodeJS.ReadableStream): Promise<number> {
  return Number(String(await once(stream, 'data')));
}

test('stop resolves after the server has released its port', async () => {
  const server = startServerProcess(process.execPath, ['-e', SERVER_SOURCE]);
  const port = await readPort(server.stdout);

  await server.stop();

  expect(await isPortListening(port)).toBe(false);
});

test('the server stops after a SIGKILL of the process that started it', async () => {
  const parentSource = `require('./scripts/lib/startServerProcess')
    .startServerProcess(process.execPath, ['-e', ${JSON.stringify(SERVER_SOURCE)}])
    .stdout.pipe(process.stdout)`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '-e', parentSource], {
    cwd: ROOT_DIRECTORY,
  });
  const port = await readPort(parent.stdout);
  expect(await isPortListening(port)).toBe(true);

  parent.kill('SIGKILL');

  await pWaitFor(async () => !(await isPortListening(port)), { timeout: 30_000 });
});
