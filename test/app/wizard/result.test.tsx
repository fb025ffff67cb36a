import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createDraftCase, createLease } from '../../fixtures/caseFixtures';
import { cpiRatioFixture } from '../../fixtures/cpiRatioFixture';
import { openScreen, readStoredCases, renderApp } from '../support/renderApp';
import { selectOption } from '../support/selectOption';
import { enterLease, fillField, openStep, pressControl, RATE_LABEL } from './wizardSteps';

function openResult(changes = {}) {
  const lease = createLease({ areTerminationDatesConfirmed: false, ...changes });
  return openStep('Result', createDraftCase({ lease }));
}

function expectSaving(amount) {
  expect(screen.getByLabelText(`Your saving per month: CHF ${amount}`)).toBeOnTheScreen();
}

function expectNoClaim() {
  expect(screen.queryByRole('button', { name: /Write my letter|Send/ })).toBeNull();
  expect(screen.getByLabelText('Rate alert')).toBeOnTheScreen();
}

test('acceptance check 2: two steps and an index ratio of 1.02 give 5.66 % minus the offsets', async () => {
  const platform = createFakePlatform();
  platform.serverApi.officialData = cpiRatioFixture;
  await renderApp({ platform });
  await enterLease('2000');
  selectOption(RATE_LABEL, '1.75 %');

  await pressControl('Show my result');

  expect(screen.getByRole('button', { name: /^Lower reference rate, −5.66/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Inflation, \+0.80/ })).toBeOnTheScreen();
  // 2000 × (5.6604 − 0.8 − 1.25) %
  expectSaving('72.20');

  await pressControl(/^Landlord’s costs/);
  await pressControl('0 %', 'radio');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /^Your rent changes by, −4.86/ })).toBeOnTheScreen();
  expectSaving('97.20');
});

test('acceptance check 3: a base rate equal to the current one offers the alert and no letter', async () => {
  await renderApp();
  await enterLease('2000');
  selectOption(RATE_LABEL, '1.25 %');

  await pressControl('Show my result');

  expect(screen.getByText('No claim right now')).toBeOnTheScreen();
  expectNoClaim();
});

test('the result names the saving without costs, the payback, the defences and the data', async () => {
  await openResult();

  expect(screen.getByText(/Without flat costs you would save CHF 116.10/)).toBeOnTheScreen();
  expect(screen.getByText('Your first month’s saving repays it')).toBeOnTheScreen();
  expect(screen.getByText(/Reservations, improvements, insufficient yield/)).toBeOnTheScreen();
  expect(screen.getByText('Rate as of 10 Jan 2027, index of November 2026')).toBeOnTheScreen();
});

test('a small saving shows how many months repay the minimum price', async () => {
  // 200 × (2.9126 − 0.26 − 1.25) % = 2.80 a month
  await openResult({ netRentCents: 20_000, baseRateBasisPoints: 150 });

  expect(screen.getByText('Your saving repays it in 4 months')).toBeOnTheScreen();
});

test.each([
  [/^Lower reference rate/, 'Reduction: 6 ÷ 106', 'Art. 13 VMWG', '835_835_835/de#art_13'],
  [/^Inflation/, 'Index, June 2024', 'Art. 16 VMWG', '835_835_835/de#art_16'],
  [/^Your rent changes by/, /rounded to 0.01/, 'Art. 270a CO', '317_321_377/en#art_270_a'],
  [/What else can my landlord/, 'A reservation', 'Art. 18 VMWG', '835_835_835/de#art_18'],
])('the row %s opens its explanation and source', async (row, text, citation, urlEnd) => {
  const platform = await openResult();

  await pressControl(row);
  await pressControl(citation, 'link');

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(platform.device.openUrl).toHaveBeenCalledWith(expect.stringContaining(urlEnd));
});

test('a typed cost rate is refused above 1 % and applied once it is valid', async () => {
  await openResult();
  await pressControl(/^Landlord’s costs/);
  await fillField('Flat rate per year', '1.5');
  await pressControl('Save');
  expect(screen.getByText('The flat rate can be at most 1 % a year.')).toBeOnTheScreen();

  await fillField('Flat rate per year', '0,3 %');
  await pressControl('Save');

  // 2150 × (5.6604 − 0.26 − 0.75) %
  expectSaving('100.00');
});

test('the notice period and one termination date a year move the dates', async () => {
  await openResult();
  await pressControl(/^Send by/);
  selectOption('Notice period', '4 months');
  await pressControl('Only certain months', 'radio');
  await pressControl('Save');
  expect(screen.getByText('Choose at least one month.')).toBeOnTheScreen();

  await pressControl('June', 'checkbox');
  await pressControl('Save');

  expect(screen.getByText('1 Jul 2027')).toBeOnTheScreen();
  expect(screen.getByText('Send by 23 February')).toBeOnTheScreen();
  expect(screen.getByText('4 months’ notice · End of June')).toBeOnTheScreen();
});

test('a chosen effective date has to respect the notice period', async () => {
  const platform = await openResult();
  await pressControl(/^Send by/);
  await fillField('Lower rent from', '2027-03-01');
  await pressControl('Save');
  expect(screen.getByText(/allow no date before 14 April 2027/)).toBeOnTheScreen();

  await fillField('Lower rent from', '2027-08-01');
  await pressControl('Save');

  const [{ lease }] = await readStoredCases(platform);
  expect(lease.chosenEffectiveDate).toBe('2027-08-01');
  expect(screen.getByText('1 Aug 2027')).toBeOnTheScreen();
});

describe('a prefilled rate that has not fallen', () => {
  beforeEach(async () => {
    await renderApp();
    await enterLease('2000', '2026-04-01');
    await pressControl('Show my result');
  });

  test('gives no claim only once it is confirmed', async () => {
    expect(screen.queryByText('No claim right now')).toBeNull();

    await pressControl('Confirm 1.25 %');

    expect(screen.getByText('No claim right now')).toBeOnTheScreen();
  });

  test('is replaced by the confirmed one, also on the lease step', async () => {
    await pressControl('1.50 %', 'radio');
    await pressControl('Confirm 1.50 %');

    await pressControl('Back');
    await pressControl('Show my result');

    expect(screen.getByText('1.50 % → 1.25 %')).toBeOnTheScreen();
  });
});

test('a claim that only flat costs remove can be made without them', async () => {
  await openResult({ lastAdjustmentDate: '2015-10-01', baseCpiMonth: '2015-09' });
  expect(screen.getByText('Only flat costs remove your claim')).toBeOnTheScreen();
  expectNoClaim();

  await pressControl('Claim without them');

  // 2150 × (5.6604 − 40 × (106.4 / 97.7 − 1)) %
  expectSaving('45.10');
});

test.each([
  [{ baseRateBasisPoints: 150, baseCpiMonth: '2017-09' }, /Nothing is left to claim/],
  [{ baseRateBasisPoints: 100 }, /could prompt an increase/],
  [{ leaseType: 'stepped' }, /Once it has ended, check again/],
  [{ leaseType: 'fixedTerm' }, /when you negotiate a renewal/],
  [{ leaseType: 'subsidised' }, /Ask the housing office/],
  [{ leaseType: 'luxury' }, /Size alone is not luxury/],
  [{ leaseType: 'holiday' }, /If you rent it for longer/],
])('%j has no claim and its own explanation', async (changes, explanation) => {
  await openResult(changes);

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expectNoClaim();
});

test('a stored index month without a value names the newest one', async () => {
  await openResult({ baseCpiMonth: '2026-12' });

  expect(screen.getByText(/for December 2026.*The newest is November 2026/)).toBeOnTheScreen();
});

test('a stale rate is flagged', async () => {
  const platform = createFakePlatform();
  platform.setOnline(false);
  await renderApp({ platform, cases: [createDraftCase()], now: '2027-03-02' });

  await openScreen('Result', { caseId: 'case-1' });

  expect(screen.getByText('The rate may have changed')).toBeOnTheScreen();
});
