import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FieldNote,
  Icon,
  IconWell,
  Panel,
  RowLabel,
  Text,
  Touchable,
} from '../../components';
import { colors, radius, space } from '../../constants';
import useLargeText from '../../utils/useLargeText';
import DetailFields from './DetailFields';
import { METHOD_ICONS } from './methodIcons';

/** The chosen method, with its form if it has one. */
export default function MethodCard({ choice, onChange, onSubmit }) {
  const { t } = useTranslation();
  const roomy = !useLargeText();
  const { method, saved, label, fields, nextStep, obstacle } = choice;
  const hasBody = obstacle || nextStep || fields.length > 0;
  return (
    <View style={styles.card}>
      <Panel
        aria-label={`${t('payment.method.label')}, ${label}`}
        accessibilityHint={t('payment.method.change')}
        testID="method"
        onPress={onChange}
        style={[styles.row, styles.method]}
      >
        {roomy && (
          <IconWell
            icon={METHOD_ICONS[method]}
            size={38}
            tone={obstacle ? 'neutral' : 'gold'}
          />
        )}
        <RowLabel
          label={label}
          hint={t(
            saved
              ? `payment.saved.kinds.${method}`
              : `payment.method.hints.${method}`,
          )}
        />
        <View aria-hidden style={styles.change}>
          {roomy && (
            <Text variant="strong" color={colors.goldText}>
              {t('payment.method.change')}
            </Text>
          )}
          <Icon name="chevron-down" color={colors.goldText} size={20} />
        </View>
      </Panel>
      {hasBody && (
        <View style={styles.body}>
          {!obstacle && fields.length > 0 && (
            <DetailFields choice={choice} onSubmit={onSubmit} />
          )}
          <FieldNote
            error={obstacle}
            hint={nextStep && t(`rules.nextSteps.${nextStep}`)}
          />
          {!obstacle && choice.canSave && <SaveOffer choice={choice} />}
        </View>
      )}
    </View>
  );
}

function SaveOffer({ choice: { method, save, hasLock, setSave } }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={save}
      disabled={!hasLock}
      testID="save-method"
      onPress={() => setSave(!save)}
      style={[styles.row, styles.save]}
    >
      <Icon
        name={save ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={hasLock ? colors.navy : colors.placeholder}
        size={26}
      />
      <RowLabel
        label={t(`payment.save.${method}`)}
        hint={t(hasLock ? 'payment.save.why' : 'payment.save.needsLock')}
        color={hasLock ? colors.text : colors.textSoft}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  method: { padding: 10, borderRadius: radius.card },
  change: { flexDirection: 'row', alignItems: 'center' },
  body: { padding: space.md, gap: space.sm },
  // Not dimmed when disabled: its hint says why.
  save: { marginBottom: -space.xs, opacity: 1 },
});
