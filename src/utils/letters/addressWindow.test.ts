import { createParties } from '../../../test/fixtures/caseFixtures';
import { doesAddressFitWindow } from './addressWindow';

const { landlord } = createParties();
const twoLineName = 'Allgemeine Wohnbaugenossenschaft Muster und Umgebung';

test.each([
  ['five short lines', { careOf: 'Muster Treuhand', poBox: 'Postfach 12' }, true],
  ['a name of two lines with a PO box', { name: twoLineName, poBox: 'Postfach 12' }, true],
  [
    'a name of two lines with c/o and a PO box',
    { name: twoLineName, careOf: 'Muster', poBox: 'Postfach' },
    false,
  ],
  ['one word wider than three lines', { name: 'W'.repeat(80) }, false],
])('doesAddressFitWindow for %s', (_description, changes, expected) => {
  expect(doesAddressFitWindow({ ...landlord, ...changes })).toBe(expected);
});
