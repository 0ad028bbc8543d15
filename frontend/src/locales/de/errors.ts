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
  REGION_REMOVED: 'Das Revier wurde entfernt.',
  REGION_NOT_EMPTY: 'Nur ein leeres Revier kann entfernt werden.',
  OPERATION_NOT_EMPTY: 'Nur ein Betrieb ohne Reviere kann entfernt werden.',
  LAST_REGION: 'Ein Unternehmen braucht mindestens ein Revier.',
  LAST_ADMINISTRATOR: 'Ein Unternehmen braucht mindestens einen Administrator.',
  ROLE_IN_USE: 'Ein Mitglied hat diese Rolle noch.',

  PRO_TIER_REQUIRED: 'Stockkaufverträge gehören zu Standbook Pro.',
  CONTRACT_LOCKED:
    'Dieser Vertrag lässt sich nicht mehr ändern. Heben Sie ihn auf und legen Sie einen neuen Entwurf an.',
  CONTRACT_CHANGED:
    'Der Vertrag wurde inzwischen geändert. Prüfen Sie ihn und versuchen Sie es erneut.',
  CONTRACT_STATE_INVALID:
    'PDF oder Unterschrift passen nicht zum Status des Vertrags. Öffnen Sie ihn und versuchen Sie es erneut.',
  CONTRACT_SERVER_ONLY:
    'Wählen Sie „Zur Unterschrift senden“, um einen Vertrag per E-Mail unterzeichnen zu lassen.',
  CONTRACT_PAPER_ONLY:
    'Ein Jagdpachtvertrag muss auf Papier unterzeichnet werden.',
  CONTRACT_EMAIL_MISSING:
    'Tragen Sie zuerst die E-Mail-Adresse der Gegenseite im Vertrag ein.',
  CONTRACT_DATES_INVALID: 'Dieses Datum darf nicht vor dem vorherigen liegen.',
  CONTRACT_PREVENTS_DELETION:
    'Dazu gibt es einen versendeten oder unterzeichneten Vertrag. Heben Sie ihn zuerst auf.',
  LAND_USE_LOCKED:
    'Ein unterzeichneter Vertrag legt Art und Umfang dieser Nutzung fest. Heben Sie ihn zuerst auf.',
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
