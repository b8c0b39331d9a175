import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  chargeAfterReward,
  checkCardCanPay,
  tryRule,
} from '../../../core/rules/index.js';
import { isRechargeable, selectCards } from '../../store/cards';
import { selectNfc } from '../../store/device';
import { selectProfile } from '../../store/server/session';
import { refusalText } from '../../utils/forms';

/** Where `price` is to come from, and whether it can. */
export default function useSource(price) {
  const cards = useSelector(selectCards);
  const nfc = useSelector(selectNfc);
  const rewardCash = useSelector(state => selectProfile(state)?.rewardCash);
  const usable = cards.filter(isRechargeable);
  const covering = usable.find(one => one.lastBalance >= price);
  const [cardNumber, chooseCard] = useState(covering?.number);
  const [chosen, choose] = useState(
    !covering && rewardCash >= price ? 'REWARD_CASH' : 'CARD',
  );

  const onlyReadOnly = cards.length > 0 && usable.length === 0;
  const offersCard = !onlyReadOnly && nfc !== 'UNSUPPORTED';
  const byCard = offersCard && chosen === 'CARD';
  const card = byCard
    ? usable.find(one => one.number === cardNumber)
    : undefined;
  const { refusal } = tryRule(() =>
    byCard
      ? card && checkCardCanPay({ balance: card.lastBalance, price })
      : chargeAfterReward({ amount: price, rewardPart: price, rewardCash }),
  );

  return {
    choices: offersCard ? ['CARD', 'REWARD_CASH'] : ['REWARD_CASH'],
    payWith: byCard ? 'CARD' : 'REWARD_CASH',
    card,
    rewardCash,
    onlyReadOnly,
    shortfall: refusal && refusalText(refusal),
    canPay: !refusal && (!byCard || (Boolean(card) && nfc !== 'OFF')),
    choose,
    chooseCard,
  };
}
