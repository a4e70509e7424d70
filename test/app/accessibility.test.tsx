import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { pressButton, renderApp } from '../support/renderApp';
import { createConfiguredPhone } from '../support/testPhone';

function describeControl({ props }) {
  return {
    role: props.role ?? props.accessibilityRole,
    label: props['aria-label'] ?? props.accessibilityLabel,
    isLargeEnough: StyleSheet.flatten(props.style).minHeight >= 44,
  };
}

it.each([
  ['Home', []],
  ['Ask for Time', ['Ask for time']],
  ['Set Limit', [/^Daily limit/]],
  ['Pick Apps', [/^Change apps/]],
  ['Report', ['Report']],
  ['Settings', ['Settings']],
  ['Appearance', ['Settings', /^Appearance/]],
  ['Not pausing?', ['Settings', 'Not pausing?']],
  ['the erase dialog', ['Settings', 'Erase all data']],
])(
  'every control on %s has a role, a label and a 44 pt target',
  async (_name, buttonNames) => {
    await renderApp(
      createConfiguredPhone({
        usedMin: 30,
        notificationPermission: 'notDetermined',
      }),
    );
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    const controls = screen.root
      .findAll(
        node =>
          node.type === 'View' &&
          (node.props.onClick || node.props.onAccessibilityTap) &&
          !isHiddenFromAccessibility(node),
      )
      .map(describeControl);

    expect(controls).not.toEqual([]);
    expect(
      controls.filter(
        ({ role, label, isLargeEnough }) => !role || !label || !isLargeEnough,
      ),
    ).toEqual([]);
  },
);
