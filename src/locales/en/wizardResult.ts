export const wizardResult = {
  result: {
    title: 'You can ask for less',
    selfSentTitle: 'Your claim at the time',
    selfSentText:
      'Calculated for {{date}}, the day you sent your request. Follow-ups name this rent and date. If you asked for another date, change it below.',
    monthlySaving: 'Your saving per month',
    yearlySaving: 'Per year',
    newRent: 'New rent',
    effectiveDate: 'From',
    rate: 'Lower reference rate',
    inflation: 'Inflation',
    inflationDetail: '{{share}}\u00a0% of index {{cpiBase}}\u00a0→\u00a0{{cpiCurrent}}',
    costs: 'Landlord’s costs',
    costsDetail_one: '{{rate}}\u00a0% a year for {{count}} month',
    costsDetail_other: '{{rate}}\u00a0% a year for {{count}} months',
    net: 'Your rent changes by',
    balance: 'Balance',
    sendBy: 'Send by {{date}}',
    sendToday: 'Send today',
    lowerRentFrom: 'Lower rent from {{date}}',
    assumedDates: 'If your lease allows any month-end',
    chosenDate: 'For the date that you chose',
    termEnd: 'For the end of your lease’s term',
    noticeTerms: '{{count}} months’ notice · {{dates}}',
    withoutCosts: 'Without flat costs you would save {{amount}}.',
    defencesLink: 'What else can my landlord object?',
    price: 'Letter with A-Post: {{price}}',
    payback_one: 'Your first month’s saving repays it',
    payback_other: 'Your saving repays it in {{count}} months',
    defences: 'Not in this calculation',
    defencesSummary: 'Reservations, improvements, insufficient yield, local rents',
    officialData: 'Official figures',
    officialDataDetail: 'Rate as of {{date}}, index of {{month}}',
    distantDate:
      'There is no hurry. The rate and prices can still change, so you can also check again shortly before {{date}}.',
    submit: 'Write my letter · {{price}}',
    footnote: 'Rate as of {{date}}. Not legal advice.',
    confirmRate: {
      title: 'Which rate does your lease name?',
      text: 'From your date we assumed {{rate}}, which gives no claim. But rents are often set months ahead, at an earlier rate. Look at your last notice or your lease.',
      prefilled: 'In force on your date',
      alternative: 'In force in the months before',
      submit: 'Confirm {{rate}}',
    },
    missingCpi: {
      title: 'This index is not published yet',
      text: 'There is no official price index for {{month}}, and Senkli never estimates. The newest is {{newestMonth}}.',
    },
    changeEntries: 'Change my entries',
  },
  noClaim: {
    rateUnchanged: {
      title: 'No claim right now',
      text: 'Your rent already rests on today’s reference rate of {{currentRate}}. You can ask for less once the rate falls.',
    },
    rateHigher: {
      title: 'No claim right now',
      text: 'Your rent rests on {{baseRate}}, and today’s reference rate is higher: {{currentRate}}. A request could prompt an increase.',
    },
    offsetsExceedReduction: {
      title: 'Inflation outweighs the lower rate',
      text: 'The rate has fallen, but your landlord may offset inflation. Nothing is left to claim, even without flat costs.',
    },
    costsExceedReduction: {
      title: 'Only flat costs remove your claim',
      text: 'Without them you would save {{amount}} a month. No law sets the flat rate, and you may ask for proof. If your landlord proves higher costs, you may get nothing.',
    },
    claimWithoutCosts: 'Claim without them',
    adviceTitle: 'What you can do',
    stepped: {
      title: 'No claim during a stepped rent',
      text: 'While the agreed steps run, the reference rate does not affect your rent.',
      advice:
        'Ask a tenants’ association a few months before the term ends. Once it has ended, check again as an ordinary lease.',
    },
    fixedTerm: {
      title: 'No claim on a fixed-term lease',
      text: 'A lower rent starts after the next termination date. Your lease has none before it ends.',
      advice:
        'Raise the lower rate when you negotiate a renewal. If your lease renews by itself, choose the type with a minimum term.',
    },
    subsidised: {
      title: 'An authority sets your rent',
      text: 'The right to a reduction does not apply to homes that are both subsidised and rent-controlled.',
      advice:
        'Ask the housing office that controls your rent to review it. Your lease or your municipality names that office.',
    },
    luxury: {
      title: 'No claim for a luxury home',
      text: 'The protection against unfair rents does not cover luxury homes of six or more rooms.',
      advice:
        'Size alone is not luxury. If your home is only large, check it as an ordinary lease. Otherwise you can negotiate with your landlord.',
    },
    holiday: {
      title: 'No claim for a holiday let',
      text: 'The rules for homes do not cover holiday lets of up to three months.',
      advice:
        'If you rent it for longer, check it as an ordinary lease. Otherwise only your landlord can agree to a lower price.',
    },
  },
} as const;
