// What .ci/run tests after `npm test`, with the builds that it left. Tests start their own services on loopback.
import { runLanes } from './stages';

// Hermes's compiler is built for x86 only.
const bytecode = process.arch === 'x64' ? '' : '--no-bytecode';
const expoExport = `expo export --platform android --platform ios ${bytecode} --output-dir ../.cache/phone`;

await runLanes(
  // Each of these keeps every core busy.
  {
    'PostgreSQL, several servers and a full disk': 'vitest run --project postgres --project services',
    'the newest Node': '.ci/newest-node',
    'the browsers': 'playwright test --project engines --project deployed --project app',
  },
  // These use about one, and fill the pauses of the others.
  {
    'installing the package': 'vitest run --project package',
    // They catch an import that only the web accepts.
    'the phone bundles': `cd mobile && EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 ${expoExport}`,
    'the app on Android': 'jest --config mobile/jest.config.js --selectProjects android --runInBand',
    'kill -9, 30 times': 'KILLS=30 vitest run --project operations crashes --testNamePattern "kill -9"',
  },
);
