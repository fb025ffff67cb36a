import { phoneKeyValueStore } from './phoneKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await phoneKeyValueStore.setValue('first', '1');
  await phoneKeyValueStore.setValue('second', '2');
});

test('getValues follows the order of the keys and returns null for a missing key', async () => {
  const values = await phoneKeyValueStore.getValues(['second', 'missing', 'first']);

  expect(values).toEqual(['2', null, '1']);
});

test('deleteValues removes only the given keys', async () => {
  await phoneKeyValueStore.deleteValues(['first']);

  expect(await phoneKeyValueStore.getKeys()).toEqual(['second']);
});
