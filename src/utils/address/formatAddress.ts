import type { Address } from './addressSchema';

/** `Lindenstrasse 14`, or the empty string for an address with only a PO box. */
export function formatStreetLine({ street, houseNo }: Address): string {
  return `${street} ${houseNo}`.trim();
}

/** `9000 St. Gallen` */
export function formatCityLine({ postcode, city }: Address): string {
  return `${postcode} ${city}`;
}

/** Returns the lines below the name, in Swiss Post's order. `careOf` is stored without `c/o`. */
export function formatAddressLines(address: Address): string[] {
  const careOfLine = address.careOf && `c/o ${address.careOf}`;
  return [careOfLine, formatStreetLine(address), address.poBox, formatCityLine(address)].filter(
    (line) => line !== '',
  );
}
