import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';

import { readRoster } from './read-roster.ts';

const EXPECTED = [
  ['0310', 'Chantélle de Kock', 'Bo-span', true],
  ['0311', "Mnûsi N'Diaye", null, false],
];

const text = (lines, encoding = 'utf8', ending = '\r\n') =>
  Buffer.from(lines.join(ending), encoding);
const workbook = (...sheets) =>
  writeWorkbook(sheets.map((data, index) => ({ sheet: `Sheet ${index}`, data }))).toBuffer();
const CLEAN = [
  'Worker number,Name,Team,Active',
  '0310,Chantélle de Kock,Bo-span,yes',
  "0311,Mnûsi N'Diaye,,no",
];
const CELLS = CLEAN.map((line) => line.split(',').map((cell) => cell || null));
const withLines = (delimiter) => CLEAN.map((line) => line.replaceAll(',', delimiter));

async function read(bytes, mapping) {
  const { rows, faults } = await readRoster(await bytes, mapping);
  return {
    rows: rows.map(({ workerNumber, name, team, active }) => [workerNumber, name, team, active]),
    faults,
  };
}

test.each([
  ['UTF-8 with commas', text(CLEAN, 'utf8', '\n')],
  ['a byte-order mark and a sep= line', text(['\ufeffsep=;', ...withLines(';')])],
  ...['Nr,Naam,Werkspan,Aktief J/N', 'No,Name,Picking team,Active Yes/No'].map((headings) => [
    `the headings ${headings}`,
    text(CLEAN.with(0, headings)),
  ]),
  ['old Mac line ends', text(CLEAN, 'utf8', '\r')],
  ['accents as two characters', text(CLEAN.map((line) => line.normalize('NFD')))],
  [
    "Excel's Unicode text, with capitals and stray spaces",
    text(
      [
        '\ufeffWORKER NO. \t NAME\tTEAM\tACTIVE',
        ' 0310\tChantélle\u00a0 de Kock \tBo-span\tY',
        "0311\tMnûsi N'Diaye\t\tN",
      ],
      'utf16le',
    ),
  ],
  [
    'Windows-1252 with semicolons, Afrikaans headings and a row of empty cells',
    text(
      [
        'Werknemernr;Van;Naam;Span;Aktief',
        '0310;de Kock;Chantélle;Bo-span;Ja',
        ';;;;',
        "0311;N'Diaye;Mnûsi;;Nee",
      ],
      'latin1',
    ),
  ],
  [
    'a title with commas above semicolons',
    text(['Rietvlei, plukkers, 2027', '', ...withLines(';')]),
  ],
  [
    'headings that are repeated, and numbers kept as text',
    text([
      CLEAN[0],
      CLEAN[1].replace('0310', "'0310"),
      CLEAN[0],
      CLEAN[2].replace('0311', '"=""0311"""'),
    ]),
  ],
  [
    'a count of rows and a national id beside the worker number',
    text(
      CLEAN.map((line, index) =>
        index === 0 ? `No,ID number,${line}` : `${index},800101500908${index},${line}`,
      ),
    ),
  ],
  [
    'a workbook with a cover sheet, title rows, a column to ignore and an empty row',
    workbook(
      [['Notes']],
      [
        ['Pickers'],
        [],
        ['Shirt', ...CELLS[0]],
        ['M', ...CELLS[1]],
        [],
        ['L', ...CELLS[2].slice(0, 3), false],
      ],
    ),
  ],
])('%s reads as the clean list does', async (_form, bytes) => {
  expect(await read(bytes)).toEqual({ rows: EXPECTED, faults: [] });
});

test('numbers that a workbook stores as numbers are read without a decimal point', async () => {
  expect(
    (
      await read(
        workbook([
          ['Nommer', 'Naam'],
          [310, 'Dawid'],
        ]),
      )
    ).rows,
  ).toEqual([['310', 'Dawid', undefined, undefined]]);
});

test('a file with no known headings is mapped by hand', async () => {
  const bytes = text(CLEAN.slice(1));
  expect((await read(bytes)).faults).toMatchObject([{ code: 'no_number_column' }]);
  expect(
    (await read(bytes, { headingRow: 0, columns: ['workerNumber', 'name', 'team', 'active'] }))
      .rows,
  ).toEqual(EXPECTED);
});

test('everything that is wrong is named by the row that the spreadsheet shows', async () => {
  const lines = [
    'sep=,',
    'Number,Name,Tag,Active',
    '007,Dawid,t1,yes',
    '',
    '7,Anele,T1,maybe',
    ',Lerato',
    '9,,',
    '8.00101E+12,Themba',
    `10,${'x'.repeat(101)}`,
  ];
  const { faults } = await read(text(lines));
  expect(faults.map(({ code, rows }) => `${code} ${rows}`)).toEqual([
    'bad_active 4',
    'no_number 5',
    'no_name 6',
    'mangled_number 7',
    'bad_text 8',
    'duplicate_number 2,4',
    'duplicate_tag 2,4',
  ]);
});

test.each([
  ['two_columns', text(['Worker number,Employee no,Name', '1,2,Dawid'])],
  ['several_sheets', workbook(CELLS, CELLS)],
])('what is ambiguous is a fault and no guess: %s', async (code, bytes) => {
  expect(await read(bytes)).toMatchObject({ rows: [], faults: [{ code }] });
});

async function alteredWorkbook(alter) {
  const files = unzipSync(await workbook(CELLS));
  const sheet = 'xl/worksheets/sheet1.xml';
  return Buffer.from(
    zipSync({ ...files, [sheet]: strToU8(alter(Buffer.from(files[sheet]).toString())) }),
  );
}

const listOf = (count) =>
  text(['Number,Name', ...Array.from({ length: count }, (_, index) => `${index + 1},Picker`)]);

test.each([
  ['too_many_rows', () => listOf(20_001)],
  ['too_many_rows', () => alteredWorkbook((xml) => xml.replace('r="A3"', 'r="A1048576"'))],
  ['file_too_large', () => Buffer.alloc(10_000_001, 'a')],
  ['file_too_large', () => alteredWorkbook((xml) => xml + ' '.repeat(50_000_000))],
  ['old_excel', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['unreadable_file', async () => (await workbook(CELLS)).subarray(0, 900)],
  ['unreadable_file', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
  ['stray_quote', () => text(['Number,Name', '1,"Dawid', '2,Anele'])],
  ['empty_file', () => text([CLEAN[0], ',,,'])],
  ['empty_file', () => Buffer.alloc(0)],
])('a file is refused as %s', async (code, make) => {
  await expect(read(make())).rejects.toMatchObject({ code });
});

test('20,000 rows are read', async () => {
  expect((await read(listOf(20_000))).rows).toHaveLength(20_000);
});

test.each([
  ['Nr;Loonnommer;Naam', '1;0043;Anna Smit'],
  ['Clock Card No;Name / Naam', '0043;Anna Smit'],
  ['Pers. Nr;Naam van werker', '0043;Anna Smit'],
  ['Emp. Ref;Full Names;Surname', '0043;Anna;Smit'],
  ['Pay No;Full name;Surname', '0043;Anna Smit;Smit'],
  ['Nr;Voorletters;Van', '0043;Anna;Smit'],
  ['Nr;Voorletters;Noemnaam;Van', '0043;A.;Anna;Smit'],
  ['Nr;Employee Name;Employee Surname', '0043;Anna;Smit'],
  ['Nr;Naam;Familienaam', '0043;Anna;Smit'],
  ['Nr;Voornaam;Naam', '0043;Anna;Smit'],
  ['Nr;First name;Full name', '0043;Anna;Anna Smit'],
  ['Nr;Naam', '0043;Anna Smit\nAantal werkers;1\nPrinted by;Marike'],
  ['Span;Nr;Naam', 'Total Labour;0043;Anna Smit\nTotal;1;'],
  ['Nr;Naam;Kaartjie', '0043;Anna Smit;N/A\n\nTotaal:;1;'],
])('the headings %s give the whole name under the right number', async (headings, row) => {
  const { rows, faults } = await readRoster(text([headings, row]));
  expect({ rows, faults }).toMatchObject({
    rows: [{ workerNumber: '0043', name: 'Anna Smit', tagCode: undefined }],
    faults: [],
  });
});

test.each([
  ['row_count', ['Nr;ID;Naam', '1;0043;Anna', '2;0051;Jan']],
  ['half_name', ['Werkernommer;Roepnaam;Van', '43;Anna;Smit']],
  ['not_a_number', ['Number,Name', '43,Anna', 'Checked by,Marike']],
  ['extra_cells', ['Number,Name,Team', '43,Smit, Jan,A']],
  ['bad_text', ['Number,Name,Team', '43,#N/A,A']],
  ['bad_text', ['Number,Name', '43,Zo‰']],
])('a list that could be misread is stopped with %s', async (code, lines) => {
  expect((await read(text(lines))).faults).toMatchObject([{ code }]);
});

test('a workbook is read as it is shown: merged teams, padded numbers, and no summary sheet', async () => {
  const padded = (value) => ({ type: Number, value, format: '0000' });
  const list = [
    ['Span', 'Nommer', 'Naam'],
    [{ value: 'Bo-span', rowSpan: 2 }, padded(43), 'Anna'],
    [null, padded(51), 'Jan'],
  ];
  expect(
    await read(
      workbook(
        [
          ['Team', 'Number'],
          ['Bo-span', 2],
        ],
        list,
      ),
    ),
  ).toEqual({
    rows: [
      ['0043', 'Anna', 'Bo-span', undefined],
      ['0051', 'Jan', 'Bo-span', undefined],
    ],
    faults: [],
  });
});

test.each(['latin1', 'utf8'])(
  'in %s, accents are right in a tiny list and at the end of a long one',
  async (encoding) => {
    const plain = Array.from({ length: 12_000 }, (_, row) => `${row + 3};Jan van der Merwe`);
    for (const before of [[], plain]) {
      const { rows } = await read(
        text(['Nr;Naam', ...before, '1;Adèle Zulu', '2;Renê Nkosi'], encoding),
      );
      expect(rows.slice(-2).map(([, name]) => name)).toEqual(['Adèle Zulu', 'Renê Nkosi']);
    }
  },
);
