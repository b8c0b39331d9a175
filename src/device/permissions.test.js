import { fakePhone } from './testing/fakePhone';
import { pass, watch } from './testing/time';

const CALL_PHONE = 'android.permission.CALL_PHONE';
const READ_CONTACTS = 'android.permission.READ_CONTACTS';
const STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const IOS_CONTACTS = 'ios.permission.CONTACTS';
const ALL_GRANTED = {
  phone: 'granted',
  contacts: 'granted',
  storage: 'granted',
};

function load(system, statuses, contacts = []) {
  const answer = async names =>
    Object.fromEntries(names.map(name => [name, statuses[name] ?? 'blocked']));
  const library = {
    PERMISSIONS: {
      ANDROID: { CALL_PHONE, READ_CONTACTS, WRITE_EXTERNAL_STORAGE: STORAGE },
      IOS: { CONTACTS: IOS_CONTACTS },
    },
    RESULTS: { DENIED: 'denied', BLOCKED: 'blocked' },
    checkMultiple: answer,
    requestMultiple: jest.fn(answer),
  };
  const addressBook = { getAllWithoutPhotos: jest.fn(async () => contacts) };
  const phone = fakePhone({
    ...system,
    libraries: {
      'react-native-permissions': library,
      'react-native-contacts': addressBook,
    },
  });
  const modules = { ...require('./permissions'), ...require('./contacts') };
  return { phone, library, addressBook, ...modules };
}

describe('permissions', () => {
  const statuses = { [CALL_PHONE]: 'granted', [READ_CONTACTS]: 'denied' };

  test.each([
    [32, 'blocked'],
    [33, 'granted'],
  ])('on Android API %i a refused storage is %s', async (version, storage) => {
    const { requestPermissions } = load({ version }, statuses);
    expect(await requestPermissions()).toEqual({
      phone: 'granted',
      contacts: 'denied',
      storage,
    });
  });

  test('iOS has only contacts, and limited access is enough', async () => {
    const app = load({ os: 'ios' }, { [IOS_CONTACTS]: 'limited' });
    expect(await app.checkPermissions()).toEqual(ALL_GRANTED);
  });

  test('a request that shows no dialog and never answers is blocked', async () => {
    const { library, requestPermissions } = load({}, statuses);
    library.requestMultiple.mockReturnValue(new Promise(() => {}));
    const outcome = watch(requestPermissions());
    await pass(3000);
    expect(outcome.result).toEqual({ ...ALL_GRANTED, contacts: 'blocked' });
  });

  test('an open dialog is waited for, however long it is read', async () => {
    const { phone, library, requestPermissions } = load({}, statuses);
    library.requestMultiple.mockReturnValue(new Promise(() => {}));
    const outcome = watch(requestPermissions());
    phone.setAppState('background');
    await pass(600000);
    expect(outcome).toEqual({});

    phone.setAppState('active');
    await pass(3000);
    expect(outcome.result.phone).toBe('granted');
  });
});

describe('contacts', () => {
  test('the address book is not touched once the permission is gone', async () => {
    const statuses = { [READ_CONTACTS]: 'granted' };
    const { addressBook, readContacts } = load({}, statuses);
    await readContacts();
    statuses[READ_CONTACTS] = 'denied';

    await expect(readContacts()).rejects.toMatchObject({
      code: 'CONTACTS_DENIED',
    });
    expect(addressBook.getAllWithoutPhotos).toHaveBeenCalledTimes(1);
  });

  test('names read as their owners write them; no number, no row', async () => {
    const phoneNumbers = [{ label: 'mobile', number: '010-0000-0001' }];
    const { readContacts } = load(
      { os: 'ios' },
      { [IOS_CONTACTS]: 'granted' },
      [
        { givenName: '길동', familyName: '홍', phoneNumbers },
        { givenName: 'Jane', familyName: 'Doe', phoneNumbers },
        {
          displayName: '엄마',
          givenName: '마',
          familyName: '엄',
          phoneNumbers,
        },
        { givenName: '', company: 'Bakery', phoneNumbers },
        { givenName: '', familyName: null, phoneNumbers },
        { givenName: 'Email only', phoneNumbers: [] },
      ],
    );
    expect((await readContacts()).map(contact => contact.name)).toEqual([
      '홍길동',
      'Jane Doe',
      '엄마',
      'Bakery',
      '010-0000-0001',
    ]);
  });
});
