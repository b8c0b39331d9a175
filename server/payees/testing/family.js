import { ask, byCard, load } from '../../testing/steps.js';

/** A parent who has paid for a child's card once, saving the method, and seen it loaded. */
export async function familyOn(
  server,
  { details = byCard.details, balance = 0, ...given } = {},
) {
  const parent = given.parent ?? (await server.signIn());
  const child = given.child ?? (await server.signIn());
  const card = server.newCard({ balance });
  const request = amount => ask(child, parent, card, { amount });
  const loadPaid = ({ id, rechargeId = id, amount }) =>
    load(child, card, { id: rechargeId, amount });

  const first = await request(10000);
  const choice = { ...byCard, details, save: true };
  await loadPaid(await parent.post(`/requests/${first.id}/pay`, choice));
  const { id } = (await parent.get('/payees')).items.at(-1);
  const savedMethodId = (await parent.get('/saved-methods')).items[0].id;
  const url = `/payees/${id}`;

  return {
    parent,
    child,
    card,
    url,
    first,
    savedMethodId,
    request,
    loadPaid,
    send: (amount, how = { savedMethodId }) =>
      parent.post(`${url}/recharges`, {
        amount,
        method: 'CREDIT_CARD',
        ...how,
      }),
    allow: async (monthlyLimit, by = parent) =>
      (
        await by.send('PUT', `${url}/allowance`, {
          monthlyLimit,
          savedMethodId,
        })
      ).body,
    left: async () =>
      (await child.get('/payers')).items.find(payer => payer.id === id)
        ?.allowance?.left,
  };
}
