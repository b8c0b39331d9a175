import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  AdRewarded,
  BandedCard,
  Button,
  IconWell,
  RowLabel,
  Text,
  toast,
} from '../../components';
import { colors, space } from '../../constants';
import { selectOnline } from '../../store/device';
import { checkIn, claimAdReward } from '../../store/money/index.js';
import { refetchRewards, takeAdTicket } from '../../store/server/rewards';
import { errorText } from '../../utils/errorText';
import useLargeText from '../../utils/useLargeText';
import { REASON_ICONS } from './EntryRow';

/** The two ways to earn. `offers` holds each one's { reward, limit, left }. */
export default function Earn({ offers }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [busyWith, setBusyWith] = useState(null);
  const [ad, setAd] = useState(null);

  const announce = name =>
    toast(t('rewards.earned', { amount: offers[name].reward }));

  async function watchAd() {
    const { ticket, seconds } = await dispatch(takeAdTicket());
    const watched = await new Promise(onEnd => setAd({ seconds, onEnd }));
    setAd(null);
    if (!watched) {
      return toast(t('rewards.ad.leftEarly'), 'error');
    }
    return dispatch(claimAdReward(ticket)).then(
      () => announce('ads'),
      error =>
        error.unanswered
          ? toast(t('rewards.ad.paidLater'))
          : Promise.reject(error),
    );
  }

  async function earn(name, work) {
    setBusyWith(name);
    await work().catch(error => toast(errorText(error), 'error'));
    // The button waits for the new count, so that a spent offer is never live.
    await dispatch(refetchRewards());
    setBusyWith(null);
  }

  const offer = (name, icon, work) => (
    <Offer
      {...offers[name]}
      name={name}
      icon={icon}
      busyWith={busyWith}
      onPress={() => earn(name, work)}
    />
  );

  return (
    <BandedCard title={t('rewards.earn')} icon="star-four-points-outline">
      {offer('checkIn', REASON_ICONS.CHECKIN, () =>
        dispatch(checkIn()).then(() => announce('checkIn')),
      )}
      {offer('ads', REASON_ICONS.AD, watchAd)}
      <Text variant="caption" color={colors.textSoft}>
        {t('rewards.resets')}
      </Text>
      {ad && <AdRewarded {...ad} />}
    </BandedCard>
  );
}

function Offer({ name, icon, reward, limit, left, busyWith, onPress }) {
  const { t } = useTranslation();
  const online = useSelector(selectOnline);
  const stacked = useLargeText();
  const say = (part, values) => t(`rewards.${name}.${part}`, values);
  const busy = busyWith === name;
  return (
    <View testID={`offer-${name}`} style={stacked ? styles.stack : styles.row}>
      <View accessible style={[styles.row, !stacked && styles.fill]}>
        <IconWell icon={icon} style={styles.well} />
        <RowLabel
          label={say('title')}
          hint={say('terms', { amount: reward, limit, left })}
        />
      </View>
      <Button
        compact
        label={say(left > 0 ? 'action' : 'spent')}
        busy={busy}
        disabled={!online || left === 0 || (busyWith !== null && !busy)}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { gap: space.sm },
  fill: { flex: 1 },
  well: { backgroundColor: colors.white },
  button: { minWidth: 96 },
});
