import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants';
import Icon from '../Icon';
import IconWell from '../IconWell';
import Panel from '../Panel';
import RowLabel from '../RowLabel';

/** A row that leads on. `children` sit before its chevron. */
export default function LinkRow({
  icon,
  tone,
  label,
  hint,
  children,
  ...props
}) {
  return (
    <Panel style={styles.row} {...props}>
      {icon && <IconWell icon={icon} tone={tone} size={38} />}
      <RowLabel
        label={label}
        hint={hint}
        color={tone === 'error' ? colors.error : colors.text}
      />
      {children}
      <Icon name="chevron-right" color={colors.goldText} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
    paddingRight: space.sm,
  },
});
