import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { flushEffects } from './renderApp';

const signaturePoints = [
  { x: 30, y: 130 },
  { x: 60, y: 50 },
  { x: 85, y: 135 },
  { x: 150, y: 70 },
  { x: 240, y: 120 },
];

export function drawStroke(signerIndex: number, points = signaturePoints) {
  const gesture = getByGestureTestId(`signatureCanvas-${signerIndex}`);
  const events = [
    { state: State.BEGAN, ...points[0] },
    ...points.map((point) => ({ state: State.ACTIVE, ...point })),
    { state: State.END, ...points.at(-1) },
  ];
  act(() => fireGestureHandler(gesture, events));
}

/** Draws and accepts the signature of the first signer who has none. */
export async function addSignature(signerIndex: number) {
  drawStroke(signerIndex);
  fireEvent.press(screen.getAllByRole('button', { name: 'Accept' })[0]);
  await flushEffects();
}
