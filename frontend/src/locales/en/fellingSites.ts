export const fellingSites = {
  create: {
    action: 'Create felling site',
    title: 'New felling site',
    name: 'Name',
    suggestedName: 'Felling {{name}}',
    sources: 'Outline taken from',
    pointSource:
      'A calamity point has no outline, so the site takes the area around it. You can edit the outline afterwards.',
    skipped_one:
      '1 selected object is left out. Only stands, sub-areas and calamities can form a felling site, and a point must lie in a stand.',
    skipped_other:
      '{{count}} selected objects are left out. Only stands, sub-areas and calamities can form a felling site, and a point must lie in a stand.',
    created: 'Felling site created',
    emptyTitle: 'There is no outline to take',
    emptyMessage:
      'The selection has no area, and no calamity inside a stand. Draw the felling site instead.',
    draw: 'Draw felling site',
  },
  taxNotice: {
    title: 'Has the tax office been told?',
    message_one:
      '{{names}} has no tax-notice date. In Germany, the reduced tax rate for damaged timber needs a notice before processing begins.',
    message_other:
      '{{names}} have no tax-notice date. In Germany, the reduced tax rate for damaged timber needs a notice before processing begins.',
    date: 'Tax office told on',
    futureDate: 'This date cannot be in the future.',
  },
  prices: {
    title: 'Price list',
    empty: 'No prices yet. A new contract starts with the prices listed here.',
    add: 'Add price',
    addFor: 'Price for {{assortment}}',
    fromDamage: 'Recorded damage',
    edit: 'Edit price',
    assortment: 'Assortment',
    assortmentExample: 'Spruce sawlog B/C 2b+',
    price: 'Net price',
    volume: 'Estimated volume',
    optional: 'Optional',
    noVolume: 'No estimated volume',
    total: 'Estimated net value',
    copy: 'Copy prices',
    copyTitle: 'Copy from another site',
    copyHint:
      'Adds the assortments that are missing here, with their prices and without volumes.',
    copied_one: '1 price copied',
    copied_other: '{{count}} prices copied',
    nothingToCopy: 'All of these assortments are already in the list.',
  },
  costs: {
    title: 'Actual costs',
    empty:
      'No costs yet. Each invoice entered here counts towards the cost per m³.',
    add: 'Add cost',
    edit: 'Edit cost',
    entry: 'Cost entry',
    date: 'Date',
    amount: 'Amount',
    volume: 'Volume',
    volumeHint: '0 if already counted',
    note: 'Note',
    noteExample: 'Harvester, invoice 118',
    totalVolume: 'Volume',
    costPerM3: 'Cost per m³',
    total: 'Total costs',
  },
  row: {
    deleteTitle: 'Delete “{{name}}”?',
    deleted: '“{{name}}” deleted',
  },
  eudr: {
    title: 'EU Deforestation Regulation',
    export: 'Export geolocation file',
    exportHint: 'GeoJSON for your declaration',
    reference: 'Reference number',
    noReference: 'Not entered yet',
    referenceHint:
      'From your declaration in the EU’s information system. New contracts for this site include it.',
  },
};
