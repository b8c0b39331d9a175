import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { seoulTime } from '../../../core/rules/index.js';
import { won } from '../../i18n';
import { colors, gradients, radius, space } from '../../constants';
import { shareText } from '../../device/share';
import { formatDate, formatDateTime } from '../../utils/dates';
import Button from '../Button';
import DetailRows from '../DetailRows';
import Gradient from '../Gradient';
import Icon from '../Icon';
import Notice from '../Notice';
import Panel from '../Panel';
import Sheet from '../Sheet';
import Text from '../Text';
import { toast } from '../Toast';

const ICONS = {
  success: 'check-bold',
  pending: 'clock-outline',
  error: 'close-thick',
};

// "Today" would be false by the time that a shared receipt is read.
const fullDateTime = instant => `${formatDate(instant)} ${seoulTime(instant)}`;

/**
 * The status-coloured sheet. `amount` is in won, `date` an instant, `rows` are
 * DetailRows', and `actions` are Buttons' props, of which falsy ones are skipped.
 * `canShare` offers all of it as text, beside the first action; a row that shows a
 * time gives its `instant` too.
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
  canShare,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const [first, ...rest] = actions.filter(Boolean);

  function share() {
    const lines = [
      `${t('home.appName')} · ${t('payment.receipt')}`,
      `${title} · ${won(amount)}`,
      date && fullDateTime(date),
      ...rows.map(
        row =>
          row &&
          `${row.label}: ${
            row.instant ? fullDateTime(row.instant) : row.value
          }`,
      ),
    ];
    shareText(lines.filter(Boolean).join('\n')).catch(() =>
      toast(t('common.failed'), 'error'),
    );
  }

  const footer = first && (
    <>
      <View style={styles.pair}>
        {canShare && (
          <Button
            kind="outline"
            icon="share-variant-outline"
            label={t('recharge.share')}
            style={styles.grow}
            onPress={share}
          />
        )}
        <Button {...first} style={styles.growMore} />
      </View>
      {rest.map(action => (
        <Button key={action.label} {...action} />
      ))}
    </>
  );
  return (
    <Sheet
      title={t('payment.receipt')}
      testID="receipt"
      footer={footer}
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
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  grow: { flexGrow: 1 },
  growMore: { flexGrow: 4 },
  details: { paddingVertical: space.xs },
});
