import { ask, byCard } from '../../testing/steps.js';

/** A teen who has asked a parent for ₩10,000. */
export async function askedOn(server, extra) {
  const teen = await server.signIn();
  const parent = await server.signIn({ rewardCash: 3000 });
  const card = server.newCard({ balance: 100 });
  const request = await ask(teen, parent, card, extra);
  const url = `/requests/${request.id}`;
  const pay = choice => parent.post(`${url}/pay`, { ...byCard, ...choice });
  const seenByBoth = async (field = 'status') =>
    (await Promise.all([teen.get(url), parent.get(url)])).map(
      seen => `${seen[field]} ${seen.reason}`,
    );
  return { teen, parent, card, request, url, pay, seenByBoth };
}

export const both = text => [text, text];
