import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { isLow } from '../../../core/card/index.js';
import { AdBanner, Gradient } from '../../components';
import { colors, gradients, radius, space } from '../../constants';
import { selectLastCard } from '../../store/cards';
import PayeeStrip from '../Payees/PayeeStrip';
import RepeatRecharge from '../Payment/RepeatRecharge';
import SandboxNotice from '../Payment/SandboxNotice';
import QuickAsk from '../Requests/QuickAsk';
import BalanceCard from './BalanceCard';
import Banners, { PhoneRefusedNotice } from './Banners';
import Figures from './Figures';
import FloatingBar from './FloatingBar';
import Greeting from './Greeting';
import RecentActivity from './RecentActivity';
import Tiles, { ScanTile } from './Tiles';

const DRAW_BENEATH_AFTER_MS = 1000;

// A screen opened by a link or the shortcut is drawn before the Home beneath it.
export default function Home() {
  const focused = useIsFocused();
  const [isDue, setDue] = useState(focused);
  useEffect(() => {
    const timer = setTimeout(setDue, focused ? 0 : DRAW_BENEATH_AFTER_MS, true);
    return () => clearTimeout(timer);
  }, [focused]);
  return (focused || isDue) && <HomePage />;
}

function HomePage() {
  const card = useSelector(selectLastCard);
  const [barHeight, setBarHeight] = useState(0);
  const clearOfBar = { paddingBottom: barHeight + space.sm };
  return (
    <View testID="home" style={styles.page}>
      <Greeting />
      <ScrollView bounces={false} style={styles.underGreeting}>
        <Gradient
          colors={gradients.homeHeader}
          direction="down"
          style={styles.header}
        >
          <BalanceCard />
        </Gradient>
        <View style={[styles.body, clearOfBar]}>
          <Banners />
          {card && <QuickAsk card={card} low={isLow(card)} />}
          <RepeatRecharge card={card} />
          <ScanTile />
          <PhoneRefusedNotice />
          <Tiles />
          <Figures />
          <RecentActivity />
          <PayeeStrip />
          <AdBanner />
          <SandboxNotice />
        </View>
      </ScrollView>
      <FloatingBar
        onLayout={event => setBarHeight(event.nativeEvent.layout.height)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  // The page slides beneath the greeting's rounded corners.
  underGreeting: { marginTop: -radius.card },
  header: {
    padding: space.lg,
    paddingTop: radius.card,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  body: { padding: space.lg, paddingTop: space.md, gap: 10 },
});
