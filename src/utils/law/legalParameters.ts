import type { Provision } from './statutes';

/** The provisions that the calculation, its explanations and the letters cite. */
export const provisions = {
  reductionClaim: { act: 'OR', article: '270a' },
  referenceRate: { act: 'VMWG', article: '13' },
  inflation: { act: 'VMWG', article: '16' },
  costIncreases: { act: 'VMWG', article: '12' },
  reservation: { act: 'VMWG', article: '18' },
  improvements: { act: 'VMWG', article: '14' },
  yield: { act: 'OR', article: '269' },
  localRents: { act: 'OR', article: '269a' },
  noticePeriod: { act: 'OR', article: '266c' },
  fixedTerm: { act: 'OR', article: '266' },
  indexedRent: { act: 'OR', article: '269b' },
  steppedRent: { act: 'OR', article: '269c' },
  holidayLets: { act: 'OR', article: '253a' },
  exemptHousing: { act: 'OR', article: '253b' },
} as const satisfies Record<string, Provision>;

/** Each legal value with the provision that sets it. */
export const legalParameters = {
  /** The reference rate moves in quarter points. */
  rateStepBasisPoints: { value: 25, source: provisions.referenceRate },
  /** The rent change per step, by the rate at the step's lower end. Ascending. */
  rateBands: {
    value: [
      { belowBasisPoints: 500, percentPerStep: 3 },
      { belowBasisPoints: 600, percentPerStep: 2.5 },
      { belowBasisPoints: Infinity, percentPerStep: 2 },
    ],
    source: provisions.referenceRate,
  },
  /** The share of inflation that the landlord may pass on. */
  inflationSharePercent: { value: 40, source: provisions.inflation },
  /** The statutory notice period for homes. A lease may only lengthen it. */
  minNoticeMonthCount: { value: 3, source: provisions.noticePeriod },
  /** An index clause counts only in a lease with at least this term. */
  minIndexedTermYearCount: { value: 5, source: provisions.indexedRent },
} as const satisfies Record<string, { value: unknown; source: Provision }>;

/** Flat cost rates are the conciliation authorities' practice. No statute sets them. */
export const costPractice = {
  defaultPercentPerYear: 0.5,
  maxPercentPerYear: 1,
  url: 'https://www.gerichte-zh.ch/themen/miete/mietzinsgestaltung/missbrauchskriterien/kostensteigerungen.html',
  lucerne: {
    /** No flat rate applies within this time after the last rent setting. */
    exemptMonthCount: 36,
    percentPerYear: 0.25,
    url: 'https://gerichte.lu.ch/organisation/schlichtungsbehoerden/miete_pacht/Merkblatt_zur_Praxis_bei_Verfahren_zur_Anpassung_an_den_tieferen_Referenzzinssatz',
  },
} as const;
