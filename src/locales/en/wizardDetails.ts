export const wizardDetails = {
  explain: {
    rate: {
      text: 'Each quarter point changes the rent by {{low}}\u00a0% below a rate of 5\u00a0%, by {{middle}}\u00a0% up to 6\u00a0%, and by {{high}}\u00a0% above. The steps add up. A reduction undoes that increase, so it is a little smaller.',
      baseRate: 'Your rent rests on',
      currentRate: 'Rate since {{date}}',
      steps_one: '{{count}} step',
      steps_other: '{{count}} steps',
      reduction: 'Reduction: {{sum}}\u00a0÷\u00a0{{total}}',
      source: 'Federal Office for Housing',
    },
    inflation: {
      text: 'Your landlord may pass on {{share}}\u00a0% of inflation since the rent was set. Falling prices add to your claim. Both values are exactly as the Federal Statistical Office published them ({{indexBaseMonth}}\u00a0=\u00a0100).',
      index: 'Index, {{month}}',
      change: 'Change in prices',
      share: '{{share}}\u00a0% of that',
      source: 'Federal Statistical Office',
    },
    costs: {
      commonRates: 'Common rates',
      text: 'Many authorities accept a flat rate for higher running costs, often {{defaultRate}}\u00a0% a year. No law sets it, and your letter allows it only subject to proof. Lucerne allows none for three years, then usually {{lucerneRate}}\u00a0%.',
      rate: 'Flat rate per year',
      saving: 'With this rate you save {{amount}} a month.',
      noSaving: 'With this rate nothing is left to claim.',
      zurichSource: 'Zurich courts on cost increases',
      lucerneSource: 'Practice in Lucerne',
      errors: {
        malformed: 'Enter a number from 0 to {{maxRate}}, such as 0.25.',
        tooManyDecimals: 'Use at most two decimals.',
        tooHigh: 'The flat rate can be at most {{maxRate}}\u00a0% a year.',
      },
    },
    net: {
      title: 'How it adds up',
      text: 'Inflation and costs are set against the lower rate. Percentages are shown rounded to 0.01, but Senkli calculates with the exact ones and rounds only the saving, to 5 centimes.',
      oldRent: 'Net rent today',
    },
    roundingNote: 'Percentages are shown rounded to 0.01.',
  },
  defences: {
    title: 'What your landlord can object',
    introduction:
      'Senkli cannot calculate these four. Each can reduce or remove your claim, but your landlord has to prove it.',
    reservation: {
      title: 'A reservation',
      text: 'Your lease or last notice held back an increase. It counts only if stated in francs or percent.',
    },
    improvements: {
      title: 'Value-adding work',
      text: 'Improvements since the rent was set, such as better windows. Plain upkeep does not count.',
    },
    yield: {
      title: 'Insufficient yield',
      text: 'Even your present rent earns no more than the permitted return.',
    },
    localRents: {
      title: 'Customary local rent',
      text: 'Comparable homes nearby cost as much as yours.',
    },
  },
  dates: {
    title: 'When the lower rent starts',
    text: 'It starts after the next termination date, never retroactively. Your letter has to arrive before the notice period begins. Your lease names the date and the period.',
    noticePeriod: 'Notice period',
    monthCount: '{{count}} months',
    terminationDates: 'Termination dates',
    anyMonthEnd: 'Any month-end',
    exceptDecember: 'Any month-end except December',
    monthEnds: 'End of {{months}}',
    certainMonths: 'Only certain months',
    months: 'The lease can end at the end of',
    monthsHint: 'A date such as “1\u00a0April” means the end of March.',
    effectiveDate: 'Lower rent from',
    receiptHint: 'For this date your letter has to arrive by {{date}}.',
    useEarliest: 'Use the next termination date',
    errors: {
      monthsMissing: 'Choose at least one month.',
      dateTooEarly: 'Your lease’s notice period and term allow no date before {{date}}.',
    },
  },
} as const;
