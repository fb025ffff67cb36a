import { createOrder } from '../../../test/fixtures/caseFixtures';
import { createServerApi } from './createServerApi';

const fetchMock = jest.fn();
globalThis.fetch = fetchMock;
afterEach(() => jest.useRealTimers());

function getMailingStatus() {
  const serverApi = createServerApi('https://functions.invalid');
  return serverApi.callFunction('getMailingStatus', { mailingId: 'mailing-1' }, 'token');
}

function stubResponse(body: unknown) {
  fetchMock.mockResolvedValue({ json: async () => body });
}

test('sends the request and the install token in the callable envelope', async () => {
  stubResponse({ result: createOrder() });

  await getMailingStatus();

  const [url, { body }] = fetchMock.mock.lastCall;
  expect(url).toBe('https://functions.invalid/getMailingStatus');
  expect(JSON.parse(body)).toEqual({ data: { mailingId: 'mailing-1', installToken: 'token' } });
});

test('rejects with the code of a refusal', async () => {
  stubResponse({ error: { message: 'No order', details: { code: 'notFound' } } });

  await expect(getMailingStatus()).rejects.toMatchObject({ code: 'notFound' });
});

test.each([
  { name: 'an internal error', body: { error: { message: 'INTERNAL', status: 'INTERNAL' } } },
  { name: 'a result of another shape', body: { result: { paymentStatus: 'paid' } } },
])('reports $name as unavailable', async ({ body }) => {
  stubResponse(body);

  await expect(getMailingStatus()).rejects.toMatchObject({ code: 'unavailable' });
});

test('reports a connection failure as unavailable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(getMailingStatus()).rejects.toMatchObject({ code: 'unavailable' });
});

test('aborts a call after 20 seconds', async () => {
  jest.useFakeTimers();
  fetchMock.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  const response = getMailingStatus();
  jest.advanceTimersByTime(20_000);

  await expect(response).rejects.toMatchObject({ code: 'timeout' });
});
