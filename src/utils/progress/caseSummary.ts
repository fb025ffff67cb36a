import { getCaseDeadlines } from '../case/caseDeadlines';
import { getRequestTerms } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import { calculateCaseClaim } from '../claim/calculateCaseClaim';
import type { IsoDate } from '../dates/isoDate';
import type { OfficialData } from '../officialData/officialDataSchema';
import { getCaseStatus, type CaseStatus } from './caseStatus';

/** `noClaim` depends on the official data and `replaced` on other cases; the rest on the case. */
export type SummaryStatus = CaseStatus | 'noClaim' | 'replaced';

export interface NextDeadline {
  kind: 'sendBy' | 'response' | 'filing' | 'hearing';
  date: IsoDate;
  /** The day from which the period runs, if it has one. */
  startDate: IsoDate | null;
}

/** What Home and Case Detail show about a case. */
export interface CaseSummary {
  rentCase: RentCase;
  status: SummaryStatus;
  nextDeadline: NextDeadline | null;
  claimedSavingCents: number | null;
  /** True if another case names this one as its `previousCaseId`. */
  hasSuccessor: boolean;
}

interface SummaryContext {
  officialData: OfficialData;
  today: IsoDate;
  hasSuccessor: boolean;
}

const editableStatuses: CaseStatus[] = ['draft', 'paymentPending', 'failed', 'cancelled'];
const replaceableStatuses: CaseStatus[] = ['returnedWrongAddress', 'filingMissed'];

function findNextDeadline(rentCase: RentCase, status: CaseStatus): NextDeadline | null {
  const hearingDate = rentCase.conciliation?.hearingDate;
  if (status === 'hearingScheduled' && hearingDate) {
    return { kind: 'hearing', date: hearingDate, startDate: null };
  }
  const deadlines = getCaseDeadlines(rentCase);
  if (!deadlines) return null;
  const filingDeadline: NextDeadline = {
    kind: 'filing',
    date: deadlines.filingDeadline,
    startDate: deadlines.firstFilingDate,
  };
  switch (status) {
    case 'queued':
    case 'handedOver':
    case 'awaitingResponse':
    case 'returnedNotCollected': {
      if (deadlines.responseDeadline >= deadlines.filingDeadline) return filingDeadline;
      const startDate = deadlines.deliveredDate ?? deadlines.sentDate;
      return { kind: 'response', date: deadlines.responseDeadline, startDate };
    }
    case 'returnedUnknown':
    case 'noAnswer':
    case 'partial':
    case 'refused':
    case 'filingLate':
    case 'filingQueued':
      return filingDeadline;
    default:
      return null;
  }
}

type Progress = Pick<CaseSummary, 'status' | 'nextDeadline' | 'claimedSavingCents'>;

/** A request that has not gone out follows today's figures. */
function getUnsentProgress(
  rentCase: RentCase,
  status: CaseStatus,
  { officialData, today }: SummaryContext,
): Progress {
  const result = calculateCaseClaim(rentCase, officialData, today);
  if (result?.kind === 'claim') {
    const nextDeadline = { kind: 'sendBy', date: result.sendByDate, startDate: null } as const;
    return { status, nextDeadline, claimedSavingCents: result.claim.monthlySavingCents };
  }
  const isNoClaim = status === 'draft' && result?.kind === 'noClaim';
  return { status: isNoClaim ? 'noClaim' : status, nextDeadline: null, claimedSavingCents: null };
}

function getSentProgress(rentCase: RentCase, status: CaseStatus, hasSuccessor: boolean): Progress {
  return {
    status: hasSuccessor && replaceableStatuses.includes(status) ? 'replaced' : status,
    nextDeadline: findNextDeadline(rentCase, status),
    claimedSavingCents: getRequestTerms(rentCase)?.claim.monthlySavingCents ?? null,
  };
}

export function summarizeCase(rentCase: RentCase, context: SummaryContext): CaseSummary {
  const { today, hasSuccessor } = context;
  const status = getCaseStatus(rentCase, today);
  const progress = editableStatuses.includes(status)
    ? getUnsentProgress(rentCase, status, context)
    : getSentProgress(rentCase, status, hasSuccessor);
  return { rentCase, hasSuccessor, ...progress };
}

export function summarizeCases(
  cases: RentCase[],
  officialData: OfficialData,
  today: IsoDate,
): CaseSummary[] {
  const precedingCaseIds = new Set(cases.map(({ previousCaseId }) => previousCaseId));
  return cases.map((rentCase) =>
    summarizeCase(rentCase, {
      officialData,
      today,
      hasSuccessor: precedingCaseIds.has(rentCase.id),
    }),
  );
}
