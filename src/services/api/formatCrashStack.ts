import * as v from 'valibot';

const MAX_FRAME_COUNT = 50;
const MAX_STACK_LENGTH = 4096;

// Captures a script's base name and `line:column`. Metro's development URLs have a query between them.
const LOCATION_PATTERN =
  /[ (/]([\w.-]+\.(?:jsbundle|bundle|[jt]sx?))(?:(?:\?|\/\/&)\S*)?:(\d+:\d+)\)?$/;
// Hermes's own Promise code, whose offsets the app's source map would resolve to unrelated lines.
const HERMES_INTERNAL_FILE_NAME = 'InternalBytecode.js';

// Also matches the plain objects into which Redux Toolkit serializes errors.
const ErrorLikeSchema = v.object({ message: v.string(), stack: v.string() });

/** Uses the class name, because `error.name` is writable and can hold any value. */
function getErrorType(error: unknown): string {
  return error instanceof Error
    ? error.constructor.name
    : `Non-Error ${typeof error}`;
}

/**
 * Returns the lines of `stack` after its `name: message` header. Lines of a message can look like
 * frames, so the header is removed by its line count. If `message` no longer matches the header,
 * that count is unknown and no line is safe.
 */
function getFrameLines(stack: string, message: string): string[] {
  const lines = stack.split('\n');
  const headerLineCount = message.split('\n').length;
  const header = lines.slice(0, headerLineCount).join('\n');
  const headerWithoutName = header.replace(/^[^:\n]*(: )?/, '');
  return headerWithoutName === message ? lines.slice(headerLineCount) : [];
}

function parseLocation(frameLine: string): string | null {
  const [, fileName, position] = LOCATION_PATTERN.exec(frameLine) ?? [];
  return fileName && fileName !== HERMES_INTERNAL_FILE_NAME
    ? `${fileName}:${position}`
    : null;
}

/**
 * Returns the error's type and one `file:line:column` per frame. Everything else can hold user
 * data: messages name values, a function can be named after a computed key, and the bundle's
 * directory contains a per-install UUID. The source map restores the function names.
 */
export function formatCrashStack(error: unknown): string {
  const frameLines = v.is(ErrorLikeSchema, error)
    ? getFrameLines(error.stack, error.message)
    : [];
  const frames = frameLines
    .map(parseLocation)
    .filter(location => location !== null)
    .slice(0, MAX_FRAME_COUNT)
    .map(location => `    at ${location}`);
  return [getErrorType(error), ...frames].join('\n').slice(0, MAX_STACK_LENGTH);
}
