import stringWidth from 'string-width';

/** Lines of aligned columns. A Korean syllable is two columns wide, and no cell can steer the terminal. */
export function table(headings, rows) {
  const lines = [headings, ...rows].map(cells =>
    cells.map(cell => String(cell).replace(/\p{Cc}/gu, ' ')),
  );
  const widths = headings.map((_, column) =>
    lines.reduce(
      (most, cells) => Math.max(most, stringWidth(cells[column])),
      0,
    ),
  );
  const pad = (cell, column) =>
    cell + ' '.repeat(widths[column] - stringWidth(cell));
  return lines.map(cells => cells.map(pad).join('  ').trimEnd()).join('\n');
}
