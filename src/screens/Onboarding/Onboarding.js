import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Button, IconWell, Screen, Text } from '../../components';
import { colors, radius, space } from '../../constants';
import { logError } from '../../device/log';
import { openSystemSettings } from '../../device/permissions';
import {
  askPermissions,
  selectNfc,
  selectPermissions,
} from '../../store/device';
import { onboardingFinished } from '../../store/settings';
import CardFan from './CardFan';
import PermissionList from './PermissionList';

const allGranted = permissions =>
  Boolean(permissions) &&
  Object.values(permissions).every(status => status === 'granted');

export default function Onboarding() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const permissions = useSelector(selectPermissions);
  const canRead = useSelector(selectNfc) !== 'UNSUPPORTED';
  const focused = useIsFocused();
  const [step, setStep] = useState('welcome');
  const granted = step === 'asked' && allGranted(permissions);
  const gated = step === 'asked' && !granted;

  // They may be granted at the first asking, or later in the system's settings.
  useEffect(() => {
    if (granted && focused) {
      dispatch(onboardingFinished());
    }
  }, [granted, focused, dispatch]);

  async function ask() {
    setStep('asking');
    await dispatch(askPermissions()).catch(error =>
      logError(error, 'permissions'),
    );
    setStep('asked');
  }

  const restriction = canRead
    ? 'onboarding.gate.message'
    : 'onboarding.gate.messageNoNfc';
  const footer = gated ? (
    <>
      <Button
        label={t('common.openSettings')}
        onPress={() => openSystemSettings()}
      />
      <Button
        kind="text"
        label={t('onboarding.gate.continue')}
        onPress={() => dispatch(onboardingFinished())}
        testID="onboarding-skip"
      />
    </>
  ) : (
    <Button
      label={t('onboarding.continue')}
      busy={step !== 'welcome'}
      onPress={ask}
      testID="onboarding-continue"
    />
  );

  return (
    <Screen
      key={gated}
      header={<View style={{ height: top }} />}
      footer={footer}
      contentStyle={styles.content}
      testID={gated ? 'permission-gate' : 'onboarding'}
    >
      {focused && <StatusBar barStyle="dark-content" />}
      {gated ? (
        <IconWell
          icon="shield-alert-outline"
          tone="pending"
          size={56}
          style={styles.shield}
        />
      ) : (
        <CardFan />
      )}
      <View aria-live="polite" style={styles.words}>
        <Text
          role="heading"
          variant={gated ? 'title' : 'hero'}
          color={colors.navy}
        >
          {t(gated ? 'onboarding.gate.title' : 'onboarding.title')}
        </Text>
        <Text color={colors.textSoft}>
          {t(gated ? restriction : 'onboarding.message')}
        </Text>
      </View>
      <PermissionList answers={gated ? permissions : undefined} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  shield: { borderRadius: radius.pill, marginLeft: space.xs },
  words: { gap: space.xs, paddingHorizontal: space.xs },
});
