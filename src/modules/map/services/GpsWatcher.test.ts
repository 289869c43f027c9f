import { GpsWatcher } from './GpsWatcher';

const FIX = { longitude: 11.1, latitude: 46.05, accuracyMeters: 3, measuredAtMs: 0 };

beforeEach(() => jest.useFakeTimers({ now: FIX.measuredAtMs }));
afterEach(() => jest.useRealTimers());

function startWatcher(availability = 'available') {
  const watches = new Set();
  const location = {
    requestAvailability: jest.fn().mockResolvedValue(availability),
    watchPosition: async (onFix, onError) => {
      const watch = { onFix, onError };
      watches.add(watch);
      return () => watches.delete(watch);
    },
  };
  const state = {};
  const watcher = new GpsWatcher(location, {
    onFix: (fix) => (state.fix = fix),
    onAvailability: (value) => (state.availability = value),
  });
  watcher.start();
  return { watcher, location, watches, state, getWatch: () => [...watches][0] };
}

test('reports a fix with its time of receipt', async () => {
  const { state, getWatch } = startWatcher();
  await jest.advanceTimersByTimeAsync(0);

  getWatch().onFix(FIX);

  expect(state).toEqual({ availability: 'available', fix: { ...FIX, receivedAtMs: Date.now() } });
});

test('drops a fix that was measured a minute before it arrived', async () => {
  const { state, getWatch } = startWatcher();
  await jest.advanceTimersByTimeAsync(60_000);

  getWatch().onFix(FIX);

  expect(state.fix).toBeNull();
});

test('drops an old fix that the system repeats', async () => {
  const { state, getWatch } = startWatcher();
  await jest.advanceTimersByTimeAsync(60_000);
  getWatch().onFix(FIX);
  await jest.advanceTimersByTimeAsync(1000);

  getWatch().onFix(FIX);

  expect(state.fix).toBeNull();
});

test('reports fixes from the second one on while the device clock is a minute ahead', async () => {
  const { state, getWatch } = startWatcher();
  await jest.advanceTimersByTimeAsync(60_000);
  getWatch().onFix(FIX);
  await jest.advanceTimersByTimeAsync(1000);

  getWatch().onFix({ ...FIX, measuredAtMs: 1000 });

  expect(state.fix).toMatchObject({ measuredAtMs: 1000 });
});

test('starts watching once location is turned on', async () => {
  const { location, watches } = startWatcher('off');
  await jest.advanceTimersByTimeAsync(5000);

  location.requestAvailability.mockResolvedValue('available');
  await jest.advanceTimersByTimeAsync(2000);

  expect(watches.size).toBe(1);
});

test('reports that location was turned off, although the watch gives no error', async () => {
  const { location, state, getWatch } = startWatcher();
  await jest.advanceTimersByTimeAsync(0);
  getWatch().onFix(FIX);

  location.requestAvailability.mockResolvedValue('off');
  await jest.advanceTimersByTimeAsync(4000);

  expect(state).toEqual({ availability: 'off', fix: null });
});

test('replaces a watch that ended with an error', async () => {
  const { watches, getWatch } = startWatcher();
  await jest.advanceTimersByTimeAsync(0);
  const failedWatch = getWatch();

  failedWatch.onError();
  await jest.advanceTimersByTimeAsync(2000);

  expect(watches.size).toBe(1);
  expect(getWatch()).not.toBe(failedWatch);
});

test('clears the fix when no other follows for 10 s', async () => {
  const { state, getWatch } = startWatcher();
  await jest.advanceTimersByTimeAsync(0);
  getWatch().onFix(FIX);

  await jest.advanceTimersByTimeAsync(12_000);

  expect(state.fix).toBeNull();
});

test('does not watch without the permission', async () => {
  const { watches, state } = startWatcher('denied');

  await jest.advanceTimersByTimeAsync(5000);

  expect(state.availability).toBe('denied');
  expect(watches.size).toBe(0);
});

test('leaves no watch when it is stopped during the availability check', async () => {
  const { watcher, watches } = startWatcher();

  watcher.stop();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(watches.size).toBe(0);
});

test('removes a watch that begins after it was stopped', async () => {
  const { watcher, location } = startWatcher();
  const unsubscribe = jest.fn();
  location.watchPosition = () => new Promise((resolve) => setTimeout(resolve, 500, unsubscribe));
  await jest.advanceTimersByTimeAsync(0);

  watcher.stop();
  await jest.advanceTimersByTimeAsync(500);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
