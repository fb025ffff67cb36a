import type { PushTexts } from './PushTexts';

export const fr: PushTexts = {
  letterNames: {
    request: 'Votre demande de baisse de loyer',
    reminder: 'Votre lettre de rappel',
    docRequest: 'Votre demande de justificatifs',
    conciliation: 'Votre requête de conciliation',
  },
  handedOver: (letter) => ({
    title: 'Votre lettre est en route',
    body: `${letter} a été remise à la Poste en courrier A.`,
  }),
  handedOverRegistered: (letter) => ({
    title: 'Votre lettre est en route',
    body: `${letter} a été remise à la Poste en recommandé. Nous vous préviendrons de sa distribution.`,
  }),
  delivered: (letter) => ({
    title: 'Votre lettre a été distribuée',
    body: `${letter} est arrivée.`,
  }),
  requestDelivered: (letter, responseDeadline) => ({
    title: 'Votre lettre a été distribuée',
    body: `${letter} est arrivée. Votre bailleur doit répondre d’ici au ${responseDeadline}.`,
  }),
  failed: (letter, refundAmount) => ({
    title: 'Votre lettre n’a pas été envoyée',
    body: `${letter} n’a pas été postée. Nous vous remboursons ${refundAmount}. Renvoyez-la depuis l’application.`,
  }),
  returned: (letter) => ({
    title: 'Votre lettre a été retournée',
    body: `${letter} n’a pas pu être distribuée. L’application vous indique la marche à suivre.`,
  }),
  rateDrop: (rate, previousRate) => ({
    title: `Le taux de référence baisse à ${rate}`,
    body: `Il était de ${previousRate}. Vérifiez gratuitement si vous pouvez demander une baisse de loyer.`,
  }),
};
