export const reports = {
  title: 'Reports',
  excel: {
    label: 'By e-mail',
    title: 'Excel report',
    description:
      'Licence figures, objects, land uses, workflows and contracts, as far as your role may read them.',
    scopeLabel: 'Report for',
    scope: {
      region: 'This region',
      operation: 'This operation',
      company: 'The whole company',
    },
    request: 'Request Excel report',
    requested: 'Report will be e-mailed',
    requestedMessage: 'It usually reaches {{email}} within a few minutes.',
    offlineMessage: 'The Excel report is made on the server.',
    pendingChanges_one:
      '{{count}} change is not synced yet, so the report would lack it.',
    pendingChanges_other:
      '{{count}} changes are not synced yet, so the report would lack them.',
  },
  pdf: {
    label: 'On this device, also offline',
    plantingPlan: 'Planting plan PDF',
    plantingPlanDescription:
      'Species, spacing, plant counts and a map for one stand.',
  },
};
