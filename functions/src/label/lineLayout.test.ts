import {
  findAdjacentLines,
  fitHeightsToSpacing,
  sortBlocksInReadingOrder,
  sortInReadingOrder,
} from './lineLayout';

function createLine(left, right, y, slope = 0) {
  const centerPoints = [left, right].map((x) => ({ x, y: y + slope * x }));
  return { left, right, height: 20, centerPoints };
}

test('finds the lines above and below, but not another column or paragraph', () => {
  const [above, line, below] = [75, 100, 125].map((y) => createLine(0, 300, y));
  const lines = [above, line, below, createLine(320, 600, 125), createLine(0, 300, 200)];
  expect(findAdjacentLines(line, lines)).toEqual([above, below]);
});

test('grows a line to the spacing of its paragraph, and leaves a lone line as it is', () => {
  const lines = fitHeightsToSpacing([0, 30, 200].map((y) => createLine(0, 300, y)));
  expect(lines.map(({ height }) => Math.round(height))).toEqual([33, 33, 20]);
});

test('orders the parts of tilted rows', () => {
  const lines = [
    createLine(0, 200, 100, -0.2),
    createLine(230, 400, 100, -0.2),
    createLine(0, 400, 125, -0.2),
  ];
  expect(sortInReadingOrder([...lines].reverse())).toEqual(lines);
});

test('orders side-by-side blocks from left to right', () => {
  const leftBlock = [createLine(0, 200, 105), createLine(0, 200, 130)];
  const rightBlock = [createLine(300, 500, 100), createLine(300, 500, 125)];
  expect(sortBlocksInReadingOrder([rightBlock, leftBlock])).toEqual([leftBlock, rightBlock]);
});
