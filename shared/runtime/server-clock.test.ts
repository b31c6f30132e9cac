import { createServerClock } from './server-clock';

const HOUR_MS = 3_600_000;
const SERVER_TIME_MS = Date.parse('2027-01-10T12:00:00Z');

/** The phone's clock starts three hours ahead of the server's. */
async function createSynchronizedClock() {
  const device = { timeMs: SERVER_TIME_MS + 3 * HOUR_MS, now: () => new Date(device.timeMs) };
  const clock = createServerClock(device);
  await clock.synchronize(new Date(SERVER_TIME_MS));
  return { device, clock };
}

test("corrects the phone's clock by its offset to the server", async () => {
  const { device, clock } = await createSynchronizedClock();

  device.timeMs += HOUR_MS;

  expect(clock.now().getTime()).toBe(SERVER_TIME_MS + HOUR_MS);
});

test("never returns a time before the last server time when the phone's clock is set back", async () => {
  const { device, clock } = await createSynchronizedClock();

  device.timeMs -= 24 * HOUR_MS;

  expect(clock.now().getTime()).toBe(SERVER_TIME_MS);
});

test('ignores a response that arrives out of order', async () => {
  const { clock } = await createSynchronizedClock();

  await clock.synchronize(new Date(SERVER_TIME_MS - 10_000));

  expect(clock.now().getTime()).toBe(SERVER_TIME_MS);
});

test('follows a server whose clock was corrected backwards', async () => {
  const { clock } = await createSynchronizedClock();

  await clock.synchronize(new Date(SERVER_TIME_MS - HOUR_MS));

  expect(clock.now().getTime()).toBe(SERVER_TIME_MS - HOUR_MS);
});

test('keeps the offset across a restart', async () => {
  const { device } = await createSynchronizedClock();
  const restartedClock = createServerClock(device);

  await restartedClock.restore();

  expect(restartedClock.now().getTime()).toBe(SERVER_TIME_MS);
});

test("converts a server time to the phone's clock", async () => {
  const { clock } = await createSynchronizedClock();

  expect(clock.toDeviceTime(new Date(SERVER_TIME_MS)).getTime()).toBe(SERVER_TIME_MS + 3 * HOUR_MS);
});
