import { useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import i18n from '../../i18n';
import Overlay from '../Overlay';
import Scrim from '../Overlay/Scrim';
import Question from './Question';
import { confirm, isAsking, useQuestion } from './questions';

export { confirm, isAsking };

/** Asks before typed text is thrown away. */
export const confirmDiscard = () =>
  confirm({
    tone: 'pending',
    icon: 'pencil-off-outline',
    ...i18n.t('common.discard', { returnObjects: true }),
  });

export default function DialogHost() {
  const question = useQuestion();
  return question ? (
    <ModalDialog key={question.id} question={question} />
  ) : null;
}

// iOS would present whatever the answer opens on top of the closing modal, and
// then close that in its place. So there the answer waits until the modal has gone.
function ModalDialog({ question }) {
  const [heldAnswer, holdAnswer] = useState(null);
  const answer = Platform.OS === 'ios' ? holdAnswer : question.answer;
  return (
    <Overlay
      visible={heldAnswer === null}
      label={question.title}
      onDismiss={() => answer(false)}
      onGone={() => question.answer(heldAnswer)}
    >
      <Question question={question} onAnswer={answer} />
    </Overlay>
  );
}

/** For use inside a modal: iOS freezes when two nested ones close together. */
export function InlineDialog({ question }) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <Scrim
      aria-modal
      role="alertdialog"
      aria-label={question.title}
      onDismiss={() => question.answer(false)}
      style={StyleSheet.absoluteFill}
    >
      <Question question={question} onAnswer={question.answer} />
    </Scrim>
  );
}
