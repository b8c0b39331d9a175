import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Screen, topTabs } from '../../components';
import CardHeader from './CardHeader';
import CardNotes from './CardNotes';
import HistoryList from './HistoryList';
import useHistory from './useHistory';
import withSavedCard from './withSavedCard';

const Tabs = createBottomTabNavigator();

function CardDetail({ card }) {
  const { t } = useTranslation();
  const saved = useHistory(card.number);
  return (
    <Screen
      header={<CardHeader card={card} />}
      scroll={false}
      testID="card-detail"
    >
      <Tabs.Navigator
        {...topTabs}
        initialRouteName={card.purse === 'PASS' ? 'Rides' : 'Transactions'}
      >
        <Tabs.Screen
          name="Transactions"
          options={{ title: t('cards.tabs.Transactions') }}
        >
          {() => (
            <HistoryList list="txns" {...saved}>
              <CardNotes card={card} />
            </HistoryList>
          )}
        </Tabs.Screen>
        <Tabs.Screen name="Rides" options={{ title: t('cards.tabs.Rides') }}>
          {() => <HistoryList list="rides" {...saved} />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </Screen>
  );
}

export default withSavedCard(CardDetail);
