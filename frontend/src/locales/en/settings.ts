export const settings = {
  title: 'Settings',
  version: 'Standbook {{appVersion}}',
  sections: {
    personal: 'You',
    company: 'Company',
    team: 'Team',
    data: 'Map and data',
  },
  links: {
    account: {
      title: 'My account',
      hint: 'Name, password, language, appearance',
    },
    address: {
      title: 'Company address',
      hint: 'Printed on contracts and PDFs',
    },
    payment: { title: 'Payment', hint: 'Terms, bank details, tax number, VAT' },
    terms: { title: 'Terms', hint: 'Your conditions for contracts' },
    licence: {
      title: 'Licence',
      hint: 'Active area, invoice and renewal',
    },
    members: { title: 'Members', hint: 'Invite people and give them a role' },
    roles: { title: 'Roles', hint: 'Who may see and change what' },
    wms: { title: 'WMS layers', hint: 'Aerial images and official maps' },
    import: {
      title: 'Import',
      hint: 'Bring in stands and parcels from a file',
    },
    export: { title: 'Export', hint: 'Take your data to a GIS' },
  },
  readOnly: 'Only administrators can change this.',
  introductions: {
    address:
      'Your address appears on contracts and PDFs. Contracts that are already sent or signed keep the old one.',
    payment:
      'New contracts start with these details. Contracts that are already sent or signed do not change.',
    terms:
      'New contracts start with these terms. Contracts that are already sent or signed do not change.',
  },
  fields: {
    address: {
      label: 'Address',
      hint: 'Street, postcode and town, as on a letter.',
    },
    paymentTerms: {
      label: 'Payment terms',
      hint: 'For example: payable within 21 days, without deduction.',
    },
    bankDetails: {
      label: 'Bank details',
      hint: 'Account holder, IBAN and BIC.',
    },
    taxNumber: { label: 'Tax number', hint: 'Or your VAT ID.' },
    vatRatePercent: {
      label: 'VAT rate',
      hint: 'Leave it empty to show net amounts only.',
    },
    conditions: {
      label: 'Terms and conditions',
      hint: 'For example: retention of title, use of skid trails, liability.',
    },
  },
};
