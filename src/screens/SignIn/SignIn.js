import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { parsePhone, SECOND } from '../../../core/rules/index.js';
import { codeMayArrive } from '../../../core/rules/signIn.js';
import { selectProfile } from '../../store/server/session';
import { selectAwaitsConsent, sendCode } from '../../store/server/signIn';
import { errorText } from '../../utils/errorText';
import CodeStep from './CodeStep';
import ConsentStep from './ConsentStep';
import GuardianStep from './GuardianStep';
import PhoneStep from './PhoneStep';

const USUAL_RESEND_SECONDS = 60;

/** Whichever step stands between the user and their account. The caller watches for its end. */
export function SignInSteps() {
  const profile = useSelector(selectProfile);
  if (profile?.consent === 'GUARDIAN_NEEDED') {
    return <GuardianStep />;
  }
  return profile?.consent === 'NOT_GIVEN' ? <ConsentStep /> : <PhoneAndCode />;
}

function PhoneAndCode() {
  const dispatch = useDispatch();
  const [typed, setTyped] = useState('');
  const [sent, setSent] = useState(null);
  const [failure, setFailure] = useState();

  /** Resolves to whether a new code went out. */
  async function send(phone, consent) {
    const { refusal, resendInSeconds = USUAL_RESEND_SECONDS } = await dispatch(
      sendCode(phone),
    ).catch(error =>
      codeMayArrive(error) ? { refusal: error } : Promise.reject(error),
    );
    setSent({
      phone,
      consent,
      isDelayed: refusal?.code === 'CODE_DELAYED',
      resendAt: Date.now() + resendInSeconds * SECOND,
    });
    return !refusal;
  }

  // The new code took the old one's place, so once it has failed there is none to enter.
  const resend = () =>
    send(sent.phone, sent.consent).catch(error => {
      if (error.code !== 'TEXT_NOT_SENT') {
        throw error;
      }
      setFailure(errorText(error));
      setSent(null);
    });

  return sent ? (
    <CodeStep {...sent} onResend={resend} onBack={() => setSent(null)} />
  ) : (
    <PhoneStep
      typed={typed}
      failure={failure}
      onSend={(text, consent) => {
        setTyped(text);
        setFailure(undefined);
        return send(parsePhone(text), consent);
      }}
    />
  );
}

/** `then`, a {name, params}, is where the user was going. */
export default function SignIn({ navigation, route }) {
  const signedIn = useSelector(
    state => Boolean(selectProfile(state)) && !selectAwaitsConsent(state),
  );
  const goOn = useEffectEvent(() => {
    const then = route.params?.then;
    return then
      ? navigation.replace(then.name, then.params)
      : navigation.goBack();
  });
  useEffect(() => {
    if (signedIn) {
      goOn();
    }
  }, [signedIn]);
  return <SignInSteps />;
}
