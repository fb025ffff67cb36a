import { useMemo } from 'react';
import type { RentCase } from '../../utils/case/caseSchema';
import { getCurrentTerms, replaceSignature } from '../../utils/signature/signedTerms';
import type { SignatureDrawing } from '../../utils/signature/strokes';
import { useToday } from '../app/useToday';
import { useUpdateCase } from '../app/useUpdateCase';
import { useOfficialData } from '../officialData/useOfficialData';
import { useCreateSignature } from './useCreateSignature';

export function useRequestSigning(rentCase: RentCase) {
  const officialData = useOfficialData();
  const today = useToday();
  const updateCase = useUpdateCase(rentCase.id);
  const createSignature = useCreateSignature();
  const terms = useMemo(
    () => getCurrentTerms(rentCase, officialData, today),
    [officialData, rentCase, today],
  );

  function changeSignature(tenantIndex: number, drawing: SignatureDrawing | null) {
    const signature = drawing && createSignature(drawing);
    void updateCase((storedCase) => {
      const storedTerms = getCurrentTerms(storedCase, officialData, today);
      if (!storedTerms) return storedCase;
      return { ...storedCase, signedTerms: replaceSignature(storedTerms, tenantIndex, signature) };
    });
  }

  const { signedTerms } = rentCase;
  const isOutdated = signedTerms !== terms && signedTerms?.signatures.some(Boolean);
  return {
    /** What is signed now, with the signatures that apply. Null if the claim no longer exists. */
    terms,
    /** What had been signed before the parties or figures changed. */
    outdatedTerms: isOutdated ? signedTerms : null,
    changeSignature,
  };
}
