/** Each function takes a phone with some history to the state that its key names. */

const NUMBER_PAD_HEIGHT = 216;

function listDays(...usedMins) {
  return usedMins.map(usedMin => (usedMin === null ? null : { usedMin }));
}

const EARLIER_DAYS = listDays(
  22,
  26,
  19,
  28,
  14,
  9,
  25,
  21,
  17,
  23,
  11,
  58,
  41,
  30,
  27,
  44,
  30,
  24,
);
const HISTORY = [...EARLIER_DAYS, ...listDays(44, 26, 21, 28, 12)];

async function openHome(app, todayUsedMin, pastDays = HISTORY) {
  await app.simulate('loadHistory', pastDays, todayUsedMin);
  await app.getText('Current streak').waitFor();
}

async function editLimit(app, todayUsedMin, limitMin) {
  await openHome(app, todayUsedMin);
  await app.pressButton(/^Daily limit/);
  await app.getLimitField().fill(String(limitMin));
  await app.getLimitField().blur();
}

async function openAskForTime(app) {
  await openHome(app, 30);
  await app.pressButton('Ask for time');
}

async function openReport(app, todayUsedMin, pastDays) {
  await openHome(app, todayUsedMin, pastDays);
  await app.openTab('Report');
}

async function openSettings(app, rowName) {
  await openHome(app, 18);
  await app.openTab('Settings');
  if (rowName) {
    await app.pressButton(rowName);
  }
}

async function restartWith(app, phoneState) {
  await openHome(app, 18);
  await app.simulate('updateState', phoneState);
  await app.restartApp();
}

async function openRecovery(app) {
  await openHome(app, 18);
  await app.simulate('terminateApp');
  const { storage } = await app.simulate('getState');
  await app.simulate('updateState', {
    storage: { ...storage, 'tilmorrow.dayRecords': '{"sche' },
  });
  await app.simulate('launchApp');
}

module.exports = {
  'launch-recovery': openRecovery,
  'launch-recovery-reset': async app => {
    await openRecovery(app);
    await app.pressButton('Reset unreadable data');
  },
  'launch-render-error': async app => {
    await openHome(app, 18);
    await app.simulate('triggerRenderError');
  },

  'home-active-unused': app => openHome(app, 0),
  'home-active': app => openHome(app, 18),
  'home-nearly-used-up': app => openHome(app, 27),
  'home-paused': app => openHome(app, 30),
  'home-extra-time': async app => {
    await openAskForTime(app);
    await app.holdButton('Hold to unlock', 3500);
    await app.simulate('addUsage', 7);
  },
  'home-limit-raised': async app => {
    await editLimit(app, 22, 45);
    await app.pressButton('Save');
  },
  'home-long-limit': app =>
    openHome(app, 585, [{ usedMin: 300, limitMin: 600 }]),
  'home-zero-streak': app => openHome(app, 6, [...HISTORY, { usedMin: 45 }]),
  'home-access-off': async app => {
    await openHome(app, 18);
    await app.simulate('revokeAuthorization');
  },
  'home-sync-failed': app =>
    restartWith(app, { isMonitoring: false, isRegistrationFailing: true }),

  'set-limit-editing': app => editLimit(app, 18, 30),
  'set-limit-lowering': app => editLimit(app, 18, 15),
  'set-limit-above-keyboard': async app => {
    await editLimit(app, 18, 15);
    const { width, height } = app.page.viewportSize();
    await app.page.setViewportSize({
      width,
      height: height - NUMBER_PAD_HEIGHT,
    });
    await app.getLimitField().focus();
  },
  'set-limit-raising': app => editLimit(app, 18, 60),
  'set-limit-raising-paused': app => editLimit(app, 30, 45),

  'pause-screen': async app => {
    await openHome(app, 30);
    await app.simulate('openChatApp');
  },
  'ask-for-time-idle': openAskForTime,
  'ask-for-time-holding': async app => {
    await openAskForTime(app);
    await app.getButton('Hold to unlock').hover();
    await app.page.clock.pauseAt(Date.now() + 60_000);
    await app.page.mouse.down();
    await app.getText('Keep holding for 3 seconds').waitFor();
    await app.page.clock.runFor(1800);
  },
  'ask-for-time-released-early': async app => {
    await openAskForTime(app);
    await app.holdButton('Hold to unlock', 300);
  },
  'ask-for-time-cut-at-midnight': async app => {
    await app.simulate('setClock', '2027-01-09T23:40');
    await openAskForTime(app);
    await app.screen.getByRole('radio', { name: /^30 min/ }).click();
  },
  'ask-for-time-failed': async app => {
    await openAskForTime(app);
    await app.simulate('updateState', { isRegistrationFailing: true });
    await app.holdButton('Hold to unlock', 3500);
  },
  'ask-for-time-confirmation': async app => {
    await openAskForTime(app);
    await app.holdButton('Hold to unlock', 300);
    await app.pressButton('Use a countdown instead');
    await app.getButton('Unlock').waitFor();
  },

  'report-week': app => openReport(app, 18),
  'report-full-week': async app => {
    await app.simulate('setClock', '2027-01-10T21:41');
    await openReport(app, 9, [...HISTORY, { usedMin: 30 }]);
  },
  'report-monday': async app => {
    await app.simulate('setClock', '2027-01-11T09:41');
    await openReport(app, 4);
  },
  'report-days-without-data': app =>
    openReport(app, 18, [...EARLIER_DAYS, ...listDays(24, null, null, 28, 12)]),
  'report-limit-changed': app =>
    openReport(app, 18, [
      ...EARLIER_DAYS,
      { usedMin: 52, limitMin: 60 },
      { usedMin: 48 },
      { usedMin: 55 },
      { usedMin: 40, limitMin: 45 },
      { usedMin: 21, limitMin: 25 },
    ]),
  'report-earlier-week': async app => {
    await openReport(app, 18);
    await app.pressButton('Previous week');
  },
  'report-selected-day': async app => {
    await openReport(app, 18);
    await app.pressButton(/^Monday/);
  },
  'report-600-minutes': app =>
    openReport(app, 585, [
      { usedMin: 410, limitMin: 600 },
      ...listDays(600, 545, 320, 95),
    ]),

  'settings-notifications-on': app => openSettings(app),
  'settings-notifications-off': async app => {
    await restartWith(app, { notificationPermission: 'denied' });
    await app.openTab('Settings');
  },
  'settings-update-available': async app => {
    const { deviceInfo } = await app.simulate('getState');
    await restartWith(app, {
      deviceInfo: { ...deviceInfo, appVersion: '0.9.0' },
    });
    await app.openTab('Settings');
  },
  'settings-appearance': app => openSettings(app, /^Appearance/),
  'settings-privacy-policy': app => openSettings(app, 'Privacy policy'),
  'settings-about': app => openSettings(app, /^About/),
  'settings-erase-confirmation': app => openSettings(app, 'Erase all data'),
  'history-long': async app => {
    await openHome(app, 18, [...HISTORY, { usedMin: 40 }]);
    await app.openTab('Settings');
    await app.pressButton('History');
  },
  'not-pausing-all-passing': app => openSettings(app, 'Not pausing?'),
};
