export const wizardDetails = {
  explain: {
    rate: {
      text: 'Chaque quart de point modifie le loyer de {{low}}\u00a0%. Pour un taux entre 5 et 6\u00a0%, c’est {{middle}}\u00a0%, et {{high}}\u00a0% au-delà. Les paliers s’additionnent. Une baisse annule cette hausse\u00a0: elle est donc un peu plus petite.',
      baseRate: 'Base de votre loyer',
      currentRate: 'Taux depuis le {{date}}',
      steps_one: '{{count}} palier',
      steps_other: '{{count}} paliers',
      reduction: 'Baisse\u00a0: {{sum}}\u00a0÷\u00a0{{total}}',
      source: 'Office fédéral du logement',
    },
    inflation: {
      text: 'Le bailleur peut répercuter {{share}}\u00a0% du renchérissement depuis la fixation du loyer. Une baisse des prix augmente votre droit. Les deux valeurs sont celles publiées par l’Office fédéral de la statistique ({{indexBaseMonth}}\u00a0=\u00a0100).',
      index: 'Indice, {{month}}',
      change: 'Variation des prix',
      share: 'Dont {{share}}\u00a0%',
      source: 'Office fédéral de la statistique',
    },
    costs: {
      commonRates: 'Taux courants',
      text: 'Beaucoup d’autorités admettent un forfait pour la hausse des frais d’entretien et d’exploitation, souvent {{defaultRate}}\u00a0% par an. Aucune loi ne le prévoit, et votre lettre ne l’admet que sur preuve. Lucerne n’en admet aucun pendant trois ans, puis en général {{lucerneRate}}\u00a0%.',
      rate: 'Forfait par an',
      saving: 'Avec ce taux, vous économisez {{amount}} par mois.',
      noSaving: 'Avec ce taux, il ne reste rien à demander.',
      zurichSource: 'Tribunaux zurichois sur les coûts',
      lucerneSource: 'Pratique lucernoise',
      errors: {
        malformed: 'Indiquez un nombre de 0 à {{maxRate}}, par exemple 0.25.',
        tooManyDecimals: 'Utilisez au plus deux décimales.',
        tooHigh: 'Le forfait est au plus de {{maxRate}}\u00a0% par an.',
      },
    },
    net: {
      title: 'Le calcul',
      text: 'Le renchérissement et les coûts sont déduits de la baisse du taux. Les pourcentages sont affichés arrondis à 0.01, mais Senkli calcule avec les valeurs exactes et n’arrondit que l’économie, à 5 centimes.',
      oldRent: 'Loyer net actuel',
    },
    roundingNote: 'Les pourcentages sont affichés arrondis à 0.01.',
  },
  defences: {
    title: 'Objections possibles',
    introduction:
      'Senkli ne peut pas calculer ces quatre objections. Chacune peut réduire ou supprimer votre droit, mais le bailleur doit la prouver.',
    reservation: {
      title: 'Une réserve',
      text: 'Le bail ou le dernier avis réserve une hausse. Elle ne compte que si elle est chiffrée en francs ou en pour cent.',
    },
    improvements: {
      title: 'Travaux à plus-value',
      text: 'Des améliorations depuis la fixation du loyer, comme de meilleures fenêtres. Le simple entretien ne compte pas.',
    },
    yield: {
      title: 'Rendement insuffisant',
      text: 'Même le loyer actuel ne dépasse pas le rendement admissible.',
    },
    localRents: {
      title: 'Loyers usuels du quartier',
      text: 'Des logements comparables du quartier coûtent autant que le vôtre.',
    },
  },
  dates: {
    title: 'Début de la baisse',
    text: 'Elle prend effet au prochain terme, jamais rétroactivement. Votre lettre doit arriver avant le début du délai de résiliation. Le terme et le délai figurent dans votre bail.',
    noticePeriod: 'Délai de résiliation',
    monthCount: '{{count}} mois',
    terminationDates: 'Termes de résiliation',
    anyMonthEnd: 'Chaque fin de mois',
    exceptDecember: 'Chaque fin de mois sauf décembre',
    monthEnds: 'Fin {{months}}',
    certainMonths: 'Certains mois seulement',
    months: 'Résiliable pour fin',
    monthsHint: 'Un terme comme «\u00a01er\u00a0avril\u00a0» correspond à fin mars.',
    effectiveDate: 'Loyer réduit dès le',
    receiptHint: 'Pour cette date, votre lettre doit arriver d’ici au {{date}}.',
    useEarliest: 'Utiliser le prochain terme',
    errors: {
      monthsMissing: 'Choisissez au moins un mois.',
      dateTooEarly:
        'Le délai et la durée de votre bail ne permettent aucune date avant le {{date}}.',
    },
  },
};
