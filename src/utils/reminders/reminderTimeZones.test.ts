import { execFileSync } from 'node:child_process';

// Jest cannot change the time zone of a running test, so each zone gets a Node process.
const script = `
  const { createDeliveredCase } = require('../../../test/fixtures/caseFixtures.ts');
  const { officialDataFixture } = require('../../../dev/shared/officialDataFixture.ts');
  const { buildCalendarFile } = require('../calendar/buildCalendarFile.ts');
  const { planReminders } = require('./planReminders.ts');
  const now = new Date('2027-02-10T00:05:00+01:00');
  const event = { id: 'id', date: '2027-03-12', title: 'Title', description: 'Text' };
  console.log(JSON.stringify({
    fireAt: planReminders([createDeliveredCase()], officialDataFixture, now)[0].fireAt,
    calendarDates: buildCalendarFile([event], now).match(/(?<=VALUE=DATE:)\\d+/g),
  }));
`;

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a phone in %s gets the reminders and calendar dates of Zurich',
  (zone) => {
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: zone },
      encoding: 'utf8',
    });

    expect(JSON.parse(output)).toEqual({
      fireAt: '2027-02-10T08:00:00.000Z',
      calendarDates: ['20270312', '20270313'],
    });
  },
);
