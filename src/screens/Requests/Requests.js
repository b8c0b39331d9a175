import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Header, Screen, topTabs } from '../../components';
import { selectOnline } from '../../store/device';
import { refreshServerData } from '../../store/server/account';
import {
  countToAnswer,
  selectToAnswer,
  selectToLoad,
} from '../../store/server/requests';
import RequestList from './RequestList';
import useWhileWatched from './useWhileWatched';

const Tabs = createBottomTabNavigator();
const REFRESH_MS = 30000;

export default function Requests({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const waiting = {
    sent: useSelector(selectToLoad),
    received: useSelector(selectToAnswer),
  };
  const [firstTab] = useState(waiting.received ? 'received' : 'sent');

  // Just after sign-in, the phone does not yet know that something waits.
  useEffect(() => {
    let open = true;
    dispatch(countToAnswer()).then(count => {
      if (open && count > 0 && firstTab === 'sent') {
        navigation.setParams({ screen: 'received' });
      }
    });
    return () => (open = false);
  }, [dispatch, navigation, firstTab]);

  useWhileWatched(REFRESH_MS, () => dispatch(refreshServerData()));

  return (
    <Screen
      scroll={false}
      testID="requests"
      header={<Header flush title={t('requests.title')} />}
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
