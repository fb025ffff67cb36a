import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createDeliveredCase } from '../../fixtures/caseFixtures';
import { flushEffects, openScreen, readStoredCases, renderApp } from '../support/renderApp';

async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await flushEffects();
}

function listRemindedCaseIds({ pushChannel }) {
  const caseIds = pushChannel.getScheduledNotifications().map(({ data }) => data.caseId);
  return [...new Set(caseIds)].sort();
}

test('deleting a case removes its files, temporary copies and reminders, and no others', async () => {
  const platform = createFakePlatform();
  platform.pushChannel.permission = 'granted';
  const keptCase = createDeliveredCase({ id: 'kept' });
  const cases = [createDeliveredCase({ id: 'deleted' }), keptCase];
  await renderApp({ platform, cases, now: '2027-01-13' });
  await platform.fileStore.writeFile('cases/deleted/photo.jpg', new Uint8Array(1));
  await platform.fileStore.writeTemporaryFile('letter.pdf', new Uint8Array(1));
  await openScreen('CaseDetail', { caseId: 'deleted' });
  expect(listRemindedCaseIds(platform)).toEqual(['deleted', 'kept']);

  await pressButton('More actions');
  await pressButton('Delete case');
  await pressButton(/^Delete/);
  await flushEffects();

  expect(await readStoredCases(platform)).toEqual([keptCase]);
  expect([...platform.fileStore.files.keys()]).toEqual(['cases/kept/key-request.pdf']);
  expect(platform.fileStore.temporaryFiles.size).toBe(0);
  expect(listRemindedCaseIds(platform)).toEqual(['kept']);
});
