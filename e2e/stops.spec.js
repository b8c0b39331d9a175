import { buildPack } from '../core/stops/buildPack.js';
import { readPackFile } from '../server/stops/packFile.js';
import { cardDetail, checkCard } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';

const openRides = ({ app }) =>
  app.getByRole('tab', { name: /Rides|승하차/ }).click();

/** Two stops of the pack that the server serves: a real one when STOPS_FILE is set. */
async function twoServedStops() {
  const pack = process.env.STOPS_FILE
    ? await readPackFile(process.env.STOPS_FILE)
    : (await import('../server/stops/samplePack.js')).samplePack;
  const lines = pack.blocks
    .filter(({ region }) => region === 'seoul')
    .flatMap(({ names }) => names.slice(1).split('\n'));
  return [lines[0], lines.at(-1)].map(line => ({
    stop: `115-${line.slice(0, 7)}`,
    name: line.slice(7),
  }));
}

const storedEdition = ({ page }) =>
  page.evaluate(
    () =>
      JSON.parse(window.workbench.phones.A.storage.getItem('stops:checked'))
        ?.edition,
  );

test('bus stops are named offline after a restart, and no stop is sent to the server', async ({
  phone,
}) => {
  const [from, to] = await twoServedStops();
  const sent = [];
  phone.page.on('request', call => sent.push(call.url() + call.postData()));
  await expect.poll(() => storedEdition(phone)).toBeDefined();
  const card = await phone.addCard({ balance: 9000 });
  await phone.ride(card, {
    mode: 'BUS',
    boardStop: from.stop,
    alightStop: to.stop,
  });
  await checkCard(phone, card);

  await phone.setNetwork(false);
  await phone.restart();
  await phone.app.getByTestId('last-card').click();
  await openRides(phone);
  const ride = cardDetail(phone).getByTestId('ride');
  await expect(ride).toContainText(from.name);
  await expect(ride).toContainText(to.name);
  expect(sent.join()).not.toContain(to.stop.slice(4));
});

test('an old ride gains its names as soon as a new pack arrives', async ({
  phone,
}) => {
  await expect.poll(() => storedEdition(phone)).toBeDefined();
  const card = await phone.addCard({ balance: 9000 });
  await phone.ride(card, {
    mode: 'BUS',
    boardStop: '531-4100001',
    alightStop: '531-4100002',
  });
  await checkCard(phone, card);
  await openRides(phone);
  const ride = cardDetail(phone).getByTestId('ride');
  await expect(ride).toContainText('Gyeonggi bus');

  const pack = buildPack({ gyeonggi: new Map([['4100001', '가람시장']]) });
  await phone.page.route(/\/stops/, route => route.fulfill({ json: pack }));
  await phone.page.clock.setSystemTime(Date.now() + 7 * 24 * 3600 * 1000);
  await phone.background();
  await phone.foreground();
  await expect(ride).toContainText('Garamsijang');
  await expect(ride).toContainText('가람시장');
});
