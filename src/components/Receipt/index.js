import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { won } from '../../i18n';
import { colors, gradients, radius, space } from '../../constants';
import { formatDateTime } from '../../utils/dates';
import Button from '../Button';
import DetailRows from '../DetailRows';
import Gradient from '../Gradient';
import Icon from '../Icon';
import Notice from '../Notice';
import Panel from '../Panel';
import Sheet from '../Sheet';
import Text from '../Text';

const ICONS = {
  success: 'check-bold',
  pending: 'clock-outline',
  error: 'close-thick',
};

/**
 * The status-coloured sheet. `amount` is in won, `date` an instant, `rows` are
 * DetailRows', and `actions` are Buttons' props, of which falsy ones are skipped.
 */
export default function Receipt({
  tone = 'success',
  icon = ICONS[tone] ?? 'undo-variant',
  title,
  amount,
  date,
  rows = [],
  note,
  actions = [],
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const buttons = actions
    .filter(Boolean)
    .map(action => <Button key={action.label} {...action} />);
  return (
    <Sheet
      title={t('payment.receipt')}
      testID="receipt"
      footer={buttons.length > 0 && buttons}
      {...sheet}
    >
      <Gradient
        accessible
        aria-live="polite"
        colors={gradients[tone] ?? gradients.navy}
        style={styles.banner}
      >
        <View style={[styles.circle, styles.above]} />
        <View style={[styles.circle, styles.below]} />
        <View style={styles.disc}>
          <Icon name={icon} color={colors.white} size={26} />
        </View>
        <Text center variant="heading" color={colors.white}>
          {title}
        </Text>
        <Text center variant="money" color={colors.white}>
          {won(amount)}
        </Text>
        {date ? (
          <Text center variant="caption" color={colors.white}>
            {formatDateTime(date)}
          </Text>
        ) : null}
      </Gradient>
      {children}
      {note ? <Notice message={note} /> : null}
      <Panel style={styles.details}>
        <DetailRows rows={rows} />
      </Panel>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    padding: space.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    width: 130,
    height: 130,
    borderRadius: radius.pill,
    backgroundColor: colors.glass,
  },
  above: { top: -50, right: -30 },
  below: { bottom: -70, left: -40 },
  disc: {
    marginBottom: space.sm,
    padding: 10,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.white,
  },
  details: { paddingVertical: space.xs },
});
