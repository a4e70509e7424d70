import {
  changeLimit,
  startUnlockWindow,
} from '../../src/redux/thunks/commands';
import { syncState } from '../../src/redux/thunks/syncState';
import { launchStore } from '../support/launchStore';
import { createConfiguredPhone, MINUTES_PER_DAY } from '../support/testPhone';

function listDays(store) {
  return store
    .getData()
    .dayRecords.map(
      ({ date, usedMin, outcome }) => `${date} ${usedMin} ${outcome}`,
    );
}

async function setClockAndSync(phone, store, localTime) {
  phone.setClock(localTime);
  await store.dispatch(syncState());
}

async function setTimeZoneAndSync(store, timeZone) {
  globalThis.setTimeZone(timeZone);
  await store.dispatch(syncState());
}

it.each([
  ['the start of DST', 'Europe/Berlin', '2027-03-27T12:00'],
  ['the end of DST', 'Europe/Berlin', '2027-10-30T12:00'],
  ['a date without midnight', 'America/Santiago', '2027-09-04T12:00'],
  ['midnights in a half-hour zone', 'Asia/Kolkata', '2027-01-06T23:45'],
  ['a year boundary', 'Europe/Berlin', '2026-12-30T12:00'],
])('counts three kept days across %s', async (_name, timeZone, now) => {
  globalThis.setTimeZone(timeZone);
  const phone = createConfiguredPhone({ now });
  const store = await launchStore(phone);

  phone.advanceClock(3 * MINUTES_PER_DAY);
  await store.dispatch(syncState());

  expect(store.getData().streak.current).toBe(3);
});

it('keeps a day whose last allowed minute ends exactly at midnight', async () => {
  const phone = createConfiguredPhone({ now: '2027-01-06T23:30' });
  const store = await launchStore(phone);

  phone.addUsage(30);
  await store.dispatch(syncState());

  expect(listDays(store)).toEqual(['2027-01-06 29 kept', '2027-01-07 0 open']);
});

describe('travel', () => {
  async function launchAndPassMidnight() {
    const phone = createConfiguredPhone({
      now: '2027-01-06T23:00',
      usedMin: 20,
    });
    const store = await launchStore(phone);
    phone.advanceClock(120);
    await store.dispatch(syncState());
    return { phone, store };
  }

  it('starts a new day when travel east crosses midnight', async () => {
    const store = await launchStore(
      createConfiguredPhone({ now: '2027-01-06T20:00', usedMin: 30 }),
    );

    await setTimeZoneAndSync(store, 'Asia/Tokyo');

    expect(listDays(store)).toEqual([
      '2027-01-06 30 over',
      '2027-01-07 0 open',
    ]);
  });

  it('reopens yesterday with its usage when travel west crosses midnight', async () => {
    const { store } = await launchAndPassMidnight();

    await setTimeZoneAndSync(store, 'America/New_York');

    expect(listDays(store)).toEqual(['2027-01-06 20 open']);
  });

  it('imports usage that travel west added to a closed day while the app was closed', async () => {
    const { phone, store } = await launchAndPassMidnight();

    globalThis.setTimeZone('America/New_York');
    phone.addUsage(10);
    phone.advanceClock(600);
    await store.dispatch(syncState());

    expect(listDays(store)).toEqual([
      '2027-01-06 30 over',
      '2027-01-07 0 open',
    ]);
  });

  it('applies a limit changed after travel west to the day that had already begun', async () => {
    const phone = createConfiguredPhone({
      now: '2027-01-07T00:30',
      pastUsedMin: [10],
      usedMin: 2,
    });
    const store = await launchStore(phone);
    await store.dispatch(syncState());
    await setTimeZoneAndSync(store, 'America/New_York');

    await store.dispatch(changeLimit(60));

    expect(store.getData().dayRecords[1]).toMatchObject({
      date: '2027-01-07',
      limitMin: 60,
    });
  });

  it('keeps a window running for its elapsed duration', async () => {
    const store = await launchStore(createConfiguredPhone({ usedMin: 30 }));
    await store.dispatch(startUnlockWindow(15));

    await setTimeZoneAndSync(store, 'Europe/Helsinki');

    expect(store.getBlockState()).toBe('extra');
  });
});

describe('a wrong clock', () => {
  it('leaves no record behind after it was years ahead', async () => {
    const phone = createConfiguredPhone({ pastUsedMin: [10], usedMin: 20 });
    const store = await launchStore(phone);

    await setClockAndSync(phone, store, '2031-05-01T10:00');
    await setClockAndSync(phone, store, '2027-01-06T14:00');

    expect(listDays(store)).toEqual([
      '2027-01-05 10 kept',
      '2027-01-06 20 open',
    ]);
  });

  it('still judges missed days after the limit was changed years ahead', async () => {
    const phone = createConfiguredPhone();
    const store = await launchStore(phone);
    phone.setClock('2031-05-01T10:00');
    await store.dispatch(changeLimit(60));
    await setClockAndSync(phone, store, '2027-01-06T14:00');

    phone.advanceClock(MINUTES_PER_DAY);
    phone.addUsage(40);
    phone.advanceClock(MINUTES_PER_DAY);
    await store.dispatch(syncState());

    expect(listDays(store)).toContain('2027-01-07 40 kept');
  });

  it('restores the pause when it returns from tomorrow', async () => {
    const phone = createConfiguredPhone({ usedMin: 30 });
    const store = await launchStore(phone);

    await setClockAndSync(phone, store, '2027-01-07T10:00');
    await setClockAndSync(phone, store, '2027-01-06T14:00');

    expect(store.getBlockState()).toBe('paused');
  });

  it('does not judge an earlier day by a limit that was lowered later', async () => {
    const phone = createConfiguredPhone({
      now: '2027-01-04T10:00',
      usedMin: 25,
    });
    const store = await launchStore(phone);
    phone.advanceClock(2 * MINUTES_PER_DAY);
    await store.dispatch(changeLimit(10));

    await setClockAndSync(phone, store, '2027-01-04T12:00');
    await setClockAndSync(phone, store, '2027-01-06T12:00');

    expect(store.getData().streak.current).toBe(2);
  });
});
