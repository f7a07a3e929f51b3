import { execSync, spawn } from 'node:child_process';
import { PROJECT_ID } from '../config';

// Builds the function, starts the emulators, runs the command in argv[2], and stops the emulators.

const command = process.argv[2];
if (!command) {
  throw new Error('Usage: runWithEmulators.ts <command>');
}

execSync('npm run build --workspace functions', { stdio: 'inherit' });

// A second SIGINT makes the CLI exit and leave Java running, and Ctrl-C arrives from both the
// terminal and npm. In a process group of its own the CLI receives only the one forwarded here.
const cli = spawn(
  'firebase',
  ['emulators:exec', '--only', 'auth,firestore,functions', '--project', PROJECT_ID, command],
  {
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
  },
);

let isStopping = false;

function stopEmulators(): void {
  if (cli.pid && !isStopping) {
    isStopping = true;
    process.kill(-cli.pid, 'SIGINT');
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stopEmulators);
}

cli.on('error', error => {
  console.error(
    `The Firebase CLI did not start (${error.message}). See the README's prerequisites.`,
  );
  process.exit(1);
});
cli.on('exit', exitCode => process.exit(exitCode ?? 1));
