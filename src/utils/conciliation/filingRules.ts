import { maxPageCounts } from '../api/endpoints';
import { getCaseDeadlines, isCaseFiled, type CaseDeadlines } from '../case/caseDeadlines';
import { findActiveLetter, getRequestTerms } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import type { IsoDate } from '../dates/isoDate';
import { addWorkingDays } from '../dates/workingDays';
import { getFiling, type Filing } from './filing';

/** Basel-Stadt and Zug require original signatures; Lucerne has said so for contested increases. */
const INK_ONLY_CANTONS = ['BS', 'ZG', 'LU'];
/** The filing must reach Swiss Post, not the print partner, by the deadline (ZPO 143). */
const MAILING_RESERVE_WORKING_DAY_COUNT = 5;
const FILING_LETTER_PAGE_COUNT = 2;

/** True for a paid filing that is queued or was posted, and has not come back. */
export function isFilingMailed(rentCase: RentCase): boolean {
  const letter = findActiveLetter(rentCase, 'conciliation');
  return letter !== undefined && letter.order.mailingStatus !== 'returned';
}

export type FilingTiming = 'tooEarly' | 'inTime' | 'mayStillBeInTime' | 'missed' | 'filed';

/** A queued filing is not yet `filed`: it counts once it has reached Swiss Post. */
export function getFilingTiming(
  rentCase: RentCase,
  deadlines: CaseDeadlines,
  today: IsoDate,
): FilingTiming {
  if (isCaseFiled(rentCase)) return 'filed';
  if (today > deadlines.lateFilingDeadline) return 'missed';
  if (today > deadlines.filingDeadline) return 'mayStillBeInTime';
  return today < deadlines.firstFilingDate ? 'tooEarly' : 'inTime';
}

/** A reason for which Senkli does not mail a filing, however complete it is. */
type MailingRestriction = 'inkRequired' | 'deadlineNear' | 'tooEarly' | 'tooManyPages';

export function countSetPages({ enclosures }: Filing): number {
  return enclosures.reduce(
    (sum, enclosure) => sum + (enclosure.kind === 'photos' ? enclosure.photos.length : 1),
    FILING_LETTER_PAGE_COUNT,
  );
}

export function findMailingRestriction(
  filing: Filing,
  deadlines: CaseDeadlines,
  today: IsoDate,
): MailingRestriction | null {
  if (INK_ONLY_CANTONS.includes(filing.authority?.canton ?? '')) return 'inkRequired';
  if (addWorkingDays(today, MAILING_RESERVE_WORKING_DAY_COUNT) >= deadlines.filingDeadline) {
    return 'deadlineNear';
  }
  if (today < deadlines.firstFilingDate) return 'tooEarly';
  return countSetPages(filing) * filing.setCount > maxPageCounts.conciliation
    ? 'tooManyPages'
    : null;
}

/** True if the canton and the date allow Pay & Send. The filing may still be incomplete. */
export function canMailConciliation(rentCase: RentCase, today: IsoDate): boolean {
  const deadlines = getCaseDeadlines(rentCase);
  if (!deadlines || !getRequestTerms(rentCase)) return false;
  return findMailingRestriction(getFiling(rentCase), deadlines, today) === null;
}

type MissingDetail = 'authority' | 'addressCheck' | 'landlord' | 'phoneNumber';
export type MissingItem = MissingDetail | 'lease' | 'ownRequest';

/** Returns what the letter itself lacks. A PDF needs all of it; a Word file can be completed later. */
export function listMissingDetails({ authority, landlord, phoneNumber }: Filing): MissingDetail[] {
  const missingDetails: MissingDetail[] = [];
  if (!authority) missingDetails.push('authority');
  else if (!authority.isAddressConfirmed) missingDetails.push('addressCheck');
  if (!landlord) missingDetails.push('landlord');
  if (!phoneNumber) missingDetails.push('phoneNumber');
  return missingDetails;
}

/** Returns the listed enclosures that have no photo. */
export function listMissingPhotos({ enclosures }: Filing): ('lease' | 'ownRequest')[] {
  return (['lease', 'ownRequest'] as const).filter((group) =>
    enclosures.some(
      (enclosure) =>
        enclosure.kind === 'photos' && enclosure.group === group && enclosure.photos.length === 0,
    ),
  );
}

/** Returns what Pay & Send waits for, apart from the signatures. */
export function listMissingItems(filing: Filing): MissingItem[] {
  return [...listMissingDetails(filing), ...listMissingPhotos(filing)];
}
