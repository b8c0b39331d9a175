import { StyleSheet, View } from 'react-native';
import { Button } from '../../components';
import { space } from '../../constants';

/** A main button and a lesser one, side by side until their labels need the width. */
export default function ButtonPair({ main, lesser }) {
  return (
    <View style={styles.pair}>
      {lesser && <Button kind="outline" style={styles.lesser} {...lesser} />}
      <Button style={styles.main} {...main} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm },
  lesser: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 3, maxWidth: '100%' },
});
