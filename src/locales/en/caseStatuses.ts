/** `nextStep` says who acts next. */
export const caseStatuses = {
  draft: {
    badge: 'Not sent yet',
    nextStep: 'It is your turn. Finish the letter, and we print and post it.',
  },
  noClaim: {
    badge: 'No claim now',
    nextStep: 'Your lease stays saved. If a lower rate gives you a claim, you will see it here.',
  },
  paymentPending: {
    badge: 'Payment open',
    nextStep: 'It is your turn: finish the payment.',
  },
  failed: {
    badge: 'Could not be sent',
    nextStep: 'It is your turn: send it again.',
  },
  cancelled: {
    badge: 'Cancelled',
    nextStep: 'You can change it and send it again.',
  },
  returnedWrongAddress: {
    badge: 'Wrong address',
    nextStep: 'It is your turn: send a new request.',
  },
  queued: {
    badge: 'Queued for printing',
    nextStep: 'Our postal partner acts next.',
  },
  handedOver: {
    badge: 'With the post',
    nextStep: 'Swiss Post acts next. Your landlord’s 30 days start on delivery.',
  },
  awaitingResponse: {
    badge: 'Waiting for an answer',
    nextStep: 'Your landlord acts next. Record any answer at once: it can shorten your deadline.',
  },
  returnedNotCollected: {
    badge: 'Not collected',
    nextStep: 'Your landlord acts next.',
  },
  returnedUnknown: {
    badge: 'Returned',
    nextStep: 'It is your turn: check the address.',
  },
  noAnswer: {
    badge: 'No answer yet',
    nextStep:
      'It is your turn. Your landlord’s time is up. Apply for conciliation in time, or this request lapses.',
  },
  partial: {
    badge: 'Partly accepted',
    nextStep: 'It is your turn. Accept the offer, or apply for conciliation in time for the rest.',
  },
  refused: {
    badge: 'Refused',
    nextStep: 'It is your turn. Apply for conciliation in time, or this request lapses.',
  },
  filingLate: {
    badge: 'May still be in time',
    nextStep:
      'The safe date has passed, but the legal limit can lie a few days later. Print the conciliation request, sign it and post it today.',
  },
  filingMissed: {
    badge: 'Deadline passed',
    nextStep: 'Only this request has lapsed. You can send a new one for the next termination date.',
  },
  filingQueued: {
    badge: 'Filing queued',
    nextStep:
      'Our postal partner acts next. Your filing counts once Swiss Post has it, and we tell you when.',
  },
  filed: {
    badge: 'Conciliation filed',
    nextStep: 'The authority acts next. It invites you and your landlord to a hearing.',
  },
  hearingScheduled: {
    badge: 'Hearing set',
    nextStep: 'It is your turn. Attend in person, and bring your lease and all letters.',
  },
  awaitingOutcome: {
    badge: 'Hearing held',
    nextStep: 'Record the outcome. Read the authority’s letter too: it may set a short deadline.',
  },
  accepted: {
    badge: 'Accepted',
    nextStep: 'Keep your landlord’s letter with your lease. The next check starts from this rent.',
  },
  agreement: {
    badge: 'Agreed',
    nextStep: 'Keep the agreement with your lease. The next check starts from this rent.',
  },
  noAgreement: {
    badge: 'No agreement',
    nextStep:
      'It is your turn. The authority’s letter names your options and a short deadline. Get advice at once if you want to go on.',
  },
  withdrawn: {
    badge: 'Withdrawn',
    nextStep: 'This request has ended. Your rent stays as it is.',
  },
  replaced: {
    badge: 'Replaced',
    nextStep: 'You have started a new request. This case keeps the earlier letters.',
  },
  closed: {
    badge: 'Closed',
    nextStep: 'You get no reminders for this case. Its letters stay on this phone.',
  },
} as const;
