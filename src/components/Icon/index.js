import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../../constants';

/** Decoration only: the control around an icon carries the label. */
export default function Icon({ size = 22, color = colors.navy, ...props }) {
  return (
    <MaterialDesignIcons aria-hidden size={size} color={color} {...props} />
  );
}
