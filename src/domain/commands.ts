/**
 * A command changes `settings` or `unlockWindows` and logs itself. `reconcileData` derives the
 * rest, so a kill between two storage writes cannot leave a command half applied.
 */
import type { AppSelection } from '../types/screenTime';
import type {
  LogEntryType,
  StoredData,
  UnlockDurationMin,
  UnlockWindow,
} from '../types/storedData';
import { formatDuration } from '../utils/format';
import { getBlockState } from './blockState';
import { toDateKey } from './calendar';
import { appendEvents } from './eventLog';
import type { RuleContext } from './RuleContext';
import { describeSelection, EMPTY_SELECTION } from './selection';
import { calculateWindowEnd, findActiveWindow } from './unlockWindow';

function logCommand(
  data: StoredData,
  type: LogEntryType,
  detail: string,
  { now, createId }: RuleContext,
): StoredData {
  const event = { type, at: now.toISOString(), detail };
  return { ...data, eventLog: appendEvents(data.eventLog, [event], createId) };
}

function describeLimitChange(
  previousLimitMin: number | null,
  limitMin: number,
): string {
  if (previousLimitMin === null) {
    return `Set to ${formatDuration(limitMin)}`;
  }
  const direction = limitMin > previousLimitMin ? 'Raised' : 'Lowered';
  return `${direction} from ${formatDuration(previousLimitMin)} to ${formatDuration(limitMin)}`;
}

export function changeLimit(
  data: StoredData,
  limitMin: number,
  context: RuleContext,
): StoredData {
  const previousLimitMin =
    data.settings.limitChangedOn === null ? null : data.settings.dailyLimitMin;
  if (limitMin === previousLimitMin) {
    return data;
  }
  const settings = {
    ...data.settings,
    dailyLimitMin: limitMin,
    limitChangedOn: toDateKey(context.now),
  };
  return logCommand(
    { ...data, settings },
    'limitChanged',
    describeLimitChange(previousLimitMin, limitMin),
    context,
  );
}

export function changeSelection(
  data: StoredData,
  selection: AppSelection,
  context: RuleContext,
): StoredData {
  if (selection.selectionToken === data.settings.selectionToken) {
    return data;
  }
  const settings = { ...data.settings, ...selection };
  return logCommand(
    { ...data, settings },
    'selectionChanged',
    describeSelection(selection),
    context,
  );
}

/** Does nothing unless the state is `paused`. */
export function startUnlockWindow(
  data: StoredData,
  durationMin: UnlockDurationMin,
  context: RuleContext,
): StoredData {
  const { now, createId } = context;
  if (getBlockState(data, now) !== 'paused') {
    return data;
  }
  const { endsAt, isCutAtMidnight } = calculateWindowEnd(now, durationMin);
  const unlockWindow: UnlockWindow = {
    id: createId(),
    date: toDateKey(now),
    startedAt: now.toISOString(),
    durationMin,
    endsAt: endsAt.toISOString(),
    endedEarly: isCutAtMidnight,
  };
  const unlockWindows = [...data.unlockWindows, unlockWindow];
  const detail = isCutAtMidnight
    ? 'Until midnight'
    : formatDuration(durationMin);
  return logCommand({ ...data, unlockWindows }, 'unlockStart', detail, context);
}

/** Does nothing unless a window is active. */
export function endUnlockWindow(
  data: StoredData,
  context: RuleContext,
): StoredData {
  const activeWindow = findActiveWindow(data.unlockWindows, context.now);
  if (activeWindow === null) {
    return data;
  }
  const endedWindow = {
    ...activeWindow,
    endsAt: context.now.toISOString(),
    endedEarly: true,
  };
  const unlockWindows = [...data.unlockWindows.slice(0, -1), endedWindow];
  return logCommand(
    { ...data, unlockWindows },
    'unlockEnd',
    'Ended early',
    context,
  );
}

/** Revocation voids the selection's tokens. The limit and the history stay. */
export function revokeAccess(
  data: StoredData,
  context: RuleContext,
): StoredData {
  const revokedData: StoredData = {
    ...endUnlockWindow(data, context),
    settings: { ...data.settings, ...EMPTY_SELECTION, authStatus: 'denied' },
  };
  return data.settings.selectionToken === null
    ? revokedData
    : logCommand(
        revokedData,
        'selectionChanged',
        'Access was turned off',
        context,
      );
}
