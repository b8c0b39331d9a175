import { availableParallelism } from 'node:os';
import { InvalidArgumentError, Option, program } from 'commander';
import { MUTANTS } from './mutants.js';
import { runSeeds } from './runs.js';
import { describeBroken, summarise } from './summary.js';

// A worker takes about as long to start as to do this many runs.
const RUNS_WORTH_A_WORKER = 25;

const whole = (min, max) => text => {
  if (!/^\d+$/.test(text) || Number(text) < min || Number(text) > max) {
    throw new InvalidArgumentError(
      `Give a whole number from ${min} to ${max}.`,
    );
  }
  return Number(text);
};

const { runs, seed, workers, mutant, trace } = program
  .name('simulate')
  .description('Runs the app and the server under faults, and audits the money')
  .option('--runs <n>', 'how many runs', whole(1, 1e6), 50)
  .option('--seed <n>', 'the first seed; the rest count up', whole(0, 1e9), 1)
  .option('--workers <n>', 'threads (default: up to one a core)', whole(1, 64))
  .addOption(
    new Option('--mutant <rule>', 'put in a wrong rule').choices(
      Object.keys(MUTANTS),
    ),
  )
  .addOption(new Option('--trace', 'print every event').implies({ workers: 1 }))
  .parse()
  .opts();

const results = await runSeeds({
  runs,
  firstSeed: seed,
  mutant,
  workers:
    workers ??
    Math.min(availableParallelism(), Math.ceil(runs / RUNS_WORTH_A_WORKER)),
  onTrace: trace && console.log,
  onResult(result) {
    if (result.problems.length > 0) {
      console.log(describeBroken(result, mutant));
      process.exitCode = 1;
    }
  },
});
console.log(summarise(results));
