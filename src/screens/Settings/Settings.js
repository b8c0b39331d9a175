import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { won } from '../../i18n';
import { Screen } from '../../components';
import BusinessDetails from '../../components/BusinessDetails';
import { appVersion } from '../../device/version';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectRefused } from '../../store/device';
import { selectProfile } from '../../store/server/session';
import Group, { Row } from './Group';
import LanguageRow from './LanguageRow';
import LogsRow from './LogsRow';
import NameRow from './NameRow';
import Profile from './Profile';
import SignOutRow from './SignOutRow';

export default function Settings({ navigation }) {
  const { t } = useTranslation();
  const open = useMoneyAction();
  const profile = useSelector(selectProfile);
  const phoneRefused = useSelector(state => selectRefused(state, 'phone'));

  // `open` explains a refusal; otherwise sign-in comes straight back here.
  const signIn = () => (phoneRefused ? open : navigation.navigate)('SignIn');

  return (
    <Screen title={t('settings.title')} testID="settings">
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
        <Row
          opens
          icon="content-save-outline"
          label={t('cards.backup.title')}
          onPress={() => navigation.navigate('CardBackup')}
        />
        <LogsRow />
        <Row
          opens
          icon="scale-balance"
          label={t('notices.title')}
          onPress={() => navigation.navigate('Notices')}
        />
        <Row
          icon="information-outline"
          label={t('settings.version')}
          hint={appVersion()}
        />
      </Group>
      {profile && (
        <Group title={t('settings.groups.account')}>
          <NameRow name={profile.displayName} />
          <Row
            opens
            icon="credit-card-check-outline"
            label={t('payment.saved.title')}
            onPress={() => open('SavedMethods')}
          />
          <Row
            opens
            icon="cancel"
            label={t('requests.blocked.title')}
            onPress={() => open('Blocked')}
          />
          <SignOutRow />
          <Row
            opens
            icon="account-remove-outline"
            tone="error"
            label={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Group>
      )}
      <BusinessDetails />
    </Screen>
  );
}
