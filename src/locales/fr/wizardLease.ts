export const wizardLease = {
  lease: {
    title: 'Votre bail actuel',
    selfSentTitle: 'Votre bail lors de l’envoi',
    netRent: 'Loyer net par mois',
    netRentHint: 'Sans les charges ni la place de parc',
    adjustmentDate: 'Dernière adaptation ou début du bail',
    futureDateHint: 'Cette date est dans le futur. Indiquez le loyer valable dès ce jour.',
    baseRate: 'Taux de référence selon l’avis ou le bail',
    followsDate: 'Déduit de votre date',
    prefilledHint: 'D’après votre date.',
    alternativesStart: 'Est-ce plutôt',
    alternativesEnd: '\u00a0?',
    useRate: 'Utiliser {{rate}}',
    cantonalRateHint:
      'Avant septembre 2008, les baux citent un taux hypothécaire cantonal. Si le vôtre se situe entre deux paliers, choisissez le plus bas.',
    cpiMonth: 'Mois de l’indice des prix',
    help: 'Où trouver ces données\u00a0?',
    leaseType: 'Type de bail',
    indexedRateHint:
      'Si vos avis d’indexation n’indiquent aucun taux de référence, choisissez plus haut celui du bail.',
    termEnd: 'Premier terme de résiliation',
    termEndHint:
      'Le dernier jour de la durée convenue. Si elle a été reconduite, la fin de la période en cours.',
    noticeDate: 'Date de l’avis ou du bail (facultatif)',
    noticeDateHint: 'Elle rend le taux et le mois proposés plus précis.',
    removeNoticeDate: 'Retirer cette date',
    submit: 'Voir mon résultat',
    errors: {
      empty: 'Indiquez votre loyer net.',
      malformed: 'Indiquez le loyer en un seul montant, par exemple 2150 ou 2150.50.',
      negative: 'Indiquez le loyer sans signe moins.',
      foreignCurrency: 'Indiquez le loyer en francs suisses.',
      ambiguousSeparator:
        'Le point ou la virgule peut séparer les milliers ou les centimes. Indiquez le loyer sans ce signe, par exemple 2150.',
      tooManyDecimals: 'Le loyer a au plus deux décimales.',
      tooLong: 'C’est trop long pour un loyer. Indiquez seulement le montant.',
      rentTooLow: 'Le loyer net doit être d’au moins {{minRent}} par mois.',
      rentTooHigh: 'Le loyer net ne peut pas dépasser {{maxRent}} par mois.',
      dateMissing: 'Choisissez la date de la dernière adaptation du loyer ou du début du bail.',
      dateTooEarly: 'La date ne peut pas précéder le {{minDate}}. Vérifiez l’année.',
      dateTooLate: 'La date ne peut pas dépasser le {{maxDate}}. Vérifiez l’année.',
      noticeDateTooLate:
        'La date de l’avis ou du bail ne peut être ni future ni postérieure à l’entrée en vigueur du loyer.',
      rateMissing: 'Choisissez le taux indiqué sur votre avis ou votre bail.',
      cpiMonthUnpublished:
        'L’indice de ce mois n’est pas encore publié. Dernier mois disponible\u00a0: {{newestMonth}}.',
      termEndMissing: 'Choisissez le premier terme de résiliation.',
    },
  },
  leaseTypes: {
    ordinary: {
      name: 'Bail ordinaire',
      description:
        'De durée indéterminée. La plupart des baux, aussi en coopérative ou avec un loyer minimum.',
    },
    minimumTerm: {
      name: 'Avec durée minimale',
      description: 'Résiliable seulement dès une date donnée, puis reconduit.',
    },
    indexed: {
      name: 'Loyer indexé',
      description:
        'Le loyer suit l’indice des prix. Valable seulement pour une durée d’au moins {{yearCount}}\u00a0ans.',
    },
    stepped: {
      name: 'Loyer échelonné',
      description: 'Le loyer augmente de montants convenus, et la durée convenue court encore.',
    },
    fixedTerm: {
      name: 'De durée déterminée',
      description: 'Il prend fin sans résiliation.',
    },
    subsidised: {
      name: 'Subventionné et contrôlé',
      description: 'Soutenu par les pouvoirs publics, avec un loyer contrôlé par une autorité.',
    },
    luxury: {
      name: 'Logement de luxe',
      description: 'Luxueux et de six pièces ou plus, sans la cuisine.',
    },
    holiday: {
      name: 'Logement de vacances',
      description: 'Loué pour trois mois au plus.',
    },
  },
  help: {
    introduction:
      'Prenez le dernier courrier qui a modifié votre loyer. S’il n’y en a pas eu, prenez votre bail.',
    documents: {
      lease: 'Bail à loyer',
      notice: 'Avis de hausse',
    },
    example: 'Exemple',
    drawingLabel:
      'Exemple\u00a0: {{document}}. Les numéros 1 à 5 désignent les données expliquées ci-dessous.',
    paper: {
      leaseTitle: 'Bail à loyer d’habitation',
      noticeTitle: 'Avis de majoration de loyer',
      start: 'Début du bail',
      effective: 'Valable dès le',
      netRent: 'Loyer net',
      utilities: 'Charges',
      total: 'Total',
      basis: 'Bases du loyer',
      reasons: 'Motifs',
      rate: 'Taux de réf.',
      cpi: 'Indice des prix',
      date: 'Lieu et date',
    },
    legend: {
      netRent: {
        title: 'Loyer net',
        text: 'Le loyer sans les charges ni la place de parc. Sur un avis, prenez le nouveau montant.',
      },
      startDate: {
        title: 'Dernière adaptation ou début',
        text: 'Le jour depuis lequel vous payez ce loyer. Une baisse compte aussi comme adaptation.',
      },
      rate: {
        title: 'Taux de référence',
        text: 'Parfois «\u00a0taux hypothécaire\u00a0». Le taux écrit fait foi, même si le taux officiel était différent.',
      },
      cpi: {
        title: 'Mois de l’indice des prix',
        text: 'Souvent «\u00a0IPC\u00a0» ou «\u00a0ISPC\u00a0». Seul le mois est nécessaire, pas les points.',
      },
      noticeDate: {
        title: 'Date du document',
        text: 'Facultative. Elle figure près de la signature ou en haut.',
      },
    },
    missingTitle: 'Ni taux ni indice\u00a0?',
    missingText:
      'Indiquez seulement le loyer et la date. Senkli complète avec les valeurs officielles de l’époque.',
    done: 'Revenir à ma saisie',
  },
};
