import type { Signature } from '../../utils/case/signatureSchema';
import type { SignatureDrawing } from '../../utils/signature/strokes';
import { useServices } from '../app/useServices';

/** Returns a function that dates an accepted drawing and confirms it with a haptic. */
export function useCreateSignature(): (drawing: SignatureDrawing) => Signature {
  const { clock, device } = useServices();
  return (drawing) => {
    device.playSuccessHaptic();
    return { ...drawing, signedAt: clock.getNow().toISOString() };
  };
}
