import { createSelector } from '@reduxjs/toolkit';
import { holdsCard } from '../../../core/rules/index.js';
import { awaitsCard, selectOpenRequests, sendRequest } from '../money/index.js';
import { followedList, serverApi } from './api';

const RECENT_PAYERS = 4;
const NONE = [];

export const { useRequestsInfiniteQuery, useRequestRechargeQuery } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      requests: build.infiniteQuery(
        followedList('REQUEST', (client, page) => client.listRequests(page)),
      ),
      requestRecharge: build.query({
        query: id => client => client.getRequestRecharge({ id }),
      }),
    }),
  });

/** The newest page of the requests that the user sent. */
export const useLatestSent = () =>
  useRequestsInfiniteQuery({ box: 'sent' }).data?.pages[0].items ?? NONE;

/** Sends a request for a saved `card`, and resolves to it. */
export function askFor({ card, ...fields }) {
  const { number, type, lastBalance: balance, maxBalance } = card;
  return sendRequest({
    ...fields,
    card: { number, type, balance, maxBalance },
  });
}

const unansweredAs = wanted =>
  createSelector(selectOpenRequests, requests =>
    requests.filter(
      ({ role, stage, outdated }) =>
        role === wanted && stage === 'UNPAID' && !outdated,
    ),
  );

export const selectUnansweredReceived = unansweredAs('PAYER');
export const selectUnansweredSent = unansweredAs('REQUESTER');

/** How many requests wait for this user to pay or decline. */
export const selectToAnswer = state => selectUnansweredReceived(state).length;

/** How many that someone has paid wait for this user's card. */
export const selectToLoad = state =>
  selectOpenRequests(state).filter(awaitsCard).length;

export const selectRequestHolding = (state, cardNumber) =>
  selectOpenRequests(state).find(
    request =>
      request.card.number === cardNumber &&
      holdsCard(request) &&
      !request.outdated,
  );

/** The name under which this number was last asked: null for none, undefined if never. */
export const nameUsedWith = (sent, phone) =>
  sent.find(({ payerPhone }) => payerPhone === phone)?.requester.displayName;

/** The numbers asked most recently. */
export const recentPayers = sent =>
  [...new Set(sent.map(request => request.payerPhone))]
    .filter(Boolean)
    .slice(0, RECENT_PAYERS);
