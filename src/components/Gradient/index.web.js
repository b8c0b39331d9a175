import { View } from 'react-native';

const SIDES = { diagonal: 'bottom right', down: 'bottom', across: 'right' };

export default function Gradient({
  colors,
  direction = 'diagonal',
  style,
  ...props
}) {
  const backgroundImage = `linear-gradient(to ${SIDES[direction]}, ${colors})`;
  return <View style={[{ backgroundImage }, style]} {...props} />;
}
