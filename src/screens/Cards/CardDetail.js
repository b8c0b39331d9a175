import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { maskCardNumber } from '../../../core/rules/index.js';
import { Header, Screen, StateView, topTabs } from '../../components';
import { selectCard } from '../../store/cards';
import { selectNfc } from '../../store/device';
import { balanceText, cardTypeName } from '../../utils/cardWords';
import CardSummary from './CardSummary';
import HistoryList from './HistoryList';
import useHistory from './useHistory';

const Tabs = createBottomTabNavigator();
const ROWS_OF_TAB = { Transactions: 'txns', Rides: 'rides' };

export default function CardDetail({ navigation, route }) {
  const { t } = useTranslation();
  const card = useSelector(state => selectCard(state, route.params.number));
  const scanAgain = () => navigation.navigate('Scan');
  if (!card) {
    return (
      <Screen title={t('cards.list.title')}>
        <StateView
          icon="credit-card-off-outline"
          title={t('cards.gone.title')}
          message={t('cards.gone.message')}
          action={{ label: t('scan.title'), onPress: scanAgain }}
        />
      </Screen>
    );
  }
  return <SavedCard key={card.number} card={card} onScan={scanAgain} />;
}

function SavedCard({ card, onScan }) {
  const { t } = useTranslation();
  const nfc = useSelector(selectNfc);
  const saved = useHistory(card.number);
  // The summary folds away while a list is scrolled, to give the rows room.
  const [folded, setFolded] = useState(false);
  const detail =
    folded && card.lastBalance !== null
      ? balanceText(card)
      : maskCardNumber(card.number);

  const header = (
    <Header
      flush
      title={`${cardTypeName(card.type)}  ${detail}`}
      action={{
        icon: 'cellphone-nfc',
        label: t('cards.scanAgain'),
        disabled: nfc === 'UNSUPPORTED',
        onPress: onScan,
      }}
    >
      <CardSummary card={card} folded={folded} />
    </Header>
  );

  return (
    <Screen header={header} scroll={false} testID="card-detail">
      <Tabs.Navigator
        {...topTabs}
        initialRouteName={card.purse === 'PASS' ? 'Rides' : 'Transactions'}
      >
        {Object.entries(ROWS_OF_TAB).map(([name, rows]) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{ title: t(`cards.tabs.${name}`) }}
          >
            {() => (
              <HistoryList
                card={card}
                rows={rows}
                onFold={setFolded}
                {...saved}
              />
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </Screen>
  );
}
