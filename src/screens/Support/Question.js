import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Panel, Text, Touchable } from '../../components';
import { colors, space } from '../../constants';

export default function Question({ question, answer }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <Panel style={styles.panel}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.row}
      >
        <Text variant="strong" style={styles.question}>
          {question}
        </Text>
        <Icon name={isOpen ? 'minus' : 'plus'} color={colors.goldText} />
      </Touchable>
      {isOpen && (
        <Text color={colors.textSoft} style={styles.answer}>
          {answer}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
  },
  question: { flex: 1 },
  answer: {
    marginHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
});
