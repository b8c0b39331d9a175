import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { Button, Header, Screen, topTabs } from '../../components';
import { useFollowAccount } from '../../hooks/useFollowed';
import { selectOnline } from '../../store/device';
import { poll } from '../../store/money/index.js';
import { selectToAnswer, selectToLoad } from '../../store/server/requests';
import RequestList from './RequestList';

const Tabs = createBottomTabNavigator();

export default function Requests({ navigation, route }) {
  const { t } = useTranslation();
  const store = useStore();
  const online = useSelector(selectOnline);
  const waiting = {
    sent: useSelector(selectToLoad),
    received: useSelector(selectToAnswer),
  };
  const [firstTab] = useState(
    route.params?.screen ?? (waiting.received ? 'received' : undefined),
  );

  // Just after sign-in, the phone does not yet know that something waits.
  useEffect(() => {
    let open = true;
    store.dispatch(poll()).then(() => {
      if (open && !firstTab && selectToAnswer(store.getState()) > 0) {
        navigation.setParams({ screen: 'received' });
      }
    });
    return () => (open = false);
  }, [store, navigation, firstTab]);

  useFollowAccount();

  return (
    <Screen
      scroll={false}
      testID="requests"
      header={
        <Header
          flush
          title={t('requests.title')}
          action={{
            icon: 'account-heart-outline',
            label: t('payees.both'),
            onPress: () => navigation.navigate('Payees'),
          }}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('requests.new.title')}
          disabled={!online}
          onPress={() => navigation.navigate('NewRequest')}
        />
      }
    >
      <Tabs.Navigator {...topTabs} initialRouteName={firstTab}>
        {Object.entries(waiting).map(([box, tabBarBadge]) => (
          <Tabs.Screen
            key={box}
            name={box}
            component={RequestList}
            options={{ title: t(`requests.tabs.${box}`), tabBarBadge }}
          />
        ))}
      </Tabs.Navigator>
    </Screen>
  );
}
