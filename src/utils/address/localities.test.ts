import { findAddressLocalities, findLocalities } from './localities';

test('a postcode gives its town, municipality, canton and language', () => {
  expect(findLocalities('ch-8004')).toEqual([
    {
      postcode: '8004',
      name: 'Zürich',
      municipality: 'Zürich',
      bfsNumber: 261,
      canton: 'ZH',
      language: 'de',
      addressSharePercent: 100,
    },
  ]);
});

test('a town in several municipalities lists the largest share first', () => {
  const municipalities = findLocalities('1700').map((locality) => locality.municipality);

  expect(municipalities).toEqual(['Fribourg', 'Tafers', 'Düdingen']);
});

test.each([
  ['1003', 'fr'],
  ['6900', 'it'],
  ['7180', 'de'],
])('postcode %s selects the letter language %s', (postcode, language) => {
  expect(findLocalities(postcode)[0].language).toBe(language);
});

test.each(['8036', '', 'constructor'])('%j has no localities', (postcode) => {
  expect(findLocalities(postcode)).toEqual([]);
});

test.each([
  ['8044', 'Zürich', 'Zürich'],
  ['8044', ' ZUERICH ', 'Zürich'],
  ['8044', 'Zu\u0308rich', 'Zürich'],
  ['8044', 'Zurich ZH', 'Zürich'],
  ['8044', 'Zürich-Fluntern', 'Zürich'],
  ['8044', 'gockhausen', 'Dübendorf'],
  ['8044', 'Dübendorf', 'Dübendorf'],
  ['1008', 'jouxtens mezery', 'Jouxtens-Mézery'],
  ['1008', 'Prilly', 'Prilly'],
  ['1700', 'Freiburg', 'Fribourg'],
  ['1787', 'Mur (Vully) FR', 'Mont-Vully'],
  ['1787', 'Mur (Vully) VD', 'Vully-les-Lacs'],
  ['8004', 'Nowhere', 'Zürich'],
])('%s %j lies in %s', (postcode, city, municipality) => {
  expect(findAddressLocalities({ postcode, city })[0].municipality).toBe(municipality);
});

test.each([
  ['8036', 'Zürich', 'Zürich'],
  ['1211', 'Genève 3', 'Genève'],
  ['1211', 'Geneva', 'Genève'],
  ['9001', 'Sankt Gallen', 'St. Gallen'],
  ['9001', 'St.Gallen', 'St. Gallen'],
  ['2501', 'Bienne', 'Biel/Bienne'],
])('the PO box postcode %s is located by the town %j', (postcode, city, municipality) => {
  expect(findAddressLocalities({ postcode, city })[0].municipality).toBe(municipality);
});

test('an unknown postcode with an unknown town has no localities', () => {
  expect(findAddressLocalities({ postcode: '8036', city: 'Nowhere' })).toEqual([]);
});
