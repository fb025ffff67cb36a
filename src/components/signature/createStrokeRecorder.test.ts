import { createStrokeRecorder } from './createStrokeRecorder';

function recordLine(pointCount: number) {
  const recorder = createStrokeRecorder();
  recorder.startStroke({ x: 0, y: 0 });
  for (let index = 1; index < pointCount; index++) recorder.extendStroke({ x: index * 2, y: 0 });
  return recorder;
}

test('the chunk that is redrawn stays short in a long stroke', () => {
  const { activeChunk } = recordLine(2010).ink.getState();

  expect(activeChunk.match(/Q/g)).toHaveLength(10);
});

test('a chunk starts where the previous one ends', () => {
  const { finishedChunks, activeChunk } = recordLine(26).ink.getState();

  expect(finishedChunks[0]).toMatch(/ 47 0$/);
  expect(activeChunk).toMatch(/^M47 0Q/);
});

test('ignores movement of less than one point', () => {
  const recorder = recordLine(1);

  recorder.extendStroke({ x: 0.4, y: 0.4 });

  expect(recorder.getStrokes()).toEqual([[{ x: 0, y: 0 }]]);
});
