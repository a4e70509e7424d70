import dayjs from 'dayjs';
import { FakePhone } from '../../dev/fakes/FakePhone';
import { createPhoneState } from '../../dev/fakes/PhoneStore';
import { createSamplePhoneState } from '../../dev/fakes/sampleHistory';
import { createApiClient } from '../../src/services/api/createApiClient';

/** A Wednesday. */
const START_TIME = '2027-01-06T13:30';

export const MINUTES_PER_DAY = 24 * 60;

export function createFreshPhone(stateChanges = {}) {
  return new FakePhone({
    ...createPhoneState(dayjs(START_TIME).valueOf()),
    ...stateChanges,
  });
}

/** Returns a phone with three apps and a 30-minute limit. `pastUsedMin` ends with yesterday. */
export function createConfiguredPhone({
  now = START_TIME,
  pastUsedMin = [],
  usedMin = 0,
  ...stateChanges
} = {}) {
  const pastDays = pastUsedMin.map(day =>
    typeof day === 'number' ? { usedMin: day } : day,
  );
  return new FakePhone({
    ...createSamplePhoneState(dayjs(now).valueOf(), pastDays, usedMin),
    ...stateChanges,
  });
}

export function createServices(phone, serviceOverrides = {}) {
  const api = createApiClient({
    ...phone.state.deviceInfo,
    baseUrl: null,
    fetch,
  });
  return { ...phone.services, api, ...serviceOverrides };
}

export function readStoredValue(phone, key) {
  const json = phone.state.storage[`tilmorrow.${key}`];
  return json === undefined ? undefined : JSON.parse(json).value;
}

export function writeRawValue(phone, key, json) {
  phone.store.update({
    storage: { ...phone.state.storage, [`tilmorrow.${key}`]: json },
  });
}

export function countLogEntries(phone, type) {
  return readStoredValue(phone, 'eventLog').filter(entry => entry.type === type)
    .length;
}

/** Runs `action` while iOS delivers no monitor callback. */
export function runWithLostCallbacks(phone, action) {
  const { isMonitoring } = phone.state;
  phone.store.update({ isMonitoring: false });
  action();
  phone.store.update({ isMonitoring });
}
