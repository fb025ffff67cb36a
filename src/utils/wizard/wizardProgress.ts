import type { RentCase } from '../case/caseSchema';
import { calculateCaseClaim } from '../claim/calculateCaseClaim';
import type { IsoDate } from '../dates/isoDate';
import type { OfficialData } from '../officialData/officialDataSchema';
import { getCurrentTerms, isFullySigned } from '../signature/signedTerms';

export const wizardSteps = ['Lease', 'Result', 'Parties', 'Signatures', 'Preview'] as const;
export type WizardStep = (typeof wizardSteps)[number];

/** The keys of the wizard's forms in `RentCase.formDrafts`. */
export const formNames = { lease: 'lease', parties: 'parties' } as const;

/** Returns the first incomplete step once the tenant has moved on from the result. */
export function findNextStep(
  rentCase: RentCase,
  officialData: OfficialData,
  today: IsoDate,
): WizardStep {
  if (calculateCaseClaim(rentCase, officialData, today)?.kind !== 'claim') return 'Result';
  if (!rentCase.parties || rentCase.formDrafts[formNames.parties]) return 'Parties';
  return isFullySigned(getCurrentTerms(rentCase, officialData, today)) ? 'Preview' : 'Signatures';
}

/** Returns the step at which a draft resumes. */
export function findFirstIncompleteStep(
  rentCase: RentCase,
  officialData: OfficialData,
  today: IsoDate,
): WizardStep {
  const { lease, parties, formDrafts } = rentCase;
  if (!lease || formDrafts[formNames.lease]) return 'Lease';
  if (!parties && !formDrafts[formNames.parties]) return 'Result';
  return findNextStep(rentCase, officialData, today);
}
