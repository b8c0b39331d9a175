export default {
  syncWallet: 'POST /wallet/sync',
};
