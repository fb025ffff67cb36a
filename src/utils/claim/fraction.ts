/** An exact rational number with a positive denominator. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

const DECIMAL_SCALE = 1_000_000;

/** Returns `dividend / divisor`, reading each as a decimal of up to six places. `divisor` > 0. */
export function createFraction(dividend: number, divisor = 1): Fraction {
  return {
    numerator: BigInt(Math.round(dividend * DECIMAL_SCALE)),
    denominator: BigInt(Math.round(divisor * DECIMAL_SCALE)),
  };
}

export function subtractFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator * right.denominator - right.numerator * left.denominator,
    denominator: left.denominator * right.denominator,
  };
}

export function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator * right.numerator,
    denominator: left.denominator * right.denominator,
  };
}

/** Rounds to the nearest integer, and a tie away from zero. */
export function roundFraction({ numerator, denominator }: Fraction): number {
  const signedDenominator = numerator < 0n ? -denominator : denominator;
  return Number((2n * numerator + signedDenominator) / (2n * denominator));
}

/** Converts to a double with twelve decimal places, so that a short decimal stays exact. */
export function convertToNumber(fraction: Fraction): number {
  const scale = DECIMAL_SCALE ** 2;
  return roundFraction({ ...fraction, numerator: fraction.numerator * BigInt(scale) }) / scale;
}
