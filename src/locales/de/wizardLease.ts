export const wizardLease = {
  lease: {
    title: 'Ihre Miete heute',
    selfSentTitle: 'Ihre Miete beim Versand',
    netRent: 'Nettomietzins pro Monat',
    netRentHint: 'Ohne Nebenkosten und Parkplatz',
    adjustmentDate: 'Letzte Mietzinsänderung oder Mietbeginn',
    futureDateHint:
      'Dieses Datum liegt in der Zukunft. Geben Sie den Mietzins an, der ab dann gilt.',
    baseRate: 'Referenzzinssatz laut Anzeige oder Vertrag',
    followsDate: 'Folgt aus Ihrem Datum',
    prefilledHint: 'Gemäss Datum.',
    alternativesStart: 'Steht dort',
    alternativesEnd: '?',
    useRate: '{{rate}} übernehmen',
    cantonalRateHint:
      'Vor September 2008 nennen Verträge einen kantonalen Hypothekarzins. Liegt Ihrer zwischen zwei Stufen, wählen Sie die tiefere.',
    cpiMonth: 'Monat des Landesindex',
    help: 'Wo finde ich das?',
    leaseType: 'Art des Mietvertrags',
    indexedRateHint:
      'Nennen Ihre Index\u00aderhöhungen keinen Referenz\u00adzinssatz, wählen Sie oben den aus dem Vertrag.',
    termEnd: 'Erster möglicher Kündigungstermin',
    termEndHint:
      'Der letzte Tag der festen Dauer. Wurde sie erneuert, das Ende der laufenden Dauer.',
    noticeDate: 'Datum der Anzeige oder des Vertrags (freiwillig)',
    noticeDateHint: 'Damit werden Zinssatz und Monat genauer vorgeschlagen.',
    removeNoticeDate: 'Datum entfernen',
    submit: 'Ergebnis anzeigen',
    errors: {
      empty: 'Geben Sie Ihren Netto\u00admietzins ein.',
      malformed: 'Geben Sie den Mietzins als einen Betrag ein, etwa 2150 oder 2150.50.',
      negative: 'Geben Sie den Mietzins ohne Minuszeichen ein.',
      foreignCurrency: 'Geben Sie den Mietzins in Franken ein.',
      ambiguousSeparator:
        'Der Punkt oder das Komma kann Tausender oder Rappen trennen. Geben Sie den Mietzins ohne dieses Zeichen ein, etwa 2150.',
      tooManyDecimals: 'Der Mietzins hat höchstens zwei Nach\u00adkommastellen.',
      tooLong: 'Das ist zu lang für einen Mietzins. Geben Sie nur den Betrag ein.',
      rentTooLow: 'Der Netto\u00admietzins muss mindestens {{minRent}} pro Monat betragen.',
      rentTooHigh: 'Der Netto\u00admietzins darf höchstens {{maxRent}} pro Monat betragen.',
      dateMissing: 'Wählen Sie das Datum der letzten Mietzins\u00adänderung oder des Mietbeginns.',
      dateTooEarly: 'Das Datum darf nicht vor dem {{minDate}} liegen. Prüfen Sie das Jahr.',
      dateTooLate: 'Das Datum darf nicht nach dem {{maxDate}} liegen. Prüfen Sie das Jahr.',
      noticeDateTooLate:
        'Das Datum der Anzeige oder des Vertrags darf weder in der Zukunft noch nach dem Beginn des Mietzinses liegen.',
      rateMissing: 'Wählen Sie den Zinssatz aus Ihrer Anzeige oder Ihrem Vertrag.',
      cpiMonthUnpublished:
        'Der Index dieses Monats ist noch nicht veröffentlicht. Der neueste ist {{newestMonth}}.',
      termEndMissing: 'Wählen Sie den ersten möglichen Kündigungs\u00adtermin.',
    },
  },
  leaseTypes: {
    ordinary: {
      name: 'Gewöhnlich, unbefristet',
      description:
        'Die meisten Verträge, auch in Genossen\u00adschaften oder mit Mindest\u00admietzins.',
    },
    minimumTerm: {
      name: 'Mit Mindestdauer',
      description: 'Erst ab einem bestimmten Datum kündbar, läuft danach weiter.',
    },
    indexed: {
      name: 'Indexmiete',
      description:
        'Der Mietzins folgt dem Landesindex. Das gilt nur bei mindestens {{yearCount}} Jahren Dauer.',
    },
    stepped: {
      name: 'Staffelmiete',
      description:
        'Der Mietzins steigt um vereinbarte Beträge, und die vereinbarte Dauer läuft noch.',
    },
    fixedTerm: {
      name: 'Befristet',
      description: 'Endet ohne Kündigung.',
    },
    subsidised: {
      name: 'Subven\u00adtioniert und kontrolliert',
      description: 'Öffentlich gefördert, und eine Behörde kontrolliert den Mietzins.',
    },
    luxury: {
      name: 'Luxus\u00adwohnung',
      description: 'Luxuriös und mit sechs oder mehr Wohnräumen ohne Küche.',
    },
    holiday: {
      name: 'Ferien\u00adwohnung',
      description: 'Für höchstens drei Monate gemietet.',
    },
  },
  help: {
    introduction:
      'Nehmen Sie das letzte Schreiben, das Ihren Mietzins geändert hat. Gab es keines, nehmen Sie den Mietvertrag.',
    documents: {
      lease: 'Mietvertrag',
      notice: 'Erhöhungsanzeige',
    },
    example: 'Beispiel',
    drawingLabel:
      'Beispiel: {{document}}. Die Nummern 1 bis 5 markieren die unten erklärten Angaben.',
    paper: {
      leaseTitle: 'Mietvertrag für Wohnräume',
      noticeTitle: 'Mitteilung einer Mietzinsänderung',
      start: 'Mietbeginn',
      effective: 'Gültig ab',
      netRent: 'Nettomietzins',
      utilities: 'Nebenkosten',
      total: 'Total',
      basis: 'Berechnungsgrundlagen',
      reasons: 'Begründung',
      rate: 'Referenzzinssatz',
      cpi: 'Landesindex',
      date: 'Ort und Datum',
    },
    legend: {
      netRent: {
        title: 'Nettomietzins',
        text: 'Der Mietzins ohne Nebenkosten und Parkplatz. Auf einer Anzeige gilt der neue Betrag.',
      },
      startDate: {
        title: 'Letzte Änderung oder Beginn',
        text: 'Der Tag, seit dem Sie diesen Mietzins zahlen. Auch eine Senkung ist eine Änderung.',
      },
      rate: {
        title: 'Referenzzinssatz',
        text: 'Oft auch «Hypothekar\u00adzins». Es zählt der Satz, der dort steht, auch wenn der amtliche ein anderer war.',
      },
      cpi: {
        title: 'Monat des Landesindex',
        text: 'Oft «LIK» oder «Teuerung ausgeglichen bis». Sie brauchen nur den Monat, nicht die Punkte.',
      },
      noticeDate: {
        title: 'Datum des Dokuments',
        text: 'Freiwillig. Es steht bei der Unterschrift oder ganz oben.',
      },
    },
    missingTitle: 'Kein Zinssatz oder Index genannt?',
    missingText:
      'Geben Sie nur Mietzins und Datum ein. Senkli ergänzt die amtlichen Werte von damals.',
    done: 'Zurück zur Eingabe',
  },
};
