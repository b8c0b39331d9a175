import { pageOfCases, pageOfResolutions } from '../server/operator/cases.js';
import { findCustomers } from '../server/operator/find.js';
import { reportDay } from '../server/operator/report.js';
import { resolveCase } from '../server/operator/resolve.js';
import { readStatus } from '../server/operator/status.js';
import { runTask } from './operatorTask.js';
import {
  describeCases,
  describeCustomers,
  describeRecord,
  describeReport,
  describeResolution,
  describeStatus,
} from './operatorText.js';

async function print(command, task, input, describe, isFailure) {
  const options = command.optsWithGlobals();
  const result = await runTask(options, task, input);
  const text = options.json
    ? JSON.stringify(result, null, 2)
    : describe(result);
  // An adapter may hold a connection or a timer that would keep the process alive.
  process.stdout.write(`${text}\n`, () =>
    process.exit(isFailure?.(result) ? 1 : 0),
  );
}

export const printCustomers = (words, options, command) =>
  print(
    command,
    findCustomers,
    { text: words.join(' ') },
    describeCustomers,
    customers => customers.length === 0,
  );

export const printCases = ({ page }, command) =>
  print(command, pageOfCases, { page }, describeCases);

export const printRecord = ({ page }, command) =>
  print(command, pageOfResolutions, { page }, describeRecord);

export const resolve = (id, outcome, { by, note, route }, command) =>
  print(
    command,
    resolveCase,
    { id, outcome, route, operator: by, note },
    describeResolution,
  );

export const printReport = ({ day }, command) =>
  print(command, reportDay, day === true ? {} : { day }, describeReport);

export const printStatus = (options, command) =>
  print(command, readStatus, {}, describeStatus, status => !status.ok);
