import { awaitsTap } from '../../../core/rules/index.js';
import { money, refreshServerData } from './account';
import { LIVE, pagedList, serverApi } from './api';
import { selectProfile, selectWaiting } from './session';

const RECENT_PAYERS = 4;

const requestsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    requests: build.infiniteQuery(pagedList('listRequests')),
    request: build.query({
      query: id => ['getRequest', { id }],
      providesTags: LIVE,
    }),
  }),
});

export const { useRequestsInfiniteQuery, useRequestQuery } = requestsApi;

/** Lets the page of a request that is in hand open without waiting. */
export const requestKnown = request =>
  requestsApi.util.upsertQueryEntries([
    { endpointName: 'request', arg: request.id, value: request },
  ]);

/** `call` names one of the client's: decline, withdraw, remind, block or unblock. */
export const actOnRequest =
  (call, id) =>
  async (dispatch, _getState, { server }) => {
    try {
      dispatch(requestKnown(await server.client[call]({ id })));
    } finally {
      // A refusal usually means that the other side acted first.
      dispatch(refreshServerData());
    }
  };

/** `card` is a saved card. Resolves to the request. */
export const sendRequest =
  ({ displayName, card, ...fields }) =>
  async (dispatch, getState, { server }) => {
    if (displayName !== selectProfile(getState()).displayName) {
      await server.client.updateProfile({ displayName });
    }
    const { number, type, lastBalance: balance, maxBalance } = card;
    const request = await dispatch(
      money('sendRequest', {
        ...fields,
        card: { number, type, balance, maxBalance },
      }),
    );
    dispatch(requestKnown(request));
    return request;
  };

/** The server has confirmed `payment`, so Pay is not offered again meanwhile. */
export const requestPaid =
  (request, payment) =>
  (dispatch, _getState, { now }) => {
    if (request.status === 'SENT') {
      const paid = {
        status: 'PAID',
        paying: false,
        paidAt: now().toISOString(),
      };
      const { rechargeId } = payment;
      dispatch(requestKnown({ ...request, ...paid, payment, rechargeId }));
    }
    dispatch(refreshServerData());
  };

/** Requests that wait for this user to pay or decline. */
export const selectToAnswer = state => selectWaiting(state).requestsWaiting;

/** Requests that someone has paid, and that wait for this user's card. */
export const selectToLoad = state =>
  selectWaiting(state).recharges.filter(
    recharge => recharge.role === 'REQUESTER' && awaitsTap(recharge),
  ).length;

/** Asks the server, and resolves to how many requests wait for an answer. */
export const countToAnswer = () => async (dispatch, getState) => {
  await dispatch(refreshServerData());
  return selectToAnswer(getState());
};

export const itemsOf = data => data?.pages.flatMap(page => page.items) ?? [];

/** The numbers asked most recently, from the newest page of sent requests. */
export const recentPayers = sent =>
  [...new Set(sent.map(request => request.payerPhone))]
    .filter(Boolean)
    .slice(0, RECENT_PAYERS);

/** A card has at most one request that is unanswered, or paid and not loaded. */
export const openRequestFor = (sent, cardNumber) =>
  sent.find(
    ({ card, status }) =>
      card.number === cardNumber && ['SENT', 'PAID'].includes(status),
  );
