import { AxiosError } from 'axios';

/** Carries axios's calls into a Fastify app without a socket. `getApp` may change between calls. */
export const injectAdapter = getApp => async config => {
  const reply = await getApp().inject({
    method: config.method,
    url: config.url,
    query: JSON.parse(JSON.stringify(config.params ?? {})),
    headers: config.headers.toJSON(),
    body: config.data,
  });
  const response = { status: reply.statusCode, data: reply.body, config };
  if (!config.validateStatus(response.status)) {
    throw new AxiosError('Refused', undefined, config, null, response);
  }
  return response;
};
