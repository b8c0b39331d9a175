// In modules: the narrowest bar, or one square.
const QUIET_BARS = 11;
const QUIET_SQUARES = 4;
const SMALLEST_QR = 21;
const EAN13 = 95;
const code128 = symbols => 35 + 11 * symbols;

// In dp.
const WIDEST_MODULE = 3.5;
const NARROWEST_MODULE = 1.5;
const LARGEST_QR = 360;
const BAR_HEIGHT = 150;

// About the size on a plastic card, for a scanner that is narrower than the screen.
const SMALL_SHARE = 0.6;

const even = length => 2 * Math.floor(length / 2);

function fitBars(modules, room) {
  const moduleWidth = room / (modules + 2 * QUIET_BARS);
  return even(modules * Math.min(moduleWidth, WIDEST_MODULE));
}

/**
 * The symbol's size within `room` {width, height}, leaving its quiet zone. The
 * phone's encoder does not tell its module count, so this allows for the fewest
 * possible. A code too long to scan across the screen is `turned` to run down it.
 */
export function layOutBarcode(format, value, room) {
  if (format === 'QR') {
    const share = SMALLEST_QR / (SMALLEST_QR + 2 * QUIET_SQUARES);
    const side = even(Math.min(room.width * share, LARGEST_QR));
    const quiet = Math.ceil((side * QUIET_SQUARES) / SMALLEST_QR);
    return { width: side, height: side, quiet, turned: false };
  }
  const count = symbols => (format === 'EAN13' ? EAN13 : code128(symbols));
  // Code 128 packs digits two to a symbol, which pays in a run of four.
  const fewest = count(value.replace(/\d\d/g, '.').length);
  const likely = count(value.replace(/\d{4}/g, '..').length);
  const turned =
    room.height > room.width &&
    fitBars(fewest, room.width) / likely < NARROWEST_MODULE;
  const width = fitBars(fewest, turned ? room.height : room.width);
  const quiet = Math.ceil((width * QUIET_BARS) / fewest);
  return { width, height: BAR_HEIGHT, quiet, turned };
}

export const shrink = ({ width, height, ...layout }) => ({
  ...layout,
  width: even(width * SMALL_SHARE),
  height: even(height * SMALL_SHARE),
});
