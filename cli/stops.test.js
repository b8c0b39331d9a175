import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { stopName } from '../core/card/index.js';
import { readPackFile } from '../server/stops/packFile.js';
import { buildStops } from './stops.js';

const dir = await mkdtemp(path.join(tmpdir(), 'transit-stops-'));
after(() => rm(dir, { recursive: true }));
const table = path.join(dir, 'table');
const out = path.join(dir, 'pack.json');

const CLEAN = `노선번호,버스정류장ID,버스정류장명
17,0072001,가람시장
17,8503002,나루차고지(가상)
18,0072001,가람시장
18,0000003,"다솜역1,2번출구"
`;
const NAMES = ['가람시장', '나루차고지', '다솜역1,2번출구'];

async function build(t, content, region = 'seoul') {
  const printed = t.mock.method(console, 'log', () => {});
  await writeFile(table, content);
  await buildStops([`${region}=${table}`], { out }).finally(() =>
    printed.mock.restore(),
  );
  const pack = await readPackFile(out);
  return {
    report: printed.mock.calls[0].arguments[0],
    names: ['0072001', '8503002', '0000003'].map(id =>
      stopName(`115-${id}`, 'ko', pack),
    ),
  };
}

function workbook(sheets) {
  const cell = (value, column, row) =>
    `<c r="${'ABC'[column]}${row}"` +
    (typeof value === 'number'
      ? `><v>${value}</v></c>`
      : ` t="inlineStr"><is><t>${value}</t></is></c>`);
  const rowsOf = rows =>
    rows
      .map(
        (cells, n) =>
          `<row r="${n + 1}">${cells
            .map((value, column) => cell(value, column, n + 1))
            .join('')}</row>`,
      )
      .join('');
  const each = write => sheets.map((_, n) => write(n + 1)).join('');
  const relation =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const files = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${relation}"><sheets>${each(
        n => `<sheet name="시트${n}" sheetId="${n}" r:id="r${n}"/>`,
      )}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each(
        n =>
          `<Relationship Id="r${n}" Type="${relation}/worksheet" Target="worksheets/sheet${n}.xml"/>`,
      )}</Relationships>`,
    ],
    ...sheets.map((rows, n) => [
      `xl/worksheets/sheet${n + 1}.xml`,
      `<worksheet><sheetData>${rowsOf(rows)}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(
    Object.fromEntries(files.map(([name, xml]) => [name, strToU8(xml)])),
  );
}

const WORKBOOK = workbook([
  [
    ['역ID', '지하철역'],
    ['0150', '서울역'],
  ],
  [
    ['버스정류장별 이용현황'],
    [],
    ['버스정류장명', '버스정류장 ID'],
    [NAMES[0], 72001],
    [`${NAMES[1]}(종점가상)`, '8503002'],
    [NAMES[2], 3],
  ],
]);

describe('the same stops are read from', () => {
  const tabbed = CLEAN.replace(/,(?!2번)/g, '\t');
  for (const [form, content] of Object.entries({
    'UTF-8': CLEAN,
    'Korean Excel’s CSV': iconv.encode(
      CLEAN.replace(/\n/g, '\r\n').replace(/,0+/g, ','),
      'cp949',
    ),
    'Excel’s Unicode text': iconv.encode(tabbed, 'utf16le', { addBOM: true }),
    'a titled CSV with semicolons and empty rows': `\ufeff정류장 현황, 2027년 1월\n\n${tabbed.replace(
      /\t/g,
      ';',
    )};;\n`,
    'ids that a spreadsheet dressed up': CLEAN.replace('8503002', '"8,503,002"')
      .replace('0000003', '3.0')
      .replace('0072001', '"=""0072001"""'),
    'a Mac’s decomposed Hangul': CLEAN.normalize('NFD'),
    'the second sheet of a workbook': WORKBOOK,
  })) {
    it(form, async t => {
      assert.deepEqual(await build(t, content), {
        report: 'seoul: 3 stops read, 0 conflicts, 0 rows skipped',
        names: NAMES,
      });
    });
  }
});

it('names no stop that has two names, and reports each row that it skips', async t => {
  const extra =
    '19,0072001,새가람시장\n합계,,\n20,100000001,표준\n21,0000004,쉼표,든 이름\n';
  const { report, names } = await build(t, CLEAN + extra);
  assert.deepEqual(names, [null, NAMES[1], NAMES[2]]);
  assert.match(report, /2 stops read, 1 conflict, 3 rows skipped/);
  assert.match(report, /0072001 is left unnamed: 가람시장 or 새가람시장/);
  assert.match(report, /row 9 of .* has more cells than headings/);
});

describe('the old pack stays, and the cause is named, for', () => {
  for (const [fault, content, cause, region] of [
    ['an empty file', '', /it is empty/],
    [
      'other headings',
      'ARS번호,정류소명\n01001,가람시장\n',
      /no row has the headings/,
    ],
    [
      'another series of ids',
      '정류소ID,정류소명\n100000001,가람시장\n',
      /no stop id of up to 7 digits/,
    ],
    [
      'an open quotation mark',
      CLEAN.replace('나루', '"나루'),
      /row 3 has a stray quotation mark/,
    ],
    ['half a workbook', WORKBOOK.slice(0, 400), /not a whole .xlsx/],
    [
      'an old workbook',
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      /save it as .xlsx or CSV/,
    ],
    ['an unknown region', CLEAN, /one of .*seoul/, 'soul'],
  ]) {
    it(fault, async t => {
      await writeFile(out, 'the old pack');
      await assert.rejects(build(t, content, region), cause);
      assert.equal(await readFile(out, 'utf8'), 'the old pack');
    });
  }
});
