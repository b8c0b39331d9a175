import JsBarcode from 'jsbarcode';
import QRCode from 'qrcode';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants';

function encode(format, value) {
  if (format === 'QR') {
    const { size, data } = QRCode.create(value).modules;
    return { columns: size, cells: [...data] };
  }
  const result = {};
  JsBarcode(result, value, { format, flat: true });
  const bars = result.encodings.map(part => part.data).join('');
  return { columns: bars.length, cells: [...bars].map(Number) };
}

/** Like Android's, each module is a whole number of pixels wide. */
export default function BarcodeSymbol({ format, value, width, height }) {
  const { columns, cells } = encode(format, value);
  const pixel = 1 / window.devicePixelRatio;
  const across = Math.max(1, Math.floor(width / columns / pixel)) * pixel;
  const down = format === 'QR' ? across : height;
  const margin = Math.floor((width - across * columns) / 2);
  const top = format === 'QR' ? margin : 0;
  const square = place =>
    `M${margin + (place % columns) * across} ${
      top + Math.floor(place / columns) * down
    }h${across}v${down}h${-across}z`;
  const path = cells.map((dark, place) => (dark ? square(place) : '')).join('');
  return (
    <Svg width={width} height={height}>
      <Path d={path} fill={colors.black} shapeRendering="crispEdges" />
    </Svg>
  );
}
