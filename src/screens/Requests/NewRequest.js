import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { formatPhone } from '../../../core/rules/index.js';
import {
  AmountPanel,
  BandedCard,
  Button,
  confirmDiscard,
  Field,
  Screen,
  toast,
} from '../../components';
import { space } from '../../constants';
import { selectOnline } from '../../store/device';
import { useLatestSent } from '../../store/server/requests';
import { selectProfile } from '../../store/server/session';
import { routeAfterSending } from './afterSending';
import CardToAskFor from './CardToAskFor';
import PayerCard from './PayerCard';
import ReviewSheet from './ReviewSheet';
import useRequestForm from './useRequestForm';

const MESSAGE_HEIGHT = 76;

/** Params, all optional: {number, amount, payerPhone, message}. */
export default function NewRequest({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const online = useSelector(selectOnline);
  const profile = useSelector(selectProfile);
  const sent = useLatestSent();
  const { fields, edited, submit } = useRequestForm(params, sent);
  const [draft, setDraft] = useState(null);
  const [made, setMade] = useState(null);

  usePreventRemove(edited && !made, async ({ data: { action } }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(action);
    }
  });
  useEffect(() => {
    if (made) {
      navigation.replace(...routeAfterSending(made));
    }
  }, [navigation, made]);

  function review(checked) {
    Keyboard.dismiss();
    setDraft(checked);
  }

  // A text field at fault takes the focus. These two may be scrolled out of sight.
  function point({ payerPhone, number, amount }) {
    if (!payerPhone && (number || amount)) {
      toast((number ?? amount).message, 'error');
    }
  }

  return (
    <Screen
      needsNetwork
      testID="new-request"
      title={t('requests.new.title')}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('requests.new.review')}
          disabled={!online}
          onPress={submit(review, point)}
        />
      }
      overlay={
        draft &&
        !made && (
          <ReviewSheet
            draft={draft}
            onSent={setMade}
            onClose={() => setDraft(null)}
          />
        )
      }
    >
      <PayerCard sent={sent} {...fields.payerPhone} />
      <CardToAskFor wanted={params.number} {...fields.number} />
      <AmountPanel {...fields.amount} />
      <BandedCard icon="message-text-outline" title={t('requests.new.words')}>
        <Field
          {...fields.message}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          label={t('requests.new.message')}
          placeholder={t('requests.new.messageExample')}
          inputStyle={[
            styles.message,
            { minHeight: MESSAGE_HEIGHT * fontScale },
          ]}
        />
        <Field
          {...fields.displayName}
          autoComplete="name"
          returnKeyType="done"
          label={t('requests.new.name')}
          hint={t('requests.new.nameHint', {
            phone: profile && formatPhone(profile.phone),
          })}
        />
      </BandedCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  message: { paddingTop: space.md, textAlignVertical: 'top' },
});
