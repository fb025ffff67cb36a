import { useStore } from 'zustand';
import type { RentCase } from '../../utils/case/caseSchema';
import { useServices } from './useServices';

/** Returns all readable cases, in no particular order. */
export function useCases(): RentCase[] {
  return useStore(useServices().caseStore.state, (state) => state.cases);
}

export function useCase(caseId: string): RentCase | undefined {
  return useStore(useServices().caseStore.state, (state) =>
    state.cases.find(({ id }) => id === caseId),
  );
}

export function useUnreadableCaseIds(): string[] {
  return useStore(useServices().caseStore.state, (state) => state.unreadableCaseIds);
}
