import { parseWords, plain, Refusal } from '../rules/index.js';
import { ID_LENGTH, MOST_STOPS } from './pack.js';

const LONGEST_NAME = 100;

// A stop's ARS number and its 9-digit standard id are other series, which no card holds.
const ID_HEADING = /^((버스)?정류[장소]|(bus)?stop|sttn)(id|아이디)$/;
const NAME_HEADING =
  /^((버스)?정류[장소]|(bus)?stop|sttn)(명칭?|이름|name|nm)$/;
// "(가상)", "(종점가상)" and the like mark a stop that exists only in the route system.
const VIRTUAL = /\s*[(（][^()（）]*가상\s*[)）]/g;

const textOf = cell => String(cell ?? '');
const isEmpty = cell => textOf(cell).trim() === '';
const headingOf = cell =>
  textOf(cell)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9가-힣]/g, '');

/** Where the headings are in a sheet's rows: `{row, id, name}`, or null. */
export function findHeadings(rows) {
  for (const [row, cells] of rows.entries()) {
    const headings = cells.map(headingOf);
    const id = headings.findIndex(heading => ID_HEADING.test(heading));
    const name = headings.findIndex(heading => NAME_HEADING.test(heading));
    if (id >= 0 && name >= 0) {
      return { row, id, name };
    }
  }
  return null;
}

/** Also as a spreadsheet leaves it: 72992, 72,992, 72992.0 or ="0072992". */
function parseId(cell) {
  const written = plain(cell)
    .replace(/^="(.*)"$|^'/, '$1')
    .replace(/[.,]00?$/, '');
  const isGrouped = /^\d{1,3}([,. ']\d{3})+$/.test(written);
  const digits = isGrouped ? written.replace(/\D/g, '') : written;
  return /^\d+$/.test(digits) && digits.length <= ID_LENGTH
    ? digits.padStart(ID_LENGTH, '0')
    : null;
}

const parseName = cell =>
  parseWords(textOf(cell), LONGEST_NAME)?.replace(VIRTUAL, '').trim();

function orNull(parse, cell) {
  try {
    return parse(cell);
  } catch (error) {
    if (error instanceof Refusal) {
      return null;
    }
    throw error;
  }
}

function readRow(cells, headings, width) {
  const id = orNull(parseId, cells[headings.id]);
  const name = orNull(parseName, cells[headings.name]);
  const fault =
    (!cells.slice(width).every(isEmpty) && 'has more cells than headings') ||
    (!id && `has no stop id of up to ${ID_LENGTH} digits`) ||
    (!name && `has no name of up to ${LONGEST_NAME} characters`);
  return { id, name, fault };
}

/**
 * Reads one region's sheets, each `{name, rows}` with headings. Gives `names`
 * (id → name), `skipped` (a sentence for each row) and `conflicts` (id → names).
 * An id with two names is left out, since either could be wrong.
 */
export function readStops(sheets) {
  const names = new Map();
  const conflicts = new Map();
  const skipped = [];
  for (const { name: sheet, rows } of sheets) {
    const headings = findHeadings(rows);
    const width = rows[headings.row].length;
    for (let row = headings.row + 1; row < rows.length; row++) {
      if (rows[row].every(isEmpty)) {
        continue;
      }
      const { id, name, fault } = readRow(rows[row], headings, width);
      if (fault) {
        skipped.push(`row ${row + 1} of ${sheet} ${fault}`);
      } else if (!names.has(id)) {
        names.set(id, name);
      } else if (names.get(id) !== name) {
        const seen = conflicts.get(id) ?? new Set([names.get(id)]);
        conflicts.set(id, seen.add(name));
      }
      if (names.size > MOST_STOPS) {
        throw new Error(`${sheet}: more than ${MOST_STOPS} stops`);
      }
    }
  }
  conflicts.forEach((_, id) => names.delete(id));
  return { names, conflicts, skipped };
}
