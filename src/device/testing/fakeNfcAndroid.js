const ISO_DEP = 'android.nfc.tech.IsoDep';
const MIFARE_CLASSIC = 'android.nfc.tech.MifareClassic';
const USUAL_TIMEOUT_MS = 618;

/**
 * Stands in for the library's NfcManager.java and for Android's tag dispatch.
 * `phone` is what a test does to the phone; `native` is what the library calls.
 */
export function fakeNfcAndroid(emit, { hasNfc = true, enabled = hasNfc }) {
  let started = false;
  let launchTag = null;
  let lastTag = null;
  let connection = null;
  let polling;

  function discover() {
    lastTag = {
      card: phone.resting.card,
      techTypes: [phone.resting.card ? ISO_DEP : MIFARE_CLASSIC],
      field: phone.resting.card?.enterField(phone.resting.options),
      hold: phone.resting,
    };
    const event = phone.readerMode ? 'DiscoverTag' : 'DiscoverBackgroundTag';
    emit(event, { techTypes: lastTag.techTypes });
  }

  // Entering or leaving reader mode restarts polling, which finds a resting card again.
  function setReaderMode(options) {
    const changed = Boolean(options) !== Boolean(phone.readerMode);
    phone.readerMode = options;
    if (changed && phone.resting) {
      const { resting } = phone;
      clearTimeout(polling);
      polling = setTimeout(() => phone.resting === resting && discover(), 100);
    }
  }

  const phone = {
    readerMode: null,
    resting: null,
    replyMs: 10,
    settingsOpened: false,
    isReleased: () => connection === null,
    hold(card, options) {
      phone.resting = { card, options };
      discover();
    },
    holdForeignTag: () => phone.hold(null),
    lift() {
      phone.resting = null;
      lastTag?.field?.leave();
    },
    launchWith(card) {
      phone.hold(card);
      launchTag = lastTag;
    },
    switchNfc(on) {
      enabled = on;
      const state = on ? 'on' : 'off';
      if (started) {
        emit('StateChanged', { state: `turning_${state}` });
        emit('StateChanged', { state });
      }
    },
  };

  const native = {
    isSupported: (_tech, done) => done(null, hasNfc),
    isEnabled: done => done(null, enabled),
    start(done) {
      started = hasNfc;
      done(hasNfc ? null : 'no nfc support');
    },
    getLaunchTagEvent: done =>
      done(null, launchTag && { techTypes: launchTag.techTypes }),
    goToNfcSetting(done) {
      phone.settingsOpened = true;
      done(null, true);
    },
    registerTagEvent(options, done) {
      setReaderMode(options);
      done();
    },
    unregisterTagEvent(done) {
      setReaderMode(null);
      done();
    },
    connect(_techs, done) {
      if (connection) {
        done('You can only issue one request at a time');
      } else if (!lastTag?.card || lastTag.hold !== phone.resting) {
        done(lastTag ? 'unsupported tag api' : 'no reference available');
      } else {
        connection = { field: lastTag.field, timeout: USUAL_TIMEOUT_MS };
        done(null, null);
      }
    },
    setTimeout(timeout, done) {
      connection.timeout = timeout;
      done();
    },
    transceive(bytes, done) {
      if (!connection) {
        return done('no tech request available');
      }
      const { field, timeout } = connection;
      const fail = () => done('transceive fail');
      const answer = reply =>
        phone.replyMs > timeout
          ? setTimeout(fail, timeout)
          : setTimeout(done, phone.replyMs, null, reply);
      field.transceive(bytes).then(answer, fail);
    },
    cancelTechnologyRequest(done) {
      connection = null;
      done();
    },
  };
  return { phone, native };
}
