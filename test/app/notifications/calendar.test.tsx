import { fireEvent, screen } from '@testing-library/react-native';
import { flushEffects, openScreen } from '../support/renderApp';
import { renderDeliveredCase } from './support';

test('"Add to calendar" shares both deadlines as an iCalendar file', async () => {
  const platform = await renderDeliveredCase();
  await openScreen('CaseDetail', { caseId: 'case-1' });

  fireEvent.press(screen.getByRole('button', { name: /^Add to calendar/ }));
  await flushEffects();

  const [{ bytes, ...file }] = platform.sharedFiles;
  expect(file).toEqual({ fileName: 'Senkli-deadlines.ics', mimeType: 'text/calendar' });
  expect(
    Buffer.from(bytes)
      .toString()
      .match(/^(SUMMARY|DTSTART).*/gm),
  ).toEqual([
    'DTSTART;VALUE=DATE:20270211',
    'SUMMARY:Landlord’s answer due · Lindenstrasse 14',
    'DTSTART;VALUE=DATE:20270312',
    'SUMMARY:Last day for conciliation · Lindenstrasse 14',
  ]);
});
