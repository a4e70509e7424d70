import type { Dayjs } from 'dayjs';

/** The inputs that would make a rule impure if it read them itself. */
export interface RuleContext {
  now: Dayjs;
  createId: () => string;
}
