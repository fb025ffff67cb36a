import type { Catalogue } from '../Catalogue';

export const help: Catalogue['settings']['help'] = {
  title: 'Hilfe',
  heading: 'Häufige Fragen',
  disclaimer: 'Allgemeine Informationen, keine Rechtsberatung.',
  questions: {
    eviction: {
      question: 'Kann mir deswegen gekündigt werden?',
      answer:
        'Das Gesetz schützt Sie vor einer Kündigung, die erfolgt, weil Sie nach Treu und Glauben eine tiefere Miete verlangen. Erhalten Sie trotzdem eine, müssen Sie sie innert 30 Tagen bei der Schlichtungs\u00adbehörde anfechten. Sonst gilt sie.',
    },
    retroactive: {
      question: 'Gilt die Senkung rückwirkend?',
      answer:
        'Nein. Sie gilt ab dem nächst\u00admöglichen Kündigungs\u00adtermin, und Ihr Brief muss vor Beginn der Kündigungs\u00adfrist ankommen. Die Monate davor erstattet niemand. Es lohnt sich also, früh zu schreiben.',
    },
    keepPaying: {
      question: 'Zahle ich die alte Miete weiter?',
      answer:
        'Ja, in voller Höhe, bis die Senkung vereinbart oder entschieden ist. Wer die Miete selbst kürzt, riskiert die Kündigung wegen Zahlungs\u00adverzugs. Was Sie ab dem vereinbarten Datum zu viel bezahlt haben, können Sie zurückfordern.',
    },
    policyRate: {
      question: 'Referenzzins oder Leitzins?',
      answer:
        'Für Ihre Miete zählt nur der Referenz\u00adzinssatz. Das Bundesamt für Wohnungs\u00adwesen veröffentlicht ihn viermal im Jahr, gestützt auf den Durchschnitt aller Hypotheken. Senkt die Nationalbank den Leitzins, gibt das allein noch keinen Anspruch.',
    },
    coTenant: {
      question: 'Was, wenn jemand ausgezogen ist?',
      answer:
        'Alle, die im Mietvertrag stehen, müssen unterschreiben, auch nach dem Auszug. Das endet erst, wenn der Vertrag mit Zustimmung der Vermieterschaft geändert wird. Will jemand nicht unterschreiben, lassen Sie sich vor dem Versand beraten. In der Schlichtung können Sie diese Person als weitere Gegenpartei nennen.',
    },
    refusal: {
      question: 'Was, wenn eine Absage oder keine Antwort kommt?',
      answer:
        'Die Vermieterschaft hat 30 Tage Zeit für die Antwort. Nach einer Absage, einem Teilangebot oder Schweigen haben Sie 30 Tage Zeit für ein Schlichtungs\u00adgesuch. Das Verfahren ist kostenlos. Ihr Fall zeigt den letzten Tag.',
    },
    newPhone: {
      question: 'Was passiert bei einem neuen Telefon?',
      answer:
        'Ihre Fälle liegen nur auf diesem Telefon und lassen sich aus keinem Backup wieder\u00adherstellen. Exportieren Sie Ihre Daten in den Einstellungen, um die Briefe zu behalten. Auf dem neuen Telefon können Sie ein bereits versandtes Begehren erfassen und seine Fristen verfolgen.',
    },
  },
};
