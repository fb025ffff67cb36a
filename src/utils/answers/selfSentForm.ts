import * as v from 'valibot';
import { addMonthsToDate, type IsoDate } from '../dates/isoDate';

const MAX_AGE_MONTH_COUNT = 60;

export type SelfSentFormError =
  | 'sentDateMissing'
  | 'sentInFuture'
  | 'sentTooLongAgo'
  | 'sentAfterAnswer'
  | 'mailClassMissing'
  | 'deliveredBeforeSent'
  | 'deliveredInFuture';

export interface SelfSentFormValues {
  sentDate: IsoDate | null;
  isRegistered: boolean | null;
  deliveredDate: IsoDate | null;
}

export function createSelfSentFormSchema(today: IsoDate, answerReceivedDate: IsoDate | null) {
  return v.pipe(
    v.object({
      sentDate: v.pipe(
        v.nullable(v.string()),
        v.string('sentDateMissing'),
        v.maxValue(today, 'sentInFuture'),
        v.minValue(addMonthsToDate(today, -MAX_AGE_MONTH_COUNT), 'sentTooLongAgo'),
        v.maxValue(answerReceivedDate ?? today, 'sentAfterAnswer'),
      ),
      isRegistered: v.pipe(v.nullable(v.boolean()), v.boolean('mailClassMissing')),
      deliveredDate: v.nullable(v.string()),
    }),
    v.transform((request) =>
      request.isRegistered ? request : { ...request, deliveredDate: null },
    ),
    v.forward(
      v.check(
        ({ sentDate, deliveredDate }) => !deliveredDate || deliveredDate >= sentDate,
        'deliveredBeforeSent',
      ),
      ['deliveredDate'],
    ),
    v.forward(
      v.check(({ deliveredDate }) => !deliveredDate || deliveredDate <= today, 'deliveredInFuture'),
      ['deliveredDate'],
    ),
  );
}
