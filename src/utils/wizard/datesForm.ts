import type { Lease } from '../case/leaseSchema';
import {
  allMonths,
  calculateEarliestEffectiveDate,
  calculateMinEffectiveDate,
  selectEffectiveDate,
} from '../claim/effectiveDate';
import type { IsoDate } from '../dates/isoDate';

export type DatesValues = Pick<
  Lease,
  'noticeMonthCount' | 'terminationMonths' | 'chosenEffectiveDate'
>;

type DatesEvaluation = { minDate: IsoDate; effectiveDate: IsoDate | null } & (
  { error: 'monthsMissing' | 'dateTooEarly' } | { error: null; changes: Partial<Lease> }
);

/** A stored date that can no longer be met is not offered again. */
export function createDatesValues(lease: Lease, receiptDate: IsoDate): DatesValues {
  const { noticeMonthCount, terminationMonths, chosenEffectiveDate } = lease;
  const isChosenDateUsed = selectEffectiveDate(lease, receiptDate) === chosenEffectiveDate;
  return {
    noticeMonthCount,
    terminationMonths,
    chosenEffectiveDate: isChosenDateUsed ? chosenEffectiveDate : null,
  };
}

/** Returns the effective date that the edited values give, and their error or the lease changes. */
export function evaluateDates(
  lease: Lease,
  values: DatesValues,
  receiptDate: IsoDate,
): DatesEvaluation {
  const editedLease = { ...lease, ...values };
  const minDate = calculateMinEffectiveDate(editedLease, receiptDate);
  if (values.terminationMonths.length === 0) {
    return { minDate, effectiveDate: null, error: 'monthsMissing' };
  }
  const earliestDate = calculateEarliestEffectiveDate(editedLease, receiptDate);
  const effectiveDate = values.chosenEffectiveDate ?? earliestDate;
  if (effectiveDate < minDate) return { minDate, effectiveDate, error: 'dateTooEarly' };
  const changes = {
    ...values,
    chosenEffectiveDate: effectiveDate === earliestDate ? null : effectiveDate,
    areTerminationDatesConfirmed:
      lease.areTerminationDatesConfirmed || values.terminationMonths.length < allMonths.length,
  };
  return { minDate, effectiveDate, error: null, changes };
}
