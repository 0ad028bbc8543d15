export const wms = {
  title: 'WMS-Ebenen',
  list: {
    stack: 'Von oben nach unten',
    hint: 'Ebenen liegen unter Ihren Objekten. Alle können sie auf dem eigenen Gerät ein- und ausblenden: auf der Karte unter „Ebenen“.',
    emptyTitle: 'Noch keine Ebenen',
    emptyMessage:
      'Legen Sie Luftbilder, Flurstücksgrenzen oder Schutzgebiete unter Ihre Bestände. Dafür genügt die Adresse eines Web Map Service.',
    hidden: 'Auf diesem Gerät ausgeblendet',
    actions: 'Aktionen für {{title}}',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
    removeTitle: '„{{title}}“ entfernen?',
    removeMessage: 'Die Ebene verschwindet von der Karte aller Mitglieder.',
    removed: '„{{title}}“ entfernt',
    notFound: 'Diese Ebene wurde entfernt',
  },
  add: {
    title: 'Ebene hinzufügen',
    introduction:
      'Vermessungs- und Forstverwaltungen nennen ihre WMS-Adressen in ihren Geoportalen. Fügen Sie eine ein, um die Ebenen zu sehen.',
    address: 'WMS-Adresse',
    addressHint:
      'Auch eine vollständige GetCapabilities- oder GetMap-Adresse funktioniert.',
    invalidAddress: 'Geben Sie eine Webadresse ein, die mit https:// beginnt',
    connect: 'Ebenen anzeigen',
    knownServices: 'Bereits genutzte Dienste',
    submit: 'Zur Karte hinzufügen',
    added: '„{{title}}“ hinzugefügt',
  },
  browse: {
    title: 'Ebene wählen',
    search_one: '{{formattedCount}} Ebene durchsuchen',
    search_other: '{{formattedCount}} Ebenen durchsuchen',
    styleCount_one: '{{formattedCount}} Stil',
    styleCount_other: '{{formattedCount}} Stile',
    noWebMercator: 'Nicht in Web Mercator (EPSG:3857) verfügbar',
    noUsableLayers:
      'Die Karte braucht Web Mercator (EPSG:3857), das dieser Dienst nicht anbietet. Fragen Sie den Anbieter nach einem passenden Dienst.',
  },
  form: {
    preview: 'Vorschau der Ebene',
    outsideExtent:
      'Diese Ebene deckt Ihren Kartenausschnitt nicht ab. Die Vorschau zeigt einen anderen Ort.',
    style: 'Stil',
    defaultStyle: 'Standard',
    legend: 'Legende',
    legendFailed: 'Die Legende konnte nicht geladen werden.',
    name: 'Name',
    opacity: 'Deckkraft',
    visible: 'Standardmäßig anzeigen',
    visibleHint: 'Mitglieder können dies auf ihrem Gerät ändern.',
    description: 'Über diese Ebene',
    noLongerOffered:
      'Der Dienst bietet diese Ebene nicht mehr an. Entfernen Sie sie und fügen Sie die Nachfolgerin hinzu.',
  },
  map: {
    deviceOnly: 'Auf diesem Gerät ein- oder ausblenden',
    noLayers: 'Luftbilder und amtliche Karten hinzufügen',
    print: 'In PDF-Karten hinterlegen',
    zoomIn: 'Für {{title}} hineinzoomen',
    omittedFromPdf: '„{{title}}“ wurde nicht geladen und fehlt im PDF.',
  },
  problems: {
    accessDenied: {
      title: 'Der Dienst verweigert den Zugriff',
      message:
        'Er verlangt eine Anmeldung oder einen Schlüssel. Bitten Sie den Anbieter um eine Adresse, die den Schlüssel enthält.',
    },
    htmlResponse: {
      title: 'Eine Webseite hat geantwortet',
      message:
        'Diese Adresse führt zu einer Webseite oder WLAN-Anmeldung, nicht zu einem Kartendienst. Suchen Sie auf der Seite nach der WMS-Adresse.',
    },
    httpError: {
      title: 'Der Server meldet Fehler {{detail}}',
      message: 'Prüfen Sie die Adresse oder versuchen Sie es später erneut.',
    },
    invalidResponse: {
      title: 'Die Antwort stammt nicht von einem WMS',
      message:
        'Prüfen Sie, ob dies die Adresse eines WMS ist. WMTS- und WFS-Adressen funktionieren hier nicht.',
    },
    noLayers: {
      title: 'Der Dienst bietet keine Ebenen an',
      message: 'Prüfen Sie, ob die Adresse vollständig ist.',
    },
    offline: {
      title: 'Benötigt eine Verbindung',
      message: 'WMS-Ebenen werden direkt vom Anbieter geladen.',
    },
    serviceException: {
      title: 'Der Dienst meldet einen Fehler',
      message: 'Der Dienst meldet: {{detail}}',
    },
    timeout: {
      title: 'Der Dienst antwortet nicht rechtzeitig',
      message:
        'Er ist vielleicht überlastet, oder Ihr Empfang ist schwach. Versuchen Sie es später erneut.',
    },
    unencrypted: {
      title: 'Der Dienst ist nicht erreichbar',
      message:
        'Smartphones sperren unverschlüsselte Adressen. Versuchen Sie es mit https:// statt http://.',
    },
    unreachable: {
      title: 'Der Dienst ist nicht erreichbar',
      message: 'Prüfen Sie die Adresse und Ihre Verbindung.',
    },
    unsupportedVersion: {
      title: 'WMS-Version {{detail}} wird nicht unterstützt',
      message: 'Standbook arbeitet mit den Versionen 1.1 und 1.3.',
    },
  },
};
