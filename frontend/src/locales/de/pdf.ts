export const pdf = {
  export: 'PDF exportieren',
  progressTitle: 'PDF wird erstellt',
  progressMessage: 'Sobald es fertig ist, können Sie es teilen.',
  compass: { north: 'N', south: 'S', east: 'O', west: 'W' },
};
