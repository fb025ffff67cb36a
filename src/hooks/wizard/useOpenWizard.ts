import { useRef } from 'react';
import { resetToCase } from '../../navigation/resetToCase';
import { navigationRef } from '../../navigation/Stack';
import { openWizardStep } from '../../navigation/wizardNavigation';
import { findActiveLetter } from '../../utils/case/caseLetters';
import { createEmptyCase, type RentCase } from '../../utils/case/caseSchema';
import { getNextLease } from '../../utils/claim/getNextLease';
import {
  findFirstIncompleteStep,
  findNextStep,
  formNames,
} from '../../utils/wizard/wizardProgress';
import { useReportedWrite } from '../app/useReportedWrite';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useOfficialData } from '../officialData/useOfficialData';

export function useOpenWizard() {
  const { caseStore, clock, cryptography } = useServices();
  const officialData = useOfficialData();
  const today = useToday();
  const reportWrite = useReportedWrite();
  const isAdding = useRef(false);

  /** The lease step stores the case with the first entry. */
  function startCheck(): void {
    navigationRef.navigate('Lease', { caseId: cryptography.createUuid() });
  }

  function resumeCase(caseId: string): void {
    const rentCase = caseStore.findCase(caseId);
    if (rentCase) openWizardStep(rentCase, findFirstIncompleteStep(rentCase, officialData, today));
  }

  /** Leaves the result or the parties step, skipping the steps that are complete. */
  function openNextStep(caseId: string): void {
    const rentCase = caseStore.findCase(caseId);
    if (rentCase) openWizardStep(rentCase, findNextStep(rentCase, officialData, today));
  }

  function createSuccessorCase(previousCase: RentCase): RentCase {
    return {
      ...createEmptyCase(cryptography.createUuid(), clock.getNow()),
      previousCaseId: previousCase.id,
      lease: getNextLease(previousCase, officialData),
      parties: previousCase.parties,
      // Empty drafts keep both steps incomplete until the tenant has checked the copied values.
      formDrafts: { [formNames.lease]: {}, [formNames.parties]: {} },
    };
  }

  /** Opens a new request for the lease of `caseId`, or the one that was already started. */
  async function startSuccessorCase(caseId: string): Promise<void> {
    const { cases } = caseStore.state.getState();
    const startedCase = cases.find(({ previousCaseId }) => previousCaseId === caseId);
    if (startedCase && findActiveLetter(startedCase, 'request')) return resetToCase(startedCase.id);
    if (startedCase) return resumeCase(startedCase.id);

    const previousCase = caseStore.findCase(caseId);
    if (!previousCase || isAdding.current) return;
    isAdding.current = true;
    const successorCase = createSuccessorCase(previousCase);
    await reportWrite(caseStore.addCase(successorCase));
    isAdding.current = false;
    resumeCase(successorCase.id);
  }

  return { startCheck, resumeCase, openNextStep, startSuccessorCase };
}
