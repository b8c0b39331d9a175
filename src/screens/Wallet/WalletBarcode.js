import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Header, Screen, StateView, Text } from '../../components';
import Barcode from '../../components/Barcode';
import { colors, space } from '../../constants';
import { raiseBrightness } from '../../device/brightness';
import { selectWalletItem } from '../../store/wallet';
import Expiry from './Expiry';

// What the header and the number leave of the screen's height.
const HEIGHT_SHARE = 0.7;

export default function WalletBarcode({ navigation, route }) {
  const { t } = useTranslation();
  const item = useSelector(state => selectWalletItem(state, route.params.id));
  const { width, height } = useWindowDimensions();
  const [isSmall, setSmall] = useState(false);
  const resize = () => setSmall(!isSmall);
  useFocusEffect(raiseBrightness);

  if (!item) {
    return (
      <Screen title={t('wallet.title')}>
        <StateView icon="wallet-outline" title={t('wallet.gone')} />
      </Screen>
    );
  }
  const edit = {
    icon: 'pencil-outline',
    label: t('wallet.edit'),
    onPress: () => navigation.navigate('WalletForm', { id: item.id }),
  };
  return (
    <Screen
      header={<Header flush title={item.name} action={edit} />}
      testID="wallet-barcode"
      contentStyle={styles.content}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={resize}>
        <Barcode
          small={isSmall}
          format={item.format}
          value={item.barcode}
          label={t('wallet.barcodeOf', { name: item.name })}
          room={{ width, height: height * HEIGHT_SHARE }}
        />
      </Pressable>
      <View style={styles.words}>
        <Text
          center
          selectable
          variant={item.barcode.length > 24 ? 'strong' : 'title'}
          color={colors.black}
          style={styles.number}
        >
          {item.barcode}
        </Text>
        <Expiry item={item} />
        <Button
          compact
          kind="text"
          icon={isSmall ? 'magnify-plus-outline' : 'magnify-minus-outline'}
          label={t(isSmall ? 'wallet.larger' : 'wallet.smaller')}
          onPress={resize}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    paddingHorizontal: 0,
    paddingTop: 0,
    gap: 0,
    backgroundColor: colors.white,
  },
  words: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  number: { maxWidth: '100%', letterSpacing: 0.5 },
});
