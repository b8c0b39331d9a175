import { serverForThisFile, testDetails } from '../testing/testServer.js';
import { openWindowGateway } from '../testing/windowGateway.js';
import { describeGatewayContract } from './gateway/contract.js';
import { describeSmsContract } from './sms/contract.js';
import { describeSupplierContract } from './supplier/contract.js';
import { SOLD_OUT_PRODUCT } from './supplier/sampleCatalogue.js';

const server = serverForThisFile();
const paying = (method, outcome) => ({
  method,
  details: testDetails(method, outcome),
});

describeSmsContract('The sandbox', () => {
  const phone = server.newPhone();
  return {
    sms: server.ctx.providers.sms,
    phone,
    received: () => server.texts(phone),
  };
});

const gatewayBench = () => ({
  now: server.ctx.now,
  approved: paying('CREDIT_CARD'),
  declined: paying('CREDIT_CARD', 'CREDIT_LIMIT'),
  taken: async id =>
    Number((await server.booked(id))?.match(/^PAID (\d+)/)?.[1] ?? 0),
});

describeGatewayContract('The sandbox', () => ({
  ...gatewayBench(),
  gateway: server.ctx.providers.gateway,
  needsCode: paying('PHONE_BILLING'),
  textedCode: () => server.lastCode(testDetails('PHONE_BILLING').phone),
}));

describeGatewayContract('The window sandbox', async () => {
  const sent = [];
  const { adapter, finishWindow } = await openWindowGateway(server.ctx, {
    sendWebhook: message => sent.push(message),
  });
  return {
    ...gatewayBench(),
    gateway: adapter,
    async finishWindow({ html }, details) {
      const back = new URL(await finishWindow(html, { details }));
      return Object.fromEntries(back.searchParams);
    },
    lastWebhook: async () => sent.at(-1),
  };
});

describeSupplierContract('The sandbox', () => ({
  supplier: server.ctx.providers.supplier,
  inStock: 'americano',
  soldOut: SOLD_OUT_PRODUCT,
  redeem: server.ctx.sandbox.supplier.redeem,
}));
