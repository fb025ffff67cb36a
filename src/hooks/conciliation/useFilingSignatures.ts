import { useMemo } from 'react';
import type { RentCase } from '../../utils/case/caseSchema';
import {
  getFilingSignatures,
  recordFilingSignature,
} from '../../utils/conciliation/filingSignatures';
import type { SignatureDrawing } from '../../utils/signature/strokes';
import { useUpdateCase } from '../app/useUpdateCase';
import { useCreateSignature } from '../send/useCreateSignature';

export function useFilingSignatures(rentCase: RentCase) {
  const updateCase = useUpdateCase(rentCase.id);
  const createSignature = useCreateSignature();
  const signatures = useMemo(() => getFilingSignatures(rentCase), [rentCase]);

  function changeSignature(claimantIndex: number, drawing: SignatureDrawing | null) {
    const signature = drawing && createSignature(drawing);
    void updateCase((storedCase) => recordFilingSignature(storedCase, claimantIndex, signature));
  }

  return { signatures, changeSignature };
}
