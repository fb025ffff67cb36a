import { convertStrokes } from './strokes';

const createLine = (length: number) => [
  { x: 0, y: 0 },
  { x: length, y: 0 },
];

test('smooths a stroke through its midpoints and crops it with a margin of 3', () => {
  const stroke = [
    { x: 100, y: 50 },
    { x: 140, y: 90 },
    { x: 180, y: 50 },
  ];

  expect(convertStrokes([stroke])).toEqual({
    kind: 'valid',
    drawing: { path: 'M3 3Q3 3 23 23Q43 43 63 23L83 3', width: 86, height: 46 },
  });
});

test('keeps a dot that is part of a signature', () => {
  const result = convertStrokes([createLine(100), [{ x: 50, y: 20 }]]);

  expect(result.drawing.path).toMatch(/M53 23L53 23$/);
});

test.each([
  { name: 'no stroke', strokes: [], problem: 'empty' },
  { name: 'a dot', strokes: [[{ x: 5, y: 5 }]], problem: 'tooSmall' },
  {
    name: 'two distant dots',
    strokes: [[{ x: 5, y: 5 }], [{ x: 200, y: 90 }]],
    problem: 'tooSmall',
  },
  { name: 'a short dash', strokes: [createLine(40)], problem: 'tooSmall' },
  { name: 'a scribble on one spot', strokes: Array(20).fill(createLine(10)), problem: 'tooSmall' },
  { name: '5,002 points', strokes: Array(2501).fill(createLine(100)), problem: 'tooLong' },
])('refuses $name as $problem', ({ strokes, problem }) => {
  expect(convertStrokes(strokes)).toEqual({ kind: 'invalid', problem });
});
