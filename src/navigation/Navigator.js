import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';
import { colors } from '../constants';
import { selectOnboarded } from '../store/settings';
import AccountGate from './AccountGate';
import { navigationRef } from './navigationRef';
import routes from './routes';
import useAccountDeleted from './useAccountDeleted';
import useArrivals from './useArrivals';
import useSignInAgain from './useSignInAgain';

const Stack = createNativeStackNavigator();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

const behindGate = ({ route, children }) => (
  <AccountGate route={routes.find(({ name }) => name === route.name)}>
    {children}
  </AccountGate>
);

export default function Navigator() {
  const onboarded = useSelector(selectOnboarded);
  const start = useArrivals(onboarded);
  const askToSignIn = useSignInAgain();
  useAccountDeleted();
  if (start === undefined) {
    return null;
  }
  const stack = [{ name: onboarded ? 'Home' : 'Onboarding' }, start].filter(
    Boolean,
  );
  return (
    <NavigationContainer
      key={onboarded}
      ref={navigationRef}
      theme={theme}
      initialState={{ routes: stack }}
      onReady={askToSignIn}
      onStateChange={askToSignIn}
    >
      <StatusBar barStyle="light-content" />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routes.map(({ name, getComponent, options, needsAccount }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={options}
            layout={needsAccount ? behindGate : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
