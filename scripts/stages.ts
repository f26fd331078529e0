import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Shell lines by their names. They run one after another, and a failure stops none. */
export type Lane = Record<string, string>;

interface Outcome {
  name: string;
  passed: boolean;
  seconds: number;
}

const lineOf = ({ name, passed, seconds }: Outcome): string => `${passed ? 'Passed' : 'FAILED'}: ${name}, ${seconds} s`;

/** What a stage prints is held until it ends, so that no two are mixed. */
async function runStage(name: string, line: string): Promise<Outcome> {
  console.log(`Started: ${name}`);
  const started = performance.now();
  const child = spawn(line, { shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const printed: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => printed.push(chunk));
  const [status] = await once(child, 'close');
  const outcome = { name, passed: status === 0, seconds: Math.round((performance.now() - started) / 1000) };
  console.log(`\n$ ${line}\n${Buffer.concat(printed).toString()}${lineOf(outcome)}`);
  return outcome;
}

async function runLane(lane: Lane): Promise<Outcome[]> {
  const outcomes = [];
  for (const [name, line] of Object.entries(lane)) outcomes.push(await runStage(name, line));
  return outcomes;
}

/** Runs the lanes side by side, and sums them up. If a stage fails, so does this script. */
export async function runLanes(...lanes: Lane[]): Promise<void> {
  const outcomes = (await Promise.all(lanes.map(runLane))).flat();
  console.log(`\n${outcomes.map(lineOf).join('\n')}`);
  if (outcomes.some(({ passed }) => !passed)) process.exitCode = 1;
}
