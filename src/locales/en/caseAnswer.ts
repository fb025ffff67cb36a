export const caseAnswer = {
  header: 'Answer',
  title: 'What did your landlord say?',
  kinds: {
    accepted: { label: 'Accepted', description: 'The amount and date you asked for' },
    partial: {
      label: 'Partly accepted',
      description: 'A smaller reduction, a later start or a new reservation',
    },
    refused: { label: 'Refused', description: 'No reduction' },
    extension: { label: 'Asked for more time', description: 'No decision yet' },
  },
  receivedDate: 'When did it arrive?',
  receivedDateHint:
    'The first day you could have collected it. If you are unsure, use the date on the letter.',
  firstAnswerHint: 'If there were several answers, keep the date of the first refusal or offer.',
  filingDeadline: 'Your last day for conciliation is then {{date}}.',
  extensionNotice: 'This changes no deadline. Your last day for conciliation stays {{date}}.',
  reasonTitle: 'Which reason is given?',
  reasons: {
    costs: {
      label: 'Higher costs',
      explanation:
        'Higher running and maintenance costs can be offset. No statute sets a flat rate, so you can ask to see the actual figures.',
    },
    inflation: {
      label: 'Inflation',
      explanation:
        'Only 40\u00a0% of inflation since the last rent change can be offset, and Senkli’s calculation already deducts it. Ask which index values were used.',
    },
    reservation: {
      label: 'A rent reservation',
      explanation:
        'A reservation counts only if your lease or the last rent notice states it in francs or percent. Check both, and ask for a copy.',
    },
    improvements: {
      label: 'Renovation or improvements',
      explanation:
        'Only work that adds value counts, not ordinary upkeep. Ask what was done, when, and what it cost.',
    },
    yield: {
      label: 'Too low a return',
      explanation:
        'Your landlord says the home earns too little. That has to be shown with figures, so ask for the calculation.',
    },
    localRents: {
      label: 'Usual local rents',
      explanation:
        'Your landlord says similar homes nearby cost as much. That has to be shown with several truly comparable homes, so ask for them.',
    },
    none: {
      label: 'No reason',
      explanation:
        'Without a reason you cannot check the answer. Ask for the calculation behind it, or go straight to conciliation.',
    },
  },
  newRent: 'New net rent per month',
  newRentHint: 'Without utilities and parking',
  startDate: 'New rent starts on',
  save: 'Save answer',
  saveAndCheck: 'Save and check the offer',
  remove: 'Remove this answer',
  removeTitle: 'Remove this answer?',
  removeText: 'The case goes back to waiting for an answer, and its reminders start again.',
  removeConfirm: 'Remove',
  errors: {
    kindMissing: 'Choose what your landlord said.',
    receivedDateMissing: 'Choose the day on which the answer arrived.',
    receivedBeforeRequest: 'The answer cannot have arrived before you sent the request.',
    receivedInFuture: 'The day of arrival cannot be in the future.',
    startDateMissing: 'Choose the day on which the new rent starts.',
    startDateTooEarly: 'This start is more than a year before your request. Check the year.',
    rentMissing: 'Enter the new net rent.',
    rentMalformed: 'Enter the rent in francs, for example 2060.75.',
    rentAmbiguous: 'It is unclear whether that is francs or centimes. Write 2060 or 2060.75.',
    rentTooLow: 'That is too low for a rent. Enter the whole new rent, not the reduction.',
    rentTooHigh: 'Senkli handles net rents up to CHF 20’000 a month.',
    rentNotLower: 'That is not below your old rent. Leave out utilities, or record a refusal.',
    rentAboveRequest: 'That is more rent than you asked to pay. Choose “Partly accepted”.',
    startAfterRequest: 'That is later than you asked for. Choose “Partly accepted”.',
  },
  offer: {
    header: 'Offer',
    title: 'Check the offer',
    introduction: 'Enter the rent and the date from your landlord’s letter.',
    claimColumn: 'Your claim',
    offerColumn: 'The offer',
    saving: '{{amount}} less',
    monthlyGap: 'You give up per month',
    yearlyGap: 'You give up per year',
    delay_one: 'Lost in {{count}} month of delay',
    delay_other: 'Lost in {{count}} months of delay',
    impliedCostRate:
      'The offer works out as a cost increase of {{offerRate}} a year. Your claim allows {{claimRate}}.',
    claimMet: 'Amount and date meet your claim. Check only that the letter adds no reservation.',
    resetTitle: 'A small reduction can cost you the rest',
    resetText:
      'If you accept, your rent may count as adjusted to the current reference rate. The rest of your claim can then be lost for good.',
    nextStep: 'To keep your full claim, apply for conciliation by {{date}}. It is free.',
    detailsMissing: 'Add your lease and sign to see the offer beside your claim.',
    keepClaim: 'Keep my claim',
    saveOnly: 'Save without accepting',
    accept: 'Accept this offer',
    acceptTitle: 'Accept this offer?',
    acceptText:
      'Your rent becomes {{rent}} from {{date}}, and all reminders stop. Senkli sends nothing to your landlord. You can undo this.',
    acceptConfirm: 'Accept',
    undoAcceptance: 'Undo acceptance',
  },
} as const;
