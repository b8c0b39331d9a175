import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, TOUCH_TARGET } from '../../constants';
import IconButton from '../IconButton';
import Text from '../Text';

/**
 * `children` extend the navy panel downwards. `flush` squares its corners for
 * a TabBar to follow. `onBack={null}` hides the back button. `middle` is a node
 * that takes the title's place.
 */
export default function Header({
  title,
  middle,
  action,
  onBack,
  flush,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.panel, !flush && styles.rounded, { paddingTop: top }]}>
      <View style={styles.bar}>
        <View style={styles.side}>
          {onBack !== null && (
            <IconButton
              icon="chevron-left"
              kind="white"
              label={t('common.back')}
              onPress={() => (onBack ?? navigation.goBack)()}
            />
          )}
        </View>
        {middle ?? (
          <Text
            center
            role="heading"
            variant="heading"
            color={colors.white}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <View style={styles.side}>
          {action && <IconButton kind="glass" {...action} />}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.navy },
  rounded: { borderBottomLeftRadius: 18, borderBottomRightRadius: 18 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 11,
    paddingVertical: 6,
  },
  side: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  title: { flex: 1 },
});
