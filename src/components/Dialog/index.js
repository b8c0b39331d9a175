import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../constants';
import i18n from '../../i18n';
import useLargeText from '../../utils/useLargeText';
import Button from '../Button';
import IconWell from '../IconWell';
import Overlay from '../Overlay';
import Text from '../Text';
import { confirm, useQuestion } from './questions';

export { confirm };

/** Asks before typed text is thrown away. */
export const confirmDiscard = () =>
  confirm({
    tone: 'pending',
    icon: 'pencil-off-outline',
    ...i18n.t('common.discard', { returnObjects: true }),
  });

const ICONS = { success: 'check', error: 'alert-outline' };

export default function DialogHost() {
  const { t } = useTranslation();
  const question = useQuestion();
  const largeText = useLargeText();
  if (!question) {
    return null;
  }
  const {
    title,
    message,
    tone = 'info',
    icon = ICONS[tone] ?? 'information-outline',
    confirmLabel = t('common.ok'),
    cancelLabel = t('common.cancel'),
    answer,
  } = question;
  return (
    <Overlay label={title} onDismiss={() => answer(false)}>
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
              onPress={() => answer(false)}
              style={styles.button}
            />
          )}
          <Button
            kind={tone === 'error' ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
            style={styles.button}
          />
        </View>
      </View>
    </Overlay>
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
