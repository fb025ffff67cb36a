import type { PushTexts } from './PushTexts';

export const de: PushTexts = {
  letterNames: {
    request: 'Ihr Herabsetzungsbegehren',
    reminder: 'Ihre Erinnerung',
    docRequest: 'Ihre Anfrage nach Unterlagen',
    conciliation: 'Ihr Schlichtungsgesuch',
  },
  handedOver: (letter) => ({
    title: 'Ihr Brief ist unterwegs',
    body: `${letter} wurde der Post übergeben und kommt per A-Post.`,
  }),
  handedOverRegistered: (letter) => ({
    title: 'Ihr Brief ist unterwegs',
    body: `${letter} wurde der Post als Einschreiben übergeben. Wir melden Ihnen die Zustellung.`,
  }),
  delivered: (letter) => ({
    title: 'Ihr Brief wurde zugestellt',
    body: `${letter} ist angekommen.`,
  }),
  requestDelivered: (letter, responseDeadline) => ({
    title: 'Ihr Brief wurde zugestellt',
    body: `${letter} ist angekommen. Ihre Vermieterschaft muss bis ${responseDeadline} antworten.`,
  }),
  failed: (letter, refundAmount) => ({
    title: 'Ihr Brief wurde nicht versendet',
    body: `${letter} ging nicht zur Post. Wir erstatten Ihnen ${refundAmount}. Senden Sie den Brief in der App erneut.`,
  }),
  returned: (letter) => ({
    title: 'Ihr Brief kam zurück',
    body: `${letter} konnte nicht zugestellt werden. In der App sehen Sie, was jetzt zu tun ist.`,
  }),
  rateDrop: (rate, previousRate) => ({
    title: `Referenzzinssatz sinkt auf ${rate}`,
    body: `Bisher lag er bei ${previousRate}. Prüfen Sie kostenlos, ob Sie eine tiefere Miete verlangen können.`,
  }),
};
