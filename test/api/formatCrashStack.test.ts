import fc from 'fast-check';

import { formatCrashStack } from '../../src/services/api/formatCrashStack';

const BUNDLE_PATH =
  '/private/var/containers/Bundle/Application/5B1F0C9E-7A44-4D0B-9C53-2E8F6A1D7B30/Tilmorrow.app/main.jsbundle';
const HERMES_FRAME = `    at syncState (address at ${BUNDLE_PATH}:1:4711)`;
const FRAME_LIKE_MESSAGE =
  'Invalid usage\n    at usedMin (c2VsZWN0aW9u.js:47:30)';

function setStack(error, frameLines = [HERMES_FRAME]) {
  error.stack = [String(error), ...frameLines].join('\n');
  return error;
}

describe('frames', () => {
  it('keeps the type and location of a Hermes error, without the container path', () => {
    const error = setStack(new TypeError('undefined is not a function'));

    expect(formatCrashStack(error)).toBe(
      'TypeError\n    at main.jsbundle:1:4711',
    );
  });

  it('reads a stack that the engine generated', () => {
    expect(formatCrashStack(new RangeError('first line\nsecond line'))).toMatch(
      /^RangeError\n {4}at formatCrashStack\.test\.ts:\d+:\d+\n/,
    );
  });

  it.each([
    'http://192.0.2.1:8081/index.bundle?platform=ios&dev=true',
    'http://192.0.2.1:8081/index.bundle//&platform=ios&dev=true',
  ])('omits the host and query of the Metro URL %s', url => {
    const error = setStack(new Error(), [`    at syncState (${url}:120:7)`]);

    expect(formatCrashStack(error)).toBe('Error\n    at index.bundle:120:7');
  });

  it('omits lines that the source map cannot resolve', () => {
    const error = setStack(new Error(), [
      '    at forEach (native)',
      '    at tryCallOne (address at InternalBytecode.js:1:1180)',
      '    ... skipping 28 frames',
      HERMES_FRAME,
    ]);

    expect(formatCrashStack(error)).toBe('Error\n    at main.jsbundle:1:4711');
  });

  it('keeps at most 50 frames', () => {
    const error = setStack(new Error(), Array(100).fill(HERMES_FRAME));

    expect(formatCrashStack(error).match(/main\.jsbundle/g)).toHaveLength(50);
  });

  it('keeps at most 4,096 characters', () => {
    const frameLine = `    at load (${'a'.repeat(200)}.js:1:1)`;
    const error = setStack(new Error(), Array(50).fill(frameLine));

    expect(formatCrashStack(error)).toHaveLength(4096);
  });
});

describe('message and name', () => {
  it('omits message lines that look like frames', () => {
    const error = setStack(new Error(FRAME_LIKE_MESSAGE));

    expect(formatCrashStack(error)).toBe('Error\n    at main.jsbundle:1:4711');
  });

  it('returns the same text for every message', () => {
    const messageParts = fc.array(
      fc.oneof(
        fc.string(),
        fc.constantFrom('\n', '\r\n', ': ', FRAME_LIKE_MESSAGE, HERMES_FRAME),
      ),
    );

    fc.assert(
      fc.property(messageParts, parts => {
        const error = setStack(new Error(parts.join('')));

        expect(formatCrashStack(error)).toBe(
          'Error\n    at main.jsbundle:1:4711',
        );
      }),
    );
  });

  it.each(['Sync failed', 'Invalid', ''])(
    'returns only the type after the message is changed to %j',
    message => {
      const error = setStack(new Error(FRAME_LIKE_MESSAGE));
      error.message = message;

      expect(formatCrashStack(error)).toBe('Error');
    },
  );

  it('omits the values in the rest of a message that was cut to its first line', () => {
    const error = setStack(
      new Error('Invalid usage\n    at usedMin (c2VsZWN0aW9u:47:30)'),
    );
    error.message = 'Invalid usage';

    expect(formatCrashStack(error)).toBe('Error\n    at main.jsbundle:1:4711');
  });

  it('ignores a name that was changed after construction', () => {
    const error = setStack(new TypeError('Sync failed'));
    error.name = 'c2VsZWN0aW9uError';

    expect(formatCrashStack(error)).toBe(
      'TypeError\n    at main.jsbundle:1:4711',
    );
  });

  it('omits a changed name that the stack also contains', () => {
    const error = new TypeError('Sync failed');
    error.name = FRAME_LIKE_MESSAGE;

    expect(formatCrashStack(setStack(error))).toBe('TypeError');
  });
});

describe('type', () => {
  it('is the class name of an Error subclass', () => {
    class StorageError extends Error {}

    expect(formatCrashStack(setStack(new StorageError('Write failed')))).toBe(
      'StorageError\n    at main.jsbundle:1:4711',
    );
  });

  it.each([
    ['c2VsZWN0aW9u', 'Non-Error string'],
    [47, 'Non-Error number'],
    [undefined, 'Non-Error undefined'],
    [null, 'Non-Error object'],
    [{ name: 'c2VsZWN0aW9u', stack: FRAME_LIKE_MESSAGE }, 'Non-Error object'],
  ])('is all that remains of the thrown value %j', (value, expected) => {
    expect(formatCrashStack(value)).toBe(expected);
  });

  it('is followed by the frames of an error serialized as a plain object', () => {
    const { name, message, stack } = setStack(new Error('Sync failed'));

    expect(formatCrashStack({ name, message, stack })).toBe(
      'Non-Error object\n    at main.jsbundle:1:4711',
    );
  });
});
