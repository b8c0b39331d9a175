import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { confirm } from '../components';
import i18n from '../i18n';
import { erasureShown, selectErasure } from '../store/erasure';
import { navigationRef } from './navigationRef';

/** Returns to Home and says why, whether the account was deleted here or elsewhere. */
export default function useAccountDeleted() {
  const dispatch = useDispatch();
  const erasure = useSelector(selectErasure);
  useEffect(() => {
    if (erasure && navigationRef.isReady() && navigationRef.canGoBack()) {
      navigationRef.dispatch(StackActions.popToTop());
    }
    if (erasure && erasure !== 'ERASING') {
      dispatch(erasureShown());
      confirm({
        tone: erasure === 'CLEAN' ? 'success' : 'pending',
        title: i18n.t('settings.deletion.done'),
        message: i18n.t(`settings.deletion.erased.${erasure}`),
        cancelLabel: null,
      });
    }
  }, [erasure, dispatch]);
}
