import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import Avatar from '../../components/ContactPicker/Avatar';
import { colors, space } from '../../constants';

/**
 * A known name over its number, or else the number first. `ownName` is what a stranger
 * calls themselves, so it is never the headline. `verified`: they signed in with the number.
 */
export default function Person({
  name,
  ownName,
  number,
  verified,
  dark,
  style,
}) {
  const { t } = useTranslation();
  const soft = dark ? colors.textSoftOnDark : colors.textSoft;
  const detail = name
    ? [number, verified && t('requests.verified')].filter(Boolean).join(' · ')
    : ownName && t('requests.ownName', { name: ownName });
  return (
    <View style={[styles.row, style]}>
      <Avatar name={name} size={dark ? 46 : 40} />
      <View style={styles.words}>
        <Text variant="heading" color={dark ? colors.white : colors.text}>
          {name ?? number}
        </Text>
        {detail ? (
          <Text variant="small" color={soft}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
