import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  List,
  Notice,
  Screen,
  StateView,
  StorageNotice,
  toast,
} from '../../components';
import { space } from '../../constants';
import { selectOnline } from '../../store/device';
import { syncWallet } from '../../store/server/wallet';
import {
  refusalToAdd,
  selectSyncError,
  selectUnsentEdits,
  selectWalletFetched,
  selectWalletItems,
} from '../../store/wallet';
import { refusalText } from '../../utils/forms';
import useLargeText from '../../utils/useLargeText';
import ItemTile from './ItemTile';

const FIRST_ROWS = 5;

export default function Wallet({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const items = useSelector(selectWalletItems);
  const { width } = useWindowDimensions();
  const columns = useLargeText() ? 1 : 2;
  const tile = {
    width: (width - 2 * space.lg - (columns - 1) * space.md) / columns,
  };

  useEffect(() => {
    dispatch(syncWallet());
  }, [dispatch]);

  function add() {
    const refusal = refusalToAdd(items);
    if (refusal) {
      toast(refusalText(refusal), 'error');
    } else {
      navigation.navigate('WalletForm');
    }
  }

  return (
    <Screen
      title={t('wallet.title')}
      scroll={false}
      testID="wallet"
      footer={<Button icon="plus" label={t('wallet.add')} onPress={add} />}
    >
      <StorageNotice style={styles.notice} />
      <List
        key={columns}
        data={items}
        numColumns={columns}
        initialNumToRender={FIRST_ROWS}
        columnWrapperStyle={columns > 1 ? styles.gap : undefined}
        contentContainerStyle={styles.gap}
        renderItem={({ item }) => (
          <ItemTile
            item={item}
            style={tile}
            onPress={() =>
              navigation.navigate('WalletBarcode', { id: item.id })
            }
          />
        )}
        ListHeaderComponent={useUnsentNotice()}
        ListEmptyComponent={Empty}
      />
    </Screen>
  );
}

function useUnsentNotice() {
  const { t } = useTranslation();
  const hasUnsent = useSelector(state => selectUnsentEdits(state).length > 0);
  const online = useSelector(selectOnline);
  const error = useSelector(selectSyncError);
  return hasUnsent && (error || !online) ? (
    <Notice
      icon="cloud-off-outline"
      title={t('wallet.unsent.title')}
      message={error?.fromServer ? error.message : t('wallet.unsent.message')}
    />
  ) : null;
}

// Until the account's wallet has arrived once, it cannot be called empty.
function Empty() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const fetched = useSelector(selectWalletFetched);
  const error = useSelector(selectSyncError);
  if (fetched) {
    return (
      <StateView
        icon="wallet-outline"
        title={t('wallet.empty.title')}
        message={t('wallet.empty.message')}
      />
    );
  }
  return (
    <StateView
      state={error ? 'error' : 'loading'}
      title={t('wallet.unfetched.title')}
      message={t('wallet.unfetched.message')}
      onRetry={() => dispatch(syncWallet())}
    />
  );
}

const styles = StyleSheet.create({
  notice: { margin: space.lg, marginBottom: 0 },
  gap: { gap: space.md },
});
