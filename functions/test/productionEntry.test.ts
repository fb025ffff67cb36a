import { beforeAll, expect, test, vi } from 'vitest';
import { endpoints } from '../../src/utils/api/endpoints';

let functions;

beforeAll(async () => {
  vi.stubEnv('GCLOUD_PROJECT', 'demo-production-entry');
  functions = await import('../src/index');
});

test('every endpoint of the API is a deployed callable function', () => {
  const callableNames = Object.keys(functions).filter(
    (name) => functions[name].__endpoint.callableTrigger,
  );

  expect(callableNames.sort()).toEqual(Object.keys(endpoints).sort());
});

test('every function runs in Zurich with a bounded number of instances', () => {
  for (const [name, { __endpoint: endpoint }] of Object.entries(functions)) {
    expect(endpoint, name).toMatchObject({
      region: ['europe-west6'],
      maxInstances: expect.any(Number),
    });
  }
});

test('the trigger that mails paid letters is retried', () => {
  expect(functions.fulfilOrder.__endpoint.eventTrigger.retry).toBe(true);
});
