import { useState } from 'react';
import { LIMIT_MINUTES } from '../../constants/rules';
import {
  normalizeLimit,
  parseLimitInput,
  type LimitAdjustment,
  type LimitInputProblem,
} from '../../domain/limitInput';

function describeInput(
  reason: LimitAdjustment | LimitInputProblem,
  limitMin: number,
): string {
  const messages = {
    empty: `No number was entered, so the limit stays at ${limitMin}.`,
    notWholeMinutes: `That is not a whole number of minutes, so the limit stays at ${limitMin}.`,
    clampedToMinimum: `The shortest limit is ${limitMin} minutes.`,
    clampedToMaximum: `The longest limit is ${limitMin} minutes.`,
    roundedToStep: `Limits go in steps of ${LIMIT_MINUTES.step}, so that makes ${limitMin}.`,
  };
  return messages[reason];
}

export type LimitInput = ReturnType<typeof useLimitInput>;

/** The limit being edited. `limitMin` is always legal, also while other text is being typed. */
export function useLimitInput(initialLimitMin: number) {
  const [previousLimitMin, setPreviousLimitMin] = useState(initialLimitMin);
  const [typedText, setTypedText] = useState(String(initialLimitMin));
  const [isTyping, setIsTyping] = useState(false);

  const parsed = parseLimitInput(typedText);
  const limitMin = parsed.isValid ? parsed.limitMin : previousLimitMin;
  const reason = parsed.isValid ? parsed.adjustment : parsed.problem;

  return {
    limitMin,
    text: isTyping ? typedText : String(limitMin),
    message: reason && !isTyping ? describeInput(reason, limitMin) : null,
    isTextValid: parsed.isValid,

    changeText(text: string) {
      setIsTyping(true);
      setTypedText(text);
    },

    /** Shows `limitMin` in the field and a message about the typed text. */
    finishTyping() {
      setIsTyping(false);
      setPreviousLimitMin(limitMin);
    },

    selectLimit(requestedMin: number) {
      const selectedMin = normalizeLimit(requestedMin);
      setIsTyping(false);
      setPreviousLimitMin(selectedMin);
      setTypedText(String(selectedMin));
    },

    /** False while the field shows text that is not a number. */
    canSave: parsed.isValid || !isTyping,
  };
}
