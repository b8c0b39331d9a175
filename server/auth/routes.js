import { profileSchema } from '../users/users.js';
import { integer, nothing, object, string, typed } from '../http/schemas.js';
import { sendCode } from './codes.js';
import { consentSchema } from './consent.js';
import { signIn, signOut } from './sessions.js';

export default async function signInRoutes(app, { ctx }) {
  app.post(
    '/auth/otp',
    {
      schema: {
        summary: 'Text a one-time code to a phone number',
        body: object({ phone: typed }),
        response: {
          200: object({ expiresInSeconds: integer, resendInSeconds: integer }),
        },
      },
    },
    ({ body, ip, lang }) =>
      sendCode(ctx, { phone: body.phone, address: ip, language: lang }),
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Trade the code for an access token',
        body: object({ phone: typed, code: typed }, { consent: consentSchema }),
        response: {
          200: object({ accessToken: string, profile: profileSchema }),
        },
      },
    },
    async ({ body: { phone, code, consent }, lang }) => {
      const { token, user } = await signIn(
        ctx,
        { phone, code, language: lang },
        { consent: consent && { ...consent, channel: 'APP' } },
      );
      return { accessToken: token, profile: user };
    },
  );

  app.delete(
    '/auth/sessions/:id',
    {
      schema: {
        summary:
          'End the token whose SHA-256 this is, for a phone that signed out offline',
        params: object({ id: { type: 'string', pattern: '^[0-9a-f]{64}$' } }),
        response: { 200: nothing },
      },
    },
    async ({ params }) => {
      await signOut(ctx, Buffer.from(params.id, 'hex').toString('base64url'));
      return {};
    },
  );
}
