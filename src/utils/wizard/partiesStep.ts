import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import type { Lease } from '../case/leaseSchema';
import type { Parties } from '../case/partiesSchema';
import type { ClaimBasis } from '../claim/calculateCaseClaim';
import { calculateClaim, type PositiveClaimResult } from '../claim/calculateClaim';
import { findLocalQuestions, type LocalQuestions } from '../claim/localPractice';
import type { IsoDate } from '../dates/isoDate';
import {
  applyLocalAnswers,
  createLocalAnswers,
  createLocalAnswersSchema,
  type LocalAnswers,
} from './localAnswers';
import {
  createPartyValues,
  findRentalLocality,
  partiesFormSchema,
  type PartyValues,
} from './partiesForm';

export type PartiesStepValues = PartyValues & LocalAnswers;

export interface PartiesSubmission {
  parties: Parties;
  lease: Lease;
}

interface StepContext {
  lease: Lease;
  storedParties: Parties | null;
  today: IsoDate;
}

export function createPartiesStepValues({ lease, storedParties }: StepContext): PartiesStepValues {
  return { ...createPartyValues(storedParties), ...createLocalAnswers(lease) };
}

/** Asks once the rental town is known, and asks about the dates again if it is changed. */
export function findStepQuestions(
  values: PartyValues,
  { lease, storedParties, today }: StepContext,
): LocalQuestions {
  const locality = findRentalLocality(values);
  if (!locality && !values.rentalAddress.isTownConfirmed) {
    return { customaryMonths: null, lucerneCostPercentPerYear: null };
  }
  const hasMoved =
    storedParties !== null && findRentalLocality(storedParties)?.bfsNumber !== locality?.bfsNumber;
  const areTerminationDatesConfirmed = lease.areTerminationDatesConfirmed && !hasMoved;
  return findLocalQuestions({ ...lease, areTerminationDatesConfirmed }, locality, today);
}

export function createPartiesStepSchema(questions: LocalQuestions, lease: Lease) {
  return v.intersect([
    v.pipe(
      partiesFormSchema,
      v.transform((parties) => ({ parties })),
    ),
    v.pipe(
      createLocalAnswersSchema(questions),
      v.transform((answers) => ({ lease: applyLocalAnswers(lease, questions, answers) })),
    ),
  ]);
}

export interface ResultChange {
  previous: PositiveClaimResult;
  next: PositiveClaimResult;
}

/** Returns both results if `nextLease` changes what the letter claims. */
export function findResultChange(
  previousLease: Lease,
  nextLease: Lease,
  basis: ClaimBasis,
): ResultChange | null {
  const previous = calculateClaim({ ...basis, lease: previousLease });
  const next = calculateClaim({ ...basis, lease: nextLease });
  if (previous.kind !== 'claim' || next.kind !== 'claim') return null;
  const getOutcome = ({ claim, sendByDate }: PositiveClaimResult) => [
    claim.monthlySavingCents,
    claim.effectiveDate,
    sendByDate,
  ];
  return isEqual(getOutcome(previous), getOutcome(next)) ? null : { previous, next };
}
