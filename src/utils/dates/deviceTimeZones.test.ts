import { execFileSync } from 'node:child_process';

// Jest cannot change the time zone of a running test, so each zone gets a Node process.
const script = `
  const { addDaysToDate, addMonthsToDate, countDays } = require('./isoDate.ts');
  const { addWorkingDays } = require('./workingDays.ts');
  const { getZurichDate, getZurichInstant } = require('./zurichTime.ts');
  const { formatDate } = require('../format/formatDates.ts');
  console.log(JSON.stringify({
    zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    zurichDate: getZurichDate(new Date('2027-01-10T23:05:00Z')),
    zurichInstant: getZurichInstant('2027-03-28', 9),
    datesAcrossClockChanges: ['2027-03-13', '2027-03-27', '2027-09-04'].map((date) => addDaysToDate(date, 1)),
    dayCount: countDays('2027-03-01', '2027-09-05'),
    monthEnd: addMonthsToDate('2028-01-31', 1),
    workingDate: addWorkingDays('2027-03-25', 1),
    text: formatDate('2027-05-01', 'en'),
  }));
`;

// Santiago starts summer time at midnight on 5 September 2027, so that day has no 00:00.
test.each(['Europe/Zurich', 'America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati'])(
  'a device in %s calculates the same dates',
  (zone) => {
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: zone },
      encoding: 'utf8',
    });

    expect(JSON.parse(output)).toEqual({
      zone,
      zurichDate: '2027-01-11',
      zurichInstant: '2027-03-28T07:00:00.000Z',
      datesAcrossClockChanges: ['2027-03-14', '2027-03-28', '2027-09-05'],
      dayCount: 188,
      monthEnd: '2028-02-29',
      workingDate: '2027-03-30',
      text: '1\u00a0May 2027',
    });
  },
);
