export const exportTexts = {
  title: 'Export',
  sheet: {
    title_one: 'Export {{formattedCount}} object',
    title_other: 'Export {{formattedCount}} objects',
    subtitle: 'With outlines and details, in WGS 84',
    format: 'File format',
    offline: 'GeoPackage, Shapefile, KML and GPX need a connection.',
    submit: 'Share as {{name}}',
  },
  formats: {
    geopackage: { name: 'GeoPackage', hint: 'For QGIS and other GIS programs' },
    shapefile: {
      name: 'Shapefile',
      hint: 'For older programs; long texts come in an extra file',
    },
    geojson: { name: 'GeoJSON', hint: 'Also works without a connection' },
    kml: { name: 'KML', hint: 'For Google Earth' },
    gpx: { name: 'GPX', hint: 'For GPS devices; areas become tracks' },
  },
  region: {
    label: 'This region',
    count_one: '{{formattedCount}} object',
    count_other: '{{formattedCount}} objects',
    description:
      'Everything you can see in this region, archived objects included, as one file for a GIS or GPS device. To export only a part, filter the data table or select objects on the map.',
    submit: 'Export the region',
  },
  archive: {
    label: 'Complete archive',
    subtitle: 'For administrators',
    description:
      'All regions with their workflows, contracts, photos and signed PDFs in one ZIP file. It can be large, so use Wi-Fi.',
    submit: 'Download the archive',
    progress: 'Downloading: {{size}}\u00a0MB so far',
  },
};
