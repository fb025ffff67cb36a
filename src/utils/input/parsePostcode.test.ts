import { parsePostcode } from './parsePostcode';

test.each(['8004', ' 8004 ', '80 04', 'ch-8004', 'CH 8004', 'CH–8004', 'CH - 8004', 'ch8004'])(
  '%j is 8004',
  (text) => {
    expect(parsePostcode(text)).toBe('8004');
  },
);

test.each(['', '800', '80045', '0800', '8OO4', 'D-8004', 'A-1010'])('%j is refused', (text) => {
  expect(parsePostcode(text)).toBeNull();
});
