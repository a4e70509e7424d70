export const KNOWN_LIMITATIONS = [
  {
    label: 'Pausing is best effort',
    description:
      'Your iPhone does the counting and the pausing, and it can be late. It covers only what you picked.',
  },
  {
    label: 'Long days are rounded down',
    description:
      'Above 1 hour, your time counts in steps of 5 minutes. Above 10 hours, it counts in whole hours.',
  },
  {
    label: 'The whole first day counts',
    description:
      'Time spent earlier on the day you set up Tilmorrow is part of that day.',
  },
  {
    label: 'Changing apps keeps the total',
    description:
      'That day, your total is the higher of the old apps’ time and the new apps’ time.',
  },
  {
    label: 'Only time on screen counts',
    description:
      'An app that works or talks in the background adds no minutes.',
  },
  {
    label: 'Other devices can add time',
    description:
      'With Share Across Devices on in Screen Time, time on your other devices counts too.',
  },
  {
    label: 'Your iPhone can miscount',
    description:
      'Tilmorrow discards impossible figures, but it cannot spot a single wrong one that looks plausible.',
  },
  {
    label: 'The pause screen can look different',
    description:
      'Over a website or an app that is already open, your iPhone sometimes shows its own. You can still ask for time from Home.',
  },
];
