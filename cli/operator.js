import { formatWon } from '../core/rules/index.js';
import { createContext } from '../server/context.js';
import {
  listCases,
  listResolutions,
  resolveCase,
} from '../server/operator/cases.js';
import { readSettings } from '../server/settings.js';

async function withContext(command, work) {
  const settings = readSettings(process.env, command.optsWithGlobals());
  const ctx = await createContext(settings);
  return work(ctx).finally(ctx.close);
}

const print = (rows, ifNone) =>
  rows.length > 0 ? console.table(rows) : console.log(ifNone);

export async function printCases(options, command) {
  const cases = await withContext(command, listCases);
  const rows = cases.map(({ id, kind, amount, since, evidence }) => ({
    id,
    kind,
    amount: formatWon(amount),
    since,
    evidence,
  }));
  print(rows, 'No open cases.');
}

export async function resolve(id, outcome, { by, note }, command) {
  const { kind } = await withContext(command, ctx =>
    resolveCase(ctx, { id, outcome, operator: by, note }),
  );
  console.log(`${kind} case ${id} is resolved as ${outcome}.`);
}

export async function printRecord(options, command) {
  print(await withContext(command, listResolutions), 'No resolutions yet.');
}
