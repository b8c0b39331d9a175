import { routeForUrl } from './links';

const routes = [
  { name: 'Home' },
  { name: 'Wallet', link: 'wallet' },
  { name: 'Request', link: 'r/:id' },
];
const request = { name: 'Request', params: { id: 'abc' } };

test.each([
  ['transitcard://wallet', { name: 'Wallet' }],
  ['transitcard://r/abc', request],
  ['https://cards.example/r/abc/', request],
  ['https://cards.example:8443/r/abc?amount=50000#pay', request],
])('%s opens its screen', (url, route) => {
  expect(routeForUrl(url, routes)).toEqual(route);
});

test.each([
  null,
  'transitcard://',
  'transitcard://payment-return',
  'transitcard://Home',
  'transitcard://r/%E0%A4%A',
  'tel:wallet',
])('%s opens nothing', url => {
  expect(routeForUrl(url, routes)).toBeNull();
});
