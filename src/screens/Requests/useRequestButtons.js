import { updateRequest } from '../../store/money/index.js';
import useActions from './useActions';
import useOtherParty from './useOtherParty';

// Those with a `tone` cannot be undone, or reach the other person, so they ask first.
const actionsOn = id => ({
  decline: {
    thunk: updateRequest(client => client.declineRequest({ id })),
    icon: 'close',
    tone: 'error',
  },
  block: {
    thunk: updateRequest(client => client.blockRequester({ id })),
    icon: 'cancel',
    tone: 'error',
  },
  unblock: {
    thunk: updateRequest(client => client.unblockRequester({ id })),
    icon: 'account-check-outline',
  },
  withdraw: {
    thunk: updateRequest(client => client.withdrawRequest({ id })),
    icon: 'undo',
    tone: 'error',
  },
  remind: {
    thunk: updateRequest(client => client.remindPayer({ id })),
    icon: 'bell-ring-outline',
    tone: 'info',
  },
});

/** The props of a Button for each thing that can be done about a request. */
export default function useRequestButtons(request) {
  const button = useActions('requests.actions', useOtherParty(request).label);
  return Object.fromEntries(
    Object.entries(actionsOn(request.id)).map(([name, action]) => [
      name,
      button(name, action),
    ]),
  );
}
