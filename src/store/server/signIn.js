import { fetchAccount } from '../money/index.js';
import { catchUp } from './account';
import { serverApi } from './api';
import { selectProfile, signedIn } from './session';

export const sendCode =
  phone =>
  (_dispatch, _getState, { server }) =>
    server.client.sendCode({ phone });

/** `consent`, { under14 }, is recorded with the sign-in. */
export const signIn =
  (phone, code, consent) =>
  async (dispatch, _getState, { server }) => {
    const reply = await server.client.verifyCode({ phone, code, consent });
    await server.keepToken(reply.accessToken);
    dispatch(signedIn(reply.profile));
    dispatch(catchUp());
  };

/** A profile that was stored before consent was asked for has none, until it is fetched. */
export const selectAwaitsConsent = state =>
  ['NOT_GIVEN', 'GUARDIAN_NEEDED'].includes(selectProfile(state)?.consent);

export const giveConsent =
  consent =>
  async (dispatch, _getState, { server }) => {
    await server.client.giveConsent(consent);
    await dispatch(fetchAccount());
  };

export const setDisplayName =
  displayName =>
  async (dispatch, _getState, { server }) => {
    await server.client.updateProfile({ displayName });
    await dispatch(fetchAccount());
  };

const guardianApi = serverApi.injectEndpoints({
  endpoints: build => ({
    guardian: build.query({
      query: () => async (client, dispatch) => {
        const reply = await client.getGuardian();
        if (reply.consent === 'GIVEN') {
          await dispatch(fetchAccount());
        }
        return reply;
      },
    }),
  }),
});

export const { useGuardianQuery } = guardianApi;

export const askGuardian =
  phone =>
  async (dispatch, _getState, { server }) => {
    const reply = await server.client.askGuardian({ phone });
    await dispatch(
      guardianApi.util.upsertQueryData('guardian', undefined, reply),
    );
  };
