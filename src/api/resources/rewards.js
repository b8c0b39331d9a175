export default {
  getRewards: 'GET /rewards',
  checkIn: 'POST /rewards/checkin',
  getAdTicket: 'POST /rewards/ad-tickets',
  claimAdReward: 'POST /rewards/ad',
};
