export const faq = {
  sections: {
    offline: {
      title: 'Offline und Synchronisation',
      entries: {
        noSignal: {
          question: 'Kann ich ohne Empfang arbeiten?',
          answer:
            'Ja. Alles, was Sie lesen und speichern, liegt zuerst auf diesem Gerät und wird von selbst gesendet, sobald die App geöffnet ist und wieder Verbindung hat.\n\nEine Verbindung brauchen: Straßen- und Satellitenkarte, WMS-Ebenen, der Verlauf, die Anmeldung, Einladungen, Importe, die meisten Exporte, Excel-Berichte, das Versenden eines Vertrags und Nachrichten an den Support.',
          keywords: 'offline Internet Netz Funkloch',
        },
        download: {
          question: 'Wie kommt ein Revier auf mein Telefon?',
          answer:
            'Ein Revier wird geladen, wenn Sie es zum ersten Mal öffnen, und bleibt dann aktuell. Öffnen Sie vor dem Außendienst das Seitenmenü, tippen Sie auf das Revier und wählen Sie „Alle Reviere herunterladen“. Dieselbe Liste zeigt, welche Reviere auf dem Gerät sind; dort entfernen Sie auch einen Download.',
          keywords: 'Speicher vorbereiten offline Handy',
        },
        conflict: {
          question: 'Was, wenn zwei dasselbe Objekt ändern?',
          answer:
            'Es gilt die spätere Änderung, nach dem Zeitpunkt der Bearbeitung und nicht des Sendens. Die andere Fassung bleibt im Verlauf des Objekts.\n\nWurde Ihre ersetzt, tippen Sie oben auf der Karte auf die Sync-Zeile. Dort können Sie beide vergleichen und Ihre Fassung wiederherstellen.',
          keywords: 'Konflikt überschrieben verloren',
        },
        rejected: {
          question: 'Was bedeutet „Zu prüfen“?',
          answer:
            'Der Server hat eine Änderung nicht angenommen, etwa weil sich Ihre Rolle geändert hat, während Sie offline waren. Nichts geht verloren, und andere Änderungen warten nicht darauf. Tippen Sie oben auf der Karte auf die Sync-Zeile, um den Grund zu sehen. Dann können Sie die Änderung erneut senden, korrigieren oder verwerfen.',
          keywords: 'Synchronisation Fehler abgelehnt',
        },
      },
    },
    map: {
      title: 'Karte und Zeichnen',
      entries: {
        draw: {
          question: 'Wie zeichne ich einen Bestand?',
          answer:
            'Tippen Sie auf der Karte auf + und wählen Sie Bestand. Tippen Sie die Ecken an, oder zielen Sie mit dem Fadenkreuz und tippen Sie auf „Punkt setzen“. „Fangen“ setzt Punkte genau auf die Kante des Nachbarn. Fläche und Umfang laufen mit. Tippen Sie auf Speichern und vergeben Sie einen Namen.\n\nEine angefangene Zeichnung bleibt erhalten, auch wenn Sie die App schließen.',
          keywords: 'Polygon Umriss anlegen neu messen',
        },
        walk: {
          question: 'Kann ich einen Umriss mit GPS ablaufen?',
          answer:
            'Ja. Schalten Sie beim Zeichnen „Gehen“ ein und folgen Sie der Grenze. Lassen Sie die App geöffnet; der Bildschirm bleibt an. Unter dichten Kronen kann GPS mehrere Meter abweichen, prüfen Sie die Punkte also vor dem Speichern.\n\nFehlen „Gehen“ und Ihre Position, erlauben Sie Standbook den Standort in den Einstellungen des Telefons.',
          keywords: 'Ortung Genauigkeit aufzeichnen',
        },
        crossing: {
          question: 'Warum kreuzt sich mein Umriss?',
          answer:
            'Zwei Kanten Ihrer Form schneiden sich, deshalb hat sie keine eindeutige Fläche. Eine rote Markierung zeigt die Stelle. Verschieben oder entfernen Sie einen Punkt daneben, oder machen Sie die letzten Punkte rückgängig.',
          keywords: 'speichern Fehler überschneidet',
        },
        missing: {
          question: 'Warum sehe ich ein Objekt nicht auf der Karte?',
          answer:
            'Prüfen Sie, ob das richtige Revier geöffnet und kein Filter aktiv ist: Filter gelten für Karte und Datentabelle. Sind viele Objekte im Ausschnitt, zoomen Sie hinein, um die kleinen zu sehen. Möglicherweise darf Ihre Rolle diesen Typ auch nicht lesen.\n\nVerdeckt eine Fläche eine andere, tippen Sie darauf: Die Auswahl nennt auch die übrigen Objekte an dieser Stelle.',
          keywords: 'versteckt fehlt finden suchen',
        },
        restore: {
          question: 'Wie hole ich Gelöschtes zurück?',
          answer:
            'Tippen Sie direkt nach dem Löschen in der Meldung auf Rückgängig. Später öffnen Sie die Datentabelle, stellen den Statusfilter auf Gelöscht oder Archiviert, wählen das Objekt aus und stellen es wieder her.\n\nWenn Sie eine Fläche löschen, bleiben Bäume, Kalamitäten und andere Objekte darin erhalten.',
          keywords: 'löschen archivieren Papierkorb wiederherstellen',
        },
        wms: {
          question: 'Wie füge ich Luftbilder oder amtliche Karten hinzu?',
          answer:
            'Ein Administrator öffnet Einstellungen › WMS-Ebenen, fügt die Adresse eines Web Map Service ein und wählt Ebene und Stil. Danach kann jeder sie auf der Karte unter Ebenen ein- und ausblenden. Diese Ebenen brauchen eine Verbindung.',
          keywords: 'Orthofoto Kataster Hintergrund',
        },
      },
    },
    work: {
      title: 'Maßnahmen und Verträge',
      entries: {
        workflow: {
          question: 'Wie plane ich Arbeiten für mehrere Bestände?',
          answer:
            'Wählen Sie auf der Karte „Mehrere auswählen“ und tippen Sie die Bestände an, oder nutzen Sie „Alle im Ausschnitt auswählen“. Tippen Sie dann auf „Neue Maßnahme“. „Gesammelt“ legt eine Maßnahme für alle an, „Einzeln“ eine je Objekt. Eine Maßnahme lässt sich als PDF-Arbeitsauftrag mit Karten exportieren, auch offline.',
          keywords: 'Aufgabe Durchforstung Holzernte drucken',
        },
        restricted: {
          question: 'Warum hat ein Objekt ein Schloss?',
          answer:
            'Es ist eingeschränkt: Es liegt in einer sonstigen Fläche, die keine aktive Waldfläche ist, etwa einer Wiese oder einem Teich. Dort lassen sich nur Grenzkontrolle, Aufnahme und die Pflege jagdlicher Einrichtungen planen. Um alle Arbeiten zu erlauben, bearbeiten Sie diese Fläche und schalten „Aktive Waldfläche“ ein. Sie zählt dann zur Lizenz.',
          keywords: 'gesperrt Maßnahme',
        },
        parcel: {
          question: 'Warum findet die Flurstückssuche nichts?',
          answer:
            'Gemarkung und Nummer müssen genau passen: 12 findet nicht 12/4. Gesucht wird in den Revieren auf diesem Gerät; laden Sie die übrigen herunter, um sie einzubeziehen. Forstwirte und Unternehmer dürfen Flurstücke nicht lesen.',
          keywords: 'Kataster Parzelle',
        },
        sign: {
          question: 'Wie unterschreibt ein Käufer einen Vertrag?',
          answer:
            'Öffnen Sie den Hieb, legen Sie einen Stockkaufvertrag an und speichern Sie den Entwurf. Mit „Auf dem Gerät unterschreiben“ unterschreibt der Käufer auf Ihrem Bildschirm, auch offline. „Per E-Mail senden“ verschickt einen Link, der 14 Tage gilt. Der Käufer braucht kein Konto.\n\nStockkaufverträge setzen Pro voraus, Nutzungsverträge für Flurstücke nicht.',
          keywords: 'Holzverkauf Pacht',
        },
        signed: {
          question: 'Kann ich einen unterschriebenen Vertrag ändern?',
          answer:
            'Nein, er ist schreibgeschützt. Wählen Sie „Aufheben und neu entwerfen“: Der alte bleibt in Ihren Unterlagen, und der Entwurf übernimmt seinen Inhalt. Ändern Sie einen Vertrag, der erst versendet ist, wird er wieder zum Entwurf, und der Link verfällt.',
          keywords: 'stornieren korrigieren',
        },
      },
    },
    data: {
      title: 'Import, Export und Berichte',
      entries: {
        import: {
          question: 'Kann ich meine Bestandeskarte importieren?',
          answer:
            'Ja, aus der Datentabelle. Standbook liest Shapefile, GeoPackage, GeoJSON, KML, KMZ, GPX und CSV-Punkte. Sie sehen eine Vorschau, ordnen die Spalten der Datei zu und erfahren vor dem Bestätigen, wie sich die aktive Waldfläche ändert. Ein Import braucht eine Verbindung und lässt sich rückgängig machen.',
          keywords: 'GIS QGIS shp hochladen',
        },
        export: {
          question: 'Wie bekomme ich meine Daten heraus?',
          answer:
            'Exportieren Sie eine Auswahl, die gefilterte Tabelle oder ein ganzes Revier als GeoPackage, Shapefile, GeoJSON, KML oder GPX. GeoJSON geht auch offline. Administratoren können alle Daten und Dateien des Unternehmens als ein Archiv exportieren.\n\nFür eine Tabelle öffnen Sie Berichte und fordern den Excel-Bericht an. Er kommt per E-Mail.',
          keywords: 'GIS QGIS Sicherung xlsx',
        },
      },
    },
    account: {
      title: 'Team, Konto und Lizenz',
      entries: {
        invite: {
          question: 'Wie lade ich Kollegen oder Unternehmer ein?',
          answer:
            'Öffnen Sie als Administrator Einstellungen › Mitglieder, tippen Sie auf „Mitglied einladen“ und geben Sie E-Mail-Adresse und Rolle an. Die Person erhält per E-Mail einen Code, der einmal gilt. In derselben Liste können Sie ihn erneut senden oder zurückziehen.',
          keywords: 'Benutzer Einladung Team',
        },
        role: {
          question: 'Warum darf meine Rolle etwas nicht?',
          answer:
            'Ihre Rolle legt für jeden Objekttyp fest, ob Sie ihn lesen, anlegen, bearbeiten oder löschen dürfen. Unter Einstellungen › Rollen sehen Sie, was jede Rolle erlaubt. Ein Administrator kann Ihnen eine andere Rolle geben oder eine eigene anlegen. Sie gilt ab der nächsten Synchronisation, ohne neue Anmeldung.',
          keywords: 'Berechtigung Zugriff Rechte',
        },
        licence: {
          question: 'Welche Hektar zählen zur Lizenz?',
          answer:
            'Alle Bestände und die als aktive Waldfläche markierten sonstigen Flächen, in allen Revieren des Unternehmens. Archivierte und gelöschte zählen nicht. Überschneiden sich zwei Bestände, zählen diese Hektar doppelt; lassen Sie die Überschneidung deshalb beim Speichern ausschneiden.\n\nEinstellungen › Lizenz zeigt die Summe und die Änderungen seit der letzten Rechnung. Administratoren erhalten eine E-Mail, wenn sie darüber steigt oder darunter fällt; eine Reduzierung gilt ab der nächsten Verlängerung.',
          keywords: 'Abrechnung Preis Kosten',
        },
        pro: {
          question: 'Wie bekomme ich Pro?',
          answer:
            'Öffnen Sie Einstellungen › Lizenz und tippen Sie auf „Pro anfragen“. Wir antworten per E-Mail. Mit Pro kommen Stockkaufverträge hinzu. Wenn Sie Pro später beenden, können Sie vorhandene Verträge weiterhin lesen, exportieren und aufheben.',
          keywords: 'Upgrade Free Tarif',
        },
        password: {
          question: 'Wie ändere ich mein Passwort oder lösche mein Konto?',
          answer:
            'Beides finden Sie unter Einstellungen › Mein Konto, zusammen mit Name, Sprache und Darstellung. Ein neues Passwort meldet Ihre anderen Geräte ab. Haben Sie es vergessen, tippen Sie bei der Anmeldung auf „Vergessen?“.\n\nWenn Sie Ihr Konto löschen, bleibt das Erfasste beim Unternehmen, ohne Ihren Namen.',
          keywords: 'zurücksetzen Login dunkel',
        },
      },
    },
  },
};
