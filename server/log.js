import pino from 'pino';

// Only what is listed here is written. Addresses, queries, headers, bodies and
// error messages can all quote a phone number, a card number or a code.
const serializers = {
  req: request => ({ method: request.method, route: request.routeOptions.url }),
  err: error => ({
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    at: error.stack?.match(/^ {4}at .*$/gm)?.map(frame => frame.trim()),
  }),
};

export const createLog = (level, destination) =>
  pino({ level, serializers }, destination);
