import type { RefusalReason } from '../case/answerSchema';
import type { PhotoGroup } from '../case/conciliationSchema';
import type { LetterKind } from '../prices';

/** The figures of a claim, formatted for the letter's language. */
export interface ClaimTexts {
  oldRent: string;
  newRent: string;
  monthlySaving: string;
  effectiveDate: string;
  lastAdjustmentDate: string;
  baseRate: string;
  currentRate: string;
  currentRateDate: string;
  inflationShare: string;
  cpiBase: string;
  cpiBaseMonth: string;
  cpiCurrent: string;
  cpiCurrentMonth: string;
  cpiIndexBaseMonth: string;
  costRate: string;
  costMonthCount: number;
}

/** Chooses the first-person form that fits the number of signers. */
type SelectForm = (singular: string, plural: string) => string;

/** Every sentence of every letter in one language. All dates and amounts arrive formatted. */
export interface LetterWording {
  common: {
    dateLine: (city: string, date: string) => string;
    registeredMail: string;
    priorityMail: string;
    property: (address: string) => string;
    landlord: (name: string) => string;
    salutation: string;
    closing: string;
    rateChange: string;
    requestSent: (requestDate: string) => string;
    requestDelivered: (deliveredDate: string) => string;
    claimSummary: string;
  };
  calculation: Record<
    | 'rate'
    | 'rateDetail'
    | 'inflation'
    | 'inflationDetail'
    | 'costs'
    | 'costsDetail'
    | 'total'
    | 'totalDetail'
    | 'oldRent'
    | 'saving'
    | 'newRent'
    | 'costReservation'
    | 'noCostAllowance',
    string
  >;
  request: Record<'subject' | 'legalBasis' | 'demand' | 'answer', string>;
  reminder: {
    subject: string;
    notYetAnswered: (responseDeadline: string) => string;
    overdue: string;
    finalDate: (finalDate: string) => string;
    conciliationNotice: string;
  };
  docRequest: {
    subject: string;
    answered: (receivedDate: string) => string;
    unanswered: string;
    reasons: Record<RefusalReason, { introduction: string; documents: string[] }>;
    reservation: string;
  };
  conciliation: {
    subject: string;
    reference: (setCount: number) => string;
    claimant: string;
    respondent: string;
    furtherRespondent: string;
    property: string;
    telephone: (phoneNumber: string) => string;
    representedBy: (propertyManager: string) => string;
    introduction: string;
    reliefHeading: string;
    relief: string[];
    matterHeading: string;
    silence: string;
    refusal: (receivedDate: string) => string;
    partialAnswer: (receivedDate: string) => string;
    offer: (newRent: string, startDate: string) => string;
    nonSigningTenant: (name: string) => string;
    conclusion: string;
    enclosuresHeading: string;
    photoTitles: Record<PhotoGroup, string>;
    letterTitle: Record<Exclude<LetterKind, 'conciliation'>, (letterDate: string) => string>;
    caption: (enclosureNumber: number, title: string) => string;
    /** Marks what the tenant still has to fill in by hand. */
    placeholders: Record<
      'authority' | 'landlord' | 'street' | 'postcode' | 'city' | 'phone',
      string
    >;
  };
}

export type CreateWording = (claim: ClaimTexts, selectForm: SelectForm) => LetterWording;
