import { parsePhoneNumber } from './parsePhoneNumber';

test.each([
  '079 123 45 67',
  '0791234567',
  ' 079/123.45.67 ',
  '079-123’45’67',
  '+41 79 123 45 67',
  '+41 (0)79 123 45 67',
  '+41 079 123 45 67',
  '0041791234567',
  '\u202a+41\u00a079\u00a0123\u00a045\u00a067\u202c',
])('parsePhoneNumber reads %j as a Swiss number', (text) => {
  expect(parsePhoneNumber(text)).toBe('079 123 45 67');
});

test('a foreign number keeps its country code', () => {
  expect(parsePhoneNumber('0049 (0)30 1234567')).toBe('+49301234567');
});

test.each(['', '079 123 45', '079 123 45 678', '+41 79 123', '791234567', 'no phone'])(
  'parsePhoneNumber rejects %j',
  (text) => expect(parsePhoneNumber(text)).toBeNull(),
);
