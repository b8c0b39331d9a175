import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { completeSignIn, textbox } from './account.js';
import { button } from './cardScreens.js';

// Left to itself, the decoder would fetch this from the internet.
const wasmPath = createRequire(import.meta.url).resolve(
  'zxing-wasm/reader/zxing_reader.wasm',
);
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });

export const tiles = ({ app }) => app.getByTestId('wallet-item');
export const tile = (phone, name) => tiles(phone).filter({ hasText: name });
export const choose = ({ app }, name) =>
  app.getByRole('radio', { name }).click();

/** From Home, as a guest, to the wallet. Resolves to the number. */
export async function signInToWallet(phone, sandbox, number) {
  await button(phone, /^(Wallet|지갑)$/).click();
  const used = await completeSignIn(phone, sandbox, number);
  await expect(phone.app.getByTestId('wallet')).toBeVisible();
  return used;
}

/** Fills in what is given, on the form, and presses Save. */
export async function submitItem(phone, { kind, format, ...typed }) {
  for (const option of [kind, format].filter(Boolean)) {
    await choose(phone, option);
  }
  const labels = {
    name: /^(Name|이름)$/,
    barcode: /^(Barcode number|바코드 번호)$/,
    expiry: /^(Expiry|유효기간)/,
  };
  for (const [field, text] of Object.entries(typed)) {
    await textbox(phone, labels[field]).fill(text);
  }
  await button(phone, /^(Save|저장)$/).click();
}

export async function addItem(phone, item) {
  await button(phone, /^(Add to wallet|멤버십·쿠폰 추가)$/).click();
  await submitItem(phone, { barcode: '12345678', ...item });
  await expect(tile(phone, item.name)).toBeVisible();
}

/** What a scanner reads from the whole screen, as [format, text] pairs. */
export async function scanScreen(phone) {
  await expect(phone.app.getByTestId('barcode')).toBeInViewport();
  const found = await readBarcodes(await phone.screenshot());
  return found.map(({ format, text }) => [format, text]);
}
