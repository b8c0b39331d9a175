import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  IconWell,
  Panel,
  RowLabel,
  Text,
  Touchable,
} from '../../components';
import { colors, space } from '../../constants';

/** Rows on one white panel, under a small heading. */
export default function Group({ title, children }) {
  return (
    <View style={styles.group}>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        color={colors.textSoft}
        style={styles.title}
      >
        {title}
      </Text>
      <Panel style={styles.panel}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.rule} />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}

/** A button when it has `onPress`. `opens` adds the chevron. */
export function Row({ icon, tone, label, hint, opens, onPress }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame accessible onPress={onPress} style={styles.row}>
      <IconWell icon={icon} tone={tone} size={36} />
      <RowLabel
        label={label}
        hint={hint}
        color={tone === 'error' ? colors.error : colors.text}
      />
      {opens && <Icon name="chevron-right" color={colors.textSoft} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  title: { paddingLeft: space.xs, textTransform: 'uppercase' },
  panel: { paddingVertical: 0 },
  rule: { height: 1, backgroundColor: colors.rule },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 11,
  },
});
