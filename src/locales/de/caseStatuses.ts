import type { Catalogue } from '../Catalogue';

export const caseStatuses: Catalogue['cases']['statuses'] = {
  draft: {
    badge: 'Noch nicht gesendet',
    nextStep: 'Sie sind am Zug. Stellen Sie den Brief fertig, wir drucken und versenden ihn.',
  },
  noClaim: {
    badge: 'Zurzeit kein Anspruch',
    nextStep:
      'Ihre Angaben bleiben gespeichert. Gibt Ihnen ein tieferer Zinssatz einen Anspruch, sehen Sie es hier.',
  },
  paymentPending: {
    badge: 'Zahlung offen',
    nextStep: 'Sie sind am Zug: Schliessen Sie die Zahlung ab.',
  },
  failed: {
    badge: 'Versand gescheitert',
    nextStep: 'Sie sind am Zug: Senden Sie das Begehren erneut.',
  },
  cancelled: {
    badge: 'Storniert',
    nextStep: 'Sie können das Begehren ändern und erneut senden.',
  },
  returnedWrongAddress: {
    badge: 'Falsche Adresse',
    nextStep: 'Sie sind am Zug: Senden Sie ein neues Begehren.',
  },
  queued: {
    badge: 'Wartet auf den Druck',
    nextStep: 'Unser Versand\u00adpartner ist am Zug.',
  },
  handedOver: {
    badge: 'Bei der Post',
    nextStep: 'Die Post ist am Zug. Die 30 Tage Ihrer Vermieterschaft beginnen mit der Zustellung.',
  },
  awaitingResponse: {
    badge: 'Warten auf Antwort',
    nextStep:
      'Ihre Vermieterschaft ist am Zug. Erfassen Sie jede Antwort sofort: Sie kann Ihre Frist verkürzen.',
  },
  returnedNotCollected: {
    badge: 'Nicht abgeholt',
    nextStep: 'Ihre Vermieterschaft ist am Zug.',
  },
  returnedUnknown: {
    badge: 'Zurück\u00adgekommen',
    nextStep: 'Sie sind am Zug: Prüfen Sie die Adresse.',
  },
  noAnswer: {
    badge: 'Noch keine Antwort',
    nextStep:
      'Sie sind am Zug. Die Antwortfrist ist abgelaufen. Beantragen Sie rechtzeitig die Schlichtung, sonst verfällt dieses Begehren.',
  },
  partial: {
    badge: 'Teilweise angenommen',
    nextStep:
      'Sie sind am Zug. Nehmen Sie das Angebot an, oder beantragen Sie für den Rest rechtzeitig die Schlichtung.',
  },
  refused: {
    badge: 'Abgelehnt',
    nextStep:
      'Sie sind am Zug. Beantragen Sie rechtzeitig die Schlichtung, sonst verfällt dieses Begehren.',
  },
  filingLate: {
    badge: 'Vielleicht noch rechtzeitig',
    nextStep:
      'Das sichere Datum ist vorbei, die gesetzliche Frist kann aber einige Tage später enden. Drucken und unterschreiben Sie das Schlichtungs\u00adgesuch und bringen Sie es heute zur Post.',
  },
  filingMissed: {
    badge: 'Frist abgelaufen',
    nextStep:
      'Nur dieses Begehren ist verfallen. Sie können auf den nächsten Kündigungs\u00adtermin ein neues senden.',
  },
  filingQueued: {
    badge: 'Gesuch wartet auf Druck',
    nextStep:
      'Unser Versand\u00adpartner ist am Zug. Ihr Gesuch zählt, sobald es bei der Post ist. Wir melden uns dann.',
  },
  filed: {
    badge: 'Gesuch eingereicht',
    nextStep: 'Die Behörde ist am Zug. Sie lädt beide Seiten zu einer Verhandlung ein.',
  },
  hearingScheduled: {
    badge: 'Verhandlung angesetzt',
    nextStep: 'Sie sind am Zug. Erscheinen Sie persönlich, mit dem Mietvertrag und allen Briefen.',
  },
  awaitingOutcome: {
    badge: 'Verhandlung vorbei',
    nextStep:
      'Erfassen Sie das Ergebnis. Lesen Sie auch das Schreiben der Behörde: Es kann eine kurze Frist setzen.',
  },
  accepted: {
    badge: 'Angenom\u00admen',
    nextStep:
      'Bewahren Sie die Antwort beim Mietvertrag auf. Die nächste Prüfung geht von diesem Mietzins aus.',
  },
  agreement: {
    badge: 'Einigung erzielt',
    nextStep:
      'Bewahren Sie den Vergleich beim Mietvertrag auf. Die nächste Prüfung geht von diesem Mietzins aus.',
  },
  noAgreement: {
    badge: 'Keine Einigung',
    nextStep:
      'Sie sind am Zug. Das Schreiben der Behörde nennt Ihre Möglichkeiten und eine kurze Frist. Lassen Sie sich sofort beraten, wenn Sie weitermachen wollen.',
  },
  withdrawn: {
    badge: 'Zurück\u00adgezogen',
    nextStep: 'Dieses Begehren ist beendet. Ihr Mietzins bleibt gleich.',
  },
  replaced: {
    badge: 'Ersetzt',
    nextStep:
      'Sie haben ein neues Begehren begonnen. Die früheren Briefe bleiben hier gespeichert.',
  },
  closed: {
    badge: 'Abge\u00adschlossen',
    nextStep:
      'Sie erhalten zu diesem Fall keine Erinnerungen. Die Briefe bleiben auf diesem Telefon.',
  },
};
