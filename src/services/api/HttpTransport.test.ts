import { HttpTransport } from './HttpTransport';

const SUCCESS = { status: 200, headers: {}, data: { status: 'ok' } };

/** Returns a transport whose requests are answered by `responses` in turn, and never after the last of them. */
function createTransport(...responses) {
  const adapter = jest.fn(
    (config) =>
      new Promise((resolve, reject) => {
        config.signal.addEventListener('abort', () => reject(new Error('aborted')));
        if (responses.length > 0) resolve({ headers: {}, data: '', ...responses.shift() });
      }),
  );
  const transport = new HttpTransport({ apiBaseUrl: 'https://api.invalid', httpAdapter: adapter });
  const send = (options = {}) => transport.send({ method: 'GET', url: '/health', ...options }).catch((error) => error);
  return { adapter, transport, send };
}

function buildErrorResponse(status, code) {
  return { status, data: { code, reason: 'reason', params: {} } };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [buildErrorResponse(401, 'unauthenticated'), 'unauthorized', 'unauthorized'],
  [buildErrorResponse(403, 'licence'), 'licence', 'licence'],
  [buildErrorResponse(403, 'leadRoleRequired'), 'unexpected', 'leadRoleRequired'],
  [buildErrorResponse(404, 'notFound'), 'unexpected', 'notFound'],
  [buildErrorResponse(409, 'conflict'), 'rejected', 'conflict'],
  [buildErrorResponse(413, 'bodyTooLarge'), 'rejected', 'bodyTooLarge'],
  [buildErrorResponse(422, 'required'), 'rejected', 'required'],
  [buildErrorResponse(500, 'internal'), 'unexpected', 'internal'],
  [{ status: 413, data: '<html></html>' }, 'unexpected', 'unexpectedResponse'],
  [{ status: 429, data: '<html></html>' }, 'unexpected', 'throttled'],
  [{ status: 502, data: '<html></html>' }, 'unexpected', 'unavailable'],
  [{ status: 200, data: '<html></html>' }, 'unexpected', 'unexpectedResponse'],
])('classifies the response %j as %s', async (response, kind, code) => {
  expect(await createTransport(response).send()).toMatchObject({ kind, code });
});

test('reads the error body of a request for bytes', async () => {
  const { status, data } = buildErrorResponse(403, 'licence');
  const { send } = createTransport({ status, data: Buffer.from(JSON.stringify(data)) });

  expect(await send({ responseType: 'arraybuffer' })).toMatchObject({ kind: 'licence' });
});

test('refuses a 200 whose body fails the check of the request', async () => {
  const { send } = createTransport(SUCCESS);

  expect(await send({ isExpectedBody: (body) => 'operationId' in body })).toMatchObject({ kind: 'unexpected' });
});

test('fails after two attempts of 20 seconds without progress', async () => {
  const { adapter, send } = createTransport();
  const result = send();

  await jest.advanceTimersByTimeAsync(40_000);

  expect(await result).toMatchObject({ kind: 'network' });
  expect(adapter).toHaveBeenCalledTimes(2);
});

test('lets an upload that keeps progressing exceed 20 seconds', async () => {
  const { adapter, send } = createTransport();
  void send();

  for (let count = 0; count < 4; count += 1) {
    await jest.advanceTimersByTimeAsync(15_000);
    adapter.mock.calls[0][0].onUploadProgress();
  }

  expect(adapter.mock.calls[0][0].signal.aborted).toBe(false);
});

test.each([
  ['seconds', { 'retry-after': '5' }],
  ['a date', { 'retry-after': 'Tue, 05 Jan 2027 10:00:05 GMT', date: 'Tue, 05 Jan 2027 10:00:00 GMT' }],
])('retries after the pause that Retry-After gives as %s', async (_description, headers) => {
  const { adapter, send } = createTransport({ status: 429, headers }, SUCCESS);
  const result = send();

  await jest.advanceTimersByTimeAsync(4_999);
  expect(adapter).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);

  expect(await result).toEqual(SUCCESS.data);
});

test('sends nothing during a long Retry-After pause', async () => {
  const { adapter, send } = createTransport({ status: 503, headers: { 'retry-after': '600' } });
  await send();

  expect(await send()).toMatchObject({ kind: 'throttled' });
  expect(adapter).toHaveBeenCalledTimes(1);
});

test('does not retry an aborted request', async () => {
  const { adapter, send } = createTransport();
  const controller = new AbortController();
  const result = send({ signal: controller.signal });
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  expect(await result).toMatchObject({ kind: 'aborted' });
  expect(adapter).toHaveBeenCalledTimes(1);
});

test('sends nothing once it is closed', async () => {
  const { adapter, transport, send } = createTransport(SUCCESS);

  transport.close();

  expect(await send()).toMatchObject({ kind: 'aborted' });
  expect(adapter).not.toHaveBeenCalled();
});
