/** Each function takes a fresh install to the state that its key names. */

async function failAuthorization(app, phoneState) {
  await app.simulate('updateState', phoneState);
  await app.openPermission();
  await app.pressButton('Allow');
}

async function typeFirstLimit(app, text) {
  await app.openSetLimit();
  await app.getLimitField().fill(text);
}

async function enterFirstLimit(app, text) {
  await typeFirstLimit(app, text);
  await app.getLimitField().blur();
}

async function denyPermission(app) {
  await app.openPermission();
  await app.pressButton('Allow');
  await app.pressSystemControl('system-prompt-deny');
}

module.exports = {
  'welcome-1': async () => {},
  'welcome-2': app => app.pressButton('Continue'),
  'welcome-3': async app => {
    await app.pressButton('Continue');
    await app.pressButton('Continue');
  },

  'permission-idle': app => app.openPermission(),
  'permission-waiting': async app => {
    await app.openPermission();
    await app.pressButton('Allow');
    await app.simulate('updateState', { systemDialog: null });
  },
  'permission-denied': denyPermission,
  'permission-no-network': app =>
    failAuthorization(app, { isAirplaneMode: true }),
  'permission-no-passcode': app =>
    failAuthorization(app, { authorizationError: 'noPasscode' }),
  'permission-restricted': app =>
    failAuthorization(app, { authorizationError: 'restricted' }),

  'pick-apps-nothing-yet': app => app.openPickApps(),
  'pick-apps-selected': async app => {
    await app.openPickApps();
    await app.pickItems([0, 1, 2]);
  },
  'pick-apps-with-websites': async app => {
    await app.openPickApps();
    await app.pickItems([0, 4, 5, 6]);
  },
  'pick-apps-cancelled': async app => {
    await app.openPickApps();
    await app.pressButton('Choose apps');
    await app.pressSystemControl('system-picker-cancel');
  },
  'pick-apps-empty-error': async app => {
    await app.openPickApps();
    await app.pressButton('Save');
  },
  'pick-apps-too-many': async app => {
    await app.openPickApps();
    await app.pressButton('Choose apps');
    await app.pressSystemControl('system-picker-too-many');
    await app.pressSystemControl('system-picker-done');
  },

  'set-limit-first-time': app => app.openSetLimit(),
  'set-limit-lowest': app => enterFirstLimit(app, '3'),
  'set-limit-highest': app => enterFirstLimit(app, '605'),
  'set-limit-invalid': app => enterFirstLimit(app, 'soon'),
  'set-limit-typing': app => typeFirstLimit(app, '33'),
  'set-limit-save-failed': async app => {
    await app.openSetLimit();
    await app.simulate('updateState', { isStorageFull: true });
    await app.pressButton('Save');
  },

  'home-permission-denied': async app => {
    await denyPermission(app);
    await app.pressButton('Continue without access');
  },
  'home-no-apps': async app => {
    await app.openPickApps();
    await app.getButton('Save').waitFor();
    await app.restartApp();
  },
  'home-notification-prompt': app => app.completeOnboarding(30),
  'home-first-day': async app => {
    await app.completeOnboarding(30);
    await app.pressButton('Later');
  },

  'report-empty': async app => {
    await app.completeOnboarding(30);
    await app.openTab('Report');
  },
  'report-one-day': async app => {
    await app.completeOnboarding(30);
    await app.simulate('addUsage', 12);
    await app.openTab('Report');
  },

  'settings-notifications-not-asked': async app => {
    await app.completeOnboarding(30);
    await app.openTab('Settings');
  },
  'history-empty': async app => {
    await denyPermission(app);
    await app.pressButton('Continue without access');
    await app.openTab('Settings');
    await app.pressButton('History');
  },
  'not-pausing-all-failing': async app => {
    await denyPermission(app);
    await app.pressButton('Continue without access');
    await app.openTab('Settings');
    await app.pressButton('Not pausing?');
  },
};
