export const lightMapColors = {
  background: '#efece1',
  /** Stand fills from the youngest to the oldest age class. */
  standFills: ['#a3d18a', '#78bb78', '#55a567', '#3f8f57', '#33744d'],
  /** Age classes I to VII; the last includes all older stands. */
  ageClassFills: [
    '#f6e27a',
    '#b9d867',
    '#62b97c',
    '#2f9e9a',
    '#3777b5',
    '#5d4fa8',
    '#7b2f6b',
  ],
  speciesFills: {
    spruce: '#6f8fae',
    fir: '#2f6f7a',
    pine: '#c98a4b',
    larch: '#d9604c',
    douglasFir: '#9566b8',
    beech: '#5fb05a',
    oak: '#b5a23a',
    otherConifer: '#4d5a86',
    otherBroadleaf: '#b9d867',
  },
  unknownFill: '#a8a89e',
  standOutline: '#1f6b3c',
  satelliteOutline: '#f4f8e8',
  selection: '#ffd84a',
  selectionOutline: '#17351f',
  casing: '#ffffff',
  label: '#17351f',
  labelHalo: '#ffffff',
  cluster: '#17351f',
  onMarker: '#ffffff',
  location: '#1a73e8',
  invalid: '#d33a2c',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  ...lightMapColors,
  background: '#161c18',
  standFills: ['#587f47', '#3f7344', '#2c613b', '#1f5033', '#17422b'],
  standOutline: '#8fd3a6',
  label: '#eaf2ea',
  labelHalo: '#101512',
};
