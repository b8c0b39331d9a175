import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { won } from '../../i18n';
import {
  BandedCard,
  Button,
  CardChooser,
  Chips,
  DetailRows,
  FieldNote,
  NfcNotice,
} from '../../components';

const ICONS = {
  CARD: 'credit-card-wireless-outline',
  REWARD_CASH: 'star-four-points-circle-outline',
};

/** Draws `useSource`'s choice between a card and reward cash. */
export default function PayWith({ source, price }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { payWith, choices, card, rewardCash, shortfall } = source;
  const say = key => t(`shop.purchase.${key}`);
  return (
    <BandedCard title={say('payWith')} icon="wallet-outline">
      <Chips
        label={say('payWith')}
        options={choices.map(value => ({
          value,
          label: say(value),
          icon: ICONS[value],
        }))}
        value={payWith}
        onChange={source.choose}
        chipStyle={styles.chip}
      />
      {payWith === 'CARD' ? (
        <>
          <NfcNotice />
          <CardChooser
            value={card?.number}
            onChange={source.chooseCard}
            error={shortfall}
          />
        </>
      ) : (
        <>
          <DetailRows
            rows={[
              { label: say('rewardCash'), value: won(rewardCash) },
              !shortfall && {
                label: say('rewardLeft'),
                value: won(rewardCash - price),
              },
            ]}
          />
          <FieldNote error={shortfall} />
          {shortfall && (
            <Button
              compact
              kind="outline"
              label={say('earn')}
              onPress={() => navigation.navigate('Rewards')}
            />
          )}
          {source.onlyReadOnly && <FieldNote hint={say('readOnly')} />}
        </>
      )}
    </BandedCard>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
