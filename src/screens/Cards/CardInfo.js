import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  BandedCard,
  Button,
  CardFace,
  confirm,
  DetailRows,
  LinkRow,
  Panel,
  Screen,
  Text,
  toast,
} from '../../components';
import { colors, space } from '../../constants';
import { copyText } from '../../device/clipboard';
import { shareFile } from '../../device/files';
import { won } from '../../i18n';
import { makeCardImage } from '../../store/cardFiles';
import { cardName, cardTypeName } from '../../utils/cardWords';
import { formatDate } from '../../utils/dates';
import fileErrorText from './fileErrorText';
import withSavedCard from './withSavedCard';

function CardInfo({ card }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { number, type, fareClass, expiresOn, usualFare } = card;
  const fact = (name, value) =>
    value && { label: t(`cards.info.${name}`), value };

  async function copyNumber() {
    await copyText(number);
    toast(t('cards.info.copied'));
  }

  async function shareImage() {
    const warning = t('cards.image.warning', { returnObjects: true });
    if (
      await confirm({ ...warning, tone: 'pending', icon: 'map-marker-path' })
    ) {
      await dispatch(makeCardImage(number))
        .then(image => shareFile({ ...image, type: 'application/json' }))
        .catch(error => toast(fileErrorText(error), 'error'));
    }
  }

  return (
    <Screen title={cardName(card)} testID="card-info">
      <CardFace type={type} number={number} width={150} style={styles.face} />
      <BandedCard icon="credit-card-outline" title={t('cards.info.number')}>
        <Text
          center
          selectable
          variant="title"
          color={colors.navy}
          testID="card-number"
        >
          {number.match(/.{1,4}/g).join(' ')}
        </Text>
        <Button
          compact
          kind="outline"
          icon="content-copy"
          label={t('cards.info.copy')}
          onPress={copyNumber}
        />
      </BandedCard>
      <Panel style={styles.facts}>
        <DetailRows
          rows={[
            fact('type', cardTypeName(type)),
            fact('fareClass', fareClass && t(`cards.fareClasses.${fareClass}`)),
            fact('expiry', expiresOn && formatDate(expiresOn)),
            fact('usualFare', usualFare && won(usualFare)),
          ]}
        />
      </Panel>
      <LinkRow
        icon="file-code-outline"
        label={t('cards.image.share')}
        hint={t('cards.image.hint')}
        onPress={shareImage}
      />
    </Screen>
  );
}

export default withSavedCard(CardInfo);

const styles = StyleSheet.create({
  face: { alignSelf: 'center', marginVertical: space.xs },
  facts: { paddingVertical: space.xs },
});
