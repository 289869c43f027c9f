import { signInCrew, simulateSchedule } from './simulateSchedule';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

let crew;

beforeAll(async () => {
  // A killed app logs the failure of whatever it was doing. The schedule itself reports any other error.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  crew = await signInCrew();
});

test.each(SEEDS)('three devices lose nothing, duplicate nothing and converge with seed %i', async (seed) => {
  await expect(simulateSchedule(seed, crew)).resolves.toBeUndefined();
});
