import type { Catalogue } from '../Catalogue';

export const notifications: Catalogue['notifications'] = {
  categories: {
    letters: 'Briefe',
    deadlines: 'Fristen',
    rateAlert: 'Zinsalarm',
  },
  hint: 'Erlauben Sie im nächsten Schritt Mitteilungen: So erfahren Sie vom Versand und verpassen keine Frist.',
  banner: {
    title: 'Mitteilungen sind aus',
    text: 'Senkli kann Sie weder über Ihren Brief informieren noch an Fristen erinnern.',
  },
  enable: {
    allow: 'Mitteilungen erlauben',
    openSettings: 'Einstellungen öffnen',
  },
  rateAlert: {
    title: 'Zinsalarm',
    off: 'Kostenlose Mitteilung, wenn der Zinssatz sinkt',
    active: 'Ein. Wir melden uns, wenn der Zinssatz sinkt',
    blocked: 'Startet, sobald Sie Mitteilungen erlauben',
    pending: 'Noch nicht aktiv: keine Verbindung',
  },
  fileAgain: {
    title: 'Sie können erneut eine Senkung verlangen',
    text: 'Der Referenz\u00adzinssatz ist auf {{rate}} gesunken.',
    saving: '{{amount}} weniger pro\u00a0Monat',
    includesOpenRequest: 'samt Ihrem offenen Begehren',
    lease: 'Nettomietzins {{amount}}',
    checkHint: 'Die kostenlose Prüfung zeigt, ob Sie Anspruch haben.',
    dismiss: 'Diesen Hinweis ausblenden',
  },
  calendar: {
    title: 'Zum Kalender hinzufügen',
    subtitle: 'Wird Ihr Kalender nicht angeboten, mailen Sie sich die Datei.',
    fileName: 'Senkli-Fristen',
    responseDeadline: {
      title: 'Antwort der Vermieterschaft fällig',
      text: 'Letzter Tag für die Antwort auf Ihr Herabsetzungsbegehren.',
    },
    filingDeadline: {
      title: 'Letzter Tag für die Schlichtung',
      text: 'Ohne Einigung muss Ihr Schlichtungsgesuch bis zu diesem Tag der Post übergeben sein.',
    },
    hearing: {
      title: 'Schlichtungsverhandlung',
      text: 'Sie müssen persönlich erscheinen. Zeit und Ort stehen in der Vorladung.',
    },
    earlierIfAnswered: 'Antwortet die Vermieterschaft, kann die Frist früher enden.',
    provisional: 'Dieses Datum ist provisorisch. Senkli zeigt das aktuelle.',
  },
  reminders: {
    sendBy: {
      title: 'Ihr Begehren ist noch nicht versendet',
      text: 'Senden Sie es bis {{date}}, sonst sinkt Ihre Miete erst später.',
    },
    answerQuestion: {
      title: 'Haben Sie eine Antwort erhalten?',
      text: 'Falls ja, erfassen Sie sie in Senkli. Eine Ablehnung verkürzt Ihre Frist.',
    },
    noAnswer: {
      title: 'Nach 30 Tagen keine Antwort?',
      text: 'Ihre Vermieterschaft hat Zeit bis {{date}}. Sie können jetzt nachfassen.',
    },
    filing: {
      title: 'Frist für die Schlichtung: {{date}}',
      text: 'Noch keine Einigung? Ihr Schlichtungsgesuch muss bis dann bei der Post sein, sonst verfällt dieses Begehren.',
    },
    lastFilingDay: {
      title: 'Letzter Tag für die Schlichtung',
      text: 'Noch keine Einigung? Drucken Sie Ihr Schlichtungsgesuch aus und bringen Sie es heute zur Post.',
    },
    hearing: {
      title: 'Morgen ist Ihre Verhandlung',
      text: 'Erscheinen Sie persönlich und nehmen Sie den Mietvertrag und die Briefe mit.',
    },
  },
  provisionalReminders: {
    title: 'Prüfen Sie Ihr Herabsetzungsbegehren',
    answerQuestion:
      'Falls es versendet wurde: Haben Sie eine Antwort erhalten? Erfassen Sie sie in Senkli.',
    noAnswer: 'Falls es versendet wurde und keine Antwort kam, können Sie jetzt nachfassen.',
    filing:
      'Falls es versendet wurde und Sie sich nicht geeinigt haben: Reichen Sie bis {{date}} das Schlichtungsgesuch ein.',
    lastFilingDay:
      'Falls es versendet wurde und Sie sich nicht geeinigt haben: Bringen Sie das Schlichtungsgesuch heute zur Post.',
  },
};
