import { parseLimitInput } from '../../src/domain/limitInput';

describe('parseLimitInput', () => {
  it.each([' 45 ', '045', '45 min', '45minutes', '٤٥', '４５'])(
    'reads %j as 45',
    text => {
      expect(parseLimitInput(text)).toEqual({
        isValid: true,
        limitMin: 45,
        adjustment: null,
      });
    },
  );

  it.each([
    ['0', 5, 'clampedToMinimum'],
    ['3', 5, 'clampedToMinimum'],
    ['32', 30, 'roundedToStep'],
    ['33', 35, 'roundedToStep'],
    ['605', 600, 'clampedToMaximum'],
  ])('adjusts %j to %d', (text, limitMin, adjustment) => {
    expect(parseLimitInput(text)).toEqual({
      isValid: true,
      limitMin,
      adjustment,
    });
  });

  it('clamps a number too long for a double', () => {
    expect(parseLimitInput('9'.repeat(400)).limitMin).toBe(600);
  });

  it.each(['', '  '])('rejects %j as empty', text => {
    expect(parseLimitInput(text)).toEqual({ isValid: false, problem: 'empty' });
  });

  it.each(['soon', '-5', '1.5', '1,000', '1e2', '0x10', '2 h'])(
    'rejects %j as not whole minutes',
    text => {
      expect(parseLimitInput(text)).toEqual({
        isValid: false,
        problem: 'notWholeMinutes',
      });
    },
  );
});
