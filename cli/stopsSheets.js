import { readFile, stat } from 'node:fs/promises';
import chardet from 'chardet';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { findHeadings } from '../core/stops/table.js';

// Seoul's workbook unpacks to 21 MB.
const MOST_MEGABYTES = 200;
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'EUC-KR'];
const SEPARATORS = [',', '\t', ';', '|'];
const MOST_TITLE_ROWS = 100;
const SIGNATURES = { xlsx: '504b0304', xls: 'd0cf11e0' };

function checkSize(bytes) {
  if (bytes > MOST_MEGABYTES * 1e6) {
    throw new Error(`it holds more than ${MOST_MEGABYTES} MB`);
  }
}

function unpackedSize(bytes) {
  let size = 0;
  unzipSync(bytes, {
    filter(entry) {
      size += entry.originalSize;
      return false;
    },
  });
  return size;
}

async function workbookSheets(bytes) {
  const damaged = cause => {
    throw new Error('it is not a whole .xlsx workbook', { cause });
  };
  checkSize(await Promise.resolve(bytes).then(unpackedSize).catch(damaged));
  const sheets = await readWorkbook(bytes).catch(damaged);
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
}

function textSheets(name, bytes) {
  const encoding = chardet
    .analyse(bytes)
    .find(match => ENCODINGS.includes(match.name));
  const text = encoding ? iconv.decode(bytes, encoding.name) : '\ufffd';
  if (text.includes('\ufffd')) {
    throw new Error('it is not text in UTF-8, UTF-16 or EUC-KR');
  }
  const lines = text.replace(/\r\n?/g, '\n');
  const parse = (delimiter, preview) =>
    Papa.parse(lines, { delimiter, preview });
  // A title above the headings would mislead a guess by counting.
  const separator = SEPARATORS.find(candidate =>
    findHeadings(parse(candidate, MOST_TITLE_ROWS).data),
  );
  if (!separator) {
    return [];
  }
  const { data, errors } = parse(separator);
  if (errors.length > 0) {
    throw new Error(`row ${errors[0].row + 1} has a stray quotation mark`);
  }
  return [{ name, rows: data }];
}

/** The sheets of a workbook or a CSV file that list bus stops, each `{name, rows}`. */
export async function readSheets(file) {
  checkSize((await stat(file)).size);
  const bytes = await readFile(file);
  const signature = bytes.toString('hex', 0, 4);
  if (bytes.length === 0) {
    throw new Error('it is empty');
  }
  if (signature === SIGNATURES.xls) {
    throw new Error(
      'it is an .xls or password-protected workbook; save it as .xlsx or CSV',
    );
  }
  const sheets =
    signature === SIGNATURES.xlsx
      ? await workbookSheets(bytes)
      : textSheets(file, bytes);
  const withStops = sheets.filter(({ rows }) => findHeadings(rows));
  if (withStops.length === 0) {
    throw new Error('no row has the headings 버스정류장ID and 버스정류장명');
  }
  return withStops;
}
