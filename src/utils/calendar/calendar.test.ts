import {
  createDeliveredCase,
  createDraftCase,
  createPaidCase,
} from '../../../test/fixtures/caseFixtures';
import { createEmptyConciliation } from '../case/conciliationSchema';
import { buildCalendarFile } from './buildCalendarFile';
import { getCalendarEntries } from './getCalendarEntries';

const NOW = new Date('2027-01-12T10:00:00Z');
const event = { id: 'case-1-filing', date: '2028-02-29', title: 'Last day', description: 'Text' };

describe('getCalendarEntries', () => {
  test('lists both deadlines while the answer is open', () => {
    expect(getCalendarEntries(createDeliveredCase(), '2027-01-12')).toEqual([
      { kind: 'responseDeadline', date: '2027-02-11', caveat: null },
      { kind: 'filingDeadline', date: '2027-03-12', caveat: 'earlierIfAnswered' },
    ]);
  });

  test('marks the response deadline as provisional before delivery', () => {
    expect(getCalendarEntries(createPaidCase(), '2027-01-10')[0].caveat).toBe('provisional');
  });

  test('lists only the earlier filing deadline after a refusal', () => {
    const answer = { kind: 'refused', receivedDate: '2027-01-20', reason: 'none' };

    expect(getCalendarEntries(createDeliveredCase({ answer }), '2027-01-20')).toEqual([
      { kind: 'filingDeadline', date: '2027-02-19', caveat: null },
    ]);
  });

  test('lists the hearing after a filing', () => {
    const conciliation = { ...createEmptyConciliation(), hearingDate: '2027-04-01' };

    expect(getCalendarEntries(createDeliveredCase({ conciliation }), '2027-03-01')).toMatchObject([
      { kind: 'hearing', date: '2027-04-01' },
    ]);
  });

  test.each([
    ['a draft', createDraftCase(), '2027-01-12'],
    ['a closed case', createDeliveredCase({ closedDate: '2027-01-12' }), '2027-01-12'],
    ['past deadlines', createDeliveredCase(), '2027-03-13'],
  ])('is empty for %s', (_, rentCase, today) => {
    expect(getCalendarEntries(rentCase, today)).toEqual([]);
  });
});

describe('buildCalendarFile', () => {
  test('writes an all-day event with an alarm at 09:00 on the day before', () => {
    expect(buildCalendarFile([event], NOW).split('\r\n')).toEqual(
      expect.arrayContaining([
        'UID:case-1-filing@ch.senkli.app',
        'DTSTAMP:20270112T100000Z',
        'DTSTART;VALUE=DATE:20280229',
        'DTEND;VALUE=DATE:20280301',
        'TRIGGER:-PT15H',
      ]),
    );
  });

  test('keeps separators and line breaks in a title as text', () => {
    const lines = buildCalendarFile([{ ...event, title: 'A, B; C\nEND:VEVENT' }], NOW).split(
      /\r?\n/,
    );

    expect(lines).toContain('SUMMARY:A\\, B\\; C\\nEND:VEVENT');
    expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
  });
});
