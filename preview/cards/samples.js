import { SEOUL_OFFSET_MS } from '../../core/card/times';
import { createSimulatedCard } from '../../core/simulator';
import { BUS_STOPS } from '../../core/simulator/busStops';

const MINUTE_MS = 60000;
const DAY_MS = 1440 * MINUTE_MS;
const FARE = 1550;
const HAPJEONG = '201-0000047';
const HONGIK_UNIVERSITY = '201-0000048';
const GANGNAM = '201-0000031';
const JAMSIL = '201-0000025';
const SEOUL_STATION = '201-0000095';
const [STOP_AT_HOME, STOP_AT_HAPJEONG] = BUS_STOPS.slice(-2).map(
  ({ stop }) => stop,
);

/** A card whose number is its own, so that no two browsers share one. */
export const newCard = options =>
  createSimulatedCard({ seed: Math.random().toString(36), ...options });

/** The last few weekdays in Seoul, oldest first, each as `(hour, minute) → time`. */
function lastWeekdays(count) {
  const today = Math.floor((Date.now() + SEOUL_OFFSET_MS) / DAY_MS) * DAY_MS;
  return Array.from({ length: 14 }, (_, index) => today - (14 - index) * DAY_MS)
    .filter(day => ![0, 6].includes(new Date(day).getUTCDay()))
    .slice(-count)
    .map(
      day => (hour, minute) =>
        day - SEOUL_OFFSET_MS + (hour * 60 + minute) * MINUTE_MS,
    );
}

function travel(card, at, minutes, trip) {
  card.ride({ at, alightAt: at + minutes * MINUTE_MS, ...trip });
}

const subway = (boardStop, alightStop, extraFare = 0) => ({
  boardStop,
  alightStop,
  extraFare,
});

function commute(card) {
  const [first, second, third, fourth] = lastWeekdays(4);
  const toWork = subway(HAPJEONG, GANGNAM, 200);
  const toHome = subway(GANGNAM, HAPJEONG, 200);
  const busHome = {
    mode: 'BUS',
    transfer: true,
    boardStop: STOP_AT_HAPJEONG,
    alightStop: STOP_AT_HOME,
  };
  travel(card, first(8, 6), 38, toWork);
  travel(card, first(18, 41), 39, toHome);
  travel(card, second(8, 11), 37, toWork);
  card.topUp(30000, second(12, 35));
  travel(card, second(18, 22), 13, subway(GANGNAM, JAMSIL));
  travel(card, second(21, 48), 44, subway(JAMSIL, HONGIK_UNIVERSITY, 300));
  travel(card, third(8, 2), 38, toWork);
  travel(card, third(19, 5), 52, { mode: 'BUS' });
  travel(card, fourth(7, 52), 12, {
    mode: 'BUS',
    boardStop: STOP_AT_HOME,
    alightStop: STOP_AT_HAPJEONG,
  });
  travel(card, fourth(8, 9), 38, { ...toWork, transfer: true, fare: 50 });
  card.pay(2300, fourth(12, 48));
  travel(card, fourth(18, 34), 40, toHome);
  travel(card, fourth(19, 19), 11, busHome);
}

function dayOut(card) {
  const [day] = lastWeekdays(1);
  travel(card, day(10, 15), 29, subway(SEOUL_STATION, JAMSIL));
  travel(card, day(16, 40), 31, subway(JAMSIL, SEOUL_STATION));
}

const withoutHistory = () => {};

// prettier-ignore
const SAMPLES = [
  ['T-money', 'commuter', { balance: 12000 }, commute],
  ['T-money', 'nearly full', { balance: 495000 + 2 * FARE }, dayOut],
  ['T-money', 'nearly empty', { balance: 450 + 2 * FARE, fareClass: 'YOUTH' }, dayOut],
  ['Cashbee', '', { type: 'CASHBEE', balance: 21400 }, dayOut],
  ['Hanpay', '', { type: 'HANPAY', balance: 12000 }, dayOut],
  ['Yupay', '', { type: 'YUPAY', balance: 9700 }, dayOut],
  ['Rail Plus', 'read only', { type: 'RAILPLUS', balance: 34800 }],
  ['Hipass', 'read only', { type: 'HIPASS', balance: 56300 }],
  ['Upass', 'read only', { type: 'UPASS', balance: 4150 }],
  ['Unknown issuer', 'read only', { type: 'OTHER', balance: 7000 }],
  ['Climate Card', 'a pass', { type: 'CLIMATE_PASS' }, dayOut],
  ['Post-pay card', 'no balance', { type: 'POSTPAID' }, dayOut],
  ['Door key', 'not a transit card', { type: 'NOT_TRANSIT' }],
];

export const sampleCards = () =>
  SAMPLES.map(([name, note, options, addHistory = withoutHistory]) => {
    const card = newCard(options);
    addHistory(card);
    return { name, note, card };
  });

/** A card that holds `balance` after some subway rides in the last hours. */
export function cardWithRides({ rides = 0, balance = 0, ...options }) {
  const fares = rides * FARE;
  const fitsAtOnce = balance + fares <= (options.maxBalance ?? 500000);
  const card = newCard({
    ...options,
    balance: fares + (fitsAtOnce ? balance : 0),
  });
  for (let left = rides; left > 0; left--) {
    travel(card, Date.now() - left * 30 * MINUTE_MS, 25, { fare: FARE });
  }
  if (!fitsAtOnce) {
    card.topUp(balance, Date.now());
  }
  return card;
}
