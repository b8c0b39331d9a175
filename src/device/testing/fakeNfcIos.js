const USER_CANCEL = 200;
const SYSTEM_BUSY = 203;
const CONNECTION_LOST = 100;
const SHEET_CLOSING_MS = 300;

const nfcError = code => `NFCError:${code}`;

/** Stands in for the library's RNNfcManager.swift and for Core NFC's sheet. */
export function fakeNfcIos(emit, { hasNfc = true }) {
  let session = null;
  let busyUntil = 0;

  function end(code, onClosed) {
    const { onTag } = session;
    session = null;
    busyUntil = Date.now() + phone.busyAfterClosingMs;
    onTag?.(nfcError(code));
    onClosed?.();
    emit('SessionClosed', { error: nfcError(code) });
  }

  function close(ending, done) {
    if (!session) {
      return done('Not even registered');
    }
    const closing = session;
    phone.endings.push(ending);
    setTimeout(
      () =>
        session === closing &&
        end(USER_CANCEL, phone.answersClose ? done : null),
      SHEET_CLOSING_MS,
    );
  }

  function discover() {
    const tech = phone.resting?.card ? 'IsoDep' : 'mifare';
    if (phone.resting && session?.onTag && session.techs.includes(tech)) {
      const { onTag } = session;
      session.onTag = null;
      session.field = phone.resting.card?.enterField(phone.resting.options);
      onTag(null, tech);
    }
  }

  const phone = {
    resting: null,
    replyMs: 10,
    busyAfterClosingMs: 0,
    answersClose: true,
    /** An NFCError code that the next command fails with. */
    commandError: null,
    prompts: [],
    endings: [],
    isReleased: () => session === null,
    hold(card, options) {
      phone.resting = { card, options };
      discover();
    },
    holdForeignTag: () => phone.hold(null),
    lift() {
      phone.resting = null;
      session?.field?.leave();
    },
    endSession: code => end(code),
  };

  const native = {
    isSupported: (_tech, done) => done(null, hasNfc),
    isTagSessionAvailable: done => done(null, session !== null),
    requestTechnology(techs, { alertMessage }, done) {
      if (session) {
        done('Duplicated registration');
      } else if (Date.now() < busyUntil) {
        done(nfcError(SYSTEM_BUSY));
      } else {
        phone.prompts.push(alertMessage);
        session = { techs, onTag: done };
        setTimeout(discover, 100);
      }
    },
    sendCommandAPDUBytes(bytes, done) {
      if (!session || phone.commandError) {
        return done(
          session ? nfcError(phone.commandError) : 'Not even registered',
        );
      }
      const answer = reply =>
        done(null, reply.slice(0, -2), ...reply.slice(-2));
      session.field.transceive(bytes).then(
        reply => setTimeout(answer, phone.replyMs, reply),
        () => done(nfcError(CONNECTION_LOST)),
      );
    },
    cancelTechnologyRequest: done => close('tick', done),
    invalidateSessionWithError: (message, done) =>
      close(`error: ${message}`, done),
  };
  return { phone, native };
}
