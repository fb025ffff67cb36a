import * as v from 'valibot';
import type { Lease } from '../case/leaseSchema';
import { allMonths } from '../claim/effectiveDate';
import type { LocalQuestions } from '../claim/localPractice';
import { reportAllIssues } from '../input/reportAllIssues';

type TerminationTerms = Pick<Lease, 'noticeMonthCount' | 'terminationMonths'>;

/** The tenant's answers to `LocalQuestions`. The terms count only for the answer `leaseDates`. */
export type LocalAnswers = TerminationTerms & {
  datesAnswer: 'customary' | 'anyMonth' | 'leaseDates' | null;
  costsAnswer: 'lucerne' | 'default' | null;
};

/** The messages of the schema below. The catalogues translate them. */
export type LocalAnswerError = 'datesAnswerMissing' | 'monthsMissing' | 'costsAnswerMissing';

export function createLocalAnswers(lease: Lease): LocalAnswers {
  const hasOwnMonths = lease.terminationMonths.length < allMonths.length;
  return {
    datesAnswer: null,
    costsAnswer: null,
    noticeMonthCount: lease.noticeMonthCount,
    terminationMonths: hasOwnMonths ? lease.terminationMonths : [],
  };
}

/** Returns the termination months that the answer selects. They are empty without an answer. */
function selectMonths(answers: LocalAnswers, customaryMonths: number[]): number[] {
  if (answers.datesAnswer === null) return [];
  const monthsByAnswer = {
    customary: customaryMonths,
    anyMonth: allMonths,
    leaseDates: answers.terminationMonths,
  };
  return monthsByAnswer[answers.datesAnswer];
}

/** Applies the answers given so far. A date chosen under other termination months is dropped. */
export function applyLocalAnswers(
  lease: Lease,
  questions: LocalQuestions,
  answers: LocalAnswers,
): Lease {
  const { customaryMonths, lucerneCostPercentPerYear } = questions;
  const terminationMonths = customaryMonths ? selectMonths(answers, customaryMonths) : [];
  const isDefaultKept = answers.datesAnswer === 'anyMonth';
  return {
    ...lease,
    ...(terminationMonths.length > 0 && {
      terminationMonths,
      noticeMonthCount:
        answers.datesAnswer === 'leaseDates' ? answers.noticeMonthCount : lease.noticeMonthCount,
      chosenEffectiveDate: isDefaultKept ? lease.chosenEffectiveDate : null,
      areTerminationDatesConfirmed: true,
    }),
    ...(lucerneCostPercentPerYear !== null &&
      answers.costsAnswer !== null && {
        costPercentPerYear:
          answers.costsAnswer === 'lucerne' ? lucerneCostPercentPerYear : lease.costPercentPerYear,
        isCostRateConfirmed: true,
      }),
  };
}

export function createLocalAnswersSchema({
  customaryMonths,
  lucerneCostPercentPerYear,
}: LocalQuestions) {
  const hasMonths = (answers: LocalAnswers) =>
    customaryMonths === null || selectMonths(answers, customaryMonths).length > 0;
  const schema = v.pipe(
    v.custom<LocalAnswers>(() => true),
    v.forward(
      v.check(hasMonths, ({ input }) =>
        input.datesAnswer === 'leaseDates' ? 'monthsMissing' : 'datesAnswerMissing',
      ),
      ['datesAnswer'],
    ),
    v.forward(
      v.check(
        (answers) => lucerneCostPercentPerYear === null || answers.costsAnswer !== null,
        'costsAnswerMissing',
      ),
      ['costsAnswer'],
    ),
  );
  return reportAllIssues(schema);
}
