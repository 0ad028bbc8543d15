export const menu = {
  title: 'Side menu',
  close: 'Close menu',
  links: {
    map: 'Map',
    table: 'Data table',
    workflows: 'Workflows',
    parcelSearch: 'Parcel search',
    reports: 'Reports',
    settings: 'Settings',
    help: 'Help & support',
  },
  tier: { free: 'Free', pro: 'Pro' },
  actionsFor: 'Actions for {{name}}',
  current: 'Current',
  removeTitle: 'Remove {{name}}?',
  removed: '{{name}} removed',
  added: '{{name}} added',
  company: {
    label: 'Company',
    name: 'Company name',
    rename: 'Rename company',
    switch: 'Switch company',
    hint: 'Accept an invitation to join another company.',
  },
  operation: {
    label: 'Operation',
    name: 'Operation name',
    rename: 'Rename operation',
    switch: 'Switch operation',
    add: 'Add operation',
    firstRegionName: 'Name of its first region',
    remove: 'Remove operation',
    removeHint: 'Only if its regions are empty',
    removeMessage:
      'The operation and its empty regions are removed for everyone in the company.',
    regionCount_one: '{{count}} region',
    regionCount_other: '{{count}} regions',
  },
  region: {
    label: 'Region',
    name: 'Region name',
    rename: 'Rename region',
    switch: 'Switch region',
    add: 'Add region',
    remove: 'Remove region',
    removeHint: 'Only if it is empty',
    removeMessage: 'The empty region is removed for everyone in the company.',
    notEmpty:
      '{{name}} still has objects. Only an empty region can be removed.',
    downloadFirst:
      'Download {{name}} first, so that it can be checked for objects.',
  },
  download: {
    complete: 'On this device',
    running: 'Downloading · {{total}} received',
    waiting: 'Downloads when back online',
    absent: 'Not on this device',
    start: 'Download',
    startHint: 'Work in this region without a signal',
    startAll: 'Download all regions',
    remove: 'Remove download',
    removeHint: 'Frees space. The region stays on the server.',
    removeTitle: 'Remove {{name}} from this device?',
    removeMessage: 'You will need a connection to open it again.',
    removed: '{{name}} removed from this device',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Everything has been sent. Your data is removed from this device and downloads again when you sign in.',
    openForms:
      'Anything you typed in an open form and did not save is discarded.',
    drafts_one:
      '{{count}} draft is unfinished. It stays on this device until you sign in here again.',
    drafts_other:
      '{{count}} drafts are unfinished. They stay on this device until you sign in here again.',
    unsent_one:
      '{{count}} change has not been sent. It stays on this device until you sign in here again.',
    unsent_other:
      '{{count}} changes have not been sent. They stay on this device until you sign in here again.',
  },
};
