import type { Catalogue } from '../Catalogue';

export const conciliation: Catalogue['conciliation'] = {
  header: 'Conciliation',
  title: 'Saisir l’autorité',
  introduction: 'L’autorité convoque les deux parties en personne. La conciliation est gratuite.',
  unavailable: 'Aucune demande à soumettre',
  unavailableText:
    'La conciliation suit une demande de baisse envoyée, dont les données sont complètes.',
  timing: {
    tooEarly: {
      title: 'À poster dès le {{firstDate}}',
      text: 'Votre bailleur a encore le temps de répondre. Vous pouvez déjà tout préparer. Votre délai court jusqu’au {{lastDate}}.',
    },
    inTime: {
      title: 'À poster d’ici au {{lastDate}}',
      text: 'La requête doit être remise à la Poste au plus tard ce jour-là, sinon cette demande est perdue.',
    },
    mayStillBeInTime: {
      title: 'Il est peut-être encore temps\u00a0: postez-la aujourd’hui',
      text: 'La date sûre était le {{lastDate}}. Le délai légal peut expirer quelques jours plus tard. L’autorité en décide.',
    },
    missed: {
      title: 'Le délai est échu',
      text: 'Le dernier jour était le {{lastDate}}. Seule cette demande est perdue\u00a0: vous pouvez en faire une nouvelle pour le prochain terme.',
    },
    newRequest: 'Faire une nouvelle demande',
    alreadyPosted: 'Je l’ai postée à temps',
    filed: {
      title: 'Votre requête est déposée',
      text: 'Si l’autorité exige une signature manuscrite, réimprimez la requête ici.',
    },
    queued:
      'Le partenaire postal va poster la requête que vous avez payée. Les modifications faites ici ne s’y appliquent plus.',
    earlierIfAnswered: 'Le délai peut expirer plus tôt si votre bailleur répond.',
  },
  steps: {
    authority: 'Autorité',
    authorityMissing: 'Choisissez l’autorité',
    addressUnchecked: 'Vérifiez l’adresse',
    parties: 'Parties',
    phoneMissing: 'Ajoutez votre numéro de téléphone',
    landlordMissing: 'Ajoutez le bailleur et votre numéro de téléphone',
    enclosures: 'Annexes',
    leaseMissing: 'Photographiez votre bail',
    ownRequestMissing: 'Photographiez la demande envoyée',
    photoCount_one: '{{count}} photo',
    photoCount_other: '{{count}} photos',
    answerMissing: '{{photos}}. Ajoutez aussi la réponse du bailleur',
  },
  missing: {
    list: 'Il manque encore\u00a0: {{items}}.',
    authority: 'l’autorité',
    addressCheck: 'la vérification de l’adresse de l’autorité',
    landlord: 'le nom et l’adresse du bailleur',
    phoneNumber: 'votre numéro de téléphone',
    lease: 'une photo du bail',
    ownRequest: 'une photo de votre demande',
  },
  routes: {
    recommended: 'Conseillé',
    printTitle: 'Vous la postez',
    free: 'Gratuit, hors frais de port',
    printText: 'Toutes les autorités acceptent une signature manuscrite.',
    print: 'Imprimer et signer',
    word: 'Télécharger en Word',
    mailTitle: 'Nous la postons',
    mailPrice: '{{letterPrice}} + {{registeredPrice}} recommandé',
    mailText:
      'Vous signez sur votre téléphone. L’autorité peut ensuite exiger une signature manuscrite.',
  },
  restrictions: {
    inkRequired: 'Ce canton exige des signatures manuscrites. Veuillez imprimer et signer.',
    deadlineNear:
      'Nous ne pouvons plus garantir une remise à temps à la Poste. Veuillez imprimer, signer et poster vous-même.',
    tooEarly: 'Nous pouvons la poster dès le {{firstDate}}.',
    tooManyPages:
      'Avec ses copies, elle compte trop de pages pour notre envoi. Retirez des photos ou imprimez-la.',
  },
  authority: {
    title: 'Votre autorité',
    chooseTitle: 'Quelle autorité\u00a0?',
    introduction: 'L’autorité du lieu de votre logement est compétente\u00a0: {{town}}.',
    suggested: 'Possibles pour votre adresse',
    others: 'Autres autorités',
    canton: 'Canton',
    notFound:
      'Nous n’avons trouvé aucune autorité pour cette adresse. Choisissez le canton, puis l’autorité.',
    unsure: 'Un doute\u00a0? Votre commune vous dira laquelle est compétente.',
    addressDate:
      'Selon la liste de l’Office fédéral du logement du {{date}}. Une autorité peut avoir déménagé depuis.',
    addressCorrected: 'Vous avez corrigé cette adresse.',
    flaggedTitle: 'Veuillez vérifier cette adresse',
    flaggedText:
      'Nos sources divergent. Comparez-la avec le site de l’autorité, puis confirmez-la ou corrigez-la.',
    confirm: 'L’adresse est correcte',
    chooseOther: 'Choisir une autre autorité',
    language: 'Langue de la requête',
    languageText: 'La procédure se déroule dans la langue de l’autorité\u00a0: {{language}}.',
    languageNames: { de: 'l’allemand', fr: 'le français', it: 'l’italien' },
    serves: 'Commune\u00a0: {{municipalities}}',
  },
  parties: {
    title: 'Qui est concerné\u00a0?',
    phoneNumber: 'Votre numéro de téléphone',
    phoneHint: 'Pour que l’autorité puisse vous joindre. Il figure sur chaque exemplaire.',
    phoneMissing: 'Indiquez votre numéro de téléphone.',
    phoneMalformed:
      'Indiquez le numéro complet, par exemple 079 123 45 67, ou avec + et l’indicatif du pays.',
    landlord: 'Bailleur',
    landlordHint: 'La partie adverse est le bailleur désigné dans le bail, et non la gérance.',
    useManagerAddress: 'Utiliser l’adresse de la gérance (c/o)',
    hasNonSigningTenant: 'Un colocataire ne signera pas',
    nonSigningHint:
      'Tous les locataires doivent être parties à la procédure. La requête désigne cette personne comme autre partie adverse.',
    nonSigningTenant: 'Personne qui ne signe pas',
    someoneElse: 'Une autre personne figurant au bail',
  },
  photos: {
    title: 'Vos documents en photo',
    introduction:
      'Posez chaque page à plat, bien éclairée. Nous joignons les lettres postées par Senkli.',
    groups: {
      lease: 'Bail',
      rentNotice: 'Dernier avis de modification du loyer',
      ownRequest: 'Votre demande de baisse',
      answer: 'Réponse du bailleur',
    },
    required: '1 à {{maxCount}}\u00a0pages',
    optional: 'S’il y a lieu. Jusqu’à {{maxCount}}\u00a0pages',
    count: '{{pageCount}} sur un maximum de {{maxCount}}\u00a0pages',
    camera: 'Caméra',
    library: 'Galerie',
    cameraDenied:
      'Senkli n’a pas accès à l’appareil photo. Choisissez des photos dans votre galerie ou autorisez l’accès dans les réglages.',
    openSettings: 'Ouvrir les réglages',
    progress: 'Préparation de la photo {{number}} sur {{total}}',
    pickerFailed: 'Impossible d’ouvrir l’appareil photo ou la galerie. Essayez l’autre source.',
    failed_one: '{{count}} photo n’a pas pu être ajoutée. Vérifiez l’espace libre ou reprenez-la.',
    failed_other:
      '{{count}} photos n’ont pas pu être ajoutées. Vérifiez l’espace libre ou reprenez-les.',
    page: '{{group}}, page {{number}}',
    unreadable: 'Cette photo est illisible. Retirez-la et reprenez-la.',
    rotate: 'Pivoter',
    moveEarlier: 'Avant',
    moveLater: 'Après',
    remove: 'Retirer',
    privacy: 'Les données de localisation sont retirées de chaque photo.',
  },
  signatures: {
    title: 'Signez à nouveau',
    introduction:
      'Il s’agit d’un nouveau courrier, adressé à une autorité\u00a0: chacun le signe à nouveau.',
  },
  print: {
    title: 'Imprimer et signer',
    printStep:
      'Imprimez les {{pageCount}}\u00a0pages. Elles forment {{setCount}} exemplaires identiques.',
    copiesStep: 'Joignez une copie à chaque exemplaire\u00a0: {{items}}.',
    signStep: 'Signez à la main la page 2 de chaque exemplaire\u00a0: {{names}}.',
    postStep: 'Postez tous les exemplaires dans une enveloppe, en recommandé. Gardez le récépissé.',
    print: 'Imprimer',
    share: 'Enregistrer ou partager le PDF',
    wordHint: 'Pour modifier le texte. Sans annexes ni copies',
    failed:
      'Le PDF n’a pas pu être créé. Vérifiez que chaque photo s’ouvre, ou téléchargez le fichier Word et joignez des copies.',
  },
  posted: {
    action: 'Je l’ai postée',
    title: 'Quand l’avez-vous postée\u00a0?',
    date: 'Date du dépôt',
    dateHint: 'Selon votre récépissé',
    late: 'C’est après la date sûre du {{lastDate}}. L’autorité décidera si le délai est respecté.',
    early:
      'Le délai de votre bailleur courait encore. S’il n’avait pas refusé, postez-la à nouveau dès le {{firstDate}}.',
    undo: 'Je ne l’ai pas postée',
  },
  progress: {
    title: 'Audience et résultat',
    introduction: 'C’est à l’autorité d’agir\u00a0: elle vous envoie une citation avec la date.',
    hearingDate: 'Date de l’audience',
    hearingHint: 'Nous vous le rappellerons.',
    removeHearing: 'Retirer la date',
    printAgain: 'Réimprimer la requête',
    adviceTitle: 'Bon à savoir',
    advice: {
      attend: 'Tous les signataires comparaissent en personne. C’est gratuit.',
      rent: 'Continuez à payer l’ancien loyer jusqu’à ce qu’un nouveau soit fixé.',
      notice: 'Un congé de représailles peut être contesté dans les 30\u00a0jours.',
    },
  },
  outcome: {
    row: 'Résultat',
    open: 'À saisir dès qu’il est connu',
    title: 'Quel est le résultat\u00a0?',
    kinds: {
      agreement: 'Un loyer plus bas',
      noAgreement: 'Aucun accord',
      withdrawn: 'J’ai retiré la requête',
    },
    date: 'Date du résultat',
    noAgreementText:
      'Vous pouvez saisir le tribunal, en général dans les 30\u00a0jours. Le document de l’autorité indique votre délai. Senkli ne le suit pas\u00a0: demandez vite conseil.',
    kindMissing: 'Choisissez le résultat.',
    dateOutOfRange: 'Choisissez une date entre votre demande et aujourd’hui.',
    remove: 'Retirer le résultat',
  },
};
