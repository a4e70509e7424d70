import {
  changeLimit,
  changeSettings,
  startUnlockWindow,
} from '../../src/redux/thunks/commands';
import { syncState } from '../../src/redux/thunks/syncState';
import { launchStore } from '../support/launchStore';
import {
  createConfiguredPhone,
  MINUTES_PER_DAY,
  readStoredValue,
} from '../support/testPhone';

async function launchSyncedStore(phoneOptions) {
  const phone = createConfiguredPhone(phoneOptions);
  const store = await launchStore(phone);
  await store.dispatch(syncState());
  return { phone, store };
}

describe('storage writes', () => {
  it.each([
    ['a sync with nothing new', syncState(), []],
    ['a preference', changeSettings({ appearance: 'dark' }), ['settings']],
    ['a limit change', changeLimit(60), ['settings', 'dayRecords', 'eventLog']],
    [
      'a window',
      startUnlockWindow(15),
      ['unlockWindows', 'dayRecords', 'eventLog'],
    ],
  ])(
    '%s writes only the keys that changed',
    async (_name, thunk, expectedKeys) => {
      const { phone, store } = await launchSyncedStore({ usedMin: 30 });
      const setItem = jest.spyOn(phone.services.storage, 'setItem');

      await store.dispatch(thunk);

      expect(setItem.mock.calls.map(([key]) => key)).toEqual(
        expectedKeys.map(key => `tilmorrow.${key}`),
      );
    },
  );

  it('a minute of usage writes only the day records', async () => {
    const { phone, store } = await launchSyncedStore();
    const setItem = jest.spyOn(phone.services.storage, 'setItem');

    phone.addUsage(1);
    await store.dispatch(syncState());

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      'tilmorrow.dayRecords',
    ]);
  });
});

describe('syncState', () => {
  it('registers nothing when nothing is new', async () => {
    const { phone, store } = await launchSyncedStore();

    await store.dispatch(syncState());

    expect(phone.services.screenTime.registrationCount).toBe(1);
  });

  it('runs once for a burst of events', async () => {
    const { phone, store } = await launchSyncedStore();
    const getDailyUsage = jest.spyOn(
      phone.services.screenTime,
      'getDailyUsage',
    );

    await Promise.all(
      Array.from({ length: 182 }, () => store.dispatch(syncState())),
    );

    expect(getDailyUsage).toHaveBeenCalledTimes(1);
  });

  it('closes no day while usage cannot be read', async () => {
    const { phone, store } = await launchSyncedStore();
    phone.addUsage(30);
    phone.advanceClock(5 * MINUTES_PER_DAY);
    jest
      .spyOn(phone.services.screenTime, 'getDailyUsage')
      .mockRejectedValueOnce(new Error('Read failed'));

    await store.dispatch(syncState());
    await store.dispatch(syncState());

    expect(store.getData().streak).toMatchObject({ current: 4, best: 4 });
  });

  it('restores monitoring although storage is full', async () => {
    const { phone, store } = await launchSyncedStore();
    phone.addUsage(5);
    phone.store.update({ isStorageFull: true, isMonitoring: false });

    await store.dispatch(syncState());

    expect(phone.state.isMonitoring).toBe(true);
  });

  it('saves later what a full storage refused', async () => {
    const { phone, store } = await launchSyncedStore();
    phone.addUsage(5);
    phone.store.update({ isStorageFull: true });
    await store.dispatch(syncState());

    phone.store.update({ isStorageFull: false });
    await store.dispatch(syncState());

    expect(readStoredValue(phone, 'dayRecords')[0].usedMin).toBe(5);
  });

  it('applies the policy although every notification call fails', async () => {
    const phone = createConfiguredPhone({ usedMin: 30 });
    const rejectCall = () => Promise.reject(new Error('Unavailable'));

    await launchStore(phone, {
      notifier: { getPermission: rejectCall, setWindowWarning: rejectCall },
    });

    expect(phone.state.isShielded).toBe(true);
  });
});

describe('a command', () => {
  it('judges missed days against the previous limit first', async () => {
    const { phone, store } = await launchSyncedStore();
    phone.advanceClock(MINUTES_PER_DAY);
    phone.addUsage(20);
    phone.advanceClock(MINUTES_PER_DAY);

    await store.dispatch(changeLimit(10));

    expect(store.getData().dayRecords[1]).toMatchObject({
      usedMin: 20,
      limitMin: 30,
      outcome: 'kept',
    });
  });

  it('grants one window when two requests overlap', async () => {
    const { store } = await launchSyncedStore({ usedMin: 30 });

    await Promise.all([
      store.dispatch(startUnlockWindow(15)),
      store.dispatch(startUnlockWindow(30)),
    ]);

    expect(store.getData().unlockWindows).toMatchObject([{ durationMin: 15 }]);
  });
});
