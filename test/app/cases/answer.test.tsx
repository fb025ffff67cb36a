import { screen, waitFor } from '@testing-library/react-native';
import { createDeliveredCase } from '../../fixtures/caseFixtures';
import { partialAnswer, refusal } from '../../fixtures/statusCases';
import { createGrantedPlatform } from '../notifications/support';
import {
  getCurrentRouteName,
  openScreen,
  readStoredCases,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { fillField, openCase, pressButton, selectRadio } from './support';

const TODAY = '2027-01-24';

async function enterAnswer(kindLabel) {
  const platform = await openCase(TODAY, createDeliveredCase());
  await pressButton('Landlord answered');
  await selectRadio(kindLabel);
  await fillField('When did it arrive?', '2027-01-20');
  return platform;
}

async function readStoredAnswer(platform) {
  return (await readStoredCases(platform))[0].answer;
}

test('an acceptance shows the new rent and when to change the standing order', async () => {
  const platform = await enterAnswer('Accepted');

  await pressButton('Save answer');

  expect(screen.getByText('CHF 2’060.75')).toBeOnTheScreen();
  expect(screen.getByText(/from the payment due for 1 May 2027/)).toBeOnTheScreen();
  expect(screen.getByText('Saved so far')).toBeOnTheScreen();
  expect((await readStoredCases(platform))[0].formDrafts).toEqual({});
});

test('an acceptance stops every reminder', async () => {
  const platform = createGrantedPlatform();
  await renderApp({ platform, cases: [createDeliveredCase()], now: TODAY });
  await waitFor(() => expect(platform.pushChannel.getScheduledNotifications()).not.toEqual([]));
  await openScreen('Answer', { caseId: 'case-1' });
  await selectRadio('Accepted');
  await fillField('When did it arrive?', '2027-01-20');

  await pressButton('Save answer');

  await waitFor(() => expect(platform.pushChannel.getScheduledNotifications()).toEqual([]));
});

test('less than the request cannot be recorded as an acceptance', async () => {
  const platform = await enterAnswer('Accepted');
  await fillField('New net rent per month', '2100');

  await pressButton('Save answer');

  expect(screen.getAllByText(/Choose “Partly accepted”/)).toHaveLength(2);
  expect(await readStoredAnswer(platform)).toBeNull();
});

test('a refusal explains its reason and advances the filing deadline', async () => {
  const platform = await enterAnswer('Refused');
  await selectRadio('A rent reservation');
  expect(screen.getByText(/conciliation is then 19 February 2027/)).toBeOnTheScreen();

  await pressButton('Save answer');

  expect(screen.getByText('26 days left')).toBeOnTheScreen();
  expect(screen.getByText(/counts only if your lease/)).toBeOnTheScreen();
  expect(await readStoredAnswer(platform)).toEqual({ ...refusal, reason: 'reservation' });
});

test('the date of arrival has no default, and its error clears once it is chosen', async () => {
  await openCase(TODAY, createDeliveredCase());
  await pressButton('Landlord answered');
  await selectRadio('Refused');

  await pressButton('Save answer');
  expect(screen.getAllByText(/Choose the day on which the answer arrived/)).toHaveLength(2);

  await fillField('When did it arrive?', '2027-01-20');
  expect(screen.queryByText(/Choose the day on which the answer arrived/)).toBeNull();
});

test('a request for more time changes no deadline and can be removed', async () => {
  const platform = await enterAnswer('Asked for more time');

  await pressButton('Save answer');
  expect(screen.getByText('Due 11 Feb 2027')).toBeOnTheScreen();
  expect(screen.getByText(/asked for more time on 20 January 2027/)).toBeOnTheScreen();

  await pressButton('Remove this note');
  expect(await readStoredCases(platform)).toMatchObject([{ extensionRequestDate: null }]);
});

test('an unsaved answer survives a restart', async () => {
  const platform = await enterAnswer('Refused');

  await restartApp(platform);
  await openScreen('Answer', { caseId: 'case-1' });

  expect(screen.getByRole('radio', { name: 'Refused' })).toBeChecked();
  expect(screen.getByText('20 January 2027')).toBeOnTheScreen();
});

test('an unsaved refusal shows its earlier deadline until it is discarded', async () => {
  await enterAnswer('Refused');

  await pressButton('Back');
  expect(screen.getByText(/With it, your last day .* is 19 February 2027/)).toBeOnTheScreen();

  await pressButton('Discard it');
  expect(screen.queryByText('You have not saved the answer')).toBeNull();
});

test('correcting the date keeps the offer and moves the deadline', async () => {
  const platform = await openCase(TODAY, createDeliveredCase({ answer: partialAnswer }));
  await pressButton(/^Change: Answer of/);
  await fillField('When did it arrive?', '2027-01-18');

  await pressButton('Save and check the offer');

  expect(screen.getByText(/conciliation by 17 February 2027/)).toBeOnTheScreen();
  expect((await readStoredAnswer(platform)).offer).toEqual(partialAnswer.offer);
});

test('removing an answer restores the earlier deadlines', async () => {
  await openCase(TODAY, createDeliveredCase({ answer: refusal }));
  await pressButton(/^Change: Answer of/);

  await pressButton('Remove this answer');
  await pressButton('Remove');

  expect(screen.getByText('Due 11 Feb 2027')).toBeOnTheScreen();
});

describe('an offer', () => {
  async function enterOffer() {
    const platform = await enterAnswer('Partly accepted');
    await pressButton('Save and check the offer');
    await fillField('New net rent per month', "Fr. 2'110.–");
    await fillField('New rent starts on', '2027-07-01');
    return platform;
  }

  test('is shown beside the claim, with the gap, the cost rate and the warning', async () => {
    await enterOffer();

    // 2110 − 2060.75 a month; two months of 89.25; (5.660 − 0.260 − 1.860) % over 2.5 years.
    for (const text of ['CHF 49.25', 'CHF 591.00', 'CHF 178.50', /cost increase of 1\.42 %/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByText(/conciliation by 19 February 2027/)).toBeOnTheScreen();
    expect(screen.getByText('A small reduction can cost you the rest')).toBeOnTheScreen();
  });

  test('is stored on the way to the follow-ups', async () => {
    const platform = await enterOffer();

    await pressButton('Keep my claim');

    expect(getCurrentRouteName()).toBe('FollowUp');
    expect(await readStoredAnswer(platform)).toMatchObject({
      offer: partialAnswer.offer,
      isOfferAccepted: false,
    });
  });

  test('need not be entered to keep the claim', async () => {
    await enterAnswer('Partly accepted');
    await pressButton('Save and check the offer');

    await pressButton('Keep my claim');

    expect(getCurrentRouteName()).toBe('FollowUp');
  });

  test('leads back to the case once the filing deadline is missed', async () => {
    await openCase('2027-03-20', createDeliveredCase({ answer: partialAnswer }));
    await pressButton('Check the offer');

    await pressButton('Save without accepting');

    expect(getCurrentRouteName()).toBe('CaseDetail');
  });

  test('can be accepted, and the acceptance undone', async () => {
    await enterOffer();

    await pressButton('Accept this offer');
    await pressButton('Accept');
    expect(screen.getByText('Your new rent')).toBeOnTheScreen();

    await pressButton('Change: Offer that you accepted');
    await pressButton('Undo acceptance');
    expect(screen.getByText('By 19 Feb 2027')).toBeOnTheScreen();
  });
});
