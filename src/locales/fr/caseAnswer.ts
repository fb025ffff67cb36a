import type { Catalogue } from '../Catalogue';

export const caseAnswer: Catalogue['cases']['answer'] = {
  header: 'Réponse',
  title: 'Qu’a répondu votre bailleur\u00a0?',
  kinds: {
    accepted: {
      label: 'Acceptée',
      description: 'Tout le montant, dès la date demandée',
    },
    partial: {
      label: 'Acceptée en partie',
      description: 'Une baisse plus faible, un début plus tardif ou une nouvelle réserve',
    },
    refused: {
      label: 'Refusée',
      description: 'Aucune baisse',
    },
    extension: {
      label: 'Demande plus de temps',
      description: 'Pas encore de décision',
    },
  },
  receivedDate: 'Quand est-elle arrivée\u00a0?',
  receivedDateHint:
    'Le premier jour où vous auriez pu la retirer. En cas de doute, prenez la date de la lettre.',
  firstAnswerHint:
    'S’il y a eu plusieurs réponses, gardez la date du premier refus ou de la première offre.',
  filingDeadline: 'Votre dernier jour pour la conciliation est alors le {{date}}.',
  extensionNotice:
    'Cela ne change aucun délai. Votre dernier jour pour la conciliation reste le {{date}}.',
  reasonTitle: 'Quel motif est invoqué\u00a0?',
  reasons: {
    costs: {
      label: 'Hausse des coûts',
      explanation:
        'La hausse des frais d’exploitation et d’entretien peut être déduite. Aucune loi ne fixe de forfait\u00a0: vous pouvez donc demander les chiffres réels.',
    },
    inflation: {
      label: 'Renchérissement',
      explanation:
        'Seuls 40\u00a0% du renchérissement depuis la dernière adaptation comptent, et Senkli les déduit déjà. Demandez quels indices ont été utilisés.',
    },
    reservation: {
      label: 'Une réserve de hausse',
      explanation:
        'Une réserve ne compte que si le bail ou le dernier avis l’indique en francs ou en pour cent. Vérifiez les deux et demandez une copie.',
    },
    improvements: {
      label: 'Rénovation ou plus-value',
      explanation:
        'Seuls les travaux à plus-value comptent, pas l’entretien courant. Demandez ce qui a été fait, quand et à quel prix.',
    },
    yield: {
      label: 'Rendement insuffisant',
      explanation:
        'Votre bailleur estime que le logement rapporte trop peu. Il doit le montrer par des chiffres\u00a0: demandez son calcul.',
    },
    localRents: {
      label: 'Loyers usuels du quartier',
      explanation:
        'Votre bailleur estime que des logements semblables coûtent autant. Il doit citer plusieurs logements vraiment comparables\u00a0: demandez-les.',
    },
    none: {
      label: 'Aucun motif',
      explanation:
        'Sans motif, vous ne pouvez pas vérifier la réponse. Demandez le calcul, ou passez directement à la conciliation.',
    },
  },
  newRent: 'Nouveau loyer net par mois',
  newRentHint: 'Sans les charges ni la place de parc',
  startDate: 'Début du nouveau loyer',
  save: 'Enregistrer la réponse',
  saveAndCheck: 'Enregistrer et vérifier l’offre',
  remove: 'Supprimer cette réponse',
  removeTitle: 'Supprimer cette réponse\u00a0?',
  removeText: 'Le dossier attend de nouveau une réponse, et ses rappels reprennent.',
  removeConfirm: 'Supprimer',
  errors: {
    kindMissing: 'Choisissez ce que votre bailleur a répondu.',
    receivedDateMissing: 'Choisissez le jour où la réponse est arrivée.',
    receivedBeforeRequest: 'La réponse ne peut pas être arrivée avant l’envoi de votre demande.',
    receivedInFuture: 'Le jour d’arrivée ne peut pas être dans le futur.',
    startDateMissing: 'Choisissez le jour où le nouveau loyer commence.',
    startDateTooEarly: 'Ce début précède votre demande de plus d’un an. Vérifiez l’année.',
    rentMissing: 'Saisissez le nouveau loyer net.',
    rentMalformed: 'Saisissez le loyer en francs, par exemple 2060.75.',
    rentAmbiguous: 'On ne sait pas s’il s’agit de francs ou de centimes. Écrivez 2060 ou 2060.75.',
    rentTooLow: 'C’est trop bas pour un loyer. Saisissez le nouveau loyer entier, pas la baisse.',
    rentTooHigh: 'Senkli traite les loyers nets jusqu’à CHF\u00a020’000 par mois.',
    rentNotLower:
      'Ce n’est pas inférieur à votre ancien loyer. Retirez les charges, ou notez un refus.',
    rentAboveRequest:
      'Ce loyer dépasse celui que vous avez demandé. Choisissez «\u00a0Acceptée en partie\u00a0».',
    startAfterRequest: 'C’est plus tard que demandé. Choisissez «\u00a0Acceptée en partie\u00a0».',
  },
  offer: {
    header: 'Offre',
    title: 'Vérifiez l’offre',
    introduction: 'Saisissez le loyer et la date indiqués dans la réponse.',
    claimColumn: 'Votre demande',
    offerColumn: 'L’offre',
    saving: '{{amount}} de moins',
    monthlyGap: 'Perte par mois',
    yearlyGap: 'Perte par an',
    delay_one: 'Perte due à {{count}} mois de report',
    delay_other: 'Perte due à {{count}} mois de report',
    impliedCostRate:
      'L’offre équivaut à une hausse des coûts de {{offerRate}} par an. Votre demande en admet {{claimRate}}.',
    claimMet:
      'Le montant et la date satisfont votre demande. Vérifiez seulement que la lettre n’ajoute pas de réserve.',
    resetTitle: 'Une petite baisse peut vous coûter le reste',
    resetText:
      'Si vous acceptez, votre loyer peut être réputé adapté au taux de référence actuel. Le reste de votre droit peut alors être perdu pour de bon.',
    nextStep:
      'Pour garder tout votre droit, demandez la conciliation d’ici au {{date}}. Elle est gratuite.',
    detailsMissing: 'Ajoutez votre bail et signez pour comparer l’offre à votre demande.',
    keepClaim: 'Maintenir ma demande',
    saveOnly: 'Enregistrer sans accepter',
    accept: 'Accepter cette offre',
    acceptTitle: 'Accepter cette offre\u00a0?',
    acceptText:
      'Votre loyer passe à {{rent}} dès le {{date}}, et tous les rappels cessent. Senkli n’envoie rien à votre bailleur. Vous pourrez revenir en arrière.',
    acceptConfirm: 'Accepter',
    undoAcceptance: 'Annuler l’acceptation',
  },
};
