import dayjs from 'dayjs';
import { createClock } from '../../src/services/clock/createClock';
import NativeClock from '../../src/services/clock/NativeClock';

jest.mock('../../src/services/clock/NativeClock', () => ({
  onTimeChange: jest.fn(),
}));

const clock = createClock();

/** Sets a timer, and returns it with the list of local times at which it fires. */
function setRecordingTimer(time) {
  const fireTimes = [];
  const cancel = clock.setTimer(dayjs(time), () =>
    fireTimes.push(clock.getNow().format('HH:mm:ss.SSS')),
  );
  return { fireTimes, cancel };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T14:00') }));
afterEach(() => jest.useRealTimers());

describe('setTimer', () => {
  it('fires once, at the given time', () => {
    const timer = setRecordingTimer('2027-01-09T14:15');

    jest.runAllTimers();

    expect(timer.fireTimes).toEqual(['14:15:00.000']);
  });

  it('does not fire early after the clock is set back', () => {
    const timer = setRecordingTimer('2027-01-09T14:15');

    jest.setSystemTime(new Date('2027-01-09T13:00'));
    jest.runAllTimers();

    expect(timer.fireTimes).toEqual(['14:15:00.000']);
  });

  it('fires asynchronously for a past time', () => {
    const timer = setRecordingTimer('2027-01-09T13:00');
    expect(timer.fireTimes).toEqual([]);

    jest.runAllTimers();

    expect(timer.fireTimes).toEqual(['14:00:00.000']);
  });

  it('does not fire after it is cancelled', () => {
    const timer = setRecordingTimer('2027-01-09T14:15');

    timer.cancel();
    jest.runAllTimers();

    expect(timer.fireTimes).toEqual([]);
  });

  it('can be cancelled after an early timeout restarted it', () => {
    const timer = setRecordingTimer('2027-01-09T14:15');
    jest.setSystemTime(new Date('2027-01-09T13:00'));
    jest.runOnlyPendingTimers();

    timer.cancel();
    jest.runAllTimers();

    expect(timer.fireTimes).toEqual([]);
  });
});

describe('onTimeChange', () => {
  it('forwards the native event without its empty payload', () => {
    const listener = jest.fn();
    clock.onTimeChange(listener);

    const [nativeListener] = NativeClock.onTimeChange.mock.lastCall;
    nativeListener(undefined);

    expect(listener.mock.calls).toEqual([[]]);
  });

  it('removes the native subscription on unsubscribe', () => {
    const remove = jest.fn();
    NativeClock.onTimeChange.mockReturnValue({ remove });
    const unsubscribe = clock.onTimeChange(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
