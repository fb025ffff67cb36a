import type { Signature } from '../case/signatureSchema';

export interface Point {
  x: number;
  y: number;
}
export type Stroke = readonly Point[];
export type SignatureDrawing = Omit<Signature, 'signedAt'>;

/** A drawing smaller than this in both directions is a dot or a slip, not a signature. */
const MIN_EXTENT = 32;
const MIN_STROKE_LENGTH = 64;
/** Bounds the stored size. It allows more than a minute of drawing. */
const MAX_POINT_COUNT = 5000;
/** Leaves room for the stroke's width at the edges of the view box. */
const CROP_MARGIN = 3;

export type DrawingProblem = 'empty' | 'tooSmall' | 'tooLong';

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function formatPoint({ x, y }: Point): string {
  return `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`;
}

/** A quadratic curve that bends at `previous` and ends halfway to `current`, so curves join smoothly. */
export function formatCurve(previous: Point, current: Point): string {
  return `Q${formatPoint(previous)} ${formatPoint(getMidpoint(previous, current))}`;
}

function formatStroke(stroke: Stroke): string {
  return stroke
    .map((point, index) => {
      const previous = stroke[index - 1];
      const command = previous ? formatCurve(previous, point) : `M${formatPoint(point)}`;
      return index === stroke.length - 1 ? `${command}L${formatPoint(point)}` : command;
    })
    .join('');
}

function getStrokeLength(stroke: Stroke): number {
  return stroke.reduce(
    (sum, point, index) => sum + getDistance(stroke[index - 1] ?? point, point),
    0,
  );
}

/** Converts finger strokes to one smoothed path, cropped to what was drawn. */
export function convertStrokes(
  strokes: readonly Stroke[],
): { kind: 'valid'; drawing: SignatureDrawing } | { kind: 'invalid'; problem: DrawingProblem } {
  const points = strokes.flat();
  if (points.length === 0) return { kind: 'invalid', problem: 'empty' };
  if (points.length > MAX_POINT_COUNT) return { kind: 'invalid', problem: 'tooLong' };

  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  const width = Math.max(...xValues) - left;
  const height = Math.max(...yValues) - top;
  const totalLength = strokes.reduce((sum, stroke) => sum + getStrokeLength(stroke), 0);
  if (Math.max(width, height) < MIN_EXTENT || totalLength < MIN_STROKE_LENGTH) {
    return { kind: 'invalid', problem: 'tooSmall' };
  }

  const cropPoint = ({ x, y }: Point) => ({ x: x - left + CROP_MARGIN, y: y - top + CROP_MARGIN });
  return {
    kind: 'valid',
    drawing: {
      path: strokes.map((stroke) => formatStroke(stroke.map(cropPoint))).join(''),
      width: Math.ceil(width) + 2 * CROP_MARGIN,
      height: Math.ceil(height) + 2 * CROP_MARGIN,
    },
  };
}
