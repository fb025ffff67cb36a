import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDraftCase, createLease, createParties } from '../../fixtures/caseFixtures';
import { getCurrentRouteName, openScreen, readStoredCases, renderApp } from '../support/renderApp';
import { fillField, openStep, pressControl } from './wizardSteps';

const defaultLease = createLease({
  areTerminationDatesConfirmed: false,
  isCostRateConfirmed: false,
});

async function fillAddress(label, fields) {
  for (const [field, text] of Object.entries(fields)) await fillField(`${label}: ${field}`, text);
}

/** Fills every required field, for a home at `postcode`. */
async function enterParties({ postcode = '9000', lease = createLease() } = {}) {
  const platform = await openStep('Parties', createDraftCase({ lease }));
  await fillField('Your full name', ' Anna  Muster ');
  await fillAddress('Rented home', { Street: 'Lindenstrasse 14', Postcode: postcode });
  await fillAddress('Landlord', {
    'Name or company': 'Muster Immobilien AG',
    Street: 'Marktgasse',
    'No.': '3',
    Postcode: 'ch-9000',
  });
  return platform;
}

async function readCase(platform) {
  return (await readStoredCases(platform))[0];
}

test('typed parties are stored in their clean form, and signing follows', async () => {
  const platform = await enterParties();

  await pressControl('Next');

  expect(await readCase(platform)).toMatchObject({
    parties: createParties({ tenantNames: ['Anna Muster'] }),
  });
  expect(getCurrentRouteName()).toBe('Signatures');
});

test('autofill, which changes several fields before the next render, keeps them all', async () => {
  await openStep('Parties', createDraftCase());
  const getInput = (field) => screen.getByLabelText(`Rented home: ${field}`);

  await act(async () => {
    fireEvent.changeText(getInput('Street'), 'Seeweg 8');
    fireEvent.changeText(getInput('Postcode'), '1008');
    fireEvent.changeText(getInput('Town'), 'Prilly');
  });

  expect(getInput('Street')).toHaveDisplayValue('Seeweg 8');
  expect(getInput('Postcode')).toHaveDisplayValue('1008');
  expect(getInput('Town')).toHaveDisplayValue('Prilly');
});

test('a landlord who is only named in the letter need not fit the envelope window', async () => {
  const { landlord } = createParties();
  const name = 'Anlagestiftung der Pensionskasse Muster für schweizerische Wohnimmobilien';
  const parties = createParties({
    propertyManager: landlord,
    landlord: { ...landlord, name, careOf: 'Muster Verwaltung AG', poBox: 'Postfach 12' },
  });
  await openStep('Parties', createDraftCase({ parties }));

  await pressControl('Next');

  expect(getCurrentRouteName()).toBe('Signatures');
});

test('an empty form lists each missing entry with its section', async () => {
  await openStep('Parties', createDraftCase());

  await pressControl('Next');

  expect(screen.getAllByRole('link')).toHaveLength(8);
  expect(screen.getByText('Rented home: Enter the street.')).toBeOnTheScreen();
  expect(screen.getAllByText('Enter the street.')).toHaveLength(2);
});

test('up to four tenants can be added, and removing one keeps the others', async () => {
  const platform = await enterParties();
  for (const [index, name] of ['Luca Muster', 'Milena Šarić', 'Thi Nguyễn'].entries()) {
    await pressControl('Add a tenant');
    await fillField(`Full name of tenant ${index + 2}`, name);
  }
  expect(screen.queryByRole('button', { name: 'Add a tenant' })).toBeNull();

  await pressControl('Remove tenant 2');
  await pressControl('Next');

  const { parties } = await readCase(platform);
  expect(parties.tenantNames).toEqual(['Anna Muster', 'Milena Šarić', 'Thi Nguyễn']);
});

test('a postcode with several towns offers them and preselects its language', async () => {
  const platform = await enterParties({ postcode: '1008' });

  await pressControl('Prilly');
  await pressControl('Next');

  const { parties } = await readCase(platform);
  expect(parties).toMatchObject({ rentalAddress: { city: 'Prilly' }, letterLanguage: 'fr' });
});

test('the letter language can differ from the local one', async () => {
  const platform = await enterParties();

  await pressControl('Italiano', 'radio');
  await pressControl('Next');

  expect((await readCase(platform)).parties.letterLanguage).toBe('it');
});

test('a manager with a PO box postcode is accepted after a confirmation', async () => {
  const platform = await enterParties();
  await pressControl('Both', 'radio');
  await pressControl('Property manager: Add c/o or PO box');
  await fillAddress('Property manager', {
    'Name or company': 'Muster Verwaltung AG',
    'PO box': '12',
    Postcode: '8036',
    Town: 'Zürich',
  });
  await pressControl('Next');
  expect(screen.getByText(/^This postcode is not in the official directory/)).toBeOnTheScreen();

  await pressControl('Postcode and town are correct as typed', 'checkbox');
  await pressControl('Next');

  expect((await readCase(platform)).parties).toMatchObject({
    landlord: { name: 'Muster Immobilien AG' },
    propertyManager: { street: '', poBox: 'Postfach 12', postcode: '8036' },
  });
});

test('a return address with c/o is stored beside the rented home', async () => {
  const platform = await enterParties();
  await pressControl('I receive mail at another address', 'checkbox');
  await pressControl('Return address: Add c/o or PO box');
  await fillAddress('Return address', {
    'c/o': 'c/o Muster',
    Street: 'Seeweg 8',
    Postcode: '6003',
  });

  await pressControl('Next');

  const { returnAddress } = (await readCase(platform)).parties;
  expect(returnAddress).toMatchObject({ careOf: 'Muster', houseNo: '8', city: 'Luzern' });
});

describe('local practice', () => {
  test('the termination dates have to be answered', async () => {
    await enterParties({ postcode: '8004', lease: defaultLease });

    await pressControl('Next');

    expect(screen.getAllByText('Choose when your lease can end.')).toHaveLength(2);
  });

  test('keeping any month-end goes straight to signing', async () => {
    await enterParties({ postcode: '8004', lease: defaultLease });

    await pressControl('Any month-end', 'radio');
    await pressControl('Next');

    expect(getCurrentRouteName()).toBe('Signatures');
  });

  test('Zürich’s dates show the changed result before signing', async () => {
    const platform = await enterParties({ postcode: '8004', lease: defaultLease });
    await pressControl('End of March or September', 'radio');

    await pressControl('Next');
    expect(getCurrentRouteName()).toBe('Parties');
    expect(screen.getByText('1 October 2027')).toBeOnTheScreen();
    expect(screen.getByText('Before: 1 May 2027')).toBeOnTheScreen();
    await pressControl('Continue to signing');

    expect((await readCase(platform)).lease.terminationMonths).toEqual([3, 9]);
    expect(getCurrentRouteName()).toBe('Signatures');
  });

  test('Lucerne asks for the lease’s dates and about its cost practice', async () => {
    const platform = await enterParties({ postcode: '6003', lease: defaultLease });
    await pressControl('Other dates or a longer notice period', 'radio');
    await pressControl('June', 'checkbox');
    await pressControl('Lucerne’s practice: 0 % a year', 'radio');

    await pressControl('Next');
    expect(screen.getByText('CHF 116.10')).toBeOnTheScreen();
    expect(screen.getByText('Before: CHF 26.80')).toBeOnTheScreen();
    await pressControl('Continue to signing');

    const { lease } = await readCase(platform);
    expect(lease).toMatchObject({ terminationMonths: [6], costPercentPerYear: 0 });
  });

  test('an address in another town asks about the dates again', async () => {
    await openStep('Parties', createDraftCase({ parties: createParties() }));
    expect(screen.queryByText('When can your lease end?')).toBeNull();

    await fillField('Rented home: Postcode', '3011');

    expect(screen.getByRole('radio', { name: 'End of April or October' })).toBeOnTheScreen();
  });
});

test('an address that the postal partner rejected is pointed out', async () => {
  await renderApp({ cases: [createDraftCase({ parties: createParties() })] });

  await openScreen('Parties', { caseId: 'case-1', isAddressRejected: true });

  expect(screen.getByText(/could not use this address/)).toBeOnTheScreen();
});
