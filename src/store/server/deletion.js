import { awaitsTap } from '../../../core/rules/index.js';
import { forgetCard, selectCards } from '../cards';
import { walletErased } from '../walletCopies';
import { LIVE, plainError, serverApi } from './api';
import { selectProfile } from './session';
import { syncWallet } from './wallet';

async function everyItem(list, before) {
  const { items, next } = await list({ before });
  return next ? [...items, ...(await everyItem(list, next))] : items;
}

const total = rows => rows.reduce((sum, row) => sum + row.amount, 0);

async function countStakes(client) {
  const [account, requests, vouchers] = await Promise.all([
    client.getAccount(),
    everyItem(client.listRequests),
    everyItem(client.listVouchers),
  ]);
  const waiting = account.recharges.filter(awaitsTap);
  return {
    rewardCash: account.profile.rewardCash,
    requestsSent: requests.length,
    requestsWaiting: account.requestsWaiting,
    ownVouchers: vouchers.filter(
      voucher => voucher.status === 'ACTIVE' && !voucher.recipientPhone,
    ).length,
    toRefund: total(waiting.filter(({ status }) => status === 'PAID')),
    unsettled: total([
      ...waiting.filter(({ status }) => status === 'LOADING'),
      ...account.orders.filter(({ status }) => status === 'DEBITING'),
    ]),
  };
}

export const deletionApi = serverApi.injectEndpoints({
  endpoints: build => ({
    /** What deleting the account would cost, counted afresh by the server. */
    deletionStakes: build.query({
      queryFn: (_, { dispatch, extra }) =>
        dispatch(syncWallet())
          .then(() => countStakes(extra.server.client))
          .then(
            data => ({ data }),
            error => ({ error: plainError(error) }),
          ),
      providesTags: LIVE,
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useDeletionStakesQuery } = deletionApi;

// With the reply lost, a token that has just stopped working is the confirmation.
async function deleteOnServer(client) {
  try {
    await client.deleteAccount();
  } catch (error) {
    const isGone =
      error.unanswered &&
      (await client.getAccount().then(
        () => false,
        ({ code }) => code === 'SIGNED_OUT',
      ));
    if (!isGone) {
      throw error;
    }
  }
}

/**
 * Rejects, erasing nothing, unless the server confirms; `onConfirmed` is then
 * called before the session ends. Resolves to whether the phone was left clean.
 */
export const deleteAccount =
  onConfirmed =>
  async (dispatch, getState, { server, logError }) => {
    const { id } = selectProfile(getState());
    const flows = server.money();
    await deleteOnServer(server.client);
    onConfirmed();
    dispatch(walletErased(id));
    const results = await Promise.allSettled([
      server.endSession({ expired: false }),
      flows.erase(),
      ...selectCards(getState()).map(card => dispatch(forgetCard(card.number))),
    ]);
    const failures = results.filter(({ status }) => status === 'rejected');
    failures.forEach(({ reason }) => logError(reason, 'account deletion'));
    return failures.length === 0;
  };
