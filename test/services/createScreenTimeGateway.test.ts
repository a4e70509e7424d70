import { createScreenTimeGateway } from '../../src/services/screenTime/createScreenTimeGateway';
import NativeScreenTime from '../../src/services/screenTime/NativeScreenTime';
import policy from '../fixtures/format-v1/app-group/policy.json';
import dailyUsage from '../fixtures/format-v1/daily-usage.json';

jest.mock('../../src/services/screenTime/NativeScreenTime', () => ({
  getAuthorizationStatus: jest.fn(),
  requestAuthorization: jest.fn(),
  presentAppPicker: jest.fn(),
  applyPolicy: jest.fn(),
  clearPolicy: jest.fn(),
  isMonitoring: jest.fn(),
  getDailyUsage: jest.fn(),
  consumeUnlockRequest: jest.fn(),
  eraseData: jest.fn(),
  onEvent: jest.fn(),
}));

const PICKER_REQUEST = {
  selectionToken: null,
  title: 'Pick your apps',
  doneLabel: 'Done',
  cancelLabel: 'Cancel',
};

const gateway = createScreenTimeGateway();

function emitNativeEvent(event) {
  const [nativeListener] = NativeScreenTime.onEvent.mock.lastCall;
  nativeListener(event);
}

afterEach(() => jest.resetAllMocks());

describe('authorization', () => {
  it('passes wasApproved to the native check', async () => {
    NativeScreenTime.getAuthorizationStatus.mockResolvedValue('denied');

    await expect(gateway.getAuthorizationStatus(true)).resolves.toBe('denied');
    expect(NativeScreenTime.getAuthorizationStatus).toHaveBeenCalledWith(true);
  });

  it('rejects an unknown status', async () => {
    NativeScreenTime.getAuthorizationStatus.mockResolvedValue('pending');

    await expect(gateway.getAuthorizationStatus(false)).rejects.toThrow(
      'received "pending"',
    );
  });

  it('resolves a failed request as a typed result', async () => {
    NativeScreenTime.requestAuthorization.mockResolvedValue('noPasscode');

    await expect(gateway.requestAuthorization()).resolves.toBe('noPasscode');
  });

  it('rejects an unknown request result', async () => {
    NativeScreenTime.requestAuthorization.mockResolvedValue('timeout');

    await expect(gateway.requestAuthorization()).rejects.toThrow(
      'received "timeout"',
    );
  });
});

describe('presentAppPicker', () => {
  it('sends the request as JSON', async () => {
    NativeScreenTime.presentAppPicker.mockResolvedValue('null');

    await gateway.presentAppPicker(PICKER_REQUEST);

    expect(NativeScreenTime.presentAppPicker).toHaveBeenCalledWith(
      '{"selectionToken":null,"title":"Pick your apps","doneLabel":"Done","cancelLabel":"Cancel"}',
    );
  });

  it('resolves null when the picker is cancelled', async () => {
    NativeScreenTime.presentAppPicker.mockResolvedValue('null');

    await expect(gateway.presentAppPicker(PICKER_REQUEST)).resolves.toBeNull();
  });

  it('resolves the token and the counts', async () => {
    NativeScreenTime.presentAppPicker.mockResolvedValue(
      '{"selectionToken":"e30=","appCount":2,"categoryCount":0,"webDomainCount":1}',
    );

    await expect(gateway.presentAppPicker(PICKER_REQUEST)).resolves.toEqual({
      selectionToken: 'e30=',
      appCount: 2,
      categoryCount: 0,
      webDomainCount: 1,
    });
  });

  it('rejects a selection without webDomainCount', async () => {
    NativeScreenTime.presentAppPicker.mockResolvedValue(
      '{"selectionToken":"e30=","appCount":2,"categoryCount":0}',
    );

    await expect(gateway.presentAppPicker(PICKER_REQUEST)).rejects.toThrow(
      'webDomainCount',
    );
  });
});

describe('policy', () => {
  it('sends the policy in the format of policy.json', async () => {
    await gateway.applyPolicy(policy);

    const [policyJson] = NativeScreenTime.applyPolicy.mock.lastCall;
    expect(JSON.parse(policyJson)).toEqual(policy);
  });

  it.each(['applyPolicy', 'clearPolicy', 'eraseData'])(
    'propagates a native rejection of %s',
    async methodName => {
      NativeScreenTime[methodName].mockRejectedValue(new Error('disk full'));

      await expect(gateway[methodName](policy)).rejects.toThrow('disk full');
    },
  );

  it('reports whether iOS is monitoring', async () => {
    NativeScreenTime.isMonitoring.mockResolvedValue(false);

    await expect(gateway.isMonitoring()).resolves.toBe(false);
  });
});

describe('getDailyUsage', () => {
  it('resolves the usage from sinceDate on', async () => {
    NativeScreenTime.getDailyUsage.mockResolvedValue(
      JSON.stringify(dailyUsage),
    );

    await expect(gateway.getDailyUsage('2027-01-07')).resolves.toEqual(
      dailyUsage,
    );
    expect(NativeScreenTime.getDailyUsage).toHaveBeenCalledWith('2027-01-07');
  });

  it('rejects a negative usedMin', async () => {
    NativeScreenTime.getDailyUsage.mockResolvedValue(
      '[{"date":"2027-01-09","samples":[{"at":"2027-01-09T12:00:00.000Z","usedMin":-1}]}]',
    );

    await expect(gateway.getDailyUsage('2027-01-09')).rejects.toThrow(
      'received -1',
    );
  });

  it('rejects truncated JSON', async () => {
    NativeScreenTime.getDailyUsage.mockResolvedValue('[{"date":');

    await expect(gateway.getDailyUsage('2027-01-09')).rejects.toThrow(
      SyntaxError,
    );
  });
});

describe('consumeUnlockRequest', () => {
  it('resolves the time of the request', async () => {
    NativeScreenTime.consumeUnlockRequest.mockResolvedValue(
      '"2027-01-09T13:00:00.250Z"',
    );

    await expect(gateway.consumeUnlockRequest()).resolves.toBe(
      '2027-01-09T13:00:00.250Z',
    );
  });

  it('resolves null without a request', async () => {
    NativeScreenTime.consumeUnlockRequest.mockResolvedValue('null');

    await expect(gateway.consumeUnlockRequest()).resolves.toBeNull();
  });

  it('rejects a time in seconds', async () => {
    NativeScreenTime.consumeUnlockRequest.mockResolvedValue('821192400');

    await expect(gateway.consumeUnlockRequest()).rejects.toThrow(
      'received 821192400',
    );
  });
});

describe('onEvent', () => {
  it('forwards a known event', () => {
    const listener = jest.fn();
    gateway.onEvent(listener);

    emitNativeEvent('thresholdReached');

    expect(listener.mock.calls).toEqual([['thresholdReached']]);
  });

  it('drops an unknown event', () => {
    const listener = jest.fn();
    gateway.onEvent(listener);

    emitNativeEvent('intervalStarted');

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes the native subscription on unsubscribe', () => {
    const remove = jest.fn();
    NativeScreenTime.onEvent.mockReturnValue({ remove });
    const unsubscribe = gateway.onEvent(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
