export const imports = {
  title: 'Import',
  open: 'Import a file',
  continue: 'Continue',
  step: 'Step {{number}} of {{total}}',
  featureCount_one: '1 feature',
  featureCount_other: '{{formattedCount}} features',
  geometry: {
    area: 'Areas',
    line: 'Lines',
    point: 'Points',
  },
  file: {
    destination: 'Into {{region}}',
    heading: 'Bring in your own geodata',
    message:
      'Stands, parcels, tracks or trees from your inventory, the land registry or a GPS device. You check everything before it is stored.',
    hint: 'Choose the files of a Shapefile together, or as one ZIP. Up to 100 MB.',
    choose: 'Choose files',
    uploading: 'Uploading…',
    reading: 'Reading the file…',
    failed: 'Nothing was imported',
    offline:
      'Files are read on the server. Import them when you have a signal again.',
  },
  earlier: {
    title: 'Earlier imports',
    failed: 'Earlier imports could not be loaded.',
  },
  status: {
    draft: 'Not started',
    running: 'Running',
    finished: 'Imported',
    failed: 'Stopped',
    undoing: 'Undoing',
    undone: 'Undone',
  },
  crs: {
    title: 'Coordinate system',
    message:
      'The file does not say which system its coordinates use. These fit its numbers; the next step shows the result on the map.',
    noSuggestion:
      'The file does not say which system its coordinates use, and no common one fits. Ask its author for the EPSG code.',
    likeliest: '{{name}} (likeliest)',
    position: 'Near {{position}}',
    code: 'EPSG code',
    codeHint: 'For another system, enter its code.',
  },
  encoding: {
    title: 'Character set',
    message:
      'The file does not say how it writes letters such as ä or ł. Choose where it comes from; you will see its texts in the mapping.',
    'windows-1252': {
      title: 'Western European',
      description: 'German, French, English (Windows-1252)',
    },
    'windows-1250': {
      title: 'Central European',
      description: 'Polish, Czech, Hungarian (Windows-1250)',
    },
    'utf-16le': {
      title: 'Unicode text',
      description: 'Saved by Excel as “Unicode Text” (UTF-16)',
    },
  },
  preview: {
    title: 'Preview',
    layer: 'Layer',
    mapLabel: 'Map of {{layer}}',
    sample: 'The map shows a sample of the features.',
    content: 'In the file',
    empty: 'Without a usable position',
    center: 'Centre',
  },
  mapping: {
    title: 'Mapping',
    remembered: 'Filled in from your last import with these columns.',
    type: 'Object type',
    typeColumn: 'Type follows',
    fixedType: 'No column: one fixed type',
    allFeatures: 'All',
    blankValue: 'With an empty value',
    leaveOut: 'Leave out',
    closesLines: 'Closed lines become areas',
    closedLineCount_one: '1 line is closed',
    closedLineCount_other: '{{formattedCount}} lines are closed',
    columns: 'Columns',
    columnsHint:
      'Columns without an attribute stay on the object as extra details.',
    columnsHintWithoutName:
      'Columns without an attribute stay on the object as extra details. Names are generated unless you choose a column for them.',
    referenceYearHint: 'The year in which the stands had the ages in the file.',
    matching: 'Objects already present',
    idColumn: 'Recognise them by',
    idColumnHint: 'An id column also finds objects whose outline has changed.',
    byGeometry: 'Identical geometry',
    update: 'Update them',
    onMatch: {
      update: 'The file’s values replace theirs',
      skip: 'They stay as they are',
    },
    forbidden:
      'You may not add or update: {{types}}. Leave these out or choose another type.',
  },
  targets: {
    extraDetail: 'Extra detail',
    ignore: 'Do not import',
    name: 'Name',
    age: 'Age',
    referenceYear: 'Reference year of ages',
    speciesPercent: 'Species share in per cent',
    speciesTenths: 'Species share in tenths',
    numerator: 'Parcel numerator',
    denominator: 'Parcel denominator',
    landUses: 'Land uses',
    activeForest: 'Active forest',
    archived: 'Archived',
    extraDetailsJson: 'Extra details from an export',
  },
  codes: {
    open_one: 'Check 1 code',
    open_other: 'Check {{formattedCount}} codes',
    unknown: '{{formattedCount}} unknown',
    title: 'Codes in {{column}}',
    hint: 'Unknown codes are kept as extra details.',
  },
  review: {
    title: 'Review',
    checking: 'Checking every feature…',
    start_one: 'Import 1 object',
    start_other: 'Import {{formattedCount}} objects',
    nothingTitle: 'Nothing to import',
    nothingMessage: 'This file adds and changes no object.',
  },
  activeArea: {
    title: 'Active forest area',
    unchanged: 'No change',
    totals:
      'From {{before}} to {{after}} for your company. The licence is based on this area.',
  },
  account: {
    forecast: {
      storedCount: 'New',
      updatedCount: 'To update',
      skippedCount: 'To skip',
    },
    result: {
      storedCount: 'Stored',
      updatedCount: 'Updated',
      skippedCount: 'Skipped',
    },
    content: 'New objects',
    landUses: 'Land uses',
    reasons: 'Why features are skipped',
    featureNumbers: 'No. {{numbers}} in the file',
    unread_one:
      '1 value does not fit its attribute and is kept as an extra detail.',
    unread_other:
      '{{formattedCount}} values do not fit their attribute and are kept as extra details.',
  },
  reasons: {
    noGeometry: 'No geometry',
    invalidCoordinates: 'Unreadable coordinates',
    excluded: 'Left out in the mapping',
    duplicate: 'Twice in the file',
    unchanged: 'Already present, unchanged',
    alreadyPresent: 'Already present',
    rejected: 'Refused',
  },
  result: {
    running: 'Importing…',
    undoing: 'Undoing the import…',
    progress:
      '{{done}} of {{total}}. You can leave this screen; it continues on the server.',
    finished: 'Import finished',
    failed: 'The import stopped early',
    failedHint: 'What it stored stays. Import the file again to add the rest.',
    undone: 'Import undone',
    reverted_one: '1 object was removed or set back.',
    reverted_other: '{{formattedCount}} objects were removed or set back.',
    kept_one: '1 object stays, because it was edited since or has a contract.',
    kept_other:
      '{{formattedCount}} objects stay, because they were edited since or have a contract.',
    originalAccount: 'What the import had done',
    showOnMap: 'Show on map',
  },
  undo: {
    title_one: 'Undo the import of 1 object?',
    title_other: 'Undo the import of {{formattedCount}} objects?',
    message:
      'Its new objects are deleted, and those it updated get their earlier values back. Objects edited since stay as they are.',
    action: 'Undo import',
  },
};
