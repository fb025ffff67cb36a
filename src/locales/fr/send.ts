import type { Catalogue } from '../Catalogue';

export const send: Catalogue['send'] = {
  signatures: {
    title: 'Signez avec le doigt',
    introduction_one: 'Signez comme sur papier.',
    introduction_other:
      'Toutes les personnes nommées dans le bail signent. Faites passer le téléphone.',
    position: '{{number}} sur {{total}}',
    canvasLabel: 'Zone de signature de {{name}}',
    canvasHint: 'Touchez deux fois et maintenez, puis tracez votre signature.',
    signAboveLine: 'Signez sur la ligne',
    clear: 'Effacer',
    accept: 'Valider',
    signed: 'Signé',
    signAgain: 'Signer à nouveau',
    missing: '{{name}} doit encore signer et toucher «\u00a0Valider\u00a0».',
    problems: {
      empty: 'Tracez d’abord votre signature.',
      tooSmall: 'C’est trop petit pour une signature. Veuillez écrire votre nom.',
      tooLong: 'Ce tracé est trop long. Effacez-le et signez à nouveau.',
    },
    terms: 'Vous demandez un loyer net de {{rent}} dès le {{date}}.',
    legalNote:
      'Les tribunaux n’ont pas décidé si une signature au doigt imprimée vaut forme écrite\u00a0; le risque est faible dès que le bailleur répond, et vous pouvez aussi imprimer la lettre achetée et la signer à la main.',
  },
  changed: {
    title: 'Les chiffres ont changé',
    text: 'Veuillez les vérifier et signer la nouvelle lettre.',
    parties: 'Les données de la lettre ont changé. Veuillez signer à nouveau.',
    rate: 'Taux de référence',
    cpi: 'Indice des prix',
    saving: 'Économie par mois',
    effectiveDate: 'Loyer réduit dès le',
    price: 'Prix de la lettre',
    beforeAndNow: 'avant {{previous}}, maintenant {{current}}',
  },
  preview: {
    title: 'Prête à partir',
    recipient: 'Destinataire',
    signers: 'Signée par',
    rentFrom: '{{rent}} dès le {{date}}',
    registered: 'Recommandé',
    registeredBenefit: '+\u00a0{{amount}} · Suivi et preuve de distribution',
    alwaysRegistered: 'Toujours, pour prouver le jour du dépôt',
    letterPrice: 'Lettre, impression et courrier A',
    total: 'Total',
    pay: 'Payer et envoyer · {{amount}}',
    footnote: 'TWINT ou carte. Remboursé si l’envoi échoue.',
    paymentStarted:
      'Vous avez déjà commencé un paiement pour cette lettre. Vous ne payez jamais deux fois.',
    notes: {
      request: 'Continuez à payer l’ancien loyer jusqu’à ce que le nouveau soit convenu.',
      reminder: 'Cette lettre ne prolonge pas votre délai pour saisir l’autorité de conciliation.',
      docRequest:
        'Cette lettre ne prolonge pas votre délai pour saisir l’autorité de conciliation.',
      conciliation: 'L’autorité peut vous demander une signature manuscrite.',
    },
    terms: 'En payant, vous acceptez les conditions',
  },
  preparing: {
    title: 'Vérification de votre lettre',
    text: 'Le partenaire postal vérifie l’adresse et la mise en page avant que vous payiez. La page de paiement s’ouvre ensuite.',
  },
  payment: {
    title: 'Paiement',
    open: 'Page de paiement · {{amount}}',
    continue: 'Poursuivre le paiement',
    openFailed: 'La page de paiement n’a pas pu être ouverte. Veuillez réessayer.',
    waiting: {
      title: 'En attente de votre paiement',
      text: 'Terminez sur la page de paiement. Déjà payé\u00a0? Cela s’affiche ici dans un instant, et votre lettre part même si vous fermez Senkli.',
    },
    declined: {
      title: 'Votre paiement a été refusé',
      text: 'Rouvrez la page de paiement et essayez une autre carte ou TWINT.',
    },
    unreachable: {
      title: 'Impossible de vérifier votre paiement pour l’instant',
      text: 'Si vous avez payé, votre lettre part quand même et vous ne payez jamais deux fois. Nous continuons à vérifier.',
    },
  },
  facts: {
    payment: 'Paiement',
    letter: 'Lettre',
    unpaid: { payment: 'Aucun débit', letter: 'Non envoyée' },
    unconfirmed: { payment: 'Non confirmé', letter: 'Part si payée' },
  },
  problems: {
    offline: {
      title: 'Vous êtes hors ligne',
      text: 'Connectez-vous à Internet et réessayez. Votre lettre est enregistrée.',
    },
    unreachable: {
      title: 'Senkli ne répond pas',
      text: 'Notre serveur est lent ou inaccessible. Votre lettre est enregistrée. Veuillez réessayer dans quelques minutes.',
    },
    rateStale: {
      title: 'Le taux de référence a peut-être changé',
      text: 'Un nouveau taux était attendu et ne nous est pas encore parvenu. Pour que les chiffres de votre lettre soient justes, réessayez plus tard. Votre lettre est enregistrée.',
    },
    dailyLimit: {
      title: 'Trop de tentatives aujourd’hui',
      text: 'Ce téléphone a atteint la limite quotidienne. Votre lettre est enregistrée. Veuillez réessayer demain.',
    },
    tooLarge: {
      title: 'La lettre est trop volumineuse',
      text: 'Elle a trop de pages ou dépasse 8 Mo. Retirez des photos, ou imprimez-la et postez-la vous-même.',
    },
    addressRejected: {
      title: 'L’adresse n’a pas été acceptée',
      text: 'Le partenaire postal ne peut pas livrer à l’adresse du destinataire. Vérifiez la rue, le NPA et la localité.',
    },
    documentRejected: {
      title: 'La lettre n’a pas été acceptée',
      text: 'Le partenaire postal n’a pas pu la traiter. Réessayez. Si cela se reproduit, écrivez-nous\u00a0: l’adresse figure dans les réglages.',
    },
    expired: {
      title: 'La page de paiement a expiré',
      text: 'Votre lettre est enregistrée. Vous pouvez relancer le paiement.',
    },
    deviceFailure: {
      title: 'La lettre n’a pas pu être préparée',
      text: 'Votre téléphone n’a pas pu créer ou enregistrer le PDF. Libérez de l’espace et réessayez.',
    },
  },
  unavailable: {
    title: 'Nous ne pouvons pas poster cette lettre maintenant',
    text: 'La situation a changé, ou votre délai est trop proche. Votre dossier indique ce qui reste possible.',
  },
  backToLetter: 'Retour à la lettre',
  backToCase: 'Retour au dossier',
  correctAddress: 'Corriger l’adresse',
  recipientIntroduction:
    'Vos prochaines lettres partent à cette adresse. Vos délais restent les mêmes.',
  editPhotos: 'Modifier les photos',
  chooseNextStep: 'Choisir la suite',
  reference: 'Référence {{reference}}',
  states: {
    unconfirmed: {
      title: 'Paiement non confirmé',
      text: 'Si vous avez payé, la lettre part quand même. Sinon, elle attend votre paiement.',
    },
    queued: {
      title: 'Confiée au partenaire postal',
      text: 'Elle devrait être imprimée et remise à la Poste le {{date}}. Vous n’avez rien à faire.',
    },
    cancelling: {
      title: 'Annulation demandée',
      text: 'Nous demandons au partenaire postal de retenir la lettre. Si l’impression a commencé, elle part quand même. Sinon, nous vous remboursons.',
    },
    cancelled: {
      title: 'Vous avez annulé cette lettre',
      text: 'Elle n’a pas été envoyée. Vous pouvez la renvoyer.',
    },
    failed: {
      title: 'La lettre n’a pas pu être envoyée',
      text: 'Le partenaire postal n’a pas pu l’imprimer. Renvoyez-la, ou imprimez-la et postez-la vous-même.',
    },
    timedOut: {
      title: 'La lettre n’est pas partie à temps',
      text: 'Elle n’était toujours pas postée après deux jours ouvrables, nous l’avons donc retenue. Renvoyez-la, ou imprimez-la et postez-la vous-même.',
    },
    notCollected: {
      title: 'La lettre n’a pas été retirée',
      text: 'Elle est partie, puis revenue. Un recommandé non retiré peut tout de même être réputé reçu\u00a0: vos délais continuent de courir.',
    },
    wrongAddress: {
      title: 'Lettre retournée\u00a0: adresse erronée',
      text: 'Votre bailleur ne l’a pas reçue. Envoyez une nouvelle demande à la bonne adresse. De nouvelles dates s’appliqueront.',
    },
    returnedUnknown: {
      title: 'La lettre est revenue',
      text: 'La Poste n’a pas donné de motif. Vérifiez l’adresse et envoyez une nouvelle demande si elle était fausse. Par prudence, respectez le délai indiqué ici.',
    },
    returnedFollowUp: {
      title: 'La lettre est revenue',
      text: 'Elle est partie, mais n’a pas pu être distribuée. Vos délais restent les mêmes.',
    },
    returnedFiling: {
      title: 'Votre requête est revenue',
      text: 'L’autorité ne l’a pas reçue. Vérifiez son adresse, puis imprimez, signez et postez la requête aujourd’hui.',
    },
  },
  money: {
    unconfirmed: '{{amount}} pas encore confirmés. Vous ne payez jamais deux fois.',
    paid: '{{amount}} payés',
    notRefundable: '{{amount}} payés. Une lettre postée n’est pas remboursée.',
    refundPending: 'Votre remboursement de {{amount}} est en cours',
    refunded: '{{amount}} remboursés. Le crédit peut prendre quelques jours.',
    refundFailed:
      'Votre remboursement de {{amount}} a échoué. Écrivez-nous en citant la référence\u00a0: l’adresse figure dans les réglages.',
  },
  cancel: {
    action: 'Annuler la lettre',
    title: 'Annuler cette lettre\u00a0?',
    text: 'C’est possible jusqu’au début de l’impression. La lettre ne part alors pas et nous vous remboursons {{amount}}.',
    confirm: 'Annuler et rembourser',
    keep: 'Maintenir l’envoi',
    tooLate: 'L’impression a commencé. La lettre ne peut plus être annulée.',
    failed: 'Nous n’avons pas pu confirmer l’annulation. Vérifiez votre connexion et réessayez.',
  },
  delete: {
    title: 'Supprimer ce dossier\u00a0?',
    text: 'Ses lettres, photos et rappels sont effacés de ce téléphone. C’est irréversible.',
    queuedLetter:
      'Votre lettre payée partira quand même, et nous ne pourrions plus vous rappeler ses délais. Vous pouvez d’abord l’annuler.',
    openPayment:
      'Un paiement est encore ouvert. Si vous avez payé, la lettre partira quand même. Vous pouvez d’abord l’annuler.',
    refundContinues: 'Votre remboursement se poursuit après la suppression.',
    confirm: 'Supprimer le dossier',
    confirmAnyway: 'Supprimer quand même',
    keep: 'Garder le dossier',
  },
  pdf: {
    read: 'Lire la lettre',
    retryPreview: 'Pas d’aperçu. Réessayer',
    loading: 'Chargement de la lettre',
    version: 'Version de la lettre',
    original: 'Original',
    translation: 'Traduction ({{language}})',
    translationNote: 'Cette traduction n’est que pour vous. C’est l’original qui est posté.',
    failedTitle: 'Le PDF ne peut pas être ouvert',
    missingText:
      'Le fichier manque ou est endommagé sur ce téléphone. Cela ne change rien à la lettre postée ni à vos délais.',
    share: 'Partager le PDF',
    print: 'Imprimer',
    shareOrPrint: 'Partager ou imprimer',
    fileNames: {
      request: 'Demande-de-baisse',
      reminder: 'Rappel',
      docRequest: 'Demande-de-justificatifs',
      conciliation: 'Requete-de-conciliation',
    },
  },
};
