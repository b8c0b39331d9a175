import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../components';
import AdBanner from '../../components/AdBanner';
import { colors, gradients, radius, space } from '../../constants';
import BalanceCard from './BalanceCard';
import Banners from './Banners';
import Figures from './Figures';
import FloatingBar from './FloatingBar';
import Greeting from './Greeting';
import RecentActivity from './RecentActivity';
import Tiles from './Tiles';

export default function Home() {
  const { bottom } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(64);
  const clearOfBar = { paddingBottom: bottom + barHeight + space.xl };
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
          <Tiles />
          <Figures />
          <AdBanner />
          <RecentActivity />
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
  body: { padding: space.lg, gap: space.md },
});
