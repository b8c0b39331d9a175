import { followedList, LIVE, serverApi } from './api';

const list = (build, call) =>
  build.query({
    query: () => call,
    transformResponse: reply => reply.items,
    providesTags: LIVE,
  });

export const {
  usePayeesQuery,
  usePayersQuery,
  useBlocksQuery,
  usePayeeRechargesInfiniteQuery,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    payees: list(build, client => client.listPayees()),
    payers: list(build, client => client.listPayers()),
    blocks: list(build, client => client.listBlocks()),
    payeeRecharges: build.infiniteQuery(
      followedList('RECHARGE', (client, page) =>
        client.listPayeeRecharges(page),
      ),
    ),
  }),
});

/** Resolves once the lists on show have the change. A lost reply may hide one too. */
const change =
  call =>
  async (dispatch, _getState, { server }) => {
    try {
      await call(server.client);
    } finally {
      dispatch(serverApi.util.invalidateTags(LIVE));
    }
    await Promise.all(dispatch(serverApi.util.getRunningQueriesThunk()));
  };

export const renamePayee = (id, name) =>
  change(client => client.renamePayee({ id, name }));

export const endPayee = id => change(client => client.endPayee({ id }));

export const setAllowance = (id, allowance) =>
  change(client => client.setAllowance({ id, ...allowance }));

export const stopAllowance = id =>
  change(client => client.stopAllowance({ id }));

export const removeBlock = id => change(client => client.removeBlock({ id }));
