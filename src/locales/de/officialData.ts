import type { Catalogue } from '../Catalogue';

export const officialData: Catalogue['officialData'] = {
  hero: {
    title: 'Referenz\u00adzinssatz',
    caption: 'Publiziert {{date}}, gilt seit {{month}}',
    staleCaption: 'Publiziert {{date}}, eventuell überholt',
  },
  chart: {
    description:
      'Grafik: Der Referenzzinssatz ging von {{firstRate}} im Jahr {{firstYear}} auf {{rate}}.',
    today: 'Heute',
    baseRate: 'Ihre Miete beruht auf {{rate}}',
  },
  check: {
    action: 'Jetzt prüfen',
    running: 'Wird geprüft…',
    current: 'Der Zinssatz ist aktuell: {{rate}}.',
    pending:
      'Der neue amtliche Zinssatz liegt uns noch nicht vor. Bitte versuchen Sie es später erneut.',
    failed:
      'Der Zinssatz konnte nicht geprüft werden. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  },
  stale: {
    title: 'Der Zinssatz kann sich geändert haben',
    text: 'Am {{date}} war eine neue Publikation fällig. Senkli versendet Begehren erst, wenn diese Zahl vorliegt.',
  },
  history: {
    title: 'Zinsverlauf',
    nextPublication: 'Nächste Publikation',
    nextPublicationDate_one: '{{date}}, morgen',
    nextPublicationDate_other: '{{date}}, in {{count}} Tagen',
    nextPublicationToday: 'Heute, etwa um 8 Uhr',
    stepsBelow_one: '{{count}} Stufe unter Ihrem Satz',
    stepsBelow_other: '{{count}} Stufen unter Ihrem Satz',
    stepsBelowText: 'Auch Teuerung und Kosten zählen.',
    notBelow: 'Nicht unter Ihrem Satz',
    notBelowText: 'Ein neuer Anspruch entsteht erst unter {{rate}}.',
    changes: 'Alle Änderungen',
    changesText: 'Jeder Satz gilt ab dem genannten Datum.',
    fell: 'Gesenkt von {{rate}}',
    rose: 'Erhöht von {{rate}}',
    introduced: 'Erster nationaler Satz',
    source: 'Quelle: Bundesamt für Wohnungswesen (BWO). Stand: {{date}}.',
    openTable: 'Amtliche Tabelle öffnen',
  },
  sources: {
    title: 'Quellen & Hinweise',
    asOf: 'Stand: {{date}}',
    independence: {
      title: 'Unabhängig',
      text: 'Senkli ist ein privater Dienst und von jeder Behörde unabhängig. Die hier genannten Stellen haben ihn weder geprüft noch empfohlen.',
    },
    advice: {
      title: 'Keine Rechts\u00adberatung',
      text: 'Senkli rechnet mit Ihren Angaben und beurteilt Ihren Fall nicht. Rat erhalten Sie kostenlos bei Ihrer Schlichtungs\u00adbehörde oder bei einem Mieterverband.',
    },
    figures: {
      title: 'Amtliche Zahlen',
      text: 'Genau wie publiziert, nie geschätzt oder umgerechnet.',
      rateStatus: '{{rate}} · Stand: {{date}}',
      rate: 'Referenz\u00adzinssatz',
      cpi: 'Landesindex (LIK)',
      cpiCredit: 'Quelle: Bundesamt für Statistik (BFS), Landesindex der Konsumenten\u00adpreise',
      cpiStatus: 'Neuester Monat: {{month}}',
    },
    bwoCredit: 'Quelle: Bundesamt für Wohnungswesen (BWO)',
    law: {
      title: 'Bundesrecht',
      version: 'SR {{number}} · Stand: {{date}}',
      OR: {
        name: 'Obligationen\u00adrecht',
        text: 'Ihr Anspruch auf Herabsetzung und seine Fristen ({{citation}})',
      },
      VMWG: {
        name: 'Mietrechts\u00adverordnung',
        text: 'Wie Zinssatz ({{rateCitation}}) und Teuerung ({{inflationCitation}}) die Miete ändern',
      },
      ZPO: {
        name: 'Zivilprozess\u00adordnung',
        text: 'Das Schlichtungs\u00adverfahren',
      },
    },
    practice: {
      title: 'Örtliche Praxis',
      text: 'Diese Werte stehen in keinem Gesetz. Sie können sie in Ihrer Prüfung ändern.',
      costs: 'Kosten\u00adpauschale',
      costsCredit: 'Quelle: Zürcher Gerichte',
      lucerneCosts: 'Pauschale in Luzern',
      lucerneCostsCredit: 'Quelle: Schlichtungs\u00adbehörde Luzern',
      terminationDates: 'Ortsübliche Kündigungs\u00adtermine',
      terminationDatesCredit: 'Aus nicht amtlichen Quellen. Ihr Mietvertrag geht vor.',
    },
    directories: {
      title: 'Verzeichnisse',
      authorities: 'Schlichtungs\u00adbehörden',
      postcodes: 'Postleitzahlen und Ortschaften',
      postcodesCredit:
        'Quelle: Bundesamt für Landestopografie swisstopo, amtliches Ortschaften\u00adverzeichnis',
      edition: 'Ausgabe {{year}}',
      municipalities: 'Gemeinden',
      municipalitiesCredit:
        'Quelle: Bundesamt für Statistik (BFS), amtliches Gemeinde\u00adverzeichnis',
    },
  },
};
