import JsBarcode from 'jsbarcode';
import { layOutBarcode } from './layout';

const room = { width: 360, height: 500 };

function modulesOf(value) {
  const result = {};
  JsBarcode(result, value, { format: 'CODE128' });
  return result.encodings[0].data.length;
}

test.each([
  ['7', false],
  ['1234567890123456', false],
  ['123456789012345678901234', false],
  ['A12B34C56D78E90F12', true],
  ['x'.repeat(32), true],
])('Code 128 %s has ten clear modules on each side', (value, turned) => {
  const layout = layOutBarcode('CODE128', value, room);
  const tenModules = (10 * layout.width) / modulesOf(value);

  expect(layout.turned).toBe(turned);
  expect(layout.quiet).toBeGreaterThanOrEqual(tenModules);
  expect(layout.width + 2 * tenModules).toBeLessThanOrEqual(
    turned ? room.height : room.width,
  );
});
