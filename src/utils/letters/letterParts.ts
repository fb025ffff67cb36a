import type { Address } from '../address/addressSchema';
import { formatAddressLines, formatCityLine } from '../address/formatAddress';
import { getRequestDispatch } from '../case/caseDeadlines';
import { findActiveLetter } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import { getRecipient, getSender } from '../case/partiesSchema';
import { formatDate } from '../format/formatDates';
import { formatChf, formatSignedPercent } from '../format/formatNumbers';
import type { CalculationRow, LetterBlock, LetterContent } from './LetterContent';
import type { LetterContext } from './letterContext';

export function createParagraph(...sentences: string[]): LetterBlock {
  return { kind: 'paragraph', text: sentences.filter(Boolean).join(' ') };
}

export function createEmphasizedParagraph(text: string): LetterBlock {
  return { kind: 'paragraph', text, isEmphasized: true };
}

export function formatInlineAddress(address: Address): string {
  return formatAddressLines(address).join(', ');
}

/** The property is named without the `c/o` and PO box of its tenants. */
export function formatProperty(rentalAddress: Address): string {
  return formatInlineAddress({ ...rentalAddress, careOf: '', poBox: '' });
}

/** Everything around the subject and body of a letter to the landlord's side. */
export function buildLetterFrame(
  context: LetterContext,
): Omit<LetterContent, 'kind' | 'subject' | 'pages'> {
  const { language, signers } = context;
  const { parties } = context.terms;
  const { common } = context.wording;
  const signerNames = signers.map(({ name }) => name);
  const senderAddress = getSender({ ...parties, tenantNames: signerNames });
  const representedLandlord = parties.propertyManager && parties.landlord;
  return {
    language,
    senderAddress,
    recipientAddress: getRecipient(parties),
    // Three entries, so that the longest names and address still end above the postage area.
    senderLines: [
      signerNames.join(', '),
      formatAddressLines(senderAddress).slice(0, -1).join(', '),
      formatCityLine(senderAddress),
    ],
    dateLine: common.dateLine(senderAddress.city, formatDate(context.letterDate, language)),
    mailClass: context.isRegistered ? common.registeredMail : common.priorityMail,
    referenceLines: [
      common.property(formatProperty(parties.rentalAddress)),
      ...(representedLandlord ? [common.landlord(representedLandlord.name)] : []),
    ],
    closing: common.closing,
    signers,
    enclosures: null,
  };
}

function createRow(label: string, detail: string, value: string, isTotal = false): CalculationRow {
  return { label, detail, value, isTotal };
}

/** Signs are those of the change in rent, as on the result screen. */
export function buildCalculationTable({ terms: { claim }, wording }: LetterContext): LetterBlock {
  const text = wording.calculation;
  const rows = [
    createRow(text.rate, text.rateDetail, formatSignedPercent(-claim.rateReductionPercent)),
    createRow(
      text.inflation,
      text.inflationDetail,
      formatSignedPercent(claim.inflationOffsetPercent),
    ),
    createRow(text.costs, text.costsDetail, formatSignedPercent(claim.costOffsetPercent)),
    createRow(text.total, text.totalDetail, formatSignedPercent(-claim.netReductionPercent), true),
    createRow(text.oldRent, '', formatChf(claim.netRentCents)),
    createRow(text.saving, '', formatChf(-claim.monthlySavingCents)),
    createRow(text.newRent, '', formatChf(claim.newRentCents), true),
  ];
  return { kind: 'calculation', rows };
}

export function describeCostAllowance({ terms, wording }: LetterContext): string {
  return terms.claim.costOffsetPercent > 0
    ? wording.calculation.costReservation
    : wording.calculation.noCostAllowance;
}

/** States the date of the request and, if known, of its delivery. */
export function describeRequest(rentCase: RentCase, { wording, language }: LetterContext): string {
  const dispatch = getRequestDispatch(rentCase);
  if (!dispatch) throw new TypeError(`Case ${rentCase.id} has no request to refer to`);
  const requestDate = findActiveLetter(rentCase, 'request')?.letterDate ?? dispatch.sentDate;
  const sentText = wording.common.requestSent(formatDate(requestDate, language));
  if (!dispatch.deliveredDate) return sentText;
  return `${sentText} ${wording.common.requestDelivered(formatDate(dispatch.deliveredDate, language))}`;
}
