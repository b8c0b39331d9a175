import { parentPort, workerData } from 'node:worker_threads';
import { simulate } from './run.js';
import { openHost } from './world/host.js';

const { firstSeed, runs, taken, mutant, trace } = workerData;
const onTrace = trace ? line => parentPort.postMessage({ line }) : undefined;
const host = await openHost();

for (let n; (n = Atomics.add(taken, 0, 1)) < runs; ) {
  const result = await simulate(host, firstSeed + n, { mutant, onTrace });
  parentPort.postMessage({ result });
}
await host.close();
