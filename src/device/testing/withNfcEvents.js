import { EventEmitter } from 'node:events';

const EVENTS = [
  'DiscoverTag',
  'DiscoverBackgroundTag',
  'SessionClosed',
  'StateChanged',
];

/** Builds a fake NFC module, and gives it the event methods that the library subscribes by. */
export function withNfcEvents(fake, hardware = {}) {
  const events = new EventEmitter();
  const { phone, native } = fake(events.emit.bind(events), hardware);
  for (const name of EVENTS) {
    native[`on${name}`] = listener => events.on(name, listener);
  }
  return { phone, native };
}
