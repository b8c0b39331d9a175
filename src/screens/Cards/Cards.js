import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  confirm,
  LinkRow,
  List,
  Screen,
  StateView,
  StorageNotice,
  toast,
} from '../../components';
import { space } from '../../constants';
import { forgetCard, selectCards } from '../../store/cards';
import { selectNfc } from '../../store/device';
import { cardLabel } from '../../utils/cardWords';
import CardItem from './CardItem';
import RenameSheet from './RenameSheet';

export default function Cards({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const cards = useSelector(selectCards);
  const nfc = useSelector(selectNfc);
  const [renaming, setRenaming] = useState(null);

  async function forget(card) {
    const confirmed = await confirm({
      tone: 'error',
      icon: 'trash-can-outline',
      title: t('cards.list.forgetTitle', { card: cardLabel(card) }),
      message: t('cards.list.forgetMessage'),
      confirmLabel: t('cards.list.forget'),
    });
    if (confirmed) {
      dispatch(forgetCard(card.number)).then(
        () => toast(t('cards.list.forgotten')),
        () => toast(t('cards.list.forgetFailed'), 'error'),
      );
    }
  }

  return (
    <Screen
      title={t('cards.list.title')}
      scroll={false}
      testID="cards"
      footer={
        <Button
          icon="plus"
          label={t('cards.list.add')}
          disabled={nfc === 'UNSUPPORTED'}
          onPress={() => navigation.navigate('Scan')}
        />
      }
    >
      <StorageNotice style={styles.notice} />
      <List
        data={cards}
        contentContainerStyle={styles.list}
        renderItem={({ item: card }) => (
          <CardItem
            card={card}
            onOpen={() =>
              navigation.navigate('CardDetail', { number: card.number })
            }
            onRename={() => setRenaming(card)}
            onForget={() => forget(card)}
          />
        )}
        ListFooterComponent={
          <LinkRow
            icon="content-save-outline"
            label={t('cards.backup.title')}
            hint={t('cards.backup.hint')}
            onPress={() => navigation.navigate('CardBackup')}
          />
        }
        ListEmptyComponent={
          <StateView
            icon="credit-card-multiple-outline"
            title={t('cards.list.emptyTitle')}
            message={t(
              nfc === 'UNSUPPORTED'
                ? 'common.nfc.UNSUPPORTED.title'
                : 'cards.list.emptyMessage',
            )}
          />
        }
      />
      {renaming && (
        <RenameSheet card={renaming} onClose={() => setRenaming(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: space.lg, marginBottom: 0 },
  list: { gap: space.md },
});
