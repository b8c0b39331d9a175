import { protocol } from '@electric-sql/pglite';
import { Mutex } from 'async-mutex';
import pg from 'pg';
import utils from 'pg/lib/utils.js';

const { serialize, Parser } = protocol;

const asText = value =>
  Buffer.isBuffer(value)
    ? `\\x${value.toString('hex')}`
    : utils.prepareValue(value);

/**
 * A PGlite shaped like a `pg` pool, with a synchronous `query` too. Its own `query` parses
 * and plans every statement anew, in several round trips; this prepares each once.
 */
export function preparedPool(pglite) {
  const parser = new Parser();
  const statements = new Map();
  const mutex = new Mutex();
  let prepared = 0;

  function exchange(...requests) {
    const replies = [];
    const sent = Buffer.concat([...requests, serialize.sync()]);
    // Not awaited, since it has finished when it returns. PGlite's other calls also parse and keep the replies.
    pglite.execProtocolRawStream(sent, {
      syncToFs: false,
      onRawData: bytes => parser.parse(bytes.slice(), one => replies.push(one)),
    });
    const failure = replies.find(reply => reply.name === 'error');
    if (failure) {
      throw failure;
    }
    return replies;
  }

  function prepare(text) {
    const name = `s${++prepared}`;
    const { fields = [] } = exchange(
      serialize.parse({ name, text }),
      serialize.describe({ type: 'S', name }),
    ).find(reply => ['rowDescription', 'noData'].includes(reply.name));
    const columns = fields.map(field => ({
      name: field.name,
      parse: pg.types.getTypeParser(field.dataTypeID),
    }));
    statements.set(text, { name, columns });
    return { name, columns };
  }

  function query(text, values = []) {
    const { name: statement, columns } = statements.get(text) ?? prepare(text);
    const replies = exchange(
      serialize.bind({ statement, values: values.map(asText) }),
      serialize.execute(),
    );
    const rows = replies
      .filter(reply => reply.name === 'dataRow')
      .map(({ fields }) => {
        const row = {};
        columns.forEach(({ name, parse }, n) => {
          row[name] = fields[n] === null ? null : parse(fields[n]);
        });
        return row;
      });
    const tag = replies.at(-2).text.split(' ');
    // A prepared `select *` cannot follow a change to its table.
    if (['ALTER', 'DROP'].includes(tag[0])) {
      statements.clear();
    }
    return { rows, command: tag[0], rowCount: Number(tag.at(-1)) };
  }

  return {
    query,
    connect: async () => ({
      query: async (...args) => query(...args),
      release: await mutex.acquire(),
    }),
    end: () => mutex.waitForUnlock(),
  };
}
