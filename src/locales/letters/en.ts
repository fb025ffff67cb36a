import type { CreateWording } from '../../utils/letters/LetterWording';

/** A translation to read. No letter is mailed in English. */
export const createEnglishWording: CreateWording = (claim, selectForm) => ({
  common: {
    dateLine: (city, date) => `${city}, ${date}`,
    registeredMail: 'Registered mail',
    priorityMail: 'Priority mail',
    property: (address) => `Rented property: ${address}`,
    landlord: (name) => `Landlord: ${name}`,
    salutation: 'Dear Sir or Madam,',
    closing: 'Yours faithfully,',
    rateChange: `${selectForm('My', 'Our')} rent was last set with effect from ${claim.lastAdjustmentDate} and is based on a reference rate of ${claim.baseRate}. Since ${claim.currentRateDate}, the reference rate has been ${claim.currentRate}.`,
    requestSent: (requestDate) =>
      `By letter of ${requestDate}, ${selectForm('I', 'we')} requested a rent reduction under Art.\u00a0270a of the Code of Obligations.`,
    requestDelivered: (deliveredDate) => `The letter was delivered on ${deliveredDate}.`,
    claimSummary: `By ${selectForm('my', 'our')} calculation, the monthly net rent falls from ${claim.oldRent} to ${claim.newRent} on ${claim.effectiveDate}.`,
  },
  calculation: {
    rate: 'Reference rate',
    rateDetail: `Fall from ${claim.baseRate} to ${claim.currentRate} (Art.\u00a013 of the lease ordinance)`,
    inflation: 'Inflation',
    inflationDetail: `${claim.inflationShare} of the change in the Swiss consumer price index from ${claim.cpiBase} (${claim.cpiBaseMonth}) to ${claim.cpiCurrent} (${claim.cpiCurrentMonth}), base ${claim.cpiIndexBaseMonth}\u00a0=\u00a0100 (Art.\u00a016 of the lease ordinance)`,
    costs: 'Flat cost allowance',
    costsDetail: `${claim.costRate} a year for ${claim.costMonthCount} ${claim.costMonthCount === 1 ? 'month' : 'months'}`,
    total: 'Total',
    totalDetail: 'Percentages are shown rounded',
    oldRent: 'Current monthly net rent',
    saving: 'Reduction',
    newRent: 'New monthly net rent',
    costReservation:
      'The flat cost allowance is made without acknowledging any obligation and subject to proof.',
    noCostAllowance: `${selectForm('I', 'We')} accept cost increases only on proof, so no flat allowance is included.`,
  },
  request: {
    subject: 'Request for a rent reduction',
    legalBasis:
      'Under Art.\u00a0270a of the Code of Obligations and Art.\u00a013 of the lease ordinance, this gives the following adjustment:',
    demand: `${selectForm('I', 'We')} ask you to reduce the monthly net rent from ${claim.oldRent} to ${claim.newRent} from ${claim.effectiveDate}, or else from the next possible termination date.`,
    answer:
      'Please answer in writing within 30 days of receipt (Art.\u00a0270a para.\u00a02 of the Code of Obligations). If you refuse all or part of this request, please give your reasons. Thank you.',
  },
  reminder: {
    subject: 'Reminder: request for a rent reduction',
    notYetAnswered: (responseDeadline) =>
      `${selectForm('I', 'We')} have not yet received your decision. By ${selectForm('my', 'our')} calculation, the 30 days to answer (Art.\u00a0270a para.\u00a02 of the Code of Obligations) run until ${responseDeadline}.`,
    overdue: `The 30 days to answer (Art.\u00a0270a para.\u00a02 of the Code of Obligations) have passed, and ${selectForm('I', 'we')} have not received your decision.`,
    finalDate: (finalDate) => `Please confirm the reduction in writing by ${finalDate}.`,
    conciliationNotice: `Otherwise ${selectForm('I', 'we')} will apply to the conciliation authority in order to meet the legal deadline. ${selectForm('I', 'We')} would prefer to agree. If your answer has crossed with this letter, please disregard it.`,
  },
  docRequest: {
    subject: 'Rent reduction: request for documents',
    answered: (receivedDate) =>
      `Thank you for your answer, received on ${receivedDate}, in which you refuse all or part of the request.`,
    unanswered: `If you intend to refuse all or part of the request, ${selectForm('I', 'we')} would like to understand your reasons. In that case, please send:`,
    reasons: {
      costs: {
        introduction: 'You refer to higher costs. Please send:',
        documents: [
          'a statement of the maintenance and operating costs for the years before and since the rent was last set',
          'the related property accounts or receipts',
          'the formula by which the costs are allocated to the rented property',
        ],
      },
      inflation: {
        introduction: 'You refer to inflation. Please send:',
        documents: [
          'the values of the Swiss consumer price index that you used, with their month and base',
          'the calculation of the share of inflation that you offset',
        ],
      },
      reservation: {
        introduction: 'You refer to a reserved rent increase. Please send:',
        documents: [
          'the contract or notice that states the reservation in francs or percent',
          'the reasons for the reservation and its calculation',
        ],
      },
      improvements: {
        introduction: 'You refer to value-adding work. Please send:',
        documents: [
          'the final account of the work, with its nature, completion date and any subsidies',
          'the split between added value and maintenance',
          'the calculation of the share that falls on the rented property',
        ],
      },
      yield: {
        introduction: 'You refer to an insufficient yield. Please send:',
        documents: [
          'the yield calculation, with investment costs, equity and borrowed capital',
          'the mortgage interest and the maintenance and operating costs of recent years',
          'the building’s rental income and the share of the rented property',
        ],
      },
      localRents: {
        introduction: 'You refer to the rents customary in the area. Please send:',
        documents: [
          'the comparable properties, with location, size, fittings, condition and construction period, or the official statistics that you used',
          'their net rents and the reference rate on which those are based',
        ],
      },
      none: {
        introduction: `So that ${selectForm('I', 'we')} can understand your decision, please send:`,
        documents: [
          'the reasons that, in your view, stand against the reduction',
          'your calculation, with reference rate, index values and cost level',
          'the evidence for the amounts that you offset',
        ],
      },
    },
    reservation: `Thank you for sending these soon. ${selectForm('I', 'We')} maintain the request and reserve the right to apply to the conciliation authority within the legal deadline.`,
  },
  conciliation: {
    subject: 'Application for conciliation concerning a rent reduction',
    reference: (setCount) =>
      `Art.\u00a0202 of the Civil Procedure Code and Art.\u00a0270a of the Code of Obligations; filed in ${setCount} copies`,
    claimant: 'Claimant (tenant)',
    respondent: 'Respondent (landlord)',
    furtherRespondent: 'Further respondent (co-tenant)',
    property: 'Rented property',
    telephone: (phoneNumber) => `Telephone: ${phoneNumber}`,
    representedBy: (propertyManager) => `represented by ${propertyManager}`,
    introduction: `${selectForm('I', 'We')} apply for conciliation proceedings and seek the following.`,
    reliefHeading: 'Relief sought',
    relief: [
      `That the monthly net rent be reduced by ${claim.monthlySaving}, from ${claim.oldRent} to ${claim.newRent}, from ${claim.effectiveDate}, or else from the next possible termination date.`,
      'That the landlord be ordered to repay the rent overpaid from that date.',
      'That the landlord be asked to produce the evidence for any objections.',
    ],
    matterHeading: 'Matter in dispute',
    silence: 'The landlord did not respond within the 30 days.',
    refusal: (receivedDate) =>
      `The landlord refused the request. The answer was received on ${receivedDate}.`,
    partialAnswer: (receivedDate) =>
      `The landlord granted the request only in part. The answer was received on ${receivedDate}.`,
    offer: (newRent, startDate) => `It offers a net rent of ${newRent} from ${startDate}.`,
    nonSigningTenant: (name) =>
      `${name} is also a party to the lease, does not sign this application and is therefore named as a respondent.`,
    conclusion: 'Please summon the parties to a conciliation hearing.',
    enclosuresHeading: 'Enclosures',
    photoTitles: {
      lease: 'Lease',
      rentNotice: 'Last rent notice',
      ownRequest: 'Request for a rent reduction',
      answer: 'Landlord’s answer',
    },
    letterTitle: {
      request: (letterDate) => `Request for a rent reduction of ${letterDate}`,
      reminder: (letterDate) => `Reminder of ${letterDate}`,
      docRequest: (letterDate) => `Request for documents of ${letterDate}`,
    },
    caption: (enclosureNumber, title) => `Enclosure ${enclosureNumber}: ${title}`,
    placeholders: {
      authority: '[Conciliation authority]',
      landlord: '[Landlord’s name]',
      street: '[Street]',
      postcode: '[Postcode]',
      city: '[Town]',
      phone: '[Telephone number]',
    },
  },
});
