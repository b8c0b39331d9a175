import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../components';
import useMoneyAction from '../../hooks/useMoneyAction';
import {
  selectUnansweredReceived,
  selectUnansweredSent,
} from '../../store/server/requests';
import useOtherParty from './useOtherParty';

// Beyond this many, one banner counts them.
const MOST_SHOWN = 2;

const BOXES = {
  received: { tone: 'dark', icon: 'hand-coin-outline' },
  sent: { tone: 'gold', icon: 'timer-sand' },
};

/** Home's banners for the requests that wait for an answer: the user's, then others'. */
export default function WaitingBanner() {
  return (
    <>
      <Box box="received" requests={useSelector(selectUnansweredReceived)} />
      <Box box="sent" requests={useSelector(selectUnansweredSent)} />
    </>
  );
}

function Box({ box, requests }) {
  const { t } = useTranslation();
  const open = useMoneyAction();
  if (requests.length <= MOST_SHOWN) {
    return requests.map(request => (
      <Banner key={request.id} box={box} request={request} open={open} />
    ));
  }
  return (
    <Notice
      {...BOXES[box]}
      testID="request-banner"
      title={t(`requests.banner.${box}.many`, { number: requests.length })}
      action={{
        label: t('home.seeAll'),
        onPress: () => open('Requests', { screen: box }),
      }}
    />
  );
}

function Banner({ box, request, open }) {
  const { t } = useTranslation();
  const { name, number } = useOtherParty(request);
  const { id, amount } = request;
  return (
    <Notice
      {...BOXES[box]}
      testID="request-banner"
      title={t(`requests.banner.${box}.one`, { who: name ?? number, amount })}
      action={{
        label: t('requests.banner.view'),
        onPress: () => open('Request', { id }),
      }}
    />
  );
}
