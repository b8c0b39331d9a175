const HEX = Array.from({ length: 256 }, (_, byte) =>
  byte.toString(16).toUpperCase().padStart(2, '0'),
);

export function toHex(bytes) {
  let hex = '';
  for (let i = 0; i < bytes.length; i++) {
    hex += HEX[bytes[i]];
  }
  return hex;
}

export function fromHex(hex) {
  const bytes = [];
  for (let i = 0; i < hex.length; i += 2) {
    bytes.push(parseInt(hex.slice(i, i + 2), 16));
  }
  return bytes;
}

export const hexAt = (bytes, offset, length) =>
  toHex(bytes.slice(offset, offset + length));

/** Big-endian and unsigned, like every integer on a card. */
export const uintAt = (bytes, offset, length) =>
  bytes
    .slice(offset, offset + length)
    .reduce((value, byte) => value * 256 + byte, 0);

export const uintHex = (value, length) =>
  value
    .toString(16)
    .toUpperCase()
    .padStart(length * 2, '0');

/** One BER-TLV entry, of up to 127 bytes. */
export function tlv(tag, ...values) {
  const value = values.join('');
  return tag + uintHex(value.length / 2, 1) + value;
}

/** Cards fill what they have not written with 00 or with FF. */
export const isBlank = hex => /^(0*|F*)$/.test(hex);
