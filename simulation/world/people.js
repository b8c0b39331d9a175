import { MINUTE, Refusal } from '../../core/rules/index.js';
import { createSimulatedCard } from '../../core/simulator/index.js';
import { sendCode } from '../../server/auth/codes.js';
import { signIn } from '../../server/auth/sessions.js';
import { recordReward } from '../../server/rewards/ledger.js';
import { createPhone } from './phone.js';

export function addCard(world, options) {
  const { pick, int } = world.random;
  const card = createSimulatedCard({
    type: pick(['TMONEY', 'TMONEY', 'CASHBEE', 'CASHBEE', 'HANPAY', 'YUPAY']),
    seed: world.cards.length,
    balance: int(0, 600) * 100,
    ...options,
  });
  world.cards.push(card);
  return card;
}

function createPerson(world, server, name, number) {
  const { outside } = server;
  const person = { number, cards: [] };

  person.textedCode = async kind => {
    const texts = await outside.sandbox.sms.messages(number);
    return texts.find(({ text }) => kind.test(text))?.text.match(/\d{6}/)[0];
  };

  // Signing in moves no money, so it goes straight to the server's functions.
  person.signIn = async () => {
    const caller = { phone: number, address: name, language: 'en' };
    try {
      await sendCode(outside, caller);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      return world.wait(MINUTE).then(person.signIn);
    }
    const code = await person.textedCode(/\d{6}/);
    const { token, user } = await signIn(outside, { ...caller, code });
    if (!world.phoneOfUser.has(user.id)) {
      world.phoneOfUser.set(user.id, number);
      const delta = world.random.pick([0, 3000, 8000, 20000, 20000]);
      await outside.transaction(trx =>
        recordReward(outside, trx, { userId: user.id, delta, reason: 'AD' }),
      );
    }
    return { token, userId: user.id };
  };

  person.phones = [1, 2].map(n =>
    createPhone(world, server, person, `${name}${n}`),
  );
  [person.phone, person.otherPhone] = person.phones;
  return person;
}

/** Three people with a card each and one between them, and a stranger with none. */
export function populate(world, server) {
  const shared = addCard(world);
  const [stranger, ...people] = ['stranger', 'a', 'b', 'c'].map((name, n) =>
    createPerson(world, server, name, `+82103000000${n}`),
  );
  for (const person of people) {
    const own = addCard(world);
    person.cards.push(own, own, shared);
  }
  Object.assign(world, { people, stranger, server });
}
