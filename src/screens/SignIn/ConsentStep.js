import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { FieldNote } from '../../components';
import { selectOnline } from '../../store/device';
import { giveConsent } from '../../store/server/signIn';
import { errorText } from '../../utils/errorText';
import Agreement from './Agreement';
import Page from './Page';

/** For an account that signed in without agreeing to anything. */
export default function ConsentStep() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState();

  async function agree(consent) {
    setError(undefined);
    setBusy(true);
    await dispatch(giveConsent(consent)).catch(setError);
    setBusy(false);
  }

  return (
    <Page
      title={t('signIn.consent.title')}
      icon="file-sign"
      headline={t('signIn.consent.headline')}
      lead={t('signIn.consent.lead')}
      below={t('signIn.guest')}
    >
      <Agreement disabled={busy || !online} onAgree={agree} />
      <FieldNote error={error && errorText(error)} />
    </Page>
  );
}
