import { orNotFound } from '../http/refusals.js';
import * as s from '../http/schemas.js';
import { openServedPack } from './servedPack.js';

/** Only the whole pack is served: a question about one stop would tell where someone travels. */
export default async function stopRoutes(app, { ctx }) {
  const servedPack = await openServedPack(ctx);

  app.get(
    '/stops/edition',
    {
      schema: {
        summary: 'Which pack of bus stop names is served, if any',
        response: { 200: s.object({ edition: s.orNull(s.string) }) },
      },
    },
    async (_request, reply) => {
      reply.header('cache-control', 'no-cache');
      return { edition: (await servedPack())?.edition ?? null };
    },
  );

  app.get(
    '/stops',
    {
      schema: {
        summary: 'Every bus stop name. `edition` only keeps caches apart',
        querystring: s.object({}, { edition: s.typed }),
        response: { 200: { type: 'object', additionalProperties: true } },
      },
    },
    async (request, reply) => {
      const pack = orNotFound(await servedPack());
      reply.headers({
        etag: `W/"${pack.edition}"`,
        'cache-control': 'public, max-age=86400',
        vary: 'Accept-Encoding',
      });
      if (request.headers['if-none-match']?.includes(`"${pack.edition}"`)) {
        return reply.code(304).send();
      }
      reply.type('application/json; charset=utf-8');
      return request.encoding(['gzip'])
        ? reply.header('content-encoding', 'gzip').send(pack.gzip)
        : reply.send(pack.identity);
    },
  );
}
