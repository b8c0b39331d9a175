import { View } from 'react-native';

const SIDES = { diagonal: 'bottom right', down: 'bottom', across: 'right' };

export default function Gradient({
  colors,
  direction = 'diagonal',
  style,
  ...props
}) {
  const backgroundImage = `linear-gradient(to ${SIDES[direction]}, ${colors})`;
  const ground = { backgroundImage, overflow: 'hidden' };
  return <View style={[ground, style]} {...props} />;
}
