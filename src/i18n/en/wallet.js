export default {
  title: 'Wallet',
  add: 'Add to wallet',
  edit: 'Edit',
  saved: 'Saved to your wallet',
  kinds: { MEMBERSHIP: 'Membership', COUPON: 'Coupon' },
  until: 'Until {{date}}',
  expired: 'Expired',
  noExpiry: 'No expiry',
  barcodeOf: 'Barcode of {{name}}',
  smaller: 'Not scanning? Make it smaller',
  larger: 'Back to full size',
  gone: 'This was deleted on another phone',
  empty: {
    title: 'Your wallet is empty',
    message:
      'Add membership cards and coupons, and show their barcodes even offline.',
  },
  unfetched: {
    title: 'Your wallet has not reached this phone yet',
    message: 'Check your connection. You can add items meanwhile.',
  },
  unsent: {
    title: 'Changes are on this phone only',
    message: 'They will sync when the connection is back.',
  },
  form: {
    about: 'Card or coupon',
    kind: 'Kind',
    name: 'Name',
    nameExample: 'Corner bakery',
    expiry: 'Expiry (optional)',
    format: 'Barcode format',
    barcode: 'Barcode number',
  },
  formats: {
    CODE128: {
      name: 'Code 128',
      hint: 'Most cards use this. Leave out spaces that are only there for reading.',
    },
    QR: {
      name: 'QR',
      hint: 'The number or link in the QR code. It is saved exactly as typed.',
    },
    EAN13: {
      name: 'EAN-13',
      hint: 'All 13 digits under the bars, or the 12 of a UPC-A.',
    },
  },
  delete: {
    action: 'Delete',
    title: 'Delete from your wallet?',
    message:
      '“{{name}}” will be removed from every phone you are signed in on.',
    done: 'Deleted from your wallet',
  },
};
