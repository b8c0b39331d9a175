import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { won } from '../../i18n';
import { confirm, Loader, Screen, toast } from '../../components';
import { appVersion } from '../../device/version';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectRefused } from '../../store/device';
import { signOut } from '../../store/server/account';
import { selectProfile } from '../../store/server/session';
import { selectUnsentEdits } from '../../store/wallet';
import Group, { Row } from './Group';
import LanguageRow from './LanguageRow';
import LogsRow from './LogsRow';
import Profile from './Profile';

export default function Settings({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const open = useMoneyAction();
  const profile = useSelector(selectProfile);
  const hasUnsent = useSelector(state => selectUnsentEdits(state).length > 0);
  const phoneRefused = useSelector(state => selectRefused(state, 'phone'));
  const [isSigningOut, setSigningOut] = useState(false);

  // `open` explains a refusal; otherwise sign-in comes straight back here.
  const signIn = () => (phoneRefused ? open : navigation.navigate)('SignIn');

  async function leave() {
    const confirmed = await confirm({
      icon: 'logout',
      title: t('settings.signOut.title'),
      message: t(`settings.signOut.${hasUnsent ? 'unsent' : 'message'}`),
      confirmLabel: t('settings.signOut.action'),
    });
    if (confirmed) {
      setSigningOut(true);
      await dispatch(signOut());
      setSigningOut(false);
      toast(t('settings.signOut.done'));
    }
  }

  return (
    <Screen
      title={t('settings.title')}
      testID="settings"
      overlay={
        <Loader visible={isSigningOut} caption={t('settings.signOut.busy')} />
      }
    >
      <Profile profile={profile} onSignIn={signIn} />
      <Group title={t('settings.groups.services')}>
        <Row
          opens
          icon="ticket-confirmation-outline"
          label={t('settings.vouchers')}
          onPress={() => open('Vouchers')}
        />
        <Row
          opens
          icon="star-four-points-circle-outline"
          label={t('settings.rewards')}
          hint={profile && won(profile.rewardCash)}
          onPress={() => open('Rewards')}
        />
        <Row
          opens
          icon="headset"
          label={t('support.title')}
          onPress={() => navigation.navigate('Support')}
        />
      </Group>
      <Group title={t('settings.groups.app')}>
        <LanguageRow />
        <LogsRow />
        <Row
          icon="information-outline"
          label={t('settings.version')}
          hint={appVersion()}
        />
      </Group>
      {profile && (
        <Group title={t('settings.groups.account')}>
          <Row
            icon="logout"
            label={t('settings.signOut.action')}
            onPress={leave}
          />
          <Row
            opens
            icon="account-remove-outline"
            tone="error"
            label={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Group>
      )}
    </Screen>
  );
}
