export const wizardParties = {
  parties: {
    title: 'Who writes to whom',
    tenants: 'Tenants',
    tenantsHint: 'Everyone named as a tenant in the lease. Each of them signs.',
    firstTenant: 'Your full name',
    otherTenant: 'Full name of tenant {{number}}',
    addTenant: 'Add a tenant',
    removeTenant: 'Remove tenant {{number}}',
    nameErrors: {
      missing: 'Enter the full name.',
      tooShort: 'A name needs at least {{minLength}} characters.',
      tooLong: 'A name can have at most {{maxLength}} characters.',
    },
    rentalAddress: 'Rented home',
    hasReturnAddress: 'I receive mail at another address',
    returnAddress: 'Return address',
    recipient: 'Who does your lease name?',
    recipientKinds: {
      landlord: 'A landlord',
      propertyManager: 'A property manager',
      both: 'Both',
    },
    landlord: 'Landlord',
    propertyManager: 'Property manager',
    receivesLetter: 'Receives your letter.',
    addressRejected:
      'Our postal partner could not use this address. Compare it with your lease and correct it.',
    namedOnly:
      'Is named in the letter. If your lease gives no address, choose only the property manager.',
    letterLanguage: 'Language of the letter',
    letterLanguageHint:
      'Preselected from your postcode. You can read a translation before sending.',
  },
  address: {
    name: 'Name or company',
    street: 'Street',
    houseNo: 'No.',
    postcode: 'Postcode',
    city: 'Town',
    careOf: 'c/o',
    poBox: 'PO box',
    addExtras: 'Add c/o or PO box',
    confirmTown: 'Postcode and town are correct as typed',
    errors: {
      nameMissing: 'Enter the name.',
      streetMissing: 'Enter the street.',
      postcodeMissing: 'Enter the postcode.',
      postcodeMalformed: 'A Swiss postcode has four digits, such as 8004.',
      liechtenstein:
        'This postcode is in Liechtenstein. Senkli works only for homes in Switzerland.',
      cityMissing: 'Enter the town.',
      unknownPostcode:
        'This postcode is not in the official directory, which is normal for PO boxes and large companies. Check it and confirm.',
      townMismatch: 'This town does not match the postcode. Correct one of them, or confirm both.',
      tooLong: 'Use at most {{maxLength}} characters.',
      exceedsWindow:
        'This address is too long for the envelope’s window. Shorten the name or leave out a line.',
    },
  },
  local: {
    datesTitle: 'When can your lease end?',
    customaryHint:
      'The dates in your lease come first. If it names none, local custom applies. Our list of it is unofficial.',
    noCustomHint:
      'We know of no customary dates here, so please look at your lease. If it names none and your town has none, it can end every three months from its start.',
    customary: 'Customary in {{town}}',
    leaseDates: 'Other dates or a longer notice period',
    costsTitle: 'Which flat costs should apply?',
    costsHint:
      'Lucerne’s conciliation authority allows no flat costs within three years of the last rent setting, and usually {{rate}}\u00a0% a year after that.',
    costChoices: {
      lucerne: 'Lucerne’s practice: {{rate}}\u00a0% a year',
      default: 'Keep {{rate}}\u00a0% a year',
    },
    saving: 'You save {{amount}} a month',
    errors: {
      datesAnswerMissing: 'Choose when your lease can end.',
      monthsMissing: 'Choose at least one termination month.',
      costsAnswerMissing: 'Choose which flat costs should apply.',
    },
    changed: {
      title: 'Your result has changed',
      text: 'Your answers change what the letter asks for. You sign it with these values.',
      previous: 'Before: {{value}}',
      sendBy: 'Send by',
      price: 'Price of the letter',
      submit: 'Continue to signing',
    },
  },
} as const;
