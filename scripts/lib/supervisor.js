// Usage: supervisor.js <command> [argument...]
// Runs the command, and interrupts it once when standard input closes. The operating system closes
// that pipe however the parent ends, so a parent's SIGKILL leaves no server behind.
const { spawn } = require('node:child_process');

const [command, ...commandArguments] = process.argv.slice(2);
const child = spawn(command, commandArguments, { stdio: ['ignore', 'pipe', 'pipe'] });

for (const name of ['stdout', 'stderr']) {
  child[name].on('data', (chunk) => process[name].write(chunk));
  // After the parent has ended, its output is dropped so that the command can finish stopping.
  process[name].on('error', () => {});
}

child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
process.stdin.once('close', () => child.kill('SIGINT')).resume();
