import type { Catalogue } from '../Catalogue';

export const caseAnswer: Catalogue['cases']['answer'] = {
  header: 'Antwort',
  title: 'Wie lautet die Antwort?',
  kinds: {
    accepted: {
      label: 'Angenom\u00admen',
      description: 'Der volle Betrag, ab dem verlangten Datum',
    },
    partial: {
      label: 'Teilweise angenommen',
      description: 'Eine kleinere Senkung, ein späterer Beginn oder ein neuer Vorbehalt',
    },
    refused: {
      label: 'Abgelehnt',
      description: 'Keine Senkung',
    },
    extension: {
      label: 'Um mehr Zeit gebeten',
      description: 'Noch kein Entscheid',
    },
  },
  receivedDate: 'Wann ist sie eingetroffen?',
  receivedDateHint:
    'Der erste Tag, an dem Sie sie hätten abholen können. Nehmen Sie im Zweifel das Datum auf dem Brief.',
  firstAnswerHint:
    'Gab es mehrere Antworten, behalten Sie das Datum der ersten Ablehnung oder des ersten Angebots.',
  filingDeadline: 'Ihr letzter Tag für die Schlichtung ist dann der {{date}}.',
  extensionNotice:
    'Das ändert keine Frist. Ihr letzter Tag für die Schlichtung bleibt der {{date}}.',
  reasonTitle: 'Welcher Grund wird genannt?',
  reasons: {
    costs: {
      label: 'Höhere Kosten',
      explanation:
        'Höhere Betriebs- und Unterhalts\u00adkosten dürfen verrechnet werden. Eine Pauschale steht in keinem Gesetz. Sie können also nach den tatsächlichen Zahlen fragen.',
    },
    inflation: {
      label: 'Teuerung',
      explanation:
        'Nur 40\u00a0% der Teuerung seit der letzten Anpassung dürfen verrechnet werden, und Senkli zieht sie bereits ab. Fragen Sie, welche Indexstände verwendet wurden.',
    },
    reservation: {
      label: 'Ein Mietzins\u00advorbehalt',
      explanation:
        'Ein Vorbehalt zählt nur, wenn ihn der Mietvertrag oder die letzte Mietzins\u00adanzeige in Franken oder Prozent nennt. Prüfen Sie beides und bitten Sie um eine Kopie.',
    },
    improvements: {
      label: 'Renovation oder Mehrwert',
      explanation:
        'Es zählen nur wert\u00advermehrende Arbeiten, nicht der übliche Unterhalt. Fragen Sie, was wann gemacht wurde und was es gekostet hat.',
    },
    yield: {
      label: 'Zu tiefe Rendite',
      explanation:
        'Ihre Vermieterschaft sagt, die Wohnung werfe zu wenig ab. Das muss sie mit Zahlen zeigen. Bitten Sie um die Berechnung.',
    },
    localRents: {
      label: 'Ortsübliche Mieten',
      explanation:
        'Ihre Vermieterschaft sagt, ähnliche Wohnungen in der Nähe kosteten gleich viel. Das muss sie mit mehreren wirklich vergleichbaren Wohnungen zeigen. Fragen Sie danach.',
    },
    none: {
      label: 'Kein Grund',
      explanation:
        'Ohne Grund können Sie die Antwort nicht prüfen. Bitten Sie um die Berechnung, oder gehen Sie direkt zur Schlichtung.',
    },
  },
  newRent: 'Neuer Nettomietzins pro Monat',
  newRentHint: 'Ohne Nebenkosten und Parkplatz',
  startDate: 'Neuer Mietzins gilt ab',
  save: 'Antwort speichern',
  saveAndCheck: 'Speichern und Angebot prüfen',
  remove: 'Diese Antwort entfernen',
  removeTitle: 'Diese Antwort entfernen?',
  removeText: 'Der Fall wartet wieder auf eine Antwort, und die Erinnerungen laufen wieder.',
  removeConfirm: 'Entfernen',
  errors: {
    kindMissing: 'Wählen Sie, wie die Antwort lautet.',
    receivedDateMissing: 'Wählen Sie den Tag, an dem die Antwort eingetroffen ist.',
    receivedBeforeRequest:
      'Die Antwort kann nicht vor dem Versand Ihres Begehrens eingetroffen sein.',
    receivedInFuture: 'Der Tag des Eintreffens kann nicht in der Zukunft liegen.',
    startDateMissing: 'Wählen Sie den Tag, ab dem der neue Mietzins gilt.',
    startDateTooEarly:
      'Dieser Beginn liegt über ein Jahr vor Ihrem Begehren. Prüfen Sie die Jahreszahl.',
    rentMissing: 'Geben Sie den neuen Nettomietzins ein.',
    rentMalformed: 'Geben Sie den Mietzins in Franken ein, zum Beispiel 2060.75.',
    rentAmbiguous:
      'Es ist unklar, ob das Franken oder Rappen sind. Schreiben Sie 2060 oder 2060.75.',
    rentTooLow:
      'Das ist zu tief für einen Mietzins. Geben Sie den ganzen neuen Mietzins ein, nicht die Senkung.',
    rentTooHigh: 'Senkli rechnet mit Nettomiet\u00adzinsen bis CHF\u00a020’000 pro Monat.',
    rentNotLower:
      'Das liegt nicht unter Ihrem alten Mietzins. Lassen Sie die Nebenkosten weg, oder erfassen Sie eine Ablehnung.',
    rentAboveRequest:
      'Dieser Mietzins ist höher als der verlangte. Wählen Sie «Teilweise angenommen».',
    startAfterRequest: 'Das ist später als verlangt. Wählen Sie «Teilweise angenommen».',
  },
  offer: {
    header: 'Angebot',
    title: 'Angebot prüfen',
    introduction: 'Geben Sie Mietzins und Datum aus der Antwort ein.',
    claimColumn: 'Ihr Anspruch',
    offerColumn: 'Das Angebot',
    saving: '{{amount}} weniger',
    monthlyGap: 'Verzicht pro Monat',
    yearlyGap: 'Verzicht pro Jahr',
    delay_one: 'Verlust durch {{count}}\u00a0Monat späteren Beginn',
    delay_other: 'Verlust durch {{count}}\u00a0Monate späteren Beginn',
    impliedCostRate:
      'Das Angebot entspricht einer Kosten\u00adsteigerung von {{offerRate}} pro Jahr. Ihr Anspruch rechnet mit {{claimRate}}.',
    claimMet:
      'Betrag und Datum erfüllen Ihren Anspruch. Prüfen Sie nur, ob der Brief einen neuen Vorbehalt enthält.',
    resetTitle: 'Eine kleine Senkung kann Sie den Rest kosten',
    resetText:
      'Wenn Sie annehmen, kann Ihr Mietzins als an den aktuellen Referenz\u00adzinssatz angepasst gelten. Der Rest Ihres Anspruchs kann dann endgültig verloren sein.',
    nextStep:
      'Um den vollen Anspruch zu wahren, beantragen Sie die Schlichtung bis {{date}}. Sie ist kostenlos.',
    detailsMissing:
      'Ergänzen Sie Ihren Mietvertrag und unterschreiben Sie, um das Angebot neben Ihrem Anspruch zu sehen.',
    keepClaim: 'Am Anspruch festhalten',
    saveOnly: 'Speichern, ohne anzunehmen',
    accept: 'Angebot annehmen',
    acceptTitle: 'Dieses Angebot annehmen?',
    acceptText:
      'Ihr Mietzins beträgt {{rent}} ab {{date}}, und alle Erinnerungen enden. Senkli sendet Ihrer Vermieterschaft nichts. Sie können das rückgängig machen.',
    acceptConfirm: 'Annehmen',
    undoAcceptance: 'Annahme rückgängig machen',
  },
};
