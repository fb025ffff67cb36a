import type { Catalogue } from '../Catalogue';

export const conciliation: Catalogue['conciliation'] = {
  header: 'Schlichtung',
  title: 'Schlichtung beantragen',
  introduction: 'Die Behörde lädt beide Seiten persönlich vor. Das Verfahren ist kostenlos.',
  unavailable: 'Es gibt kein Begehren zum Weiterziehen',
  unavailableText: 'Die Schlichtung folgt auf ein versandtes Begehren mit vollständigen Angaben.',
  timing: {
    tooEarly: {
      title: 'Ab {{firstDate}} zur Post bringen',
      text: 'Ihre Vermieterschaft hat noch Zeit zu antworten. Sie können schon alles vorbereiten. Der letzte Tag für Ihr Gesuch ist der {{lastDate}}.',
    },
    inTime: {
      title: 'Bis {{lastDate}} zur Post bringen',
      text: 'Das Gesuch muss bis dann bei der Post sein, sonst verfällt dieses Begehren.',
    },
    mayStillBeInTime: {
      title: 'Vielleicht reicht es noch: heute zur Post',
      text: 'Der sichere Termin war der {{lastDate}}. Die gesetzliche Frist kann einige Tage später enden. Darüber entscheidet die Behörde.',
    },
    missed: {
      title: 'Die Frist ist abgelaufen',
      text: 'Der letzte Tag war der {{lastDate}}. Nur dieses Begehren ist verfallen: Sie können auf den nächsten Kündigungstermin ein neues stellen.',
    },
    newRequest: 'Neues Begehren beginnen',
    alreadyPosted: 'Ich habe es rechtzeitig versandt',
    filed: {
      title: 'Ihr Gesuch ist eingereicht',
      text: 'Verlangt die Behörde eine handschriftliche Unterschrift, drucken Sie es hier erneut.',
    },
    queued:
      'Der Versandpartner übergibt Ihr bezahltes Gesuch der Post. Änderungen hier gelten dafür nicht mehr.',
    earlierIfAnswered: 'Bei einer Antwort kann die Frist früher enden.',
  },
  steps: {
    authority: 'Behörde',
    authorityMissing: 'Wählen Sie die Behörde',
    addressUnchecked: 'Prüfen Sie die Adresse',
    parties: 'Parteien',
    phoneMissing: 'Ergänzen Sie Ihre Telefonnummer',
    landlordMissing: 'Ergänzen Sie Vermieterschaft und Telefonnummer',
    enclosures: 'Beilagen',
    leaseMissing: 'Fotografieren Sie den Mietvertrag',
    ownRequestMissing: 'Fotografieren Sie Ihr Begehren',
    photoCount_one: '{{count}} Foto',
    photoCount_other: '{{count}} Fotos',
    answerMissing: '{{photos}}. Ergänzen Sie noch die Antwort',
  },
  missing: {
    list: 'Es fehlt noch: {{items}}.',
    authority: 'die Behörde',
    addressCheck: 'die Prüfung der Behördenadresse',
    landlord: 'Name und Adresse der Vermieterschaft',
    phoneNumber: 'Ihre Telefonnummer',
    lease: 'ein Foto des Mietvertrags',
    ownRequest: 'ein Foto Ihres Begehrens',
  },
  routes: {
    recommended: 'Empfohlen',
    printTitle: 'Sie versenden selbst',
    free: 'Kostenlos, zuzüglich Porto',
    printText: 'Eine handschriftliche Unterschrift gilt bei jeder Behörde.',
    print: 'Drucken und unterschreiben',
    word: 'Word herunter\u00adladen',
    mailTitle: 'Wir versenden für Sie',
    mailPrice: '{{letterPrice}} + {{registeredPrice}} Einschreiben',
    mailText:
      'Sie unterschreiben auf dem Telefon. Die Behörde kann danach eine handschriftliche Unterschrift verlangen.',
  },
  restrictions: {
    inkRequired:
      'Dieser Kanton verlangt handschriftliche Unterschriften. Bitte drucken und unterschreiben Sie das Gesuch.',
    deadlineNear:
      'Für unseren Versand ist die Frist zu knapp. Bitte drucken, unterschreiben und versenden Sie das Gesuch selbst.',
    tooEarly: 'Wir können es ab {{firstDate}} versenden.',
    tooManyPages:
      'Mit den Kopien sind es zu viele Seiten für unseren Versand. Entfernen Sie Fotos oder drucken Sie selbst.',
  },
  authority: {
    title: 'Ihre Behörde',
    chooseTitle: 'Welche Behörde?',
    introduction: 'Zuständig ist die Behörde am Ort Ihrer Wohnung: {{town}}.',
    suggested: 'Für Ihre Adresse möglich',
    others: 'Andere Behörden',
    canton: 'Kanton',
    notFound:
      'Zu dieser Adresse haben wir keine Behörde gefunden. Wählen Sie den Kanton und dann die Behörde.',
    unsure: 'Unsicher? Ihre Gemeinde sagt Ihnen, welche zuständig ist.',
    addressDate:
      'Aus der Liste des Bundesamts für Wohnungswesen vom {{date}}. Eine Behörde kann seither umgezogen sein.',
    addressCorrected: 'Sie haben diese Adresse korrigiert.',
    flaggedTitle: 'Bitte prüfen Sie diese Adresse',
    flaggedText:
      'Unsere Quellen widersprechen sich. Vergleichen Sie mit der Website der Behörde und bestätigen oder korrigieren Sie die Adresse.',
    confirm: 'Die Adresse stimmt',
    chooseOther: 'Andere Behörde wählen',
    language: 'Sprache des Gesuchs',
    languageText: 'Das Verfahren läuft in der Sprache der Behörde: {{language}}.',
    languageNames: { de: 'Deutsch', fr: 'Französisch', it: 'Italienisch' },
    serves: 'Gemeinde: {{municipalities}}',
  },
  parties: {
    title: 'Wer ist beteiligt?',
    phoneNumber: 'Ihre Telefonnummer',
    phoneHint: 'Damit die Behörde Sie erreicht. Sie steht auf jedem Exemplar.',
    phoneMissing: 'Geben Sie Ihre Telefonnummer ein.',
    phoneMalformed:
      'Geben Sie die ganze Nummer ein, etwa 079 123 45 67, oder mit + und Landesvorwahl.',
    landlord: 'Vermieterschaft',
    landlordHint: 'Gegenpartei ist die Vermieterschaft laut Mietvertrag, nicht die Verwaltung.',
    useManagerAddress: 'Adresse der Verwaltung verwenden (c/o)',
    hasNonSigningTenant: 'Jemand aus dem Mietvertrag unter\u00adschreibt nicht',
    nonSigningHint:
      'Alle Mietenden müssen beteiligt sein. Das Gesuch nennt diese Person als weitere Gegenpartei.',
    nonSigningTenant: 'Wer nicht unterschreibt',
    someoneElse: 'Eine weitere Person im Mietvertrag',
  },
  photos: {
    title: 'Unterlagen fotografieren',
    introduction:
      'Legen Sie jede Seite flach ins gute Licht. Briefe, die Senkli für Sie versandt hat, legen wir bei.',
    groups: {
      lease: 'Mietvertrag',
      rentNotice: 'Letzte Mietzins\u00adanpassung',
      ownRequest: 'Ihr Begehren',
      answer: 'Antwort der Vermieterschaft',
    },
    required: '1 bis {{maxCount}}\u00a0Seiten',
    optional: 'Falls vorhanden. Bis {{maxCount}}\u00a0Seiten',
    count: '{{pageCount}} von höchstens {{maxCount}}\u00a0Seiten',
    camera: 'Kamera',
    library: 'Galerie',
    cameraDenied:
      'Senkli darf die Kamera nicht verwenden. Wählen Sie Fotos aus der Galerie oder erlauben Sie die Kamera in den Einstellungen.',
    openSettings: 'Einstellungen öffnen',
    progress: 'Foto {{number}} von {{total}} wird vorbereitet',
    pickerFailed: 'Kamera oder Galerie liess sich nicht öffnen. Versuchen Sie die andere Quelle.',
    failed_one:
      '{{count}} Foto konnte nicht hinzugefügt werden. Prüfen Sie den freien Speicher oder fotografieren Sie erneut.',
    failed_other:
      '{{count}} Fotos konnten nicht hinzugefügt werden. Prüfen Sie den freien Speicher oder fotografieren Sie erneut.',
    page: '{{group}}, Seite {{number}}',
    unreadable:
      'Dieses Foto lässt sich nicht öffnen. Entfernen Sie es und fotografieren Sie erneut.',
    rotate: 'Drehen',
    moveEarlier: 'Nach vorn',
    moveLater: 'Nach hinten',
    remove: 'Entfernen',
    privacy: 'Standortdaten werden aus jedem Foto entfernt.',
  },
  signatures: {
    title: 'Erneut unterschreiben',
    introduction: 'Dies ist ein neues Schreiben an eine Behörde. Deshalb unterschreiben alle neu.',
  },
  print: {
    title: 'Drucken und unterschreiben',
    printStep:
      'Drucken Sie alle {{pageCount}}\u00a0Seiten. Sie ergeben {{setCount}}\u00a0gleiche Exemplare.',
    copiesStep: 'Legen Sie jedem Exemplar eine Kopie bei: {{items}}.',
    signStep: 'Seite 2 jedes Exemplars von Hand unter\u00adschreiben: {{names}}.',
    postStep:
      'Senden Sie alle Exemplare in einem Couvert per Einschreiben. Bewahren Sie die Quittung auf.',
    print: 'Drucken',
    share: 'PDF sichern oder teilen',
    wordHint: 'Zum Bearbeiten. Ohne Beilagen und Kopien',
    failed:
      'Das PDF konnte nicht erstellt werden. Prüfen Sie, ob sich jedes Foto öffnen lässt, oder laden Sie die Word-Datei herunter und legen Sie Kopien bei.',
  },
  posted: {
    action: 'Ich habe es versandt',
    title: 'Wann haben Sie es versandt?',
    date: 'Datum der Postaufgabe',
    dateHint: 'Wie auf Ihrer Quittung',
    late: 'Das ist nach dem sicheren Termin vom {{lastDate}}. Die Behörde entscheidet, ob es rechtzeitig war.',
    early:
      'Die Frist Ihrer Vermieterschaft lief noch. Hatte sie nicht abgelehnt, senden Sie es ab {{firstDate}} nochmals.',
    undo: 'Ich habe es nicht versandt',
  },
  progress: {
    title: 'Verhandlung und Ergebnis',
    introduction: 'Jetzt ist die Behörde am Zug: Sie schickt Ihnen eine Vorladung mit dem Termin.',
    hearingDate: 'Datum der Verhandlung',
    hearingHint: 'Wir erinnern Sie vorher daran.',
    removeHearing: 'Datum entfernen',
    printAgain: 'Gesuch erneut drucken',
    adviceTitle: 'Gut zu wissen',
    advice: {
      attend: 'Alle, die unterschrieben haben, erscheinen persönlich. Es kostet nichts.',
      rent: 'Zahlen Sie den bisherigen Mietzins, bis ein neuer feststeht.',
      notice: 'Eine Rachekündigung können Sie innert 30\u00a0Tagen anfechten.',
    },
  },
  outcome: {
    row: 'Ergebnis',
    open: 'Erfassen, sobald es feststeht',
    title: 'Wie ist es ausgegangen?',
    kinds: {
      agreement: 'Tieferer Mietzins',
      noAgreement: 'Keine Einigung',
      withdrawn: 'Gesuch zurück\u00adgezogen',
    },
    date: 'Datum des Ergebnisses',
    noAgreementText:
      'Sie können ans Gericht gelangen, in der Regel innert 30\u00a0Tagen. Ihre Frist steht im Dokument der Behörde. Senkli überwacht sie nicht: Lassen Sie sich bald beraten.',
    kindMissing: 'Wählen Sie das Ergebnis.',
    dateOutOfRange: 'Wählen Sie ein Datum zwischen Ihrem Begehren und heute.',
    remove: 'Ergebnis entfernen',
  },
};
