import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { tryRule } from '../../../core/rules/index.js';
import { IconButton, Text } from '../../components';
import { colors, TOUCH_TARGET, tones, typography } from '../../constants';
import { cardRenamed } from '../../store/cards';
import { refusalText } from '../../utils/forms';
import { parseNickname } from './nickname';

/** Edited in place, and saved as it is typed, so that leaving loses nothing. */
export default function NicknameInput({ card }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const input = useRef();
  const [draft, setDraft] = useState(null);
  const [editing, setEditing] = useState(false);
  const { refusal } = tryRule(parseNickname, draft);

  function change(text) {
    setDraft(text);
    const parsed = tryRule(parseNickname, text);
    if (!parsed.refusal) {
      dispatch(cardRenamed(card.number, parsed.value));
    }
  }

  function finish() {
    setEditing(false);
    if (!refusal) {
      setDraft(null);
    }
  }

  return (
    <>
      <View style={styles.row}>
        <TextInput
          ref={input}
          aria-label={t('cards.nickname')}
          aria-invalid={Boolean(refusal)}
          placeholder={t('cards.addNickname')}
          placeholderTextColor={colors.gold}
          selectionColor={colors.gold}
          returnKeyType="done"
          maxFontSizeMultiplier={1.3}
          value={draft ?? card.nickname ?? ''}
          onChangeText={change}
          onFocus={() => setEditing(true)}
          onBlur={finish}
          style={styles.input}
        />
        <IconButton
          icon={editing ? 'check' : 'pencil-outline'}
          kind="onDark"
          label={t(editing ? 'common.done' : 'cards.list.rename')}
          onPress={() => input.current[editing ? 'blur' : 'focus']()}
        />
      </View>
      {refusal && (
        <Text
          role="alert"
          variant="caption"
          color={tones.error.tint}
          style={styles.error}
        >
          {refusalText(refusal)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -5 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    color: colors.white,
    fontSize: typography.heading.fontSize,
    fontWeight: typography.heading.fontWeight,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  error: { marginTop: -10, marginBottom: 12 },
});
