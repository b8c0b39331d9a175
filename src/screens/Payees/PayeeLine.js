import { StyleSheet } from 'react-native';
import { CardFace, Panel, RowLabel } from '../../components';
import Avatar from '../../components/ContactPicker/Avatar';
import { space } from '../../constants';
import { labelOf } from '../../utils/moneyWords';

/** Whose card a form is about. */
export default function PayeeLine({ payee, person: { name, number } }) {
  return (
    <Panel accessible style={styles.row}>
      <Avatar name={name} />
      <RowLabel label={name ?? number} hint={labelOf(payee)} />
      <CardFace type={payee.card.type} width={56} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
