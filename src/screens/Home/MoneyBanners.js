import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../components';
import MoneyNotice from '../../components/MoneyNotice';
import useMoneyAction from '../../hooks/useMoneyAction';
import { acknowledge, poll, selectNotices } from '../../store/money/index.js';

// More would push Check card off a small screen.
const MOST_SHOWN = 2;

/** Every won that has left the user and not come to rest, and news of what has. */
export default function MoneyBanners() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notices = useSelector(selectNotices);
  const [showsAll, setShowsAll] = useState(false);

  useFocusEffect(
    useCallback(() => {
      dispatch(poll());
      return () => setShowsAll(false);
    }, [dispatch]),
  );

  const shown = showsAll ? notices : notices.slice(0, MOST_SHOWN);
  const number = notices.length - shown.length;
  return (
    <>
      {shown.map(item => (
        <Banner key={item.id} item={item} />
      ))}
      {number > 0 && (
        <Notice
          tone="pending"
          title={t('recharge.banners.more', { number })}
          action={{ label: t('home.seeAll'), onPress: () => setShowsAll(true) }}
        />
      )}
    </>
  );
}

function Banner({ item }) {
  const dispatch = useDispatch();
  const open = useMoneyAction();
  const { id, stage, key, unseen } = item;

  // Showing that a payment or a load went through is enough. Other news waits for a tap.
  useFocusEffect(
    useCallback(() => {
      if (stage && key && !unseen) {
        dispatch(acknowledge(id));
      }
      return () => stage === 'LOADED' && dispatch(acknowledge(id));
    }, [dispatch, id, stage, key, unseen]),
  );
  return <MoneyNotice item={item} open={open} testID="money-banner" />;
}
