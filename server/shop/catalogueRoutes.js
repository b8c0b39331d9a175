import { PRODUCT_CATEGORIES } from '../../core/rules/index.js';
import * as s from '../http/schemas.js';
import { cached } from '../providers/cached.js';
import { issuerCardTypes } from '../providers/issuer/calls.js';
import { describeService, serviceFields } from '../service/details.js';
import { listProducts } from './catalogue.js';

const product = s.object({
  id: s.string,
  category: s.oneOf(PRODUCT_CATEGORIES),
  brand: s.string,
  name: s.string,
  price: s.integer,
  validityDays: s.integer,
  soldOut: s.boolean,
});
const cardType = s.object({ type: s.string, aid: s.string, issuer: s.string });

const cardTypes = cached(issuerCardTypes);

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
      (await listProducts(ctx)).map(item => ({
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
          200: s.object({
            sandbox: s.boolean,
            cardTypes: s.listOf(cardType),
            ...serviceFields,
          }),
        },
      },
    },
    async () => ({
      sandbox: ctx.settings.sandbox,
      cardTypes: await cardTypes.get(ctx),
      ...describeService(ctx.settings),
    }),
  );
}
