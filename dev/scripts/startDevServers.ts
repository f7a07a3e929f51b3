import { spawn } from 'node:child_process';
import { LOOPBACK_HOST, PORTS } from '../config';
import { buildTestAccounts, TEST_PASSWORD } from '../data/testAccounts';
import { seedScenario } from '../server/emulatorAdmin';
import { MEDIA_DIRECTORY, startVendorServer } from '../server/vendorServer';

function startMetro(): void {
  const metro = spawn(
    'react-native',
    ['start', '--host', LOOPBACK_HOST, '--port', String(PORTS.metro), '--no-interactive'],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  process.on('exit', () => metro.kill());
}

async function startPreview(): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: 'dev/preview/vite.config.mts',
    server: { host: LOOPBACK_HOST, port: PORTS.preview, strictPort: true },
  });
  await server.listen();
}

async function main(): Promise<void> {
  const accounts = buildTestAccounts();
  startMetro();
  await Promise.all(accounts.map(({ scenario }) => seedScenario(scenario)));
  await Promise.all([startVendorServer(), startPreview()]);

  const loginLines = accounts.map(
    ({ scenario, description }) => `  ${scenario.profile.email.padEnd(20)}${description}`,
  );
  console.log(`
Dayround is running. Ctrl-C stops everything.

  Preview   http://${LOOPBACK_HOST}:${PORTS.preview}
  Metro     http://${LOOPBACK_HOST}:${PORTS.metro}
  Uploads   ${MEDIA_DIRECTORY}

Test logins, all with the password ${TEST_PASSWORD}

${loginLines.join('\n')}
`);
}

main();
