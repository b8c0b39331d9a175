export default {
  health: 'GET /health',
  getService: 'GET /service',
  sendCode: 'POST /auth/otp',
  verifyCode: 'POST /auth/verify',
  signOut: 'POST /auth/sign-out',
  getAccount: 'GET /account',
  updateProfile: 'PATCH /account',
  deleteAccount: 'DELETE /account',
  lookUpKey: 'GET /keys/:id',
  closeKey: 'DELETE /keys/:id',
};
