export default {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  ok: 'OK',
  save: 'Save',
  done: 'Done',
  retry: 'Try again',
  loading: 'Loading',
  failed: 'Something went wrong',
  openSettings: 'Open settings',
  notNow: 'Not now',
  offline: 'Offline',
  offlineHint: 'Check your connection to continue.',
  discard: {
    title: 'Discard what you typed?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  phoneRefused: {
    title: 'The phone permission is needed',
    message:
      'Sign-up, payments, reward cash and support need the phone permission.',
  },
  nfc: {
    UNSUPPORTED: {
      title: 'This phone cannot read cards',
      message: 'It has no NFC. You can still pay for someone else’s recharge.',
      phoneRefused:
        'It has no NFC. To pay for someone else’s recharge, allow the phone permission.',
    },
    OFF: {
      title: 'NFC is off',
      message: 'Turn it on to check a card.',
      action: 'Open NFC settings',
    },
  },
  hold: {
    BACK: {
      title: 'Hold card to back of phone',
      hint: 'Lay it flat on the middle. If nothing happens, slide it slowly up towards the camera.',
    },
    TOP: {
      title: 'Hold card to back of phone',
      hint: 'Rest it against the top edge, beside the camera.',
    },
    reading: { title: 'Reading the card', hint: 'Keep it still for a moment.' },
    secondsLeft: '{{seconds}} s left',
  },
  storage: {
    FAILED: {
      title: 'Some saved data could not be opened',
      message:
        'Nothing was erased. Close and reopen the app; until then, new changes may not be kept.',
    },
    NEWER: {
      title: 'Update the app to open your saved data',
      message:
        'A newer version saved it. Nothing was erased; until you update, new changes may not be kept.',
    },
    CORRUPT: {
      title: 'Some saved data is damaged',
      message: 'It has been left as it is, so new changes may not be kept.',
      action: 'Start afresh',
    },
    UNSAVED: {
      title: 'Your latest changes are not saved',
      message: 'Free some space on this phone before closing the app.',
      action: 'Save again',
    },
    discard: {
      title: 'Erase the damaged data?',
      message:
        'Only what could not be opened is erased. Money on your cards is not affected.',
      confirmLabel: 'Erase',
    },
  },
  dates: {
    months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
    weekdays: 'Sun Mon Tue Wed Thu Fri Sat',
    withWeekday: '{{weekday}}, {{date}}',
    today: 'Today',
    yesterday: 'Yesterday',
    day: '{{month}} {{day}}',
    dayOfYear: '{{month}} {{day}}, {{year}}',
    monthOfYear: '{{month}} {{year}}',
    dayAndTime: '{{day}}, {{time}}',
    asOf: 'As of {{when}}',
  },
};
