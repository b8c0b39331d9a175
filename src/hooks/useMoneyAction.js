import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { confirm } from '../components';
import { openSystemSettings } from '../device/permissions';
import { selectRefused } from '../store/device';

/**
 * The one way into anything that moves money: `open(name, params)`. A guest
 * signs in first and then arrives there.
 */
export default function useMoneyAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signedIn = useSelector(state => Boolean(state.session.profile));
  const phoneRefused = useSelector(state => selectRefused(state, 'phone'));

  async function explainRefusal() {
    const toSettings = await confirm({
      icon: 'phone-lock-outline',
      title: t('common.phoneRefused.title'),
      message: t('common.phoneRefused.message'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (toSettings) {
      await openSystemSettings();
    }
  }

  return function open(name, params) {
    if (phoneRefused) {
      explainRefusal();
    } else if (signedIn) {
      navigation.navigate(name, params);
    } else {
      navigation.navigate('SignIn', { then: { name, params } });
    }
  };
}
