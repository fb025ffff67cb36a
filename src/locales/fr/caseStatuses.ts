import type { Catalogue } from '../Catalogue';

export const caseStatuses: Catalogue['cases']['statuses'] = {
  draft: {
    badge: 'Pas encore envoyée',
    nextStep: 'À vous d’agir. Terminez la lettre, nous l’imprimons et l’envoyons.',
  },
  noClaim: {
    badge: 'Pas de baisse possible',
    nextStep:
      'Votre bail reste enregistré. Si un taux plus bas vous donne droit à une baisse, vous le verrez ici.',
  },
  paymentPending: {
    badge: 'Paiement en attente',
    nextStep: 'À vous d’agir\u00a0: terminez le paiement.',
  },
  failed: {
    badge: 'Envoi impossible',
    nextStep: 'À vous d’agir\u00a0: renvoyez-la.',
  },
  cancelled: {
    badge: 'Envoi annulé',
    nextStep: 'Vous pouvez la modifier et la renvoyer.',
  },
  returnedWrongAddress: {
    badge: 'Adresse erronée',
    nextStep: 'À vous d’agir\u00a0: envoyez une nouvelle demande.',
  },
  queued: {
    badge: 'En attente d’impression',
    nextStep: 'Notre partenaire postal prend le relais.',
  },
  handedOver: {
    badge: 'Remise à la Poste',
    nextStep:
      'La Poste prend le relais. Les 30\u00a0jours de votre bailleur courent dès la distribution.',
  },
  awaitingResponse: {
    badge: 'En attente de réponse',
    nextStep:
      'À votre bailleur d’agir. Notez toute réponse sans tarder\u00a0: elle peut raccourcir votre délai.',
  },
  returnedNotCollected: {
    badge: 'Non retirée',
    nextStep: 'À votre bailleur d’agir.',
  },
  returnedUnknown: {
    badge: 'Retournée',
    nextStep: 'À vous d’agir\u00a0: vérifiez l’adresse.',
  },
  noAnswer: {
    badge: 'Toujours sans réponse',
    nextStep:
      'À vous d’agir. Le délai de réponse est échu. Demandez la conciliation à temps, sinon cette demande devient caduque.',
  },
  partial: {
    badge: 'Acceptée en partie',
    nextStep: 'À vous d’agir. Acceptez l’offre, ou demandez la conciliation à temps pour le reste.',
  },
  refused: {
    badge: 'Refusée',
    nextStep:
      'À vous d’agir. Demandez la conciliation à temps, sinon cette demande devient caduque.',
  },
  filingLate: {
    badge: 'Peut-être encore à temps',
    nextStep:
      'La date sûre est passée, mais le délai légal peut finir quelques jours plus tard. Imprimez la requête de conciliation, signez-la et postez-la aujourd’hui.',
  },
  filingMissed: {
    badge: 'Délai échu',
    nextStep:
      'Seule cette demande est caduque. Vous pouvez en envoyer une nouvelle pour le prochain terme.',
  },
  filingQueued: {
    badge: 'Requête en attente d’envoi',
    nextStep:
      'Notre partenaire postal prend le relais. Votre requête compte dès que la Poste l’a reçue. Nous vous avertirons.',
  },
  filed: {
    badge: 'Requête déposée',
    nextStep: 'À l’autorité d’agir. Elle convoque les deux parties à une audience.',
  },
  hearingScheduled: {
    badge: 'Audience fixée',
    nextStep: 'À vous d’agir. Présentez-vous en personne, avec votre bail et toutes les lettres.',
  },
  awaitingOutcome: {
    badge: 'Audience passée',
    nextStep:
      'Notez le résultat. Lisez aussi le courrier de l’autorité\u00a0: il peut fixer un délai court.',
  },
  accepted: {
    badge: 'Acceptée',
    nextStep: 'Gardez la réponse avec votre bail. La prochaine vérification partira de ce loyer.',
  },
  agreement: {
    badge: 'Accord trouvé',
    nextStep: 'Gardez l’accord avec votre bail. La prochaine vérification partira de ce loyer.',
  },
  noAgreement: {
    badge: 'Aucun accord',
    nextStep:
      'À vous d’agir. Le courrier de l’autorité indique vos options et un délai court. Demandez conseil sans tarder si vous voulez continuer.',
  },
  withdrawn: {
    badge: 'Retirée',
    nextStep: 'Cette demande a pris fin. Votre loyer ne change pas.',
  },
  replaced: {
    badge: 'Remplacée',
    nextStep:
      'Vous avez commencé une nouvelle demande. Ce dossier conserve les lettres précédentes.',
  },
  closed: {
    badge: 'Dossier clos',
    nextStep:
      'Vous ne recevez plus de rappels pour ce dossier. Ses lettres restent sur ce téléphone.',
  },
};
