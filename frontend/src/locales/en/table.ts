export const table = {
  title: 'Data table',
  search: 'Search by name',
  objectCount_one: '{{formattedCount}} object',
  objectCount_other: '{{formattedCount}} objects',
  activeArea: '{{area}} active',
  sort: {
    title: 'Sort',
    nameAscending: 'Name, A to Z',
    nameDescending: 'Name, Z to A',
    areaDescending: 'Largest first',
    updatedDescending: 'Last changed first',
  },
  selection: {
    start: 'Select objects',
    count: '{{formattedCount}} selected',
    hint: 'Tap rows to select them',
    selectAll: 'Select all',
    showOnMap: 'Show on the map',
  },
  empty: {
    title: 'No objects yet',
    message: 'Draw your first stand on the map, and it appears here.',
    openMap: 'Open the map',
  },
  noMatch: {
    title: 'Nothing matches',
    message: 'Try another name, or change the filters.',
    reset: 'Reset search and filters',
  },
};
