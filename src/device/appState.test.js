import { fakePhone } from './testing/fakePhone';

test("iOS's NFC sheet is not a trip to the background", () => {
  const phone = fakePhone({ os: 'ios' });
  const heard = [];
  require('./appState').onForegroundChange(inFront => heard.push(inFront));

  ['inactive', 'active'].forEach(phone.setAppState);
  expect(heard).toEqual([]);
  ['inactive', 'background', 'active'].forEach(phone.setAppState);
  expect(heard).toEqual([false, true]);
});
