import { readExcerpt, readLine } from './lineReader';
import { readListLines } from './readListLines';

jest.mock('./lineReader', () => ({
  ...jest.requireActual('./lineReader'),
  readExcerpt: jest.fn(),
  readLine: jest.fn(),
}));

const PROSE = 'Smooth over the face every morning';
const LIST = [
  'Ingredients: Aqua, Glycerin, Niacinamide,',
  'Cetearyl Alcohol, Dimethicone, Squalane,',
  'Panthenol, Tocopherol, Xanthan Gum,',
  'Phenoxyethanol, Parfum, Limonene.',
];

/** Lays `texts` out as one column, and recognises each line as exactly its text. */
function readColumn(texts) {
  const lines = texts.map((text, index) => {
    const centerPoints = [0, 400].map((x) => ({ x, y: 25 * index }));
    return { left: 0, right: 400, height: 20, centerPoints, text };
  });
  for (const reader of [readExcerpt, readLine]) {
    reader.mockReset().mockImplementation(async (_models, _image, { text }) => ({
      text,
      confidence: 1,
      characterAspectRatio: 0.4,
    }));
  }
  return readListLines({}, { lines });
}

test('reads only the list and the line after it in full', async () => {
  const prose = Array(9).fill(PROSE);
  expect(await readColumn([...prose, ...LIST, ...prose])).toEqual([...LIST, PROSE]);
  expect(readLine).toHaveBeenCalledTimes(LIST.length + 1);
});

test('continues past an unreadable line', async () => {
  const texts = [...LIST.slice(0, 2), '~~ wvw ~~', ...LIST.slice(2)];
  expect(await readColumn(texts)).toEqual(texts);
});

test('finds a one-line list that the first pass skips', async () => {
  expect(await readColumn([PROSE, PROSE, PROSE, LIST[0]])).toEqual([LIST[0]]);
});

test('finds the active ingredient far above the inactive ones', async () => {
  const activeLine = 'Active ingredient: Salicylic Acid 2%';
  const inactiveLines = ['Inactive ingredients: Water, Glycerin,', ...LIST.slice(1)];
  const texts = await readColumn([activeLine, ...Array(6).fill(PROSE), ...inactiveLines]);
  expect(texts[0]).toBe(activeLine);
});

test('stops reading a page of endless ingredients', async () => {
  expect((await readColumn(Array(300).fill(LIST[1]))).length).toBeLessThan(100);
});
