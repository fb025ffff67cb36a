import * as v from 'valibot';
import { createSelfSentFormSchema } from './selfSentForm';

const values = { sentDate: '2027-01-04', isRegistered: true, deliveredDate: '2027-01-05' };

function parseValues(changes, answerReceivedDate = null) {
  const schema = createSelfSentFormSchema('2027-01-10', answerReceivedDate);
  return v.safeParse(schema, { ...values, ...changes }, { abortPipeEarly: true });
}

test.each([
  [{ sentDate: null }, 'sentDateMissing'],
  [{ sentDate: '2027-01-11' }, 'sentInFuture'],
  [{ sentDate: '2022-01-09' }, 'sentTooLongAgo'],
  [{ isRegistered: null }, 'mailClassMissing'],
  [{ deliveredDate: '2027-01-03' }, 'deliveredBeforeSent'],
  [{ deliveredDate: '2027-01-11' }, 'deliveredInFuture'],
])('rejects %j with %s', (changes, expectedError) => {
  expect(parseValues(changes).issues?.map(({ message }) => message)).toEqual([expectedError]);
});

test('rejects a sent date after the recorded answer', () => {
  expect(parseValues({}, '2027-01-03').issues?.[0].message).toBe('sentAfterAnswer');
});

test('drops the delivery date of ordinary mail', () => {
  expect(parseValues({ isRegistered: false }).output).toEqual({
    sentDate: '2027-01-04',
    isRegistered: false,
    deliveredDate: null,
  });
});
