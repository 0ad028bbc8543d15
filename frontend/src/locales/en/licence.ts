export const licence = {
  title: 'Licence',
  activeArea: 'Active forest area',
  activeAreaAtLeast: 'Active forest area, at least',
  sinceInvoice: 'since the last invoice',
  noInvoice: 'No invoice yet. Changes are shown after the first one.',
  incomplete: 'Some regions are not counted yet.',
  lastInvoice: 'Last invoice',
  invoicedArea: 'Area invoiced',
  nextRenewal: 'Next renewal',
  showMore: 'Show {{total}} more',
  explanation:
    'The licence counts all stands, and other areas marked as active forest, unless they are archived or deleted.',
  missing: {
    loading: 'Getting the remaining figures…',
    offline: 'The remaining figures appear once this device has been online.',
    failed: 'The remaining figures could not be loaded.',
  },
  changes: {
    title: 'What changed',
    none: 'Nothing has changed',
    noneHint: 'Every area counts as it did on the invoice.',
    unlisted: 'Other changes',
    unlistedHint: 'Not listed here, or not visible to your role',
    reason: {
      added: 'Added {{date}}',
      addedToday: 'Added today',
      activated: 'Now active forest',
      resized: 'Outline changed, was {{area}}',
      deactivated: 'No longer active forest',
      archived: 'Archived',
      deleted: 'Deleted',
    },
  },
  regions: {
    title: 'By region',
    unknown: 'Not known yet',
    fromServer: '{{names}}: from the server, as of {{time}}',
  },
  notices: {
    title: 'Notices sent',
    increase: 'Licence increase',
    plannedReduction: 'Reduction planned',
    none: 'No notices yet',
    noneHint:
      'Administrators get an e-mail when the area rises above the invoice or falls below it.',
  },
  pro: {
    title: 'Standbook Pro',
    message: 'Pro adds stumpage contracts, signed on the device or by e-mail.',
  },
};
