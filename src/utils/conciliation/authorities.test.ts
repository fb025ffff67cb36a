import * as v from 'valibot';
import postcodes from '../../data/postcodes.json';
import { namedAddressSchema } from '../address/addressSchema';
import { letterLanguages } from '../language';
import { doesAddressFitWindow } from '../letters/addressWindow';
import {
  findAuthorities,
  findAuthorityById,
  getCantonAuthorities,
  selectAuthority,
} from './authorities';
import { cantonNames } from './cantons';

const allAuthorities = Object.keys(cantonNames).flatMap(getCantonAuthorities);

function findIds(postcode, city) {
  return findAuthorities({ postcode, city }).map(({ id }) => id);
}

test.each([
  ['8004', 'Zürich', ['zh-zuerich']],
  ['ch-8004', ' zurich ', ['zh-zuerich']],
  ['8400', 'Winterthur', ['zh-winterthur']],
  ['9000', 'St. Gallen', ['sg-st-gallen']],
  ['4051', 'Basel', ['bs']],
  ['1211', 'Genève 3', ['ge']],
  ['1003', 'Lausanne', ['vd-lausanne']],
  ['6900', 'Massagno', ['ti-massagno']],
  ['2610', 'St-Imier', ['be-jura-bernois', 'be-berner-jura-seeland']],
  ['0000', 'Nirgendwo', []],
])('findAuthorities maps %s %s to %j', (postcode, city, expectedIds) => {
  expect(findIds(postcode, city)).toEqual(expectedIds);
});

test.each([
  ['a PO box postcode', '8036', 'Zürich', 'zh-zuerich'],
  ['a town that crosses a cantonal border', '2740', 'Moutier', 'ju-delemont-moutier'],
])('%s has its main office first', (_description, postcode, city, expectedId) => {
  expect(findIds(postcode, city)[0]).toBe(expectedId);
});

test('a city with two offices offers both', () => {
  expect(findIds('6900', 'Lugano')).toEqual(
    expect.arrayContaining(['ti-lugano-est', 'ti-lugano-ovest']),
  );
});

test('a municipality without a recorded office gets its canton’s list', () => {
  const candidates = findAuthorities({ postcode: '6612', city: 'Ascona' });
  expect(candidates.map(({ canton }) => canton)).toEqual(Array(11).fill('TI'));
  expect(candidates[0].id).toBe('ti-locarno');
});

test('every postcode in the directory has a candidate', () => {
  const unserved = Object.keys(postcodes.localities).filter(
    (postcode) => findIds(postcode, '').length === 0,
  );
  expect(unserved).toEqual([]);
});

test('the directory has 131 offices in all 26 cantons', () => {
  expect(new Set(allAuthorities.map(({ id }) => id)).size).toBe(131);
  expect(new Set(allAuthorities.map(({ canton }) => canton)).size).toBe(26);
});

test('every office has a valid address that fits the window, and a letter language', () => {
  const invalidOffices = allAuthorities.filter(
    ({ address, languages }) =>
      !v.is(namedAddressSchema, address) ||
      !doesAddressFitWindow(address) ||
      !v.is(v.pipe(v.array(v.picklist(letterLanguages)), v.nonEmpty()), languages),
  );
  expect(invalidOffices.map(({ id }) => id)).toEqual([]);
});

test('every office has a street or a PO box, which registered mail requires', () => {
  const offices = allAuthorities.filter(({ address }) => !address.street && !address.poBox);
  expect(offices).toEqual([]);
});

test.each([
  ['ge', 'de', 'fr'],
  ['vs', 'de', 'de'],
  ['vs', 'it', 'fr'],
])('office %s answers a preference for %s with %s', (id, preferredLanguage, expectedLanguage) => {
  expect(selectAuthority(findAuthorityById(id), preferredLanguage).language).toBe(expectedLanguage);
});

test('a flagged address starts unconfirmed', () => {
  expect(selectAuthority(findAuthorityById('ag-lenzburg'), 'de').isAddressConfirmed).toBe(false);
  expect(selectAuthority(findAuthorityById('ag-baden'), 'de').isAddressConfirmed).toBe(true);
});
