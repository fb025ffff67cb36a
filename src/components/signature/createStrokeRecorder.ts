import { createStore } from 'zustand/vanilla';
import {
  formatCurve,
  formatPoint,
  getDistance,
  getMidpoint,
  type Point,
} from '../../utils/signature/strokes';

/** Only the newest chunk is redrawn for each point, so the cost per point stays constant. */
const POINTS_PER_CHUNK = 25;
/** Closer points are sensor noise. */
const MIN_POINT_DISTANCE = 1;

const emptyInk = { finishedChunks: [] as string[], activeChunk: '' };

/** Records finger strokes, and publishes them as SVG path chunks while they are drawn. */
export function createStrokeRecorder() {
  const ink = createStore(() => emptyInk);
  let strokes: Point[][] = [];

  function finishChunk(chunk: string, nextChunk: string) {
    const finishedChunks = [...ink.getState().finishedChunks, chunk];
    ink.setState({ finishedChunks, activeChunk: nextChunk });
  }

  return {
    ink,
    getStrokes: () => strokes,

    startStroke(point: Point) {
      strokes.push([point]);
      ink.setState({ activeChunk: `M${formatPoint(point)}L${formatPoint(point)}` });
    },

    extendStroke(point: Point) {
      const stroke = strokes.at(-1);
      const previous = stroke?.at(-1);
      if (!stroke || !previous || getDistance(previous, point) < MIN_POINT_DISTANCE) return;
      stroke.push(point);
      const activeChunk = ink.getState().activeChunk + formatCurve(previous, point);
      if (stroke.length % POINTS_PER_CHUNK !== 0) ink.setState({ activeChunk });
      else finishChunk(activeChunk, `M${formatPoint(getMidpoint(previous, point))}`);
    },

    endStroke() {
      const lastPoint = strokes.at(-1)?.at(-1);
      const { activeChunk } = ink.getState();
      if (lastPoint && activeChunk) finishChunk(`${activeChunk}L${formatPoint(lastPoint)}`, '');
    },

    clearStrokes() {
      strokes = [];
      ink.setState(emptyInk);
    },
  };
}

export type StrokeRecorder = ReturnType<typeof createStrokeRecorder>;
