export const reports = {
  title: 'Berichte',
  excel: {
    label: 'Per E-Mail',
    title: 'Excel-Bericht',
    description:
      'Lizenzzahlen, Objekte, Nutzungen, Maßnahmen und Verträge, soweit Ihre Rolle sie lesen darf.',
    scopeLabel: 'Bericht für',
    scope: {
      region: 'Dieses Revier',
      operation: 'Dieser Betrieb',
      company: 'Das ganze Unternehmen',
    },
    request: 'Excel-Bericht anfordern',
    requested: 'Bericht wird per E-Mail gesendet',
    requestedMessage: 'Er erreicht {{email}} meist in wenigen Minuten.',
    offlineMessage: 'Der Excel-Bericht entsteht auf dem Server.',
    pendingChanges_one:
      '{{count}} Änderung ist noch nicht abgeglichen und würde im Bericht fehlen.',
    pendingChanges_other:
      '{{count}} Änderungen sind noch nicht abgeglichen und würden im Bericht fehlen.',
  },
  pdf: {
    label: 'Auf diesem Gerät, auch offline',
    plantingPlan: 'Pflanzplan als PDF',
    plantingPlanDescription:
      'Baumarten, Pflanzverband, Stückzahlen und Karte für einen Bestand.',
  },
};
