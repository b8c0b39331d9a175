import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../constants';
import useLargeText from '../../utils/useLargeText';
import Button from '../Button';
import IconWell from '../IconWell';
import Text from '../Text';

const ICONS = { success: 'check', error: 'alert-outline' };

export default function Question({ question, onAnswer }) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const {
    title,
    message,
    tone = 'info',
    icon = ICONS[tone] ?? 'information-outline',
    confirmLabel = t('common.ok'),
    cancelLabel = t('common.cancel'),
  } = question;
  return (
    <View testID="dialog" style={styles.dialog}>
      <View style={[styles.strip, { backgroundColor: tones[tone].color }]} />
      <ScrollView contentContainerStyle={styles.content}>
        {!largeText && (
          <IconWell icon={icon} tone={tone} size={64} style={styles.disc} />
        )}
        <Text center role="heading" variant="title">
          {title}
        </Text>
        {message ? (
          <Text center color={colors.textSoft}>
            {message}
          </Text>
        ) : null}
      </ScrollView>
      <View style={styles.buttons}>
        {cancelLabel !== null && (
          <Button
            kind="outline"
            label={cancelLabel}
            onPress={() => onAnswer(false)}
            style={styles.button}
          />
        )}
        <Button
          kind={tone === 'error' ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '86%',
    maxWidth: 400,
    maxHeight: '86%',
    alignSelf: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.white,
  },
  strip: { height: 5 },
  content: { alignItems: 'center', gap: space.sm, padding: 20 },
  disc: { borderRadius: radius.pill, marginBottom: space.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: space.sm,
    padding: space.lg,
    paddingTop: 0,
  },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
