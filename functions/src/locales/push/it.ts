import type { PushTexts } from './PushTexts';

export const it: PushTexts = {
  letterNames: {
    request: 'La Sua richiesta di riduzione della pigione',
    reminder: 'La Sua lettera di sollecito',
    docRequest: 'La Sua richiesta di documenti',
    conciliation: 'La Sua istanza di conciliazione',
  },
  handedOver: (letter) => ({
    title: 'La Sua lettera è in viaggio',
    body: `${letter} è stata spedita per posta A.`,
  }),
  handedOverRegistered: (letter) => ({
    title: 'La Sua lettera è in viaggio',
    body: `${letter} è stata spedita per raccomandata. La avviseremo del recapito.`,
  }),
  delivered: (letter) => ({
    title: 'La Sua lettera è stata recapitata',
    body: `${letter} è arrivata.`,
  }),
  requestDelivered: (letter, responseDeadline) => ({
    title: 'La Sua lettera è stata recapitata',
    body: `${letter} è arrivata. Termine di risposta per il locatore: ${responseDeadline}.`,
  }),
  failed: (letter, refundAmount) => ({
    title: 'La Sua lettera non è stata spedita',
    body: `${letter} non è partita. Le rimborsiamo ${refundAmount}. La invii di nuovo dall’app.`,
  }),
  returned: (letter) => ({
    title: 'La Sua lettera è tornata indietro',
    body: `${letter} non è stata recapitata. Nell’app vede che cosa fare ora.`,
  }),
  rateDrop: (rate, previousRate) => ({
    title: `Tasso di riferimento in calo: ${rate}`,
    body: `Finora era ${previousRate}. Verifichi gratuitamente se può chiedere una riduzione della pigione.`,
  }),
};
