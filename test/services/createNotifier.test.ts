import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { createNotifier } from '../../src/services/notifications/createNotifier';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const WARNING = {
  title: 'Title',
  body: 'Body',
  fireAt: '2027-01-06T13:13:00.000Z',
};

function emitEvent(type, id) {
  return notifee.onForegroundEvent.mock.lastCall[0]({
    type,
    detail: { notification: { id } },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: Date.parse('2027-01-06T13:00:00.000Z') });
});

describe('getPermission', () => {
  it.each([
    ['NOT_DETERMINED', 'notDetermined'],
    ['AUTHORIZED', 'granted'],
    ['DENIED', 'denied'],
  ])('maps %s to %s', async (statusName, expectedPermission) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[statusName],
    });

    expect(await createNotifier().getPermission()).toBe(expectedPermission);
  });
});

describe('setWindowWarning', () => {
  it('schedules the same warning once', async () => {
    const notifier = createNotifier();

    await notifier.setWindowWarning(WARNING);
    await notifier.setWindowWarning(WARNING);

    expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
      [{ id: 'window-warning' }, { timestamp: 1799241180000 }],
    ]);
  });

  it('retries a warning that could not be scheduled', async () => {
    const notifier = createNotifier();
    notifee.createTriggerNotification.mockRejectedValueOnce(
      new Error('Not authorized'),
    );
    await expect(notifier.setWindowWarning(WARNING)).rejects.toThrow();

    await notifier.setWindowWarning(WARNING);

    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(2);
  });

  it('does not repeat a warning whose time has passed', async () => {
    jest.setSystemTime(Date.parse('2027-01-06T13:14:00.000Z'));

    await createNotifier().setWindowWarning(WARNING);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('cancels a warning that an earlier launch scheduled', async () => {
    await createNotifier().setWindowWarning(null);

    expect(notifee.cancelNotification).toHaveBeenCalledWith('window-warning');
  });
});

describe('onUnlockRequestPress', () => {
  it.each([
    ['PRESS', 'unlock-request', 1],
    ['PRESS', 'limit-warning', 0],
    ['DISMISSED', 'unlock-request', 0],
  ])('reports %s on %s %d times', async (typeName, id, expectedCallCount) => {
    const listener = jest.fn();
    createNotifier().onUnlockRequestPress(listener);

    await emitEvent(EventType[typeName], id);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('reports a press that came before the subscription', async () => {
    const listener = jest.fn();
    const notifier = createNotifier();
    await emitEvent(EventType.PRESS, 'unlock-request');

    notifier.onUnlockRequestPress(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
