import { pageOfCases, pageOfResolutions } from './cases.js';
import { findCustomers } from './find.js';
import { reportDay } from './report.js';
import { resolveCase } from './resolve.js';
import { readStatus } from './status.js';

export const pathOf = task => `/sandbox/operator/${task.name}`;

/**
 * Only one process can open an embedded database. While a sandbox has it, the
 * operator's command has that sandbox do its work, through these routes.
 */
export default async function operatorRoutes(app, { ctx }) {
  app.setErrorHandler(({ message }, request, reply) =>
    reply.code(422).send({ message }),
  );
  for (const task of [
    findCustomers,
    pageOfCases,
    pageOfResolutions,
    readStatus,
    reportDay,
    resolveCase,
  ]) {
    app.post(pathOf(task), { schema: { hide: true } }, ({ body }) =>
      task(ctx, body),
    );
  }
}
