import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen, StateView } from '../../components';
import { selectCard } from '../../store/cards';

/** Gives a screen the `card` that its `number` param names, and starts it afresh for another. */
export default function withSavedCard(CardScreen) {
  return function SavedCard(props) {
    const { t } = useTranslation();
    const { navigation, route } = props;
    const card = useSelector(state => selectCard(state, route.params.number));
    if (card) {
      return <CardScreen key={card.number} card={card} {...props} />;
    }
    return (
      <Screen title={t('cards.list.title')}>
        <StateView
          icon="credit-card-off-outline"
          title={t('cards.gone.title')}
          message={t('cards.gone.message')}
          action={{
            label: t('scan.title'),
            onPress: () => navigation.navigate('Scan'),
          }}
        />
      </Screen>
    );
  };
}
