import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { findActiveLetter } from '../utils/case/caseLetters';
import type { RentCase } from '../utils/case/caseSchema';
import { resetToCase } from './resetToCase';

/** Leaves a wizard step for Case Detail when a payment is confirmed while the tenant is editing. */
export function useExitOncePaid(rentCase: RentCase): void {
  const isPaid = findActiveLetter(rentCase, 'request') !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (isPaid) resetToCase(rentCase.id);
    }, [isPaid, rentCase.id]),
  );
}
