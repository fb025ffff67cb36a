import type { Catalogue } from '../Catalogue';

export const terms: Catalogue['settings']['terms'] = {
  title: 'Bedingungen',
  heading: 'Was für Senkli gilt',
  sections: {
    service: {
      title: 'Was Senkli tut',
      text: 'Senkli berechnet aus Ihren Angaben und amtlichen Zahlen eine mögliche Mietzinssenkung, erstellt die Briefe und lässt sie auf Ihre Bestellung drucken und versenden. Sie handeln in eigenem Namen. Senkli ist von Behörden unabhängig und vertritt Sie nicht.',
    },
    advice: {
      title: 'Keine Rechtsberatung',
      text: 'Das Ergebnis ist eine Berechnung, kein Versprechen. Die Vermieterschaft kann Einwände erheben, die Senkli nicht kennt. Rat zu Ihrem Fall erhalten Sie bei der Schlichtungs\u00adbehörde oder einem Mieterverband.',
    },
    prices: {
      title: 'Preise',
      text: 'Die Prüfung und der Zinsalarm sind kostenlos. Das Begehren kostet je nach Ersparnis {{minPrice}} bis {{maxPrice}}, jeder weitere Brief {{followUpPrice}}. Ein Einschreiben kostet {{registeredPrice}} mehr. Sie sehen das Total vor dem Bezahlen. Es gibt kein Abo.',
    },
    refunds: {
      title: 'Storno und Erstattung',
      text: 'Einen bezahlten Brief können Sie in der App stornieren, solange die Druckerei ihn noch stoppen kann. Wir erstatten dann den vollen Preis. Kann der Brief nicht versandt werden, geschieht das automatisch. Nach der Postaufgabe gibt es keine Erstattung, auch nicht bei einer Retoure oder einer Absage.',
    },
    responsibility: {
      title: 'Ihre Pflichten',
      text: 'Prüfen Sie Ihre Angaben und den Brief vor dem Versand. Alle Mietenden unterschreiben persönlich. Für die Fristen bleiben Sie verantwortlich: Erinnerungen können ausbleiben, und die Post kann sich verspäten.',
    },
    liability: {
      title: 'Haftung und Recht',
      text: 'Wir haften für Absicht und grobe Fahrlässigkeit. Jede weitere Haftung ist auf den bezahlten Preis beschränkt, soweit das Gesetz es zulässt. Es gilt Schweizer Recht.',
    },
  },
  operator: 'Anbieterin',
};
