import type { NamedAddress } from '../address/addressSchema';
import type { RentCase } from '../case/caseSchema';
import { getFiling, type Filing } from '../conciliation/filing';
import { formatDate } from '../format/formatDates';
import { formatChf } from '../format/formatNumbers';
import { buildEnclosures } from './buildEnclosures';
import type { LetterBlock, LetterContent, PartyRow, Signer } from './LetterContent';
import {
  createLetterContext,
  pairSigners,
  type LetterContext,
  type LetterOptions,
} from './letterContext';
import {
  buildCalculationTable,
  buildLetterFrame,
  createParagraph,
  describeCostAllowance,
  describeRequest,
  formatInlineAddress,
  formatProperty,
} from './letterParts';

function createPlaceholderAddress(name: string, { wording }: LetterContext): NamedAddress {
  const { street, postcode, city } = wording.conciliation.placeholders;
  return { name, careOf: '', street, houseNo: '', poBox: '', postcode, city };
}

function formatParty(address: NamedAddress): string {
  return `${address.name}, ${formatInlineAddress(address)}`;
}

function buildPartyRows(filing: Filing, context: LetterContext): PartyRow[] {
  const text = context.wording.conciliation;
  const { rentalAddress, returnAddress, propertyManager } = filing.terms.parties;
  const { nonSigningTenant } = filing;
  const landlord = filing.landlord ?? createPlaceholderAddress(text.placeholders.landlord, context);
  const claimantLines = [
    filing.claimantNames.join(', '),
    formatInlineAddress(returnAddress ?? rentalAddress),
    text.telephone(filing.phoneNumber ?? text.placeholders.phone),
  ];
  const managerLines = propertyManager ? [text.representedBy(formatParty(propertyManager))] : [];
  return [
    { label: text.claimant, lines: claimantLines },
    { label: text.respondent, lines: [formatParty(landlord), ...managerLines] },
    ...(nonSigningTenant
      ? [{ label: text.furtherRespondent, lines: [formatParty(nonSigningTenant.address)] }]
      : []),
    { label: text.property, lines: [formatProperty(rentalAddress)] },
  ];
}

function describeAnswer({ answer }: RentCase, { wording, language }: LetterContext): string {
  const text = wording.conciliation;
  if (!answer) return text.silence;
  const receivedDate = formatDate(answer.receivedDate, language);
  if (answer.kind === 'refused') return text.refusal(receivedDate);
  if (!answer.offer) return text.partialAnswer(receivedDate);
  const { newRentCents, startDate } = answer.offer;
  const offerText = text.offer(formatChf(newRentCents), formatDate(startDate, language));
  return `${text.partialAnswer(receivedDate)} ${offerText}`;
}

function buildPages(rentCase: RentCase, filing: Filing, context: LetterContext): LetterBlock[][] {
  const { common, conciliation: text } = context.wording;
  const nonSigningName = filing.nonSigningTenant?.address.name;
  return [
    [
      { kind: 'parties', rows: buildPartyRows(filing, context) },
      createParagraph(common.salutation),
      createParagraph(text.introduction),
      { kind: 'heading', text: text.reliefHeading },
      { kind: 'numberedList', items: text.relief },
    ],
    [
      { kind: 'heading', text: text.matterHeading },
      createParagraph(common.rateChange, context.wording.request.legalBasis),
      buildCalculationTable(context),
      createParagraph(describeCostAllowance(context)),
      createParagraph(describeRequest(rentCase, context), describeAnswer(rentCase, context)),
      createParagraph(nonSigningName ? text.nonSigningTenant(nonSigningName) : '', text.conclusion),
    ],
  ];
}

/**
 * The request for conciliation (ZPO 202), in the authority's language. Facts that the tenant has
 * not entered appear as bracketed placeholders. Without `signatures` it is signed in ink.
 */
export function buildConciliationLetter(
  rentCase: RentCase,
  options: LetterOptions,
  signatures: Signer['signature'][] = [],
): LetterContent {
  const filing = getFiling(rentCase);
  const context = createLetterContext(
    filing.terms,
    { ...options, language: options.language ?? filing.authority?.language },
    pairSigners(filing.claimantNames, signatures),
  );
  const text = context.wording.conciliation;
  return {
    ...buildLetterFrame(context),
    kind: 'conciliation',
    recipientAddress:
      filing.authority?.address ?? createPlaceholderAddress(text.placeholders.authority, context),
    subject: text.subject,
    referenceLines: [text.reference(filing.setCount)],
    pages: buildPages(rentCase, filing, context),
    enclosures: buildEnclosures(filing, context),
  };
}
