import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, confirm, Notice, Sheet, Text, toast } from '../../components';
import { selectCards } from '../../store/cards';
import { selectOnline } from '../../store/device';
import { eraseCards } from '../../store/eraseCards';
import { selectMoneyWaiting } from '../../store/money/index.js';
import { signOut } from '../../store/server/signOut';
import { selectUnsentEdits } from '../../store/wallet';
import { Row } from './Group';

export default function SignOutRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.signOut' });
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const cards = useSelector(selectCards).length;
  const [isAsking, setAsking] = useState(false);

  async function leave() {
    setAsking(false);
    await dispatch(signOut());
    toast(t('done'));
  }

  async function eraseAndLeave() {
    const confirmed = await confirm({
      tone: 'error',
      icon: 'trash-can-outline',
      ...t('erase', { returnObjects: true, cards }),
    });
    if (confirmed) {
      await dispatch(eraseCards()).then(leave, () =>
        toast(t('notErased'), 'error'),
      );
    }
  }

  return (
    <>
      <Row icon="logout" label={t('action')} onPress={() => setAsking(true)} />
      <Sheet
        visible={isAsking}
        testID="sign-out"
        title={t('title')}
        onClose={() => setAsking(false)}
        footer={
          <>
            <Button label={t('action')} onPress={leave} />
            {cards > 0 && (
              <Button
                kind="outline"
                label={t('andErase')}
                onPress={eraseAndLeave}
              />
            )}
          </>
        }
      >
        <LeftWaiting />
        <Text>{t(online ? 'methodsEnd' : 'offline')}</Text>
        {cards > 0 && <Text>{t('cardsStay')}</Text>}
      </Sheet>
    </>
  );
}

function LeftWaiting() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.signOut' });
  const { ready, unconfirmed, checking, issuing } =
    useSelector(selectMoneyWaiting);
  const hasUnsent = useSelector(state => selectUnsentEdits(state).length > 0);
  return (
    <>
      {Object.entries({ ready, unconfirmed, checking, issuing })
        .filter(([, amount]) => amount > 0)
        .map(([stage, amount]) => (
          <Notice
            key={stage}
            tone="pending"
            message={t(`waiting.${stage}`, { amount })}
          />
        ))}
      {hasUnsent && <Notice icon="cloud-off-outline" message={t('unsent')} />}
    </>
  );
}
