export const wizardParties = {
  parties: {
    title: 'Wer schreibt wem',
    tenants: 'Mietpartei',
    tenantsHint: 'Alle, die im Vertrag als Mieterin oder Mieter stehen. Alle unterschreiben.',
    firstTenant: 'Ihr Vor- und Nachname',
    otherTenant: 'Vor- und Nachname, Person {{number}}',
    addTenant: 'Person hinzufügen',
    removeTenant: 'Person {{number}} entfernen',
    nameErrors: {
      missing: 'Geben Sie Vor- und Nachnamen ein.',
      tooShort: 'Ein Name braucht mindestens {{minLength}} Zeichen.',
      tooLong: 'Ein Name darf höchstens {{maxLength}} Zeichen haben.',
    },
    rentalAddress: 'Mietobjekt',
    hasReturnAddress: 'Ich erhalte Post an einer anderen Adresse',
    returnAddress: 'Absender\u00adadresse',
    recipient: 'Wen nennt Ihr Vertrag?',
    recipientKinds: {
      landlord: 'Eine Vermieter\u00adschaft',
      propertyManager: 'Eine Verwaltung',
      both: 'Beide',
    },
    landlord: 'Vermieter\u00adschaft',
    propertyManager: 'Verwaltung',
    receivesLetter: 'Erhält Ihren Brief.',
    addressRejected:
      'Unser Versand\u00adpartner konnte diese Adresse nicht verwenden. Bitte korrigieren Sie sie anhand Ihres Vertrags.',
    namedOnly:
      'Wird im Brief genannt. Fehlt die Adresse im Vertrag, wählen Sie nur die Verwaltung.',
    letterLanguage: 'Sprache des Briefs',
    letterLanguageHint:
      'Nach Ihrer Postleitzahl vorgewählt. Vor dem Senden können Sie eine Übersetzung lesen.',
  },
  address: {
    name: 'Name oder Firma',
    street: 'Strasse',
    houseNo: 'Nr.',
    postcode: 'PLZ',
    city: 'Ort',
    careOf: 'c/o',
    poBox: 'Postfach',
    addExtras: 'c/o oder Postfach ergänzen',
    confirmTown: 'PLZ und Ort stimmen so',
    errors: {
      nameMissing: 'Geben Sie den Namen ein.',
      streetMissing: 'Geben Sie die Strasse ein.',
      postcodeMissing: 'Geben Sie die PLZ ein.',
      postcodeMalformed: 'Eine Schweizer PLZ hat vier Ziffern, etwa 8004.',
      liechtenstein:
        'Diese PLZ liegt in Liechtenstein. Senkli gilt nur für Mietobjekte in der Schweiz.',
      cityMissing: 'Geben Sie den Ort ein.',
      unknownPostcode:
        'Diese PLZ fehlt im amtlichen Verzeichnis. Bei Postfächern und grossen Firmen ist das normal. Bitte prüfen und bestätigen.',
      townMismatch:
        'Dieser Ort passt nicht zur PLZ. Korrigieren Sie eines von beiden oder bestätigen Sie.',
      tooLong: 'Verwenden Sie höchstens {{maxLength}} Zeichen.',
      exceedsWindow:
        'Diese Adresse ist zu lang für das Couvertfenster. Kürzen Sie den Namen oder lassen Sie eine Zeile weg.',
    },
  },
  local: {
    datesTitle: 'Auf wann ist Ihr Vertrag kündbar?',
    customaryHint:
      'Die Termine in Ihrem Vertrag gehen vor. Nennt er keine, gelten die ortsüblichen. Unsere Liste davon ist nicht amtlich.',
    noCustomHint:
      'Wir kennen hier keine ortsüblichen Termine. Sehen Sie bitte im Vertrag nach. Gibt es weder dort noch am Ort welche, ist er alle drei Monate ab Mietbeginn kündbar.',
    customary: 'Ortsüblich in {{town}}',
    leaseDates: 'Andere Termine oder längere Frist',
    costsTitle: 'Welche Kostenpauschale soll gelten?',
    costsHint:
      'Die Luzerner Schlichtungs\u00adbehörde lässt innert drei Jahren seit der letzten Festsetzung keine Pauschale zu, danach meist {{rate}}\u00a0% pro Jahr.',
    costChoices: {
      lucerne: 'Luzerner Praxis: {{rate}}\u00a0% pro Jahr',
      default: 'Bei {{rate}}\u00a0% pro Jahr bleiben',
    },
    saving: 'Sie sparen {{amount}} pro Monat',
    errors: {
      datesAnswerMissing: 'Wählen Sie, auf wann Ihr Vertrag kündbar ist.',
      monthsMissing: 'Wählen Sie mindestens einen Kündigungs\u00admonat.',
      costsAnswerMissing: 'Wählen Sie, welche Kosten\u00adpauschale gelten soll.',
    },
    changed: {
      title: 'Ihr Ergebnis hat sich geändert',
      text: 'Ihre Antworten ändern, was der Brief verlangt. Sie unterschreiben ihn mit diesen Werten.',
      previous: 'Bisher: {{value}}',
      sendBy: 'Senden bis',
      price: 'Preis des Briefs',
      submit: 'Weiter zur Unterschrift',
    },
  },
};
