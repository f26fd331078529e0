// `npm test` is the quick loop; .ci/run adds scripts/testFurther.ts.
// `npm test -- FILE [arguments]` hands one file to its runner. Each runner's global set-up builds what its tests need.
import { relative, resolve, sep } from 'node:path';

import buildServer from './builds/server';
import buildServerModules from './builds/serverModules';
import buildWebApp from './builds/webApp';
import { installChromium } from './chromium';
import { run } from './run';
import { runLanes } from './stages';

function vitest(args: string[]): void {
  const namesProject = args.some((arg) => arg.startsWith('--project'));
  run(['vitest', 'run', ...args, ...(namesProject ? [] : ['--project=!postgres'])]);
}

const JEST = ['jest', '--config', 'mobile/jest.config.js'] as const;

function jest(args: string[]): void {
  run([...JEST, ...args]);
}

function playwright(args: string[]): void {
  installChromium();
  run(['playwright', 'test', ...args]);
}

const runnerOfFolder = new Map(Object.entries({ models: vitest, server: vitest, mobile: jest, e2e: playwright }));

function testFile(typed: string, args: string[]): void {
  // npm starts a script in the root, wherever the command was typed.
  const file = relative('.', resolve(process.env.INIT_CWD ?? '.', typed));
  const runner = runnerOfFolder.get(file.split(sep)[0] ?? '');
  if (runner) return runner([file, ...args]);
  console.error(`${typed} is no test file. Name one first, as in: npm test -- server/test/bids.test.ts -t withdraw`);
  process.exitCode = 1;
}

const QUICK_PROJECTS = ['confidentiality', 'exhaustive', 'models', 'operations', 'server', 'transport'];

async function testQuickly(): Promise<void> {
  installChromium();
  // Several runners need each build, and must not make it at the same time.
  await Promise.all([buildServer(), buildServerModules(), buildWebApp()]);
  await runLanes(
    {
      'the rules, the API, the seal and operations': `vitest run ${QUICK_PROJECTS.map((name) => `--project=${name}`).join(' ')}`,
    },
    { 'the app on iOS': `${JEST.join(' ')} --selectProjects ios --runInBand` },
    { ESLint: 'eslint --max-warnings 0 .' },
    { Prettier: 'prettier --check .' },
    {
      types: 'npm run --silent typecheck',
      'the acceptance checks': 'playwright test --project acceptance --workers 50%',
    },
  );
}

const [file, ...args] = process.argv.slice(2);
if (file) testFile(file, args);
else await testQuickly();
