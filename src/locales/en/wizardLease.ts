export const wizardLease = {
  lease: {
    title: 'Your lease today',
    selfSentTitle: 'Your lease at the time',
    netRent: 'Net rent per month',
    netRentHint: 'Without utilities and parking',
    adjustmentDate: 'Last rent change, or start of lease',
    futureDateHint: 'This date is in the future. Enter the rent that applies from then.',
    baseRate: 'Reference rate on that notice or lease',
    followsDate: 'Filled in from your date',
    prefilledHint: 'From your date.',
    alternativesStart: 'Does it say',
    alternativesEnd: '?',
    useRate: 'Use {{rate}}',
    cantonalRateHint:
      'Before September 2008, leases name a cantonal mortgage rate. If yours lies between two steps, choose the lower one.',
    cpiMonth: 'Price index month',
    help: 'Where do I find this?',
    leaseType: 'Type of lease',
    indexedRateHint:
      'If your index increases name no reference rate, choose the one from your lease above.',
    termEnd: 'First possible termination date',
    termEndHint: 'The last day of the term. If it was renewed, the end of the current term.',
    noticeDate: 'Date printed on that notice or lease (optional)',
    noticeDateHint: 'It makes the suggested rate and month more exact.',
    removeNoticeDate: 'Remove this date',
    submit: 'Show my result',
    errors: {
      empty: 'Enter your net rent.',
      malformed: 'Enter the rent as one amount, such as 2150 or 2150.50.',
      negative: 'Enter the rent without a minus sign.',
      foreignCurrency: 'Enter the rent in Swiss francs.',
      ambiguousSeparator:
        'The point or comma could mark thousands or centimes. Enter the rent without it, such as 2150.',
      tooManyDecimals: 'The rent can have at most two decimals.',
      tooLong: 'This is too long for a rent. Enter only the amount.',
      rentTooLow: 'The net rent must be at least {{minRent}} a month.',
      rentTooHigh: 'The net rent can be at most {{maxRent}} a month.',
      dateMissing: 'Choose the date of the last rent change or the start of the lease.',
      dateTooEarly: 'The date cannot be before {{minDate}}. Check the year.',
      dateTooLate: 'The date cannot be after {{maxDate}}. Check the year.',
      noticeDateTooLate:
        'The date of the notice or lease cannot be in the future or after the rent took effect.',
      rateMissing: 'Choose the rate that your notice or lease names.',
      cpiMonthUnpublished:
        'The index for this month is not published yet. The newest is {{newestMonth}}.',
      termEndMissing: 'Choose the first possible termination date.',
    },
  },
  leaseTypes: {
    ordinary: {
      name: 'Ordinary, open-ended',
      description: 'Most leases, also in cooperatives or with a minimum rent.',
    },
    minimumTerm: {
      name: 'With a minimum term',
      description: 'It cannot be terminated before a set date, then it continues.',
    },
    indexed: {
      name: 'Indexed rent',
      description:
        'The rent follows the price index. This counts only with a term of at least {{yearCount}} years.',
    },
    stepped: {
      name: 'Stepped rent',
      description: 'The rent rises by agreed amounts, and the agreed term is still running.',
    },
    fixedTerm: {
      name: 'Ends on a fixed date',
      description: 'It ends without notice.',
    },
    subsidised: {
      name: 'Subsidised and rent-controlled',
      description: 'Built with public aid, and an authority controls the rent.',
    },
    luxury: {
      name: 'Luxury home',
      description: 'Luxurious, with six or more rooms besides the kitchen.',
    },
    holiday: {
      name: 'Holiday let',
      description: 'Rented for up to three months.',
    },
  },
  help: {
    introduction:
      'Take the last letter that changed your rent. If there was none, take your lease.',
    documents: {
      lease: 'Lease',
      notice: 'Increase notice',
    },
    example: 'Example',
    drawingLabel: 'Example: {{document}}. The numbers 1 to 5 mark the values explained below.',
    paper: {
      leaseTitle: 'Residential lease',
      noticeTitle: 'Notice of a rent change',
      start: 'Start of lease',
      effective: 'Valid from',
      netRent: 'Net rent',
      utilities: 'Utilities',
      total: 'Total',
      basis: 'Basis of the rent',
      reasons: 'Reasons',
      rate: 'Reference rate',
      cpi: 'Price index',
      date: 'Place and date',
    },
    legend: {
      netRent: {
        title: 'Net rent',
        text: 'The rent without utilities (Nettomietzins, loyer net, pigione netta). On a notice, take the new amount.',
      },
      startDate: {
        title: 'Last change or start',
        text: 'The day from which you have paid this rent. A reduction counts as a change too.',
      },
      rate: {
        title: 'Reference rate',
        text: 'Look for Referenzzinssatz, taux de référence or tasso di riferimento. The rate written there counts, even if the official one differed.',
      },
      cpi: {
        title: 'Price index month',
        text: 'Look for Landesindex, LIK or IPC. You need only the month, not the points.',
      },
      noticeDate: {
        title: 'Date of the document',
        text: 'Optional. It stands beside the signature or at the top.',
      },
    },
    missingTitle: 'No rate or index on it?',
    missingText:
      'Enter only the rent and the date. Senkli fills in the official values of that time.',
    done: 'Back to my entries',
  },
} as const;
