import LinearGradient from 'react-native-linear-gradient';

const START = { x: 0, y: 0 };
const ENDS = {
  diagonal: { x: 1, y: 1 },
  down: { x: 0, y: 1 },
  across: { x: 1, y: 0 },
};

export default function Gradient({ direction = 'diagonal', ...props }) {
  return <LinearGradient start={START} end={ENDS[direction]} {...props} />;
}
