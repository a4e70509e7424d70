import dayjs from 'dayjs';
import { selectUnreadableKeys } from '../../src/redux/slices/sessionSlice';
import { handleForeground } from '../../src/redux/thunks/lifecycle';
import {
  eraseAllData,
  resetUnreadableData,
} from '../../src/redux/thunks/storage';
import policyFixture from '../fixtures/format-v1/app-group/policy.json';
import storageFixture from '../fixtures/format-v1/async-storage.json';
import usageFixture from '../fixtures/format-v1/daily-usage.json';
import { launchStore } from '../support/launchStore';
import {
  createFreshPhone,
  readStoredValue,
  writeRawValue,
} from '../support/testPhone';

const KEYS = ['settings', 'unlockWindows', 'dayRecords', 'streak', 'eventLog'];

function getFixtureValue(key) {
  return storageFixture[`tilmorrow.${key}`].value;
}

function createVersion1Phone() {
  return createFreshPhone({
    nowMs: dayjs('2027-01-09T14:05').valueOf(),
    authorizationStatus: 'approved',
    notificationPermission: 'granted',
    isMonitoring: true,
    policy: policyFixture,
    usageFiles: Object.fromEntries(
      usageFixture.map(({ date, samples }) => [date, samples]),
    ),
    storage: Object.fromEntries(
      Object.entries(storageFixture).map(([key, envelope]) => [
        key,
        JSON.stringify(envelope),
      ]),
    ),
  });
}

it('opens format version 1 whole', async () => {
  const store = await launchStore(createVersion1Phone());

  expect(store.getData()).toEqual(
    Object.fromEntries(KEYS.map(key => [key, getFixtureValue(key)])),
  );
});

describe.each(KEYS)('when %s is', key => {
  const json = JSON.stringify(storageFixture[`tilmorrow.${key}`]);

  describe.each([
    ['truncated', json.slice(0, -9), 'damaged'],
    ['empty', '', 'damaged'],
    [
      'mistyped',
      JSON.stringify({ schemaVersion: 1, value: [{ usedMin: '5' }] }),
      'damaged',
    ],
    [
      'from a newer schema',
      JSON.stringify({ schemaVersion: 2, rows: [] }),
      'newerSchema',
    ],
  ])('%s', (_name, unreadableJson, cause) => {
    function createUnreadablePhone() {
      const phone = createVersion1Phone();
      writeRawValue(phone, key, unreadableJson);
      return phone;
    }

    it('the launch names the key and the cause', async () => {
      const store = await launchStore(createUnreadablePhone());

      expect(selectUnreadableKeys(store.getState())).toEqual([{ key, cause }]);
    });

    it('storage and the policy stay unchanged without consent', async () => {
      const phone = createUnreadablePhone();
      const { storage, policy } = phone.state;

      await (await launchStore(phone)).dispatch(handleForeground());

      expect(phone.state).toMatchObject({ storage, policy });
    });

    it('a reset loses nothing from the other keys', async () => {
      const phone = createUnreadablePhone();

      await (await launchStore(phone)).dispatch(resetUnreadableData());

      for (const otherKey of KEYS.filter(candidate => candidate !== key)) {
        const value = getFixtureValue(otherKey);
        expect(readStoredValue(phone, otherKey)).toEqual(
          Array.isArray(value) ? expect.arrayContaining(value) : value,
        );
      }
    });

    it('erase empties storage', async () => {
      const phone = createUnreadablePhone();

      await (await launchStore(phone)).dispatch(eraseAllData());

      expect(phone.state.storage).toEqual({});
    });
  });
});

it('rejects day records that repeat a date', async () => {
  const phone = createVersion1Phone();
  const [record] = getFixtureValue('dayRecords');
  writeRawValue(
    phone,
    'dayRecords',
    JSON.stringify({ schemaVersion: 1, value: [record, record] }),
  );

  const store = await launchStore(phone);

  expect(selectUnreadableKeys(store.getState())).toEqual([
    { key: 'dayRecords', cause: 'damaged' },
  ]);
});

it('recalculates a reset streak from the day records', async () => {
  const phone = createVersion1Phone();
  writeRawValue(phone, 'streak', '{');

  await (await launchStore(phone)).dispatch(resetUnreadableData());

  expect(readStoredValue(phone, 'streak')).toMatchObject({
    current: 2,
    best: 2,
  });
});
