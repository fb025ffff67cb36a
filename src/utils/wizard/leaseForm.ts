import * as v from 'valibot';
import { hasInitialTerm, leaseTypes, type Lease, type LeaseType } from '../case/leaseSchema';
import type { ClaimBasis } from '../claim/calculateCaseClaim';
import {
  getPrefillDate,
  MAX_ANNOUNCEMENT_MONTH_COUNT,
  prefillCpiMonth,
} from '../claim/leasePrefill';
import { addMonthsToDate, type IsoDate, type YearMonth } from '../dates/isoDate';
import { formatAmount } from '../format/formatNumbers';
import { parseChfAmount, type AmountError } from '../input/parseChfAmount';
import { reportAllIssues } from '../input/reportAllIssues';
import { getNewestCpiMonth } from '../officialData/cpiSeries';
import type { OfficialData } from '../officialData/officialDataSchema';
import { findRateOnDate, getLatestRate } from '../officialData/rateHistory';

export const netRentLimits = { minCents: 20_000, maxCents: 2_000_000 };
/** The CPI series starts in the month before. */
export const MIN_LEASE_DATE = '1966-10-01';

export type LeaseFormValues = {
  netRent: string;
  lastAdjustmentDate: IsoDate | null;
  noticeDate: IsoDate | null;
  /** Null while the rate follows the date. */
  chosenRate: number | null;
  /** Null while the month follows the date. */
  chosenCpiMonth: YearMonth | null;
  leaseType: LeaseType;
  firstTerminationDate: IsoDate | null;
};

/** The messages of the schema below. The catalogues translate them. */
export type LeaseError =
  | AmountError
  | 'rentTooLow'
  | 'rentTooHigh'
  | 'dateMissing'
  | 'dateTooEarly'
  | 'dateTooLate'
  | 'noticeDateTooLate'
  | 'rateMissing'
  | 'cpiMonthUnpublished'
  | 'termEndMissing';

export function createLeaseValues(
  lease: Lease | null,
  { cpiSeries }: OfficialData,
): LeaseFormValues {
  const isCpiMonthChosen =
    lease !== null && lease.baseCpiMonth !== prefillCpiMonth(cpiSeries, getPrefillDate(lease));
  return {
    netRent: lease ? formatAmount(lease.netRentCents).replace(/\.00$/, '') : '',
    lastAdjustmentDate: lease?.lastAdjustmentDate ?? null,
    noticeDate: lease?.noticeDate ?? null,
    chosenRate: lease?.isBaseRateConfirmed ? lease.baseRateBasisPoints : null,
    chosenCpiMonth: isCpiMonthChosen ? lease.baseCpiMonth : null,
    leaseType: lease?.leaseType ?? 'ordinary',
    firstTerminationDate: lease?.firstTerminationDate ?? null,
  };
}

/** An announced or agreed rent may start in the future. */
export function getMaxAdjustmentDate(today: IsoDate): IsoDate {
  return addMonthsToDate(today, MAX_ANNOUNCEMENT_MONTH_COUNT);
}

const netRentSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const amount = parseChfAmount(dataset.value);
    if (amount.kind === 'valid') return amount.cents;
    addIssue({ message: amount.reason });
    return NEVER;
  }),
  v.minValue(netRentLimits.minCents, 'rentTooLow'),
  v.maxValue(netRentLimits.maxCents, 'rentTooHigh'),
);

/** Adds the base rate and the CPI month in effect: the chosen ones, or else the prefilled ones. */
export function applyPrefill(values: LeaseFormValues, { rateHistory, cpiSeries }: OfficialData) {
  const prefillDate = values.noticeDate ?? values.lastAdjustmentDate;
  const prefilledRate = prefillDate === null ? null : findRateOnDate(rateHistory, prefillDate);
  return {
    baseRate: values.chosenRate ?? prefilledRate,
    baseCpiMonth: values.chosenCpiMonth ?? (prefillDate && prefillCpiMonth(cpiSeries, prefillDate)),
  };
}

/**
 * Returns the changes for a new adjustment date. They drop what belonged to the previous date: a
 * notice date too old for the new one, and a rate that only confirmed the prefilled one.
 */
export function changeAdjustmentDate(
  values: LeaseFormValues,
  lastAdjustmentDate: IsoDate,
  officialData: OfficialData,
): Partial<LeaseFormValues> {
  const minNoticeDate = addMonthsToDate(lastAdjustmentDate, -MAX_ANNOUNCEMENT_MONTH_COUNT);
  const noticeDate =
    values.noticeDate && values.noticeDate >= minNoticeDate ? values.noticeDate : null;
  const changes = { lastAdjustmentDate, noticeDate };
  const prefilledRate = applyPrefill({ ...values, chosenRate: null }, officialData).baseRate;
  return values.chosenRate === prefilledRate ? { ...changes, chosenRate: null } : changes;
}

/** Its output is the lease without the terms that are edited on the result. */
export function createLeaseFormSchema({ officialData, today }: ClaimBasis) {
  const dateSchema = v.pipe(v.string('dateMissing'), v.minValue(MIN_LEASE_DATE, 'dateTooEarly'));
  const schema = v.pipe(
    v.custom<LeaseFormValues>(() => true),
    v.transform((values): object => ({ ...values, ...applyPrefill(values, officialData) })),
    v.object({
      netRent: netRentSchema,
      lastAdjustmentDate: v.pipe(
        dateSchema,
        v.maxValue(getMaxAdjustmentDate(today), 'dateTooLate'),
      ),
      baseRate: v.number('rateMissing'),
      baseCpiMonth: v.pipe(
        v.string('dateMissing'),
        v.maxValue(getNewestCpiMonth(officialData.cpiSeries), 'cpiMonthUnpublished'),
      ),
      chosenRate: v.nullable(v.number()),
      leaseType: v.picklist(leaseTypes),
      firstTerminationDate: v.nullable(v.string()),
      noticeDate: v.nullable(dateSchema),
    }),
    v.forward(
      v.partialCheck(
        [['leaseType'], ['firstTerminationDate']],
        (values) => !hasInitialTerm(values.leaseType) || values.firstTerminationDate !== null,
        'termEndMissing',
      ),
      ['firstTerminationDate'],
    ),
    v.forward(
      v.partialCheck(
        [['noticeDate'], ['lastAdjustmentDate']],
        ({ noticeDate, lastAdjustmentDate }) =>
          noticeDate === null || (noticeDate <= lastAdjustmentDate && noticeDate <= today),
        'noticeDateTooLate',
      ),
      ['noticeDate'],
    ),
    v.transform(({ netRent, baseRate, chosenRate, firstTerminationDate, ...values }) => ({
      ...values,
      netRentCents: netRent,
      baseRateBasisPoints: baseRate,
      isBaseRateConfirmed: chosenRate !== null,
      firstTerminationDate: hasInitialTerm(values.leaseType) ? firstTerminationDate : null,
      checkedRateBasisPoints: getLatestRate(officialData.rateHistory).rateBasisPoints,
    })),
  );
  return reportAllIssues(schema);
}
