import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/** Runs `runs` seeds from `firstSeed` on, and resolves to their results in that order. */
export async function runSeeds({ workers, onTrace, onResult, ...plan }) {
  const results = [];
  const taken = new Int32Array(new SharedArrayBuffer(4));
  const workerData = { ...plan, taken, trace: Boolean(onTrace) };

  function receive({ line, result }) {
    if (result) {
      results[result.seed - plan.firstSeed] = result;
      onResult?.(result);
    } else {
      onTrace(line);
    }
  }
  async function work() {
    const file = new URL('./worker.js', import.meta.url);
    // A run makes much short-lived garbage.
    const resourceLimits = { maxYoungGenerationSizeMb: 192 };
    const worker = new Worker(file, { workerData, resourceLimits });
    worker.on('message', receive);
    const [code] = await once(worker, 'exit');
    if (code !== 0) {
      throw new Error(`A worker ended with code ${code}`);
    }
  }

  await Promise.all(Array.from({ length: workers }, work));
  return results;
}
