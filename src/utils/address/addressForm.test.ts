import * as v from 'valibot';
import {
  changeAddressField,
  createAddressValues,
  recipientFormSchema,
  rentalAddressFormSchema,
} from './addressForm';

const address = {
  name: 'Muster AG',
  careOf: '',
  street: 'Lindenstrasse',
  houseNo: '14a',
  poBox: '',
  postcode: '8004',
  city: 'Zürich',
};

function parseAddress(changes, schema = recipientFormSchema) {
  // The form resolver passes the same option.
  const options = { abortPipeEarly: true };
  return v.safeParse(schema, { ...address, isTownConfirmed: false, ...changes }, options);
}

function getErrors(changes, schema) {
  const { issues = [] } = parseAddress(changes, schema);
  return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
}

test.each([
  { name: '  Muster\u00a0 AG\n' },
  { name: '\u202aMuster AG\u202c' },
  { street: 'Lindenstrasse 14a', houseNo: '' },
  { street: 'Lindenstrasse, 14a', houseNo: '' },
  { street: 'Lindenstrasse14a', houseNo: '' },
  { street: '14a, Lindenstrasse', houseNo: '' },
  { street: 'Lindenstrasse 14a' },
  { street: 'Lindenstrasse 14a', houseNo: '14 A' },
  { postcode: '8004 Zürich' },
  { postcode: 'ch-8004' },
  { postcode: '8004 Zürich', city: '' },
  { city: '8004 Zürich' },
  { postcode: '', city: 'CH-8004 Zürich' },
  { city: 'zuerich' },
  { city: 'Zu\u0308rich ZH' },
])('%j gives the clean address', (changes) => {
  expect(parseAddress(changes)).toMatchObject({ success: true, output: address });
});

test.each([
  [{ careOf: 'C/O Meier' }, { careOf: 'Meier' }],
  [{ careOf: 'c/oMeier' }, { careOf: 'Meier' }],
  [{ careOf: 'Cotti' }, { careOf: 'Cotti' }],
  [{ poBox: '12' }, { poBox: 'Postfach 12' }],
  [{ poBox: '12', postcode: '1003', city: 'Lausanne' }, { poBox: 'Case postale 12' }],
  [
    { street: 'Postfach', houseNo: '12' },
    { street: '', houseNo: '', poBox: 'Postfach 12' },
  ],
  [
    { street: 'Rue du 31 Décembre', houseNo: '' },
    { street: 'Rue du 31 Décembre', houseNo: '' },
  ],
  [
    { street: 'Avenue du 14-Avril 8', houseNo: '' },
    { street: 'Avenue du 14-Avril', houseNo: '8' },
  ],
  [{ street: 'Marktgasse 3-5', houseNo: '' }, { houseNo: '3-5' }],
  [{ postcode: '1201', city: 'Genève 1' }, { city: 'Genève 1' }],
  [{ postcode: '1000', city: 'Lausanne' }, { city: 'Lausanne' }],
  [{ postcode: '1787', city: 'mur (vully) vd' }, { city: 'Mur (Vully) VD' }],
  [{ name: 'D’Alessio & <b>Söhne</b>' }, { name: 'D’Alessio & <b>Söhne</b>' }],
])('%j is stored as %j', (changes, output) => {
  expect(parseAddress(changes)).toMatchObject({ success: true, output });
});

test.each([
  [{ name: ' - ' }, ['name: nameMissing']],
  [{ street: '', city: '' }, ['city: cityMissing', 'street: streetMissing']],
  [{ postcode: '804' }, ['postcode: postcodeMalformed']],
  [{ postcode: '8036' }, ['city: unknownPostcode']],
  [{ city: 'Bern' }, ['city: townMismatch']],
  [{ street: 'a'.repeat(61) }, ['street: tooLong']],
  [{ name: 'Muster '.repeat(17), careOf: 'Meier', poBox: '1' }, ['name: exceedsWindow']],
])('%j is refused with %j', (changes, expectedErrors) => {
  expect(getErrors(changes)).toEqual(expectedErrors);
});

test('a confirmed town is accepted as typed', () => {
  expect(getErrors({ postcode: '8036', isTownConfirmed: true })).toEqual([]);
});

test('only a rented home is refused in Liechtenstein, where Swiss tenancy law does not apply', () => {
  const vaduz = { postcode: '9490', city: 'Vaduz', isTownConfirmed: true };

  expect(getErrors(vaduz, rentalAddressFormSchema)).toEqual(['postcode: liechtenstein']);
  expect(getErrors(vaduz, recipientFormSchema)).toEqual([]);
});

test('a rented home cannot be a PO box', () => {
  expect(getErrors({ street: 'Postfach 12', houseNo: '' }, rentalAddressFormSchema)).toEqual([
    'street: streetMissing',
  ]);
});

test.each([
  ['fills an empty town', '', '', '9000', 'St. Gallen'],
  ['replaces the previous postcode’s town', '8004', 'Zürich', '9000', 'St. Gallen'],
  ['keeps a town that both postcodes share', '8004', 'Zürich', '8044', 'Zürich'],
  ['keeps a typed town', '', 'Bern', '9000', 'Bern'],
  ['leaves the choice among several towns', '', '', '1008', ''],
])('a new postcode %s', (_, postcode, city, newPostcode, expectedCity) => {
  const values = { ...createAddressValues(null), postcode, city };

  expect(changeAddressField(values, 'postcode', newPostcode).city).toBe(expectedCity);
});
