import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { parseReviewFile } from './parseReviewFile';

const EXPECTED_REVIEWS = [
  { rating: 4, title: 'Gut', text: 'Schön, aber klein', date: '2026-03-14' },
];
const RECORD = {
  stars: 4,
  title: 'Gut',
  body: 'Schön, aber klein',
  date: '2026-03-14',
  author: 'Uwe',
};

function parseText(text, fileName = 'reviews.csv') {
  return parseReviewFile(Buffer.from(text), fileName);
}

function createWorkbook(sheets, extraFiles = {}) {
  const formatCell = (cell, reference) =>
    typeof cell === 'number'
      ? `<c r="${reference}"><v>${cell}</v></c>`
      : `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  const formatRow = (row, rowIndex) =>
    `<row r="${rowIndex + 1}">${row.map((cell, index) => formatCell(cell, 'ABCDE'[index] + (rowIndex + 1))).join('')}</row>`;
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipSync(
    {
      'xl/workbook.xml': strToU8(
        `<workbook xmlns:r="${relationships}"><sheets>${sheets.map((_, index) => `<sheet name="S${index}" sheetId="${index + 1}" r:id="r${index}"/>`).join('')}</sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships>${sheets.map((_, index) => `<Relationship Id="r${index}" Type="${relationships}/worksheet" Target="worksheets/sheet${index}.xml"/>`).join('')}</Relationships>`,
      ),
      ...Object.fromEntries(
        sheets.map((rows, index) => [
          `xl/worksheets/sheet${index}.xml`,
          strToU8(`<worksheet><sheetData>${rows.map(formatRow).join('')}</sheetData></worksheet>`),
        ]),
      ),
      ...extraFiles,
    },
    { level: 1 },
  );
}

it.each([
  ['commas', 'a.csv', 'author,rating,title,body,date\nUwe,4,Gut,"Schön, aber klein",2026-03-14'],
  [
    'semicolons, a BOM and German headers',
    'a.csv',
    '\uFEFFBewertung;Überschrift;Rezensionstext;Datum\r\n4,0;Gut;Schön, aber klein;14.03.2026\r\n',
  ],
  [
    '"Bewertung" as the text',
    'a.csv',
    'Sterne;Titel;Bewertung;Datum\n4;Gut;Schön, aber klein;14.03.26',
  ],
  [
    'tabs and French headers',
    'a.tsv',
    'NOTE\tTITRE DE L’AVIS\tCOMMENTAIRE\tDATE\n4/5\tGut\tSchön, aber klein\t14 mars 2026',
  ],
  [
    'title rows and empty rows',
    'a.csv',
    'sep=;\nReviews\n;;;\nRating (1-5);Title;Review;Date\n\n4;Gut;Schön, aber klein;2026-03-14\n;;;',
  ],
  [
    'a repeated header',
    'a.csv',
    'rating|title|text|date\n4|Gut|Schön, aber klein|2026-03-14\nrating|title|text|date',
  ],
  [
    "the product's title and rating beside the review's",
    'a.csv',
    'title,rating,description,review_title,review_rating,review,review_date\nBottle,4.6,Steel,Gut,4,"Schön, aber klein",2026-03-14',
  ],
  [
    'HTML and stars in the title',
    'a.csv',
    'rating;title;text;date\n4.0 out of 5 stars;4.0 out of 5 stars Gut;<span>Schön, aber <b>klein</b></span><br>;2026-03-14',
  ],
  [
    'a Customer column and "Review Score"',
    'a.csv',
    'Customer;Review Score;ReviewSummary;Review;Date\nUwe;4;Gut;Schön, aber klein;2026-03-14',
  ],
  [
    'a nested review object',
    'a.json',
    JSON.stringify([{ review: { title: 'Gut', text: RECORD.body }, stars: 4, date: RECORD.date }]),
  ],
  ['a JSON array', 'a.json', JSON.stringify([RECORD])],
  ['JSON Lines', 'a.jsonl', `${JSON.stringify(RECORD)}\n`],
  [
    'reviews nested in a product',
    'a.json',
    JSON.stringify(
      {
        data: [
          {
            title: 'Bottle',
            description: 'Steel',
            reviews: [{ ...RECORD, stars: { max: 5, value: 4 } }],
          },
        ],
      },
      null,
      2,
    ),
  ],
  ['no extension', 'export', JSON.stringify([RECORD])],
  [
    'a page saved as text',
    'a.txt',
    'Uwe\n4,0 von 5 Sternen Gut\n14. März 2026\nSchön, aber klein\nNützlich\nKommentar',
  ],
])('reads a file with %s', async (_, fileName, text) => {
  expect(await parseText(text, fileName)).toEqual({
    reviews: EXPECTED_REVIEWS,
    skippedCounts: {},
    unreadableDateCount: 0,
  });
});

it('reads the review sheet of a workbook that starts with notes', async () => {
  const workbook = createWorkbook([
    [['Description'], ['Exported in March']],
    [
      ['Rating', 'Title', 'Content', 'Date'],
      [4, 'Gut', 'Schön, aber klein', 46095],
    ],
  ]);

  expect((await parseReviewFile(workbook, 'a.xlsx')).reviews).toEqual(EXPECTED_REVIEWS);
});

it.each([
  ['keyed by review ID', { R1: { text: 'A' }, R2: { text: 'B' } }],
  ['keyed by ASIN', { B01: [{ text: 'A' }], B02: [{ text: 'B' }] }],
  [
    'inside a product',
    { title: 'P', description: 'D', rating: 4, reviews: [{ text: 'A' }, { text: 'B' }] },
  ],
  ['in columns', { text: { 0: 'A', 1: 'B' } }],
  ['in rows', [['text'], ['A'], ['B']]],
  ['as texts', ['A', 'B']],
  ['beside a highlighted review', { top: { text: 'A' }, reviews: [{ text: 'A' }, { text: 'B' }] }],
])('reads every review of JSON %s', async (_, document) => {
  expect((await parseText(JSON.stringify(document), 'a.json')).reviews).toEqual([
    { text: 'A' },
    { text: 'B' },
  ]);
});

it('reads the quotes of an unquoted TSV as text', async () => {
  expect((await parseText('title\ttext\n"Big\tOnly 5" wide', 'a.tsv')).reviews).toEqual([
    { title: '"Big', text: 'Only 5" wide' },
  ]);
});

it('keeps the commas of a file with one column', async () => {
  expect((await parseText('Review\nNice, but small')).reviews).toEqual([
    { text: 'Nice, but small' },
  ]);
});

it('counts skipped rows by reason', async () => {
  const { skippedCounts } = await parseText('rating,text\n5,Good\n4,\n9,Odd\n2,Small, and thin');

  expect(skippedCounts).toEqual({ noText: 1, invalidRating: 1, extraCells: 1 });
});

it.each([
  ['25/04/2026', '2026-04-03', 0],
  ['04/25/2026', '2026-03-04', 0],
  ['05/06/2026', undefined, 2],
])('reads 03/04/2026 beside %s as %s', async (otherDate, expectedDate, unreadableDateCount) => {
  const reviewImport = await parseText(`text,date\nA,03/04/2026\nB,${otherDate}`);

  expect(reviewImport).toMatchObject({
    reviews: [{ date: expectedDate }, {}],
    unreadableDateCount,
  });
});

it('reads 2,000 reviews', async () => {
  expect((await parseText(`rating,text${'\n5,Good'.repeat(2_000)}`)).reviews).toHaveLength(2_000);
});

it.each([
  [
    'tooManyReviews {"reviewCount":2001,"limit":2000}',
    'a.csv',
    `rating,text${'\n5,Good'.repeat(2_001)}`,
  ],
  ['reviewFileTooLarge', 'a.csv', 'a'.repeat(5_000_001)],
  ['reviewFileEmpty', 'a.csv', ''],
  ['reviewFileEmpty', 'b.csv', 'Rating;Review\n'],
  ['reviewFileEmpty', 'a.json', '[]'],
  ['reviewFileUnsupported', 'a.pdf', '%PDF'],
  ['reviewFileNotUtf8', 'a.csv', Buffer.from('text\nSchön', 'latin1')],
  ['reviewFileDamaged {"format":"JSON"}', 'a.json', '[{"text": "Go'],
  ['reviewFileDamaged {"format":"XLSX"}', 'a.xlsx', 'PK\x03\x04'],
  ['reviewFileUnclosedQuote {"rowNumber":3}', 'a.csv', 'rating,text\n5,Good\n1,"Bad\n4,Fine'],
  ['reviewFileUnclosedQuote {"rowNumber":2}', 'b.csv', 'rating,text\n1,"Bad\n4,"Fine"\n5,Good'],
  ['reviewFileWithoutTextColumn', 'a.csv', 'sku,price\nA1,9.99'],
])('throws %s for %s', async (message, fileName, content) => {
  await expect(parseText(content, fileName)).rejects.toThrow(message);
});

it('refuses a workbook that inflates past 50 MB', async () => {
  const workbook = createWorkbook([[['Review'], ['Good']]], {
    'xl/sharedStrings.xml': new Uint8Array(50_000_000),
  });

  await expect(parseReviewFile(workbook, 'a.xlsx')).rejects.toThrow('reviewWorkbookTooLarge');
});
