const rows = (method, usual, cases) =>
  cases.map(([outcome, changes]) => ({
    method,
    outcome,
    details: { ...usual, ...changes },
  }));

/**
 * Made-up details that the sandbox gateway knows. `outcome` is PAID, a refusal
 * code, SLOW (paid after 20 s), NO_REFUND (paid, and every refund is refused) or
 * DECLINES_ONCE_SAVED (paid, but over its limit when charged as a saved method).
 * A certificate is known by its first four characters, so there is no end of them.
 */
export const TEST_DETAILS = [
  ...rows(
    'CREDIT_CARD',
    {
      number: '4242424242424242',
      expiry: '12/35',
      birthDate: '900101',
      pinPrefix: '12',
    },
    [
      ['PAID'],
      ['PAID', { number: '5555555555554444', birthDate: '9998100005' }],
      ['CREDIT_WRONG_PIN', { pinPrefix: '99' }],
      ['CREDIT_EXPIRED', { expiry: '01/20' }],
      ['CREDIT_LIMIT', { number: '4000000000009995' }],
      ['CREDIT_LOST', { number: '4000000000009987' }],
      ['CREDIT_FOREIGN', { number: '4000000000000002' }],
      ['SLOW', { number: '4000000000000077' }],
      ['NO_REFUND', { number: '4000000000005126' }],
      ['DECLINES_ONCE_SAVED', { number: '4000000000000341' }],
    ],
  ),
  ...rows(
    'PHONE_BILLING',
    { carrier: 'SKT', phone: '+821020001000', residentPrefix: '9001011' },
    [
      ['PAID'],
      ['BILLING_MINOR', { residentPrefix: '2001013' }],
      ['BILLING_BLOCKED', { phone: '+821020009999' }],
    ],
  ),
  ...rows('OK_CASHBAG', { number: '2100000000000001', password: 'cashbag1' }, [
    ['PAID'],
    ['POINTS_TOO_FEW', { number: '2100000000000002' }],
    ['PASSWORD_WRONG', { number: '2100000000000003', password: 'mistyped' }],
    ['POINTS_UNREGISTERED', { number: '9900000000000000' }],
  ]),
  ...rows('ACCOUNT_TRANSFER', { bank: 'KB', account: '11022033044055' }, [
    ['PAID'],
    ['ACCOUNT_FUNDS', { account: '11022033040001' }],
    ['ACCOUNT_LIMIT', { account: '11022033040002' }],
  ]),
  ...rows('CULTURELAND', { pin: '4180000000000001' }, [
    ['PAID'],
    ['CERTIFICATE_TOO_LOW', { pin: '418100000000000001' }],
    ['CERTIFICATE_USED', { pin: '4182000000000001' }],
    ['CERTIFICATE_DAILY_CAP', { pin: '4183000000000001' }],
  ]),
  ...rows('BOOKNLIFE', { pin: '4180000000000002', password: '7391' }, [
    ['PAID'],
    ['PASSWORD_WRONG', { pin: '4180000000000003', password: '0000' }],
    ['CERTIFICATE_INVALID', { pin: '9900000000000000' }],
  ]),
  ...rows('SMART_MUNSANG', { code: '4180TEST00000001' }, [
    ['PAID'],
    ['CERTIFICATE_USED', { code: '4182TEST00000001' }],
    ['CERTIFICATE_INVALID', { code: '9900TEST00000001' }],
  ]),
];
