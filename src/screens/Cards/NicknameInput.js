import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { parseNickname } from '../../../core/card/index.js';
import { maskCardNumber, tryRule } from '../../../core/rules/index.js';
import { Icon, Text } from '../../components';
import { colors, TOUCH_TARGET, typography } from '../../constants';
import { cardRenamed } from '../../store/cards';
import { cardTypeName } from '../../utils/cardWords';
import { refusalText } from '../../utils/forms';

const CAPTION_HEIGHT = 21;

/** The header's title, edited in place. It is saved on leaving the field or the screen. */
export default function NicknameInput({ card }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [draft, setDraft] = useState(null);
  const { refusal } = tryRule(parseNickname, draft);
  const editing = draft !== null;
  const typeName = cardTypeName(card.type);
  const identity = [
    (editing || card.nickname) && typeName,
    maskCardNumber(card.number),
  ];

  function save() {
    if (editing && !refusal) {
      dispatch(cardRenamed(card.number, draft));
      setDraft(null);
    }
  }
  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => () => saveOnLeaving(), []);

  return (
    <View style={styles.field}>
      <TextInput
        aria-label={t('cards.nickname')}
        aria-invalid={Boolean(refusal)}
        placeholder={editing ? t('cards.addNickname') : typeName}
        placeholderTextColor={editing ? colors.textSoftOnDark : colors.white}
        selectionColor={colors.gold}
        returnKeyType="done"
        maxFontSizeMultiplier={1.3}
        value={draft ?? card.nickname ?? ''}
        onChangeText={setDraft}
        onFocus={() => setDraft(draft ?? card.nickname ?? '')}
        onBlur={save}
        style={styles.input}
      />
      {!editing && <Pencil after={card.nickname ?? typeName} />}
      <Text
        role={refusal ? 'alert' : undefined}
        variant="caption"
        color={refusal ? colors.pendingOnDark : colors.textSoftOnDark}
        maxFontSizeMultiplier={1.3}
        style={styles.caption}
      >
        {refusal ? refusalText(refusal) : identity.filter(Boolean).join(' ')}
      </Text>
    </View>
  );
}

// An input is as wide as its room, so an unseen copy of its text places the pencil.
function Pencil({ after }) {
  return (
    <View aria-hidden style={styles.pencil}>
      <Text
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.unseen}
      >
        {after}
      </Text>
      <Icon name="pencil-outline" color={colors.gold} size={16} />
    </View>
  );
}

// The pencil and the caption lie over the input, so that a tap on either edits.
const styles = StyleSheet.create({
  field: { flex: 1 },
  input: {
    minHeight: TOUCH_TARGET,
    padding: 0,
    paddingRight: 26,
    paddingBottom: CAPTION_HEIGHT - 3,
    color: colors.white,
    fontSize: typography.heading.fontSize,
    fontWeight: typography.heading.fontWeight,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  pencil: {
    position: 'absolute',
    top: 4,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
  unseen: { flexShrink: 1, opacity: 0 },
  caption: {
    marginTop: -CAPTION_HEIGHT,
    minHeight: CAPTION_HEIGHT,
    pointerEvents: 'none',
  },
});
