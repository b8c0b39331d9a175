import { createHash } from 'node:crypto';
import { formatWon } from '../core/rules/index.js';
import { sum } from './checks/books.js';
import { FAULTS } from './faults.js';

const count = n => n.toLocaleString('en');
const row = (label, value) => `${label.padEnd(42)}${value.padStart(18)}`;

export const describeBroken = ({ seed, problems }, mutant) =>
  [
    `BROKEN: seed ${seed}`,
    ...problems.map(({ rule, detail }) => `  ${rule}: ${detail}`),
    `  Replay: npm run -s simulate -- --runs 1 --seed ${seed} --trace` +
      (mutant ? ` --mutant ${mutant}` : ''),
  ].join('\n');

export function summarise(results) {
  const total = of => sum(results, result => of(result) ?? 0);
  const won = name => formatWon(total(result => result.won[name]));
  const faults = FAULTS.map(name => [name, total(run => run.faults[name])]);
  const causes = results.flatMap(result => result.causes);
  const paid = total(result => result.paid);
  const share = ((100 * causes.length) / (paid || 1)).toFixed(2);
  const digest = createHash('sha256')
    .update(results.map(result => result.digest).join())
    .digest('hex');

  return [
    row('Faults injected', count(sum(faults, ([, times]) => times))),
    ...faults.map(([name, times]) => row(`  ${name}`, count(times))),
    row('Runs', count(results.length)),
    row('  on the window gateway', count(total(run => Number(run.inWindow)))),
    row('Actions', count(total(result => result.actions))),
    row('Recharges and orders paid for', count(paid)),
    row('Payments begun by an allowance', count(total(run => run.byAllowance))),
    row('Left to the operator', `${count(causes.length)} (${share}%)`),
    ...[...new Set(causes)]
      .sort()
      .map(cause =>
        row(`  ${cause}`, count(causes.filter(c => c === cause).length)),
      ),
    row('Won moved', won('moved')),
    row('Won left to the operator', won('withOperator')),
    row('Won lost', won('lost')),
    row('Won doubled', won('doubled')),
    row('Stages shown and texts sent', count(total(run => run.statements))),
    row('False statements', count(total(run => run.falseStatements))),
    row('Runs broken', count(total(run => Number(run.problems.length > 0)))),
    row('Trace digest', digest.slice(0, 16)),
  ].join('\n');
}
