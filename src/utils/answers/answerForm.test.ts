import * as v from 'valibot';
import { createAnswerFormSchema } from './answerForm';

const limits = {
  sentDate: '2027-01-11',
  today: '2027-01-24',
  previousRentCents: 215_000,
  requestedRent: { newRentCents: 206_075, startDate: '2027-05-01' },
};
const values = {
  kind: 'accepted',
  receivedDate: '2027-01-20',
  reason: 'none',
  newRent: '2060.75',
  startDate: '2027-05-01',
};

function parseValues(changes, limitChanges = {}) {
  const schema = createAnswerFormSchema({ ...limits, ...limitChanges });
  return v.safeParse(schema, { ...values, ...changes }, { abortPipeEarly: true });
}

test.each(["2'060.75", '2’060.75', ' CHF 2060,75 ', 'Fr. 2 060.75'])('reads "%s"', (newRent) => {
  expect(parseValues({ newRent })).toMatchObject({ success: true, output: { newRent: 206_075 } });
});

test.each([
  [{ kind: null }, 'kindMissing'],
  [{ receivedDate: null }, 'receivedDateMissing'],
  [{ receivedDate: '2027-01-10' }, 'receivedBeforeRequest'],
  [{ receivedDate: '2027-01-25' }, 'receivedInFuture'],
  [{ newRent: ' ' }, 'rentMissing'],
  [{ newRent: 'less' }, 'rentMalformed'],
  [{ newRent: '2.060' }, 'rentAmbiguous'],
  [{ newRent: '89.25' }, 'rentTooLow'],
  [{ newRent: '2150' }, 'rentNotLower'],
  [{ newRent: '2060.80' }, 'rentAboveRequest'],
  [{ startDate: null }, 'startDateMissing'],
  [{ startDate: '2026-01-10' }, 'startDateTooEarly'],
  [{ startDate: '2027-05-02' }, 'startAfterRequest'],
])('rejects %j with %s', (changes, expectedError) => {
  expect(parseValues(changes).issues?.map(({ message }) => message)).toEqual([expectedError]);
});

test('a refusal ignores the rent fields', () => {
  expect(parseValues({ kind: 'refused', reason: 'yield', newRent: 'less' }).output).toEqual({
    kind: 'refused',
    receivedDate: '2027-01-20',
    reason: 'yield',
  });
});

test.each([
  ['3400', undefined],
  ['20000.05', 'rentTooHigh'],
])('without a known rent, %s gives the error %s', (newRent, expectedError) => {
  const result = parseValues({ newRent }, { previousRentCents: null, requestedRent: null });
  expect(result.issues?.[0].message).toBe(expectedError);
});
