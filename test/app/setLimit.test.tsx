import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTimers,
  enterLimit,
  getButton,
  getLimitField,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { createConfiguredPhone } from '../support/testPhone';

async function openSetLimit(phoneOptions) {
  const phone = await renderApp(createConfiguredPhone(phoneOptions));
  await pressButton(/^Daily limit/);
  return phone;
}

describe('entering a limit', () => {
  it.each([
    ['Increase limit', '35'],
    ['Decrease limit', '25'],
    ['2 h', '120'],
  ])('"%s" gives %s', async (buttonName, expectedText) => {
    await openSetLimit();

    await pressButton(buttonName);

    expect(getLimitField()).toHaveDisplayValue(expectedText);
  });

  it('repeats a step while held, until release', async () => {
    await openSetLimit();

    fireEvent(getButton('Increase limit'), 'longPress');
    await advanceTimers(90);
    await advanceTimers(90);
    fireEvent(getButton('Increase limit'), 'pressOut');
    await advanceTimers(500);

    expect(getLimitField()).toHaveDisplayValue('45');
  });

  it.each([
    ['', 'No number was entered, so the limit stays at 45.'],
    [
      'soon',
      'That is not a whole number of minutes, so the limit stays at 45.',
    ],
  ])(
    'keeps the previous value for %j and says why',
    async (typedText, expectedMessage) => {
      await openSetLimit();
      enterLimit('45');

      enterLimit(typedText);

      expect(getLimitField()).toHaveDisplayValue('45');
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});

describe('Save', () => {
  it('takes the typed value while the keyboard is still up', async () => {
    const phone = await openSetLimit();
    fireEvent.changeText(getLimitField(), '33');

    await pressButton('Save');

    expect(phone.state.policy.limitMin).toBe(35);
  });

  it('stays on the screen while the typed text is not a number', async () => {
    await openSetLimit();
    fireEvent.changeText(getLimitField(), '');

    await pressButton('Save');

    expect(screen.getByText(/No number was entered/)).toBeOnTheScreen();
  });

  it('names a full storage and keeps the typed limit', async () => {
    const phone = await openSetLimit();
    phone.store.update({ isStorageFull: true });
    enterLimit('45');

    await pressButton('Save');

    expect(screen.getByText(/Free some storage/)).toBeOnTheScreen();
    expect(getLimitField()).toHaveDisplayValue('45');
  });
});

describe('the consequence', () => {
  it.each([
    [20, '25', /^Stay under 25 minutes/],
    [20, '20', /Saving pauses your apps now and ends your streak/],
    [20, '60', /Today is still judged by 30 minutes/],
    [30, '60', /Saving lifts the pause. Today still counts as over/],
    [30, '15', /your apps stay paused/],
  ])(
    'with %d minutes used and a limit of %s reads %s',
    async (usedMin, typedText, expectedText) => {
      await openSetLimit({ pastUsedMin: [10], usedMin });

      enterLimit(typedText);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
