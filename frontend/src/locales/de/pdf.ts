export const pdf = {
  export: 'PDF-Export',
  progressTitle: 'PDF wird erstellt',
  progressMessage: 'Sobald es fertig ist, können Sie es teilen.',
  compass: { north: 'N', south: 'S', east: 'O', west: 'W' },
};
