export const wizardResult = {
  result: {
    title: 'Votre loyer peut baisser',
    selfSentTitle: 'Votre droit lors de l’envoi',
    selfSentText:
      'Calculé au {{date}}, jour de votre demande. Les courriers suivants citent ce loyer et cette date. Vous pouvez changer la date ci-dessous.',
    monthlySaving: 'Votre économie par mois',
    yearlySaving: 'Par an',
    newRent: 'Nouveau loyer',
    effectiveDate: 'Dès le',
    rate: 'Baisse du taux',
    inflation: 'Renchérissement',
    inflationDetail: '{{share}}\u00a0% de l’indice {{cpiBase}}\u00a0→\u00a0{{cpiCurrent}}',
    costs: 'Hausse des coûts',
    costsDetail_one: '{{rate}}\u00a0% par an sur {{count}} mois',
    costsDetail_other: '{{rate}}\u00a0% par an sur {{count}} mois',
    net: 'Effet sur le loyer',
    balance: 'Solde',
    sendBy: 'À envoyer d’ici au {{date}}',
    sendToday: 'À envoyer aujourd’hui',
    lowerRentFrom: 'Loyer réduit dès le {{date}}',
    assumedDates: 'Si résiliable pour toute fin de mois',
    chosenDate: 'Pour la date que vous avez choisie',
    termEnd: 'Pour la fin de la durée convenue',
    noticeTerms: 'Délai de {{count}} mois · {{dates}}',
    withoutCosts: 'Économie sans forfait de coûts\u00a0: {{amount}}.',
    defencesLink: 'Que peut objecter le bailleur\u00a0?',
    price: 'Lettre en courrier A\u00a0: {{price}}',
    payback_one: 'Amortie dès le premier mois',
    payback_other: 'Amortie en {{count}} mois',
    defences: 'Non pris en compte',
    defencesSummary: 'Réserves, plus-values, rendement insuffisant, loyers usuels',
    officialData: 'Chiffres officiels',
    officialDataDetail: 'Taux au {{date}}, indice\u00a0: {{month}}',
    distantDate:
      'Rien ne presse. Le taux et les prix peuvent encore changer\u00a0: vous pouvez aussi refaire le calcul peu avant le {{date}}.',
    submit: 'Rédiger ma lettre · {{price}}',
    footnote: 'Taux au {{date}}. Pas\u00a0un\u00a0conseil\u00a0juridique.',
    confirmRate: {
      title: 'Quel taux figure sur votre bail\u00a0?',
      text: 'D’après votre date, nous avons retenu {{rate}}, ce qui ne donne droit à rien. Mais un loyer est souvent fixé des mois à l’avance, à un taux antérieur. Consultez votre dernier avis ou votre bail.',
      prefilled: 'En vigueur à votre date',
      alternative: 'En vigueur les mois précédents',
      submit: 'Confirmer {{rate}}',
    },
    missingCpi: {
      title: 'Cet indice n’est pas encore publié',
      text: 'Il n’existe pas d’indice officiel pour {{month}}, et Senkli ne fait pas d’estimation. Dernier mois disponible\u00a0: {{newestMonth}}.',
    },
    changeEntries: 'Modifier mes données',
  },
  noClaim: {
    rateUnchanged: {
      title: 'Pas de baisse pour l’instant',
      text: 'Votre loyer repose déjà sur le taux de référence actuel de {{currentRate}}. Vous pourrez demander une baisse dès qu’il diminuera.',
    },
    rateHigher: {
      title: 'Pas de baisse pour l’instant',
      text: 'Votre loyer repose sur {{baseRate}}, et le taux de référence actuel est plus élevé\u00a0: {{currentRate}}. Une demande pourrait entraîner une hausse.',
    },
    offsetsExceedReduction: {
      title: 'Le renchérissement l’emporte',
      text: 'Le taux a baissé, mais le bailleur peut compenser le renchérissement. Il ne reste rien à demander, même sans forfait de coûts.',
    },
    costsExceedReduction: {
      title: 'Seul le forfait fait obstacle',
      text: 'Sans forfait de coûts, vous économiseriez {{amount}} par mois. Aucune loi ne le prévoit et vous pouvez exiger des preuves. Si le bailleur prouve une hausse des coûts, vous pourriez ne rien obtenir.',
    },
    claimWithoutCosts: 'Demander sans forfait',
    adviceTitle: 'Ce que vous pouvez faire',
    stepped: {
      title: 'Pas de baisse pendant l’échelonnement',
      text: 'Tant que l’échelonnement convenu court, le taux de référence n’a pas d’effet sur votre loyer.',
      advice:
        'Consultez une association de locataires quelques mois avant l’échéance. Ensuite, refaites le calcul comme bail ordinaire.',
    },
    fixedTerm: {
      title: 'Pas de baisse pour un bail de durée déterminée',
      text: 'Une baisse prend effet au prochain terme de résiliation. Votre bail n’en a aucun avant sa fin.',
      advice:
        'Invoquez la baisse du taux lors du renouvellement. Si votre bail se reconduit tacitement, choisissez «\u00a0Avec durée minimale\u00a0».',
    },
    subsidised: {
      title: 'Une autorité fixe votre loyer',
      text: 'Le droit à la baisse ne s’applique pas aux logements à la fois subventionnés et à loyer contrôlé.',
      advice:
        'Demandez un réexamen à l’office qui contrôle votre loyer. Votre bail ou votre commune vous l’indique.',
    },
    luxury: {
      title: 'Pas de baisse pour un logement de luxe',
      text: 'La protection contre les loyers abusifs ne couvre pas les logements de luxe de six pièces ou plus.',
      advice:
        'La taille seule ne fait pas le luxe. Si votre logement est simplement grand, choisissez le bail ordinaire. Sinon, vous pouvez négocier avec le bailleur.',
    },
    holiday: {
      title: 'Pas de baisse pour un logement de vacances',
      text: 'Les règles sur les habitations ne couvrent pas les logements de vacances loués pour trois mois au plus.',
      advice:
        'Si vous louez plus longtemps, choisissez le bail ordinaire. Sinon, seul le bailleur peut consentir un prix plus bas.',
    },
  },
};
