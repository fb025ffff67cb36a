import type { Catalogue } from '../Catalogue';

export const privacy: Catalogue['settings']['privacy'] = {
  title: 'Datenschutz',
  heading: 'Ihre Fälle bleiben auf diesem Telefon',
  introduction:
    'Dort sind sie verschlüsselt gespeichert. Es gibt kein Konto, keine Werbung und kein Tracking. Nur Folgendes verlässt Ihr Telefon.',
  labels: { data: 'Was', recipient: 'An wen', retention: 'Wie lange' },
  transfers: {
    connection: {
      title: 'Wenn die App online ist',
      data: 'Ihre IP-Adresse und eine zufällige App-Kennung, etwa zum Abruf der amtlichen Zahlen.',
      recipient: 'An unseren Server bei Google Cloud in Zürich.',
      retention: 'Die IP-Adresse bleibt 30 Tage in den Protokollen des Servers.',
    },
    letter: {
      title: 'Wenn Sie einen Brief senden',
      data: 'Das PDF mit Namen, Adressen, Mietzins, Unterschriften und beigelegten Fotos sowie die Adressen für das Couvert. Sie werden kurz vor dem Bezahlen übermittelt.',
      recipient:
        'An Pingen, den Schweizer Dienst, der den Brief druckt und der Post übergibt. Das PDF läuft über unseren Server und wird dort nicht gespeichert.',
      retention:
        'Pingen behält das PDF bis zu 12 und die Adressen bis zu 18 Monate. Einen unbezahlten Brief lassen wir dort löschen. Unser Server behält die Adressen nur bei Einschreiben, bis der Brief zum Druck freigegeben oder gelöscht ist.',
    },
    order: {
      title: 'Um Ihren Auftrag zu verfolgen',
      data: 'Briefart, Preis, Sprache, Status, Daten und Sendungs\u00adnummer, unter einer codierten Form der App-Kennung. Ihre monatliche Ersparnis bestimmt den Preis und wird nicht gespeichert.',
      recipient: 'An unseren Server.',
      retention:
        '{{paidOrder}} Tage nach Abschluss des Auftrags, {{unpaidOrder}} Tage bei einem unbezahlten. Die blosse Auftragsnummer bleibt {{liveOrderReference}} Tage.',
    },
    payment: {
      title: 'Wenn Sie bezahlen',
      data: 'Die E-Mail-Adresse und die Karten- oder TWINT-Angaben, die Sie auf der Zahlungsseite eingeben, der Betrag und die Auftragsnummer.',
      recipient:
        'An den Zahlungsdienst Stripe, der Daten auch im Ausland bearbeitet, unter anderem in den USA. Wir sehen dort die Zahlung und Ihre E-Mail-Adresse, nie die ganze Kartennummer.',
      retention:
        'Buchungsbelege sind zehn Jahre aufzubewahren. Für das, was Stripe speichert, gilt dessen eigene Datenschutz\u00aderklärung.',
    },
    push: {
      title: 'Bei Zinsalarm oder Meldungen zum Brief',
      data: 'Die Push-Adresse Ihres Telefons, Ihre Sprache und ob der Zinsalarm eingeschaltet ist. Die Mitteilungen enthalten weder Namen noch Adresse. Erinnerungen an Fristen entstehen auf Ihrem Telefon.',
      recipient:
        'An unseren Server sowie an Apple oder Google, welche die Mitteilungen zustellen, auch über die USA.',
      retention:
        'Mit Zinsalarm, bis Sie ihn ausschalten oder die Push-Adresse verfällt. Ohne ihn bis zu {{installationWithoutAlert}} Tage nach der letzten Aktualisierung. «Alle Daten löschen» entfernt den Eintrag.',
    },
  },
  rights: {
    title: 'Ihre Rechte',
    text: 'Die Daten auf diesem Telefon exportieren oder löschen Sie in den Einstellungen. Für alles andere können Sie bei uns Auskunft, Berichtigung oder Löschung verlangen. Nennen Sie dazu die Referenz Ihres Auftrags. Sie können sich auch an den Eidgenössischen Datenschutz- und Öffentlichkeits\u00adbeauftragten wenden.',
  },
  operator: 'Verantwortlich für Ihre Daten',
};
