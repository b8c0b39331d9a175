/** Many clients name a content type on every call, and Fastify refuses one with no body. */
export async function ignoreTypeOfEmptyBody({ raw: { headers } }) {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
    delete headers['content-type'];
  }
}
