import { createGermanWording } from '../../locales/letters/de';
import { createEnglishWording } from '../../locales/letters/en';
import { createFrenchWording } from '../../locales/letters/fr';
import { createItalianWording } from '../../locales/letters/it';
import type { Claim } from '../case/claimSchema';
import type { SignedTerms } from '../case/signatureSchema';
import type { IsoDate } from '../dates/isoDate';
import { formatDate, formatMonth } from '../format/formatDates';
import { formatChf, formatCpiValue, formatPercent, formatRate } from '../format/formatNumbers';
import type { Language } from '../language';
import { legalParameters } from '../law/legalParameters';
import type { Signer } from './LetterContent';
import type { ClaimTexts, CreateWording, LetterWording } from './LetterWording';

export interface LetterOptions {
  letterDate: IsoDate;
  isRegistered: boolean;
  /** Overrides the letter's own language, for a translation to read. */
  language?: Language;
}

/** What every letter builder starts from. */
export interface LetterContext extends Required<LetterOptions> {
  terms: SignedTerms;
  signers: Signer[];
  wording: LetterWording;
}

const wordingFactories: Record<Language, CreateWording> = {
  de: createGermanWording,
  fr: createFrenchWording,
  it: createItalianWording,
  en: createEnglishWording,
};

function formatClaim(claim: Claim, language: Language): ClaimTexts {
  return {
    oldRent: formatChf(claim.netRentCents),
    newRent: formatChf(claim.newRentCents),
    monthlySaving: formatChf(claim.monthlySavingCents),
    effectiveDate: formatDate(claim.effectiveDate, language),
    lastAdjustmentDate: formatDate(claim.lastAdjustmentDate, language),
    baseRate: formatRate(claim.baseRateBasisPoints),
    currentRate: formatRate(claim.currentRateBasisPoints),
    currentRateDate: formatDate(claim.currentRateValidSince, language),
    inflationShare: `${legalParameters.inflationSharePercent.value}\u00a0%`,
    cpiBase: formatCpiValue(claim.cpiBase),
    cpiBaseMonth: formatMonth(claim.cpiBaseMonth, language),
    cpiCurrent: formatCpiValue(claim.cpiCurrent),
    cpiCurrentMonth: formatMonth(claim.cpiCurrentMonth, language),
    cpiIndexBaseMonth: formatMonth(claim.cpiIndexBaseMonth, language),
    costRate: formatPercent(claim.costPercentPerYear),
    costMonthCount: claim.costMonthCount,
  };
}

export function pairSigners(names: string[], signatures: Signer['signature'][]): Signer[] {
  return names.map((name, index) => ({ name, signature: signatures[index] ?? null }));
}

/** `signers` defaults to all tenants with the signatures in `terms`. */
export function createLetterContext(
  terms: SignedTerms,
  { letterDate, isRegistered, language = terms.parties.letterLanguage }: LetterOptions,
  signers = pairSigners(terms.parties.tenantNames, terms.signatures),
): LetterContext {
  const wording = wordingFactories[language](
    formatClaim(terms.claim, language),
    (singular, plural) => (signers.length === 1 ? singular : plural),
  );
  return { letterDate, isRegistered, language, terms, signers, wording };
}
