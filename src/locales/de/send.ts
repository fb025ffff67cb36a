import type { Catalogue } from '../Catalogue';

export const send: Catalogue['send'] = {
  signatures: {
    title: 'Mit dem Finger unterschreiben',
    introduction_one: 'Unterschreiben Sie wie auf Papier.',
    introduction_other: 'Alle Mietenden unterschreiben. Reichen Sie das Telefon weiter.',
    position: '{{number}} von {{total}}',
    canvasLabel: 'Unterschriftsfeld für {{name}}',
    canvasHint: 'Doppeltippen und halten, dann unterschreiben.',
    signAboveLine: 'Hier unterschreiben',
    clear: 'Löschen',
    accept: 'Bestätigen',
    signed: 'Unterschrieben',
    signAgain: 'Neu unterschreiben',
    missing: '{{name}} muss noch unterschreiben und auf «Bestätigen» tippen.',
    problems: {
      empty: 'Bitte unterschreiben Sie zuerst.',
      tooSmall: 'Das ist zu klein für eine Unterschrift. Bitte schreiben Sie Ihren Namen.',
      tooLong: 'Diese Zeichnung ist zu lang. Löschen Sie sie und unterschreiben Sie neu.',
    },
    terms: 'Sie verlangen einen Nettomietzins von {{rent}} ab {{date}}.',
    legalNote:
      'Ob eine gedruckte Fingerunterschrift als Schriftform gilt, ist gerichtlich nicht entschieden; das Risiko ist klein, sobald die Vermieterschaft antwortet, und Sie können den gekauften Brief auch drucken und von Hand unterschreiben.',
  },
  changed: {
    title: 'Die Zahlen haben sich geändert',
    text: 'Bitte prüfen Sie die Zahlen und unterschreiben Sie den neuen Brief.',
    parties: 'Die Angaben im Brief haben sich geändert. Bitte unterschreiben Sie neu.',
    rate: 'Referenzzinssatz',
    cpi: 'Landesindex',
    saving: 'Ersparnis pro Monat',
    effectiveDate: 'Tiefere Miete ab',
    price: 'Preis des Briefs',
    beforeAndNow: 'bisher {{previous}}, neu {{current}}',
  },
  preview: {
    title: 'Bereit zum Senden',
    recipient: 'An',
    signers: 'Unterschrieben von',
    rentFrom: '{{rent}} ab {{date}}',
    registered: 'Ein\u00adschreiben',
    registeredBenefit: '+\u00a0{{amount}} · Mit Zustell\u00adnachweis',
    alwaysRegistered: 'Immer, als Beleg der Postaufgabe',
    letterPrice: 'Brief, Druck und A-Post',
    total: 'Total',
    pay: 'Zahlen & senden · {{amount}}',
    footnote: 'TWINT oder Karte. Geld zurück, falls der Versand scheitert.',
    paymentStarted:
      'Für diesen Brief haben Sie schon eine Zahlung begonnen. Sie zahlen nie doppelt.',
    notes: {
      request: 'Zahlen Sie die bisherige Miete weiter, bis die neue vereinbart ist.',
      reminder: 'Dieser Brief verlängert Ihre Frist für die Schlichtung nicht.',
      docRequest: 'Dieser Brief verlängert Ihre Frist für die Schlichtung nicht.',
      conciliation: 'Die Behörde kann eine eigenhändige Unterschrift nachverlangen.',
    },
    terms: 'Mit der Zahlung akzeptieren Sie die Bedingungen',
  },
  preparing: {
    title: 'Ihr Brief wird geprüft',
    text: 'Der Versandpartner prüft Adresse und Layout, bevor Sie zahlen. Danach öffnet sich die Zahlungsseite.',
  },
  payment: {
    title: 'Zahlung',
    open: 'Zur Zahlungsseite · {{amount}}',
    continue: 'Weiter zur Zahlung',
    openFailed: 'Die Zahlungsseite liess sich nicht öffnen. Bitte versuchen Sie es erneut.',
    waiting: {
      title: 'Wir warten auf Ihre Zahlung',
      text: 'Schliessen Sie die Zahlung auf der Zahlungsseite ab. Schon bezahlt? Das erscheint gleich hier, und Ihr Brief wird auch versandt, wenn Sie Senkli schliessen.',
    },
    declined: {
      title: 'Ihre Zahlung wurde abgelehnt',
      text: 'Öffnen Sie die Zahlungsseite erneut und versuchen Sie eine andere Karte oder TWINT.',
    },
    unreachable: {
      title: 'Wir können Ihre Zahlung gerade nicht prüfen',
      text: 'Falls Sie bezahlt haben, wird Ihr Brief trotzdem versandt, und Sie zahlen nie doppelt. Wir prüfen weiter.',
    },
  },
  facts: {
    payment: 'Zahlung',
    letter: 'Brief',
    unpaid: { payment: 'Nichts belastet', letter: 'Nicht versandt' },
    unconfirmed: { payment: 'Unbestätigt', letter: 'Nach Zahlung' },
  },
  problems: {
    offline: {
      title: 'Sie sind offline',
      text: 'Verbinden Sie sich mit dem Internet und versuchen Sie es erneut. Ihr Brief ist gespeichert.',
    },
    unreachable: {
      title: 'Senkli antwortet nicht',
      text: 'Unser Server ist langsam oder nicht erreichbar. Ihr Brief ist gespeichert. Bitte versuchen Sie es in einigen Minuten erneut.',
    },
    rateStale: {
      title: 'Der Referenzzinssatz kann sich geändert haben',
      text: 'Ein neuer Satz war fällig und liegt uns noch nicht vor. Damit die Zahlen in Ihrem Brief stimmen, versuchen Sie es bitte später. Ihr Brief ist gespeichert.',
    },
    dailyLimit: {
      title: 'Zu viele Versuche heute',
      text: 'Dieses Telefon hat die Tageslimite erreicht. Ihr Brief ist gespeichert. Bitte versuchen Sie es morgen erneut.',
    },
    tooLarge: {
      title: 'Der Brief ist zu gross für den Versand',
      text: 'Er hat zu viele Seiten oder ist grösser als 8 MB. Entfernen Sie Fotos, oder drucken und senden Sie ihn selbst.',
    },
    addressRejected: {
      title: 'Die Adresse wurde nicht akzeptiert',
      text: 'Der Versandpartner kann nicht an diese Adresse zustellen. Bitte prüfen Sie Strasse, Postleitzahl und Ort.',
    },
    documentRejected: {
      title: 'Der Brief wurde nicht akzeptiert',
      text: 'Der Versandpartner konnte ihn nicht verarbeiten. Versuchen Sie es erneut. Passiert es wieder, schreiben Sie uns: Die Adresse steht in den Einstellungen.',
    },
    expired: {
      title: 'Die Zahlungsseite ist abgelaufen',
      text: 'Ihr Brief ist gespeichert. Sie können die Zahlung neu starten.',
    },
    deviceFailure: {
      title: 'Der Brief liess sich nicht erstellen',
      text: 'Ihr Telefon konnte das PDF nicht erstellen oder speichern. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
    },
  },
  unavailable: {
    title: 'Diesen Brief können wir jetzt nicht senden',
    text: 'Die Lage hat sich geändert, oder Ihre Frist ist zu nah. In Ihrem Fall sehen Sie, was noch möglich ist.',
  },
  backToLetter: 'Zurück zum Brief',
  backToCase: 'Zurück zum Fall',
  correctAddress: 'Adresse korrigieren',
  recipientIntroduction:
    'Ihre nächsten Briefe gehen an diese Adresse. Ihre Fristen bleiben gleich.',
  editPhotos: 'Fotos bearbeiten',
  chooseNextStep: 'Nächsten Schritt wählen',
  reference: 'Referenz {{reference}}',
  states: {
    unconfirmed: {
      title: 'Zahlung nicht bestätigt',
      text: 'Falls Sie bezahlt haben, wird der Brief trotzdem versandt. Sonst wartet er auf Ihre Zahlung.',
    },
    queued: {
      title: 'Beim Versandpartner in Auftrag',
      text: 'Der Brief wird voraussichtlich am {{date}} gedruckt und der Post übergeben. Sie müssen nichts tun.',
    },
    cancelling: {
      title: 'Stornierung angefragt',
      text: 'Wir bitten den Versandpartner, den Brief zu stoppen. Hat der Druck begonnen, wird er trotzdem versandt. Sonst erhalten Sie Ihr Geld zurück.',
    },
    cancelled: {
      title: 'Sie haben diesen Brief storniert',
      text: 'Er wurde nicht versandt. Sie können ihn erneut senden.',
    },
    failed: {
      title: 'Der Brief konnte nicht versandt werden',
      text: 'Der Versandpartner konnte ihn nicht drucken. Senden Sie ihn erneut, oder drucken und senden Sie ihn selbst.',
    },
    timedOut: {
      title: 'Der Brief wurde nicht rechtzeitig versandt',
      text: 'Er war nach zwei Werktagen noch nicht bei der Post, darum haben wir ihn gestoppt. Senden Sie ihn erneut, oder drucken und senden Sie ihn selbst.',
    },
    notCollected: {
      title: 'Der Brief wurde nicht abgeholt',
      text: 'Er wurde versandt und kam zurück. Ein nicht abgeholtes Einschreiben kann trotzdem als zugestellt gelten, darum laufen Ihre Fristen weiter.',
    },
    wrongAddress: {
      title: 'Brief zurück: falsche Adresse',
      text: 'Die Vermieterschaft hat ihn nicht erhalten. Senden Sie ein neues Begehren an die richtige Adresse. Es gelten neue Termine.',
    },
    returnedUnknown: {
      title: 'Der Brief kam zurück',
      text: 'Die Post nannte keinen Grund. Prüfen Sie die Adresse und senden Sie ein neues Begehren, falls sie falsch war. Halten Sie sicherheitshalber die hier gezeigte Frist ein.',
    },
    returnedFollowUp: {
      title: 'Der Brief kam zurück',
      text: 'Er wurde versandt, konnte aber nicht zugestellt werden. Ihre Fristen bleiben gleich.',
    },
    returnedFiling: {
      title: 'Ihr Gesuch kam zurück',
      text: 'Die Behörde hat es nicht erhalten. Prüfen Sie ihre Adresse, und bringen Sie das Gesuch noch heute gedruckt und unterschrieben zur Post.',
    },
  },
  money: {
    unconfirmed: '{{amount}} noch nicht bestätigt. Sie zahlen nie doppelt.',
    paid: '{{amount}} bezahlt',
    notRefundable: '{{amount}} bezahlt. Ein versandter Brief wird nicht erstattet.',
    refundPending: 'Ihre Rückerstattung von {{amount}} ist unterwegs',
    refunded: '{{amount}} erstattet. Die Gutschrift kann einige Tage dauern.',
    refundFailed:
      'Ihre Rückerstattung von {{amount}} ist gescheitert. Bitte schreiben Sie uns mit der Referenz: Die Adresse steht in den Einstellungen.',
  },
  cancel: {
    action: 'Brief stornieren',
    title: 'Diesen Brief stornieren?',
    text: 'Das geht, bis der Druck beginnt. Der Brief wird dann nicht versandt, und Sie erhalten {{amount}} zurück.',
    confirm: 'Stornieren und erstatten',
    keep: 'Doch senden',
    tooLate: 'Der Druck hat begonnen. Der Brief lässt sich nicht mehr stornieren.',
    failed:
      'Wir konnten die Stornierung nicht bestätigen. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  },
  delete: {
    title: 'Diesen Fall löschen?',
    text: 'Briefe, Fotos und Erinnerungen werden von diesem Telefon entfernt. Das lässt sich nicht rückgängig machen.',
    queuedLetter:
      'Ihr bezahlter Brief wird trotzdem versandt, und wir könnten Sie nicht mehr an die Fristen erinnern. Sie können ihn zuerst stornieren.',
    openPayment:
      'Eine Zahlung ist noch offen. Falls Sie bezahlt haben, wird der Brief trotzdem versandt. Sie können ihn zuerst stornieren.',
    refundContinues: 'Ihre Rückerstattung läuft nach dem Löschen weiter.',
    confirm: 'Fall löschen',
    confirmAnyway: 'Trotzdem löschen',
    keep: 'Fall behalten',
  },
  pdf: {
    read: 'Brief lesen',
    retryPreview: 'Keine Vorschau. Erneut versuchen',
    loading: 'Der Brief wird geladen',
    version: 'Fassung des Briefs',
    original: 'Original',
    translation: 'Übersetzung ({{language}})',
    translationNote: 'Diese Übersetzung ist nur für Sie. Versandt wird das Original.',
    failedTitle: 'Das PDF lässt sich nicht öffnen',
    missingText:
      'Die Datei fehlt auf diesem Telefon oder ist beschädigt. Am versandten Brief und an Ihren Fristen ändert das nichts.',
    share: 'PDF teilen',
    print: 'Drucken',
    shareOrPrint: 'Teilen oder drucken',
    fileNames: {
      request: 'Herabsetzungsbegehren',
      reminder: 'Erinnerung',
      docRequest: 'Anfrage-Belege',
      conciliation: 'Schlichtungsgesuch',
    },
  },
};
