import {
  BARCODE_FORMATS,
  WALLET_KINDS,
  WALLET_LIMITS,
} from '../../core/rules/index.js';
import * as s from '../http/schemas.js';
import { syncWallet } from './sync.js';

const LARGEST_EDIT_BYTES = 1600;

const fields = {
  kind: s.oneOf(WALLET_KINDS),
  name: s.typed,
  barcode: s.string,
  format: s.oneOf(BARCODE_FORMATS),
  expiry: s.orNull(s.typed),
  sortIndex: { ...s.integer, minimum: 0, maximum: 2 ** 31 - 1 },
};
const edit = s.object({
  id: s.id,
  revision: s.id,
  replaces: s.orNull(s.id),
  fields: s.orNull(s.object(fields)),
});
const item = s.object({ id: s.id, userId: s.id, revision: s.id, ...fields });

export default async function walletRoutes(app, { ctx }) {
  app.post(
    '/wallet/sync',
    {
      bodyLimit: WALLET_LIMITS.editsPerCall * LARGEST_EDIT_BYTES,
      schema: {
        summary: "Apply a phone's edits in order, and list the whole wallet",
        description:
          'Each edit has a new `revision` and names the one it `replaces`; null `fields` delete. A repeat is ignored, two edits of one revision are both kept, and an edit beats a delete.',
        body: s.object({
          edits: { ...s.listOf(edit), maxItems: WALLET_LIMITS.editsPerCall },
        }),
        response: { 200: s.object({ items: s.listOf(item) }) },
      },
    },
    async ({ user, body }) => {
      const items = await syncWallet(ctx, user, body.edits);
      return { items: items.map(stored => ({ ...stored, userId: user.id })) };
    },
  );
}
