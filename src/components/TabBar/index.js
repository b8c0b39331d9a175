import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants';
import Text from '../Text';
import Touchable from '../Touchable';

// Two tabs share one line, so a title and its badge grow only this far.
const MAX_SCALE = 1.4;

/** Spread on a bottom-tabs Navigator under a `flush` Header. */
export const topTabs = {
  backBehavior: 'none',
  tabBar: props => <TabBar {...props} />,
  screenOptions: {
    headerShown: false,
    tabBarPosition: 'top',
    sceneStyle: { backgroundColor: colors.page },
  },
};

/** Reads each screen's `title` and `tabBarBadge` options. */
export default function TabBar({ state, descriptors, navigation }) {
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map((route, index) => {
        const { title, tabBarBadge } = descriptors[route.key].options;
        const selected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Text
              variant="heading"
              color={selected ? colors.gold : colors.textSoftOnDark}
              maxFontSizeMultiplier={MAX_SCALE}
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </Text>
            {tabBarBadge ? (
              <Text
                center
                variant="label"
                color={colors.navy}
                maxFontSizeMultiplier={MAX_SCALE}
                testID="tab-badge"
                style={styles.badge}
              >
                {tabBarBadge}
              </Text>
            ) : null}
            {selected && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    // Overlaps the header, so that no seam shows at fractional heights.
    marginTop: -1,
    paddingHorizontal: space.sm,
    paddingBottom: 5,
    borderBottomLeftRadius: 18,
    borderBottomRightRadius: 18,
    backgroundColor: colors.navy,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  title: { flexShrink: 1 },
  badge: {
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.gold,
  },
  underline: {
    position: 'absolute',
    left: '20%',
    right: '20%',
    bottom: 3,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.gold,
  },
});
