import { LIMIT_MINUTES } from '../constants/rules';

export type LimitAdjustment =
  'clampedToMinimum' | 'clampedToMaximum' | 'roundedToStep';
export type LimitInputProblem = 'empty' | 'notWholeMinutes';

type ParsedLimit =
  | { isValid: true; limitMin: number; adjustment: LimitAdjustment | null }
  | { isValid: false; problem: LimitInputProblem };

const WHOLE_MINUTES_PATTERN = /^(\d+)\s*(?:m|mins?|minutes?)?$/i;

// The iOS number pad types the digits of the keyboard's language: Arabic, Persian, Devanagari,
// Bengali or full-width.
const ZERO_DIGIT_CODES = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

function convertToAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zeroCode = ZERO_DIGIT_CODES.find(
    zero => code >= zero && code <= zero + 9,
  );
  return zeroCode === undefined ? character : String(code - zeroCode);
}

/** Returns the legal limit that is nearest to `requestedMin`. */
export function normalizeLimit(requestedMin: number): number {
  const { minimum, maximum, step } = LIMIT_MINUTES;
  const roundedMin = Math.round(requestedMin / step) * step;
  return Math.min(maximum, Math.max(minimum, roundedMin));
}

function getAdjustment(requestedMin: number): LimitAdjustment | null {
  if (requestedMin < LIMIT_MINUTES.minimum) {
    return 'clampedToMinimum';
  }
  if (requestedMin > LIMIT_MINUTES.maximum) {
    return 'clampedToMaximum';
  }
  return requestedMin % LIMIT_MINUTES.step === 0 ? null : 'roundedToStep';
}

export function parseLimitInput(text: string): ParsedLimit {
  const normalizedText = Array.from(text.trim(), convertToAsciiDigit).join('');
  if (normalizedText === '') {
    return { isValid: false, problem: 'empty' };
  }
  const match = WHOLE_MINUTES_PATTERN.exec(normalizedText);
  if (!match) {
    return { isValid: false, problem: 'notWholeMinutes' };
  }
  const requestedMin = Number(match[1]);
  return {
    isValid: true,
    limitMin: normalizeLimit(requestedMin),
    adjustment: getAdjustment(requestedMin),
  };
}
