import { costPractice } from '../law/legalParameters';

type CostRateError = 'malformed' | 'tooManyDecimals' | 'tooHigh';

type ParsedCostRate =
  { kind: 'valid'; percentPerYear: number } | { kind: 'invalid'; reason: CostRateError };

/** Reads a yearly percentage such as `0.25`, `0,5 %` or `.5`. */
export function parseCostRate(text: string): ParsedCostRate {
  const numberText = text.replace(/\s/g, '').replace(/%$/, '').replace(',', '.');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(numberText)) return { kind: 'invalid', reason: 'malformed' };
  const percentPerYear = Number(numberText);
  if (percentPerYear > costPractice.maxPercentPerYear)
    return { kind: 'invalid', reason: 'tooHigh' };
  if (/\.\d{2}0*[1-9]/.test(numberText)) return { kind: 'invalid', reason: 'tooManyDecimals' };
  return { kind: 'valid', percentPerYear };
}
