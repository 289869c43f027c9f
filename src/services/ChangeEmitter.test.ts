import { ChangeEmitter } from './ChangeEmitter';

function createEmitter() {
  const emitter = new ChangeEmitter();
  const listener = jest.fn();
  emitter.subscribe(listener);
  return { emitter, listener };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('notifies at once outside a throttled task', () => {
  const { emitter, listener } = createEmitter();

  emitter.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('notifies twice a second during a throttled task', async () => {
  const { emitter, listener } = createEmitter();

  await emitter.runThrottled(async () => {
    for (let count = 0; count < 100; count += 1) {
      emitter.emit();
      jest.advanceTimersByTime(10);
    }
  });

  expect(listener).toHaveBeenCalledTimes(2);
});

test('notifies of the last change when a throttled task ends', async () => {
  const { emitter, listener } = createEmitter();

  await emitter.runThrottled(async () => emitter.emit());

  expect(listener).toHaveBeenCalledTimes(1);
});
