import { legalParameters } from '../law/legalParameters';
import {
  convertToNumber,
  createFraction,
  multiplyFractions,
  roundFraction,
  subtractFractions,
  type Fraction,
} from './fraction';

const { rateStepBasisPoints, rateBands, inflationSharePercent } = legalParameters;

/** The smallest Swiss coin. */
const ROUNDING_UNIT_CENTS = 5;

interface ReductionInput {
  netRentCents: number;
  baseRateBasisPoints: number;
  currentRateBasisPoints: number;
  cpiBase: number;
  cpiCurrent: number;
  costMonthCount: number;
  costPercentPerYear: number;
}

/** Percentages are unrounded and signed: net = rate − inflation − cost. */
interface Reduction {
  /** Negative if the rate has risen. */
  rateReductionPercent: number;
  /** Negative under deflation. */
  inflationOffsetPercent: number;
  costOffsetPercent: number;
  netReductionPercent: number;
  /** Negative if the offsets exceed the rate reduction. */
  monthlySavingCents: number;
}

/** Counts the quarter points between two rates. A rate between two steps takes the lower one. */
export function countRateSteps(lowerBasisPoints: number, upperBasisPoints: number): number {
  const step = rateStepBasisPoints.value;
  return Math.max(0, Math.floor(upperBasisPoints / step) - Math.floor(lowerBasisPoints / step));
}

/** Returns the rent increase in percent for a rise between the two rates. Steps add up. */
export function sumRateStepPercent(lowerBasisPoints: number, upperBasisPoints: number): number {
  let sumPercent = 0;
  let bandStart = 0;
  for (const { belowBasisPoints, percentPerStep } of rateBands.value) {
    const stepCount = countRateSteps(
      Math.max(lowerBasisPoints, bandStart),
      Math.min(upperBasisPoints, belowBasisPoints),
    );
    sumPercent += stepCount * percentPerStep;
    bandStart = belowBasisPoints;
  }
  return sumPercent;
}

/** A fall undoes the increase `S` that the same steps allow upwards: `100 × S / (100 + S)`. */
function calculateRateReduction(baseBasisPoints: number, currentBasisPoints: number): Fraction {
  if (currentBasisPoints > baseBasisPoints) {
    return createFraction(-sumRateStepPercent(baseBasisPoints, currentBasisPoints));
  }
  const sumPercent = sumRateStepPercent(currentBasisPoints, baseBasisPoints);
  return createFraction(100 * sumPercent, 100 + sumPercent);
}

/**
 * Applies VMWG 13 and 16 and the flat cost rate. It uses exact fractions because doubles put some
 * savings that end in exactly 2.5 or 7.5 cents on the wrong side of the single rounding.
 */
export function calculateReduction(input: ReductionInput): Reduction {
  const { cpiBase, cpiCurrent } = input;
  if (!(cpiBase > 0 && cpiCurrent > 0)) {
    throw new RangeError(`cpiBase and cpiCurrent must be positive: ${cpiBase}, ${cpiCurrent}`);
  }
  const rate = calculateRateReduction(input.baseRateBasisPoints, input.currentRateBasisPoints);
  const inflation = createFraction(inflationSharePercent.value * (cpiCurrent - cpiBase), cpiBase);
  const cost = createFraction(input.costPercentPerYear * input.costMonthCount, 12);
  const net = subtractFractions(subtractFractions(rate, inflation), cost);
  const unitsPerPercent = createFraction(input.netRentCents, 100 * ROUNDING_UNIT_CENTS);
  const savingUnitCount = roundFraction(multiplyFractions(net, unitsPerPercent));
  return {
    rateReductionPercent: convertToNumber(rate),
    inflationOffsetPercent: convertToNumber(inflation),
    costOffsetPercent: convertToNumber(cost),
    netReductionPercent: convertToNumber(net),
    monthlySavingCents: savingUnitCount * ROUNDING_UNIT_CENTS,
  };
}
