import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { resetToCase } from '../../../src/navigation/resetToCase';
import { getCaseDeadlines } from '../../../src/utils/case/caseDeadlines';
import { datedCaseArbitrary } from '../../fixtures/caseArbitrary';
import { flushEffects, openScreen, renderApp } from '../support/renderApp';

const samples = fc.sample(datedCaseArbitrary, { seed: 2, numRuns: 12 });

test.each(samples)('generated case %# renders on each screen', async ({ rentCase, today }) => {
  const params = { caseId: rentCase.id };
  await renderApp({ cases: [rentCase], now: today });
  expect(screen.getByText('Your cases')).toBeOnTheScreen();

  act(() => resetToCase(rentCase.id));
  await flushEffects();
  expect(screen.getByText('Case created')).toBeOnTheScreen();

  if (!getCaseDeadlines(rentCase)) return;
  await openScreen('FollowUp', params);
  expect(screen.getByText('Follow-up')).toBeOnTheScreen();
  await openScreen('Answer', params);
  expect(screen.getByText('What did your landlord say?')).toBeOnTheScreen();
});
