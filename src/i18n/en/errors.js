export default {
  UNKNOWN: 'Something went wrong. Try again.',
  NO_REPLY: 'The server did not answer. Check your connection and try again.',
  SERVER_ERROR: 'Something went wrong on our side. Try again shortly.',
  NOT_SENT: 'It never reached us, so nothing was charged. Try again.',
  STORAGE_FAILED:
    'This phone could not keep a record of the payment, so it was not sent. Free some space and try again.',
  STORAGE_UNREADABLE:
    'This phone could not open its record of payments, so nothing was sent. Close and reopen the app.',
  NEWER_FORMAT:
    'A newer version of the app saved this phone’s records. Update the app to continue.',
  SIGNED_OUT: 'Sign in again to continue.',
  ALREADY_PAID: 'This has been paid already, so nothing more was charged.',
  TOO_LATE_TO_CANCEL:
    'The payment had gone through already. Until it is loaded, you can still cancel it for a refund, from its receipt in Recharge history.',
  ALREADY_PAYING: 'A payment is already under way. Wait for it to finish.',
  EARLIER_PAYMENT_OPEN:
    'An earlier payment is still being checked, so this one was not sent. Home will show how it ends.',
  EARLIER_PAYMENT_MADE:
    'An earlier payment went through after all, so this one was not sent. Check it before you pay again.',
  WRONG_CARD: 'That is a different card. Hold the one ending in {{last4}}.',
  CARD_MOVED: 'The card moved. Hold it again, flat and still.',
  CARD_BUSY: 'This card is being written to. Hold it again.',
  CARD_REFUSED: 'The card did not accept that. Hold it again.',
  CARD_UNSUPPORTED: 'That is not a transit card that we can read.',
  NFC_TIMEOUT: 'No card was found. Take off a thick case and try again.',
  NFC_EXPIRED:
    'That took too long. Check your connection and hold the card again.',
  NFC_CANCELLED: 'Reading stopped. Try again when the card is ready.',
  NFC_OFF: 'NFC is off. Turn it on and try again.',
  NFC_UNSUPPORTED: 'This phone cannot read cards.',
  NFC_BUSY: 'Another app is using NFC. Close it and try again.',
  FILE_TOO_LARGE: 'That file is too large to open.',
  CONTACTS_DENIED: 'Access to contacts is off. Type the number instead.',
};
