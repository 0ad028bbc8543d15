export const exportTexts = {
  title: 'Export',
  sheet: {
    title_one: '{{formattedCount}} Objekt exportieren',
    title_other: '{{formattedCount}} Objekte exportieren',
    subtitle: 'Mit Umrissen und Angaben, in WGS 84',
    format: 'Dateiformat',
    offline: 'GeoPackage, Shapefile, KML und GPX benötigen eine Verbindung.',
    submit: 'Als {{name}} teilen',
  },
  formats: {
    geopackage: { name: 'GeoPackage', hint: 'Für QGIS und andere GIS' },
    shapefile: {
      name: 'Shapefile',
      hint: 'Für ältere Programme; lange Texte in einer Zusatzdatei',
    },
    geojson: { name: 'GeoJSON', hint: 'Funktioniert auch ohne Verbindung' },
    kml: { name: 'KML', hint: 'Für Google Earth' },
    gpx: { name: 'GPX', hint: 'Für GPS-Geräte; Flächen werden zu Tracks' },
  },
  region: {
    label: 'Dieses Revier',
    count_one: '{{formattedCount}} Objekt',
    count_other: '{{formattedCount}} Objekte',
    description:
      'Alles, was Sie in diesem Revier sehen, samt archivierter Objekte, als eine Datei für ein GIS oder GPS-Gerät. Für einen Teil filtern Sie die Datentabelle oder wählen Objekte auf der Karte aus.',
    submit: 'Revier exportieren',
  },
  archive: {
    label: 'Gesamtarchiv',
    subtitle: 'Für Administratoren',
    description:
      'Alle Reviere mit Maßnahmen, Verträgen, Fotos und unterschriebenen PDFs in einer ZIP-Datei. Sie kann groß sein; nutzen Sie WLAN.',
    submit: 'Archiv herunterladen',
    progress: 'Wird geladen: bisher {{size}}\u00a0MB',
  },
};
