import type { ErrorCode } from '@standbook/domain';

export const errors = {
  NETWORK_ERROR: 'Benötigt eine Verbindung',
  VALIDATION_FAILED: 'Eine der Eingaben ist ungültig. Bitte prüfen Sie sie.',
  UNAUTHENTICATED: 'Ihre Sitzung ist beendet. Bitte melden Sie sich neu an.',
  INVALID_CREDENTIALS: 'E-Mail-Adresse oder Passwort stimmen nicht.',
  PERMISSION_DENIED: 'Ihre Rolle darf das nicht',
  NOT_A_MEMBER: 'Sie sind kein Mitglied dieses Unternehmens mehr.',
  NOT_FOUND: 'Das gibt es nicht mehr.',
  EMAIL_ALREADY_REGISTERED:
    'Für diese Adresse gibt es schon ein Konto. Melden Sie sich an.',
  EPOCH_MISMATCH:
    'Der Server wurde wiederhergestellt. Ihre Änderungen werden erneut gesendet.',
  BASE_REVISION_REJECTED:
    'Das baut auf einer früheren Änderung auf, die nicht angenommen wurde.',
  PAYLOAD_TOO_LARGE: 'Das ist zu groß zum Speichern.',
  RATE_LIMITED: 'Zu viele Versuche. Bitte warten Sie einige Minuten.',
  HEADERS_TOO_LARGE: 'Die Anfrage war für den Server zu lang.',
  INTERNAL_ERROR: 'Etwas ist schiefgegangen. Bitte versuchen Sie es erneut.',
  NOT_IMPLEMENTED: 'Dieser Server bietet diese Funktion nicht an.',
  STORAGE_FULL:
    'Der Gerätespeicher ist voll. Geben Sie Speicher frei und versuchen Sie es erneut.',
  REGION_HAS_UNSENT_CHANGES:
    'Dieses Revier hat noch nicht synchronisierte Änderungen. Synchronisieren Sie zuerst.',
  SERVICE_UNAVAILABLE:
    'Der Server ist nicht verfügbar. Bitte versuchen Sie es gleich noch einmal.',

  DOCUMENT_TYPE_CHANGED: 'Der Typ lässt sich nach dem Speichern nicht ändern.',
  REFERENCE_NOT_FOUND: 'Das verweist auf etwas, das es nicht mehr gibt.',
  WORKFLOW_TYPE_RESTRICTED:
    'Eines der Objekte ist eingeschränkt. Dort sind nur Grenzkontrolle, Aufnahme und Pflege jagdlicher Einrichtungen erlaubt.',
  PLANTING_SHARE_EXCEEDED:
    'Die Anteile ergeben {{actualSum}}\u00a0%, mehr als 100\u00a0%.',
  PLANTING_SPECIES_DUPLICATED: 'Diese Baumart steht schon im Pflanzplan.',
  EXPORT_OBJECTS_MISSING:
    'Einige dieser Objekte sind nicht auf dem Server. Prüfen Sie die Synchronisierung oder exportieren Sie als GeoJSON.',
  REGION_REMOVED: 'Das Revier wurde entfernt.',
  REGION_NOT_EMPTY: 'Nur ein leeres Revier kann entfernt werden.',
  OPERATION_NOT_EMPTY: 'Nur ein Betrieb ohne Reviere kann entfernt werden.',
  LAST_REGION: 'Ein Unternehmen braucht mindestens ein Revier.',
  LAST_ADMINISTRATOR: 'Ein Unternehmen braucht mindestens einen Administrator.',
  ACCOUNT_IS_LAST_ADMINISTRATOR:
    'Sie sind der einzige Administrator von {{companyName}}. Machen Sie zuerst ein anderes Mitglied zum Administrator.',
  ALREADY_A_MEMBER: 'Diese Adresse gehört schon zu einem Mitglied.',
  INVITATION_EMAIL_MISMATCH:
    'Diese Einladung gilt für eine andere E-Mail-Adresse.',
  PASSWORD_INCORRECT: 'Das ist nicht Ihr aktuelles Passwort.',
  CODE_MALFORMED: 'Geben Sie die 12 Buchstaben und Ziffern aus der E-Mail ein.',
  ROLE_IN_USE: 'Ein Mitglied hat diese Rolle noch.',

  LAND_USE_SUM_EXCEEDED:
    'Die Nutzungen ergeben {{actualSum}}\u00a0%, mehr als {{maximumSum}}\u00a0%.',
  LAND_USE_AREA_EXCEEDED:
    'Die Nutzungen ergeben {{actualSum}}\u00a0ha. Das Flurstück hat nur {{maximumSum}}\u00a0ha.',
  LAND_USE_UNITS_MIXED:
    'Alle Nutzungen eines Flurstücks brauchen dieselbe Einheit, Hektar oder Prozent.',
  LAND_USE_PERCENT_REQUIRED:
    'Dieses Flurstück ist für Hektar zu klein. Verwenden Sie Prozent.',
  OWNER_SHARES_EXCEEDED:
    'Die Eigentumsanteile ergeben {{actualSum}}\u00a0%, mehr als {{maximumSum}}\u00a0%.',

  PRO_TIER_REQUIRED: 'Stockkaufverträge gehören zu Standbook Pro.',
  CONTRACT_LOCKED:
    'Dieser Vertrag lässt sich nicht mehr ändern. Heben Sie ihn auf und legen Sie einen neuen Entwurf an.',
  CONTRACT_CHANGED:
    'Der Vertrag wurde inzwischen geändert. Prüfen Sie ihn und versuchen Sie es erneut.',
  CONTRACT_STATE_INVALID:
    'PDF oder Unterschrift passen nicht zum Status des Vertrags. Öffnen Sie ihn und versuchen Sie es erneut.',
  CONTRACT_SERVER_ONLY:
    'Wählen Sie „Per E-Mail senden“, um einen Vertrag auf diesem Weg unterzeichnen zu lassen.',
  CONTRACT_FILE_MISSING:
    'Das PDF oder die Unterschrift hat den Server nicht erreicht. Bitte versuchen Sie es erneut.',
  SIGNATURE_HASH_MISMATCH:
    'Die Unterschrift passt nicht zum PDF des Vertrags. Bitte lassen Sie erneut unterschreiben.',
  SIGNATURE_IMAGE_INVALID:
    'Die Unterschrift war nicht lesbar. Bitte unterschreiben Sie erneut.',
  CONTRACT_PAPER_ONLY:
    'Ein Jagdpachtvertrag muss auf Papier unterzeichnet werden.',
  CONTRACT_EMAIL_MISSING:
    'Tragen Sie zuerst die E-Mail-Adresse der Gegenseite im Vertrag ein.',
  CONTRACT_DATES_INVALID: 'Dieses Datum darf nicht vor dem vorherigen liegen.',
  CONTRACT_PREVENTS_DELETION:
    'Dazu gibt es einen versendeten oder unterzeichneten Vertrag. Heben Sie ihn zuerst auf.',
  LAND_USE_LOCKED:
    'Ein unterzeichneter Vertrag legt Art und Umfang dieser Nutzung fest. Heben Sie ihn zuerst auf.',
  GEODATA_TIMEOUT:
    'Die Verarbeitung dauert zu lange. Teilen Sie die Daten in kleinere Teile.',
  GEODATA_OUT_OF_MEMORY:
    'Die Daten sind zu groß für einen Durchgang. Teilen Sie sie in kleinere Teile.',
  IMPORT_TOO_LARGE:
    'Die Dateien sind größer als {{limitMb}} MB. Teilen Sie die Daten auf.',
  IMPORT_UNPACKED_TOO_LARGE:
    'Entpackt ist das Archiv größer als {{limitMb}} MB. Teilen Sie die Daten auf.',
  IMPORT_TOO_MANY_FEATURES:
    'Die Datei hat mehr als {{limitCount}} Objekte. Teilen Sie sie auf.',
  IMPORT_FORMAT_UNSUPPORTED:
    'Diese Dateiart kann Standbook nicht lesen. Wählen Sie Shapefile, GeoPackage, GeoJSON, KML, KMZ, GPX oder CSV.',
  IMPORT_FILE_DAMAGED:
    '„{{fileName}}“ ist unvollständig oder beschädigt. Exportieren oder laden Sie die Datei erneut.',
  IMPORT_FILE_MISSING:
    '„{{fileName}}“ fehlt. Wählen Sie alle Dateien des Shapefiles zusammen oder ein ZIP, das sie enthält.',
  IMPORT_EMPTY: 'Die Datei enthält keine Punkte, Linien oder Flächen.',
  IMPORT_COORDINATE_COLUMNS_MISSING:
    '„{{fileName}}“ hat keine Koordinatenspalten. Nennen Sie sie „Rechtswert“ und „Hochwert“, „Längengrad“ und „Breitengrad“ oder „X“ und „Y“.',
  IMPORT_ROW_MALFORMED:
    'Zeile {{rowNumber}} von „{{fileName}}“ passt nicht zur Kopfzeile. Prüfen Sie sie auf fehlende Zellen, überzählige Trennzeichen und offene Anführungszeichen.',
  IMPORT_CRS_MISMATCH:
    'Die Koordinaten in „{{fileName}}“ passen nicht zum Koordinatensystem, oder das System ist unbekannt.',
  IMPORT_STATUS_CONFLICT:
    'Dieser Import ist bereits weiter. Öffnen Sie ihn erneut, um den Stand zu sehen.',
  IMPORT_ALREADY_RUNNING:
    'In diesem Revier läuft ein anderer Import. Versuchen Sie es danach erneut.',
  MEDIA_CHECKSUM_MISMATCH:
    'Die Datei wurde beim Übertragen beschädigt. Bitte fügen Sie sie erneut hinzu.',
  MEDIA_TYPE_UNSUPPORTED:
    'Nur JPEG-, PNG- und PDF-Dateien können angehängt werden.',
  MEDIA_ID_CONFLICT:
    'Diese Datei konnte nicht gespeichert werden. Bitte fügen Sie sie erneut hinzu.',
  TOKEN_INVALID:
    'Dieser Code oder Link ist abgelaufen oder wurde bereits verwendet.',
  GEOMETRY_KIND_MISMATCH: 'Dieser Objekttyp braucht eine andere Form.',
  GEOMETRY_TOO_FEW_VERTICES:
    'Eine Fläche braucht mindestens 3 Punkte, eine Linie 2.',
  GEOMETRY_TOO_MANY_VERTICES: 'Der Umriss hat mehr als 50.000 Punkte.',
  GEOMETRY_SELF_INTERSECTS: 'Der Umriss kreuzt sich selbst',
  GEOMETRY_INVALID_RING: 'Der Umriss umschließt keine Fläche.',
} satisfies Record<ErrorCode | 'NETWORK_ERROR', string>;
