import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../constants';
import { showRewardedAd } from '../../device/ads';
import Button from '../Button';
import Icon from '../Icon';
import Overlay from '../Overlay';
import Text from '../Text';

/** The rewarded slot, playing while mounted. `onEnd(watched)` is called once. */
export default function AdRewarded({ seconds, onEnd }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [left, setLeft] = useState(seconds);
  const end = useEffectEvent(onEnd);
  const leave = () => onEnd(false);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const ticker = setInterval(() => setLeft(n => Math.max(1, n - 1)), 1000);
    showRewardedAd({ seconds, signal }).then(
      watched => signal.aborted || end(watched),
    );
    return () => {
      clearInterval(ticker);
      controller.abort();
    };
  }, [seconds]);

  return (
    <Overlay label={t('rewards.ad.label')} onDismiss={leave}>
      <View
        testID="ad-rewarded"
        style={[
          styles.page,
          { paddingTop: top + space.lg, paddingBottom: bottom + space.lg },
        ]}
      >
        <View style={styles.stage}>
          <Icon name="play-circle-outline" color={colors.gold} size={88} />
          <Text center role="heading" variant="title" color={colors.white}>
            {t('rewards.ad.placeholder')}
          </Text>
          <Text center role="timer" variant="amount" color={colors.gold}>
            {t('rewards.ad.secondsLeft', { seconds: left })}
          </Text>
        </View>
        <Button kind="glass" label={t('rewards.ad.leave')} onPress={leave} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    paddingHorizontal: space.lg,
    backgroundColor: colors.nearBlack,
  },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
});
