import { PRODUCT_CATEGORIES } from '../../core/rules/index.js';
import * as s from '../http/schemas.js';
import { askProvider } from '../providers/ask.js';

const product = s.object({
  id: s.string,
  category: s.oneOf(PRODUCT_CATEGORIES),
  brand: s.string,
  name: s.string,
  price: s.integer,
  validityDays: s.integer,
});
const cardType = s.object({ type: s.string, aid: s.string, issuer: s.string });

/** What a guest may see. */
export default async function catalogueRoutes(app, { ctx }) {
  app.get(
    '/products',
    {
      schema: {
        summary: "The shop's catalogue",
        response: { 200: s.listOf(product) },
      },
    },
    async ({ lang }) =>
      (await askProvider(ctx, 'supplier', 'catalogue')).map(item => ({
        ...item,
        brand: item.brands[lang],
        name: item.names[lang],
      })),
  );

  app.get(
    '/service',
    {
      schema: {
        summary: 'Whether money is real here, and card types the issuer adds',
        response: {
          200: s.object({ sandbox: s.boolean, cardTypes: s.listOf(cardType) }),
        },
      },
    },
    async () => ({
      sandbox: ctx.settings.sandbox,
      cardTypes: await askProvider(ctx, 'issuer', 'cardTypes'),
    }),
  );
}
