import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { parsePhone, SECOND } from '../../../core/rules/index.js';
import { sendCode } from '../../store/server/account';
import { selectProfile } from '../../store/server/session';
import CodeStep from './CodeStep';
import PhoneStep from './PhoneStep';

const USUAL_RESEND_SECONDS = 60;

/** Both steps. Whoever shows them watches for the profile. */
export function SignInSteps() {
  const dispatch = useDispatch();
  const [typed, setTyped] = useState('');
  const [sent, setSent] = useState(null);

  async function send(phone) {
    const { resendInSeconds } = await dispatch(sendCode(phone)).catch(error => {
      // The code sent a moment ago is still good, so it can be entered.
      if (error.code === 'CODE_TOO_SOON' && !sent) {
        return { resendInSeconds: USUAL_RESEND_SECONDS };
      }
      throw error;
    });
    setSent({ phone, resendAt: Date.now() + resendInSeconds * SECOND });
  }

  return sent ? (
    <CodeStep
      {...sent}
      onResend={() => send(sent.phone)}
      onBack={() => setSent(null)}
    />
  ) : (
    <PhoneStep
      typed={typed}
      onSend={text => {
        setTyped(text);
        return send(parsePhone(text));
      }}
    />
  );
}

/** `then`, a {name, params}, is where the user was going. */
export default function SignIn({ navigation, route }) {
  const signedIn = Boolean(useSelector(selectProfile));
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
