export const wms = {
  title: 'WMS layers',
  list: {
    stack: 'From top to bottom',
    hint: 'Layers lie below your objects. Everyone can show or hide them on their own device, under Layers on the map.',
    emptyTitle: 'No layers yet',
    emptyMessage:
      'Put aerial images, parcel boundaries or protected areas under your stands. All you need is the address of a Web Map Service.',
    hidden: 'Hidden on this device',
    actions: 'Actions for {{title}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    removeTitle: 'Remove “{{title}}”?',
    removeMessage: 'The layer disappears from the map of every member.',
    removed: '“{{title}}” removed',
    notFound: 'This layer has been removed',
  },
  add: {
    title: 'Add a layer',
    introduction:
      'Survey offices and forest authorities list their WMS addresses in their geoportals. Paste one to see its layers.',
    address: 'WMS address',
    addressHint: 'A full GetCapabilities or GetMap address works too.',
    invalidAddress: 'Enter a web address that starts with https://',
    connect: 'Show layers',
    knownServices: 'Services you already use',
    submit: 'Add to the map',
    added: '“{{title}}” added',
  },
  browse: {
    title: 'Choose a layer',
    search_one: 'Search {{formattedCount}} layer',
    search_other: 'Search {{formattedCount}} layers',
    styleCount_one: '{{formattedCount}} style',
    styleCount_other: '{{formattedCount}} styles',
    noWebMercator: 'Not offered in Web Mercator (EPSG:3857)',
    noUsableLayers:
      'The map needs Web Mercator (EPSG:3857), which this service does not offer. Ask its provider for one that does.',
  },
  form: {
    preview: 'Preview of the layer',
    outsideExtent:
      'This layer does not cover the place that your map shows. The preview is from elsewhere.',
    style: 'Style',
    defaultStyle: 'Standard',
    legend: 'Legend',
    legendFailed: 'The legend could not be loaded.',
    name: 'Name',
    opacity: 'Opacity',
    visible: 'Show by default',
    visibleHint: 'Members can change this on their own device.',
    description: 'About this layer',
    noLongerOffered:
      'The service no longer offers this layer. Remove it and add its successor.',
  },
  map: {
    deviceOnly: 'Show or hide them on this device',
    noLayers: 'Add aerial images and official maps',
    print: 'Print behind PDF maps',
    zoomIn: 'Zoom in to see {{title}}',
    omittedFromPdf: '“{{title}}” did not load and is left out of the PDF.',
  },
  problems: {
    accessDenied: {
      title: 'The service refuses access',
      message:
        'It needs a login or a key. Ask its provider for an address that includes the key.',
    },
    htmlResponse: {
      title: 'A web page answered',
      message:
        'This address leads to a web page or a Wi-Fi login, not to a map service. Look on the page for its WMS address.',
    },
    httpError: {
      title: 'The server answered with error {{detail}}',
      message: 'Check the address, or try again later.',
    },
    invalidResponse: {
      title: 'The answer is not from a WMS',
      message:
        'Check that this is the address of a WMS. WMTS and WFS addresses do not work here.',
    },
    noLayers: {
      title: 'The service offers no layers',
      message: 'Check that the address is complete.',
    },
    offline: {
      title: 'Needs a connection',
      message: 'WMS layers load directly from their provider.',
    },
    serviceException: {
      title: 'The service reports an error',
      message: 'The service says: {{detail}}',
    },
    timeout: {
      title: 'The service did not answer in time',
      message: 'It may be overloaded, or your signal is weak. Try again later.',
    },
    unencrypted: {
      title: 'The service cannot be reached',
      message:
        'Phones block unencrypted addresses. Try it with https:// in place of http://.',
    },
    unreachable: {
      title: 'The service cannot be reached',
      message: 'Check the address and your connection.',
    },
    unsupportedVersion: {
      title: 'WMS version {{detail}} is not supported',
      message: 'Standbook works with versions 1.1 and 1.3.',
    },
  },
};
