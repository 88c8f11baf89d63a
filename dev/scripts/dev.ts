import { parseArgs } from 'node:util';
import { seedDemoAcademy, seedFirstStaff } from '../demo/seed';
import { ports } from '../ports';
import { EMULATOR_LOG_PATH } from '../server/emulators';
import { runScript, startProcess, waitForExit } from '../server/lifecycle';
import { startScheduler } from '../server/scheduler';
import { startBackend } from '../server/startBackend';

function printAddresses(isLan: boolean): void {
  const phoneHint = isLan
    ? 'scan the QR code below with a development build'
    : 'restart with "npm run dev -- --lan"';
  console.log(`
  Browser preview   http://localhost:${ports.expo}
  Phone             ${phoneHint}
  Emails and pushes http://localhost:${ports.standIns}/outbox
  Token issuer      http://127.0.0.1:${ports.issuer}
  Emulators         Auth :${ports.auth}, Firestore :${ports.firestore}, Functions :${ports.functions} (${EMULATOR_LOG_PATH})
`);
}

runScript(async () => {
  const { values: options } = parseArgs({
    options: {
      empty: { type: 'boolean', default: false },
      lan: { type: 'boolean', default: false },
    },
  });

  console.log('Starting the emulators…');
  await startBackend(options.lan ? '0.0.0.0' : '127.0.0.1');
  await (options.empty ? seedFirstStaff(Date.now()) : seedDemoAcademy(Date.now()));
  startScheduler();
  printAddresses(options.lan);

  const expoArgs = [
    'start',
    'dev',
    '--port',
    String(ports.expo),
    options.lan ? '--lan' : '--localhost',
  ];
  const expo = startProcess('expo', expoArgs, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return waitForExit(expo);
});
