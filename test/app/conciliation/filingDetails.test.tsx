import { fireEvent, screen } from '@testing-library/react-native';
import { createDeliveredCase, createParties } from '../../fixtures/caseFixtures';
import {
  createFilingCase,
  createPartiesInTown,
  FILING_DATE,
} from '../../fixtures/conciliationFixtures';
import { flushEffects, getCurrentRouteName, openScreen, restartApp } from '../support/renderApp';
import { selectOption } from '../support/selectOption';
import { fillField, getButton, openFiling, pressButton, readConciliation } from './filingSteps';

async function chooseRadio(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await flushEffects();
}

describe('authority', () => {
  function openAuthority(postcode, city) {
    const rentCase = createFilingCase({}, { parties: createPartiesInTown(postcode, city) });
    return openFiling(rentCase, { routeName: 'ConciliationAuthority' });
  }

  test('a sole candidate is preselected and shown with the date of its address', async () => {
    await openAuthority('8400', 'Winterthur');
    expect(
      screen.getByText('Bezirksgericht Winterthur, Schlichtungs\u00adbehörde'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/list of 8\sJuly 2026/)).toBeOnTheScreen();
  });

  test('the tenant chooses among several candidates, which sets the language', async () => {
    const platform = await openAuthority('6900', 'Lugano');
    await pressButton(/Lugano Est/);
    expect((await readConciliation(platform)).authority).toMatchObject({
      id: 'ti-lugano-est',
      language: 'it',
    });
  });

  test('an unknown address starts from the canton, and a bilingual office offers both languages', async () => {
    const platform = await openAuthority('8099', 'Musterhausen');
    selectOption('Canton', 'Valais / Wallis');
    await pressButton(/Commission cantonale/);
    await chooseRadio('Français');
    expect((await readConciliation(platform)).authority).toMatchObject({
      id: 'vs',
      language: 'fr',
    });
  });

  test('a flagged address has to be confirmed', async () => {
    await openFiling(createFilingCase({}, { parties: createPartiesInTown('5600', 'Lenzburg') }));
    expect(screen.getByText('Still needed: a check of the authority’s address.')).toBeOnTheScreen();
    await pressButton(/^Authority/);
    await pressButton('The address is correct');
    expect(screen.queryByText(/a check of the authority’s address/)).toBeNull();
  });

  test('a corrected address is stored as confirmed', async () => {
    const platform = await openAuthority('5600', 'Lenzburg');
    await pressButton('Correct the address');
    await fillField('Authority: Street', ' Musterweg ');
    await pressButton('Save');
    expect(screen.getByText('You corrected this address.')).toBeOnTheScreen();
    expect((await readConciliation(platform)).authority).toMatchObject({
      address: { street: 'Musterweg' },
      isAddressConfirmed: true,
    });
  });
});

describe('parties', () => {
  const options = { routeName: 'ConciliationParties' };

  test('an incomplete telephone number gets a message and survives a restart', async () => {
    const platform = await openFiling(createDeliveredCase(), options);
    await fillField('Your telephone number', '079 123');
    await pressButton('Save');
    expect(screen.getAllByText(/Enter the whole number/)).toHaveLength(2);

    await restartApp(platform);
    await openScreen('ConciliationParties', { caseId: 'case-1' });
    expect(screen.getByLabelText('Your telephone number')).toHaveDisplayValue('079 123');
  });

  test('a case that knows only the manager asks for the landlord', async () => {
    const parties = createParties({ landlord: null, propertyManager: createParties().landlord });
    const platform = await openFiling(createDeliveredCase({ parties }), options);
    await fillField('Your telephone number', '+41 79 123 45 67');
    await pressButton('Save');
    expect(getCurrentRouteName()).toBe('ConciliationParties');

    await fillField('Landlord: Name or company', 'Peter Muster');
    await pressButton('Use the manager’s address (c/o)');
    await pressButton('Save');
    expect(await readConciliation(platform)).toMatchObject({
      phoneNumber: '079 123 45 67',
      landlord: { name: 'Peter Muster', careOf: 'Muster Immobilien AG', street: 'Marktgasse' },
    });
  });

  test('a co-tenant who will not sign is stored with an address and is not asked to sign', async () => {
    const platform = await openFiling(createFilingCase(), options);
    fireEvent(screen.getByLabelText('A co-tenant will not sign'), 'valueChange', true);
    await flushEffects();
    await chooseRadio('Luca Muster');
    await pressButton('Save');
    expect((await readConciliation(platform)).nonSigningTenant).toMatchObject({
      tenantIndex: 1,
      address: { name: 'Luca Muster', street: 'Lindenstrasse' },
    });

    await openScreen('ConciliationSignatures', { caseId: 'case-1' });
    expect(screen.getAllByRole('button', { name: 'Accept' })).toHaveLength(1);
  });
});

describe('hearing and outcome', () => {
  const options = { routeName: 'ConciliationProgress', now: '2027-04-06' };
  const postedCase = createFilingCase({ postedDate: FILING_DATE });

  test('a hearing date is stored and can be removed', async () => {
    const platform = await openFiling(postedCase, options);
    await fillField('Date of the hearing', '2027-05-04');
    expect(await readConciliation(platform)).toMatchObject({ hearingDate: '2027-05-04' });
    await pressButton('Remove the date');
    expect(await readConciliation(platform)).toMatchObject({ hearingDate: null });
  });

  test('a posting date after the deadline gets a warning, and posting can be undone', async () => {
    const platform = await openFiling(postedCase, options);
    await fillField('Date of posting', '2027-03-13');
    expect(screen.getByText(/after the safe date of 12\sMarch 2027/)).toBeOnTheScreen();
    await pressButton('I have not posted it');
    expect(await readConciliation(platform)).toMatchObject({ postedDate: null });
  });

  test('an agreement needs its rent and start date', async () => {
    const platform = await openFiling(postedCase, options);
    await pressButton(/^Outcome/);
    await pressButton('Save');
    expect(screen.getAllByText('Choose how it ended.')).toHaveLength(2);

    await chooseRadio('A lower rent');
    await fillField('New net rent per month', "2'080.–");
    await fillField('New rent starts on', '2027-05-01');
    await pressButton('Save');
    expect((await readConciliation(platform)).outcome).toEqual({
      kind: 'agreement',
      date: '2027-04-06',
      offer: { newRentCents: 208_000, startDate: '2027-05-01' },
    });
    expect(getCurrentRouteName()).toBe('CaseDetail');
  });

  test('an outcome can be removed', async () => {
    const outcome = { kind: 'noAgreement', date: '2027-04-01' };
    const platform = await openFiling(
      createFilingCase({ postedDate: FILING_DATE, outcome }),
      options,
    );
    expect(getButton('Outcome, No agreement')).toBeOnTheScreen();
    await pressButton(/^Outcome/);
    await pressButton('Remove the outcome');
    expect(await readConciliation(platform)).toMatchObject({ outcome: null });
  });
});
