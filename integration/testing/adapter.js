import { deserialize, serialize } from 'node:v8';
import { request } from 'undici';

async function post(url, value) {
  const { statusCode, body } = await request(url, {
    method: 'POST',
    body: serialize(value),
  });
  if (statusCode !== 200) {
    throw new Error(await body.text());
  }
  return deserialize(Buffer.from(await body.arrayBuffer()));
}

/** An adapter that passes every call to the stand-in provider at `url`. */
export async function adapterFor(url) {
  const { functions, values } = await post(url);
  const calls = functions.map(name => [
    name,
    (...args) => post(`${url}/${name}`, args),
  ]);
  return { ...values, ...Object.fromEntries(calls) };
}
