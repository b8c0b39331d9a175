import * as s from '../http/schemas.js';
import { listSavedMethods, removeSavedMethod } from './savedMethods.js';

const listSchema = s.object({
  items: s.listOf(
    s.object({
      id: s.id,
      method: s.method,
      label: s.string,
      usable: s.boolean,
      expired: s.boolean,
    }),
  ),
});

export default async function savedMethodRoutes(app, { ctx }) {
  app.get(
    '/saved-methods',
    {
      schema: {
        summary: 'Saved methods, newest first. `usable`: this sign-in saved it',
        response: { 200: listSchema },
      },
    },
    ({ user }) => listSavedMethods(ctx, user),
  );

  app.delete(
    '/saved-methods/:id',
    {
      schema: {
        summary: 'Remove a saved method, here and at the gateway',
        params: s.byId,
        response: { 200: listSchema },
      },
    },
    async ({ user, params }) => {
      await removeSavedMethod(ctx, user, params.id);
      return listSavedMethods(ctx, user);
    },
  );
}
