import type { SummaryStatus } from './caseSummary';

/** OR 270e, ZPO 113 and 204, and OR 271a and 273. */
export type Advice = 'keepPaying' | 'freeConciliation' | 'retaliation';

/** Returns what a tenant needs to know at this stage, most relevant first. */
export function getAdvice(status: SummaryStatus): Advice[] {
  switch (status) {
    case 'queued':
    case 'handedOver':
    case 'awaitingResponse':
    case 'returnedNotCollected':
    case 'returnedUnknown':
    case 'noAgreement':
      return ['keepPaying', 'retaliation'];
    case 'noAnswer':
    case 'partial':
    case 'refused':
    case 'filingLate':
    case 'filingQueued':
    case 'filed':
    case 'hearingScheduled':
      return ['freeConciliation', 'keepPaying', 'retaliation'];
    default:
      return [];
  }
}
