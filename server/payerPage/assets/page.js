/* eslint-env browser */

// Comforts only: every step works without this file.

// Served from core/rules, so that the page and the app group digits alike.
// eslint-disable-next-line import/no-unresolved
import { groupAsTyped, isFullyTyped } from './entry.js';

const POLL_MS = 3000;
const BUSY_MS = 20000;

const busyButton = () => document.querySelector('[aria-busy]');
const release = () => busyButton()?.removeAttribute('aria-busy');

// A gateway may take ten seconds, so the pressed button shows that it is working.
addEventListener('submit', event => {
  if (event.target.getAttribute('method') !== 'post') {
    return;
  }
  if (busyButton()) {
    event.preventDefault();
    return;
  }
  event.target.querySelector('button').setAttribute('aria-busy', 'true');
  setTimeout(release, BUSY_MS);
});
addEventListener('pageshow', release);

const toCorrect = document.querySelector('input[autofocus]');
toCorrect?.setSelectionRange(toCorrect.value.length, toCorrect.value.length);

const fields = [...document.querySelectorAll('.fields :is(input, select)')];
for (const [place, field] of fields.entries()) {
  const { layout } = field.dataset;
  const next = fields[place + 1];
  let before = field.value;
  field.addEventListener('input', () => {
    before = groupAsTyped(layout, before, field.value);
    if (before !== field.value) {
      field.value = before;
    }
    if (isFullyTyped(layout, before) && next && !next.value) {
      next.focus();
    }
  });
}

// A refused form is drawn in reply to its POST, to which Back could not return.
const { address } = document.querySelector('[data-address]')?.dataset ?? {};
if (address) {
  history.replaceState(null, '', address);
}

const { step, watch } = document.body.dataset;

// Straight on to the provider, once: Back and a reload then stay here.
const provider = document.querySelector('a[data-open]');
if (provider) {
  history.replaceState(null, '', watch);
  provider.click();
}

async function hasMovedOn() {
  const reply = await fetch(watch);
  const page = new DOMParser().parseFromString(await reply.text(), 'text/html');
  return reply.ok && page.body.dataset.step !== step;
}

async function awaitTheGateway() {
  const movedOn = !document.hidden && (await hasMovedOn().catch(() => false));
  if (movedOn && !busyButton()) {
    location.replace(watch);
  } else {
    setTimeout(awaitTheGateway, POLL_MS);
  }
}

if (watch) {
  setTimeout(awaitTheGateway, POLL_MS);
}
