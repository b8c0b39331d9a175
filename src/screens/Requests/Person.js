import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import Avatar from '../../components/ContactPicker/Avatar';
import { colors, space } from '../../constants';

/** A name over its number, or the number alone. `verified`: they signed in with it. */
export default function Person({ name, number, verified, dark, style }) {
  const { t } = useTranslation();
  const soft = dark ? colors.textSoftOnDark : colors.textSoft;
  const detail = [name && number, verified && t('requests.verified')]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={[styles.row, style]}>
      <Avatar name={name} size={dark ? 46 : 40} />
      <View style={styles.words}>
        <Text
          variant="heading"
          color={dark ? colors.white : colors.text}
          numberOfLines={2}
        >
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
