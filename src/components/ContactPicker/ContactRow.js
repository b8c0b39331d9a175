import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPhone, parsePhone, tryRule } from '../../../core/rules/index.js';
import { colors, space } from '../../constants';
import Panel from '../Panel';
import Text from '../Text';
import Touchable from '../Touchable';
import Avatar from './Avatar';

/** One contact, with a line to press for each of its numbers. */
export default memo(function ContactRow({ contact, onPick }) {
  return (
    <Panel testID="contact" style={styles.panel}>
      {contact.numbers.map((entry, index) => (
        <NumberLine
          key={entry.number}
          {...entry}
          name={contact.name}
          first={index === 0}
          onPick={onPick}
        />
      ))}
    </Panel>
  );
});

function NumberLine({ name, label, number, first, onPick }) {
  const { t } = useTranslation();
  const { value: phone } = tryRule(parsePhone, number);
  const shown = phone ? formatPhone(phone) : number;
  const kinds = t('contacts.labels', { returnObjects: true });
  const kind = phone ? kinds[label] ?? label : t('contacts.noTexts');
  const detail = [name && shown, kind].filter(Boolean).join(' · ');
  const title = name ?? shown;
  return (
    <Touchable
      aria-label={[title, detail].filter(Boolean).join(', ')}
      disabled={!phone}
      onPress={() => onPick({ name, number: phone })}
      style={styles.line}
    >
      <Avatar
        name={name}
        style={[!phone && styles.greyed, !first && styles.hidden]}
      />
      <View style={[styles.words, !first && styles.ruled]}>
        <Text
          variant="strong"
          color={phone ? colors.text : colors.textSoft}
          numberOfLines={2}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color={colors.textSoft}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 0 },
  // A number that cannot be chosen says why, so it is not dimmed.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    opacity: 1,
  },
  words: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    paddingVertical: space.sm,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.rule },
  greyed: { backgroundColor: colors.rule },
  hidden: { opacity: 0 },
});
