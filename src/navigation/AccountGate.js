import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen, StateView } from '../components';
import { openSystemSettings } from '../device/permissions';
import { selectRefused } from '../store/device';
import { selectProfile } from '../store/server/session';
import { selectAwaitsConsent } from '../store/server/signIn';
import { KeptFor } from '../hooks/kept';

/**
 * Stands around a screen that `needsAccount`. Sign-in takes the screen's place,
 * so however the user came to be there, they go on from the same spot. Its
 * `route` may be let through by `skipsConsent` or `skipsPhonePermission`.
 */
export default function AccountGate({ route, children }) {
  const userId = useSelector(state => selectProfile(state)?.id);
  return (
    <KeptFor userId={userId}>
      <Gate route={route} signedIn={Boolean(userId)}>
        {children}
      </Gate>
    </KeptFor>
  );
}

function Gate({ route, signedIn, children }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const phoneRefused = useSelector(state => selectRefused(state, 'phone'));
  const awaitsConsent = useSelector(selectAwaitsConsent);

  if (phoneRefused && !route.skipsPhonePermission) {
    return (
      <Screen title={t('home.appName')}>
        <StateView
          icon="phone-lock-outline"
          title={t('common.phoneRefused.title')}
          message={t('common.phoneRefused.message')}
          action={{
            label: t('common.openSettings'),
            onPress: () => openSystemSettings(),
          }}
        />
      </Screen>
    );
  }
  if (signedIn && (route.skipsConsent || !awaitsConsent)) {
    return children;
  }
  const { SignInSteps } = require('../screens/SignIn/SignIn');
  return focused && <SignInSteps />;
}
