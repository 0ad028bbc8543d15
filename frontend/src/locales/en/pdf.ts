export const pdf = {
  export: 'Export PDF',
  progressTitle: 'Creating the PDF',
  progressMessage: 'The share sheet opens when it is ready.',
  compass: { north: 'N', south: 'S', east: 'E', west: 'W' },
};
