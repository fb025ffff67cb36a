export const send = {
  signatures: {
    title: 'Sign with your finger',
    introduction_one: 'Sign as you would on paper.',
    introduction_other: 'Everyone named in the lease signs. Pass the phone along.',
    position: '{{number}} of {{total}}',
    canvasLabel: 'Signature area for {{name}}',
    canvasHint: 'Double-tap and hold, then draw your signature.',
    signAboveLine: 'Sign above the line',
    clear: 'Clear',
    accept: 'Accept',
    signed: 'Signed',
    signAgain: 'Sign again',
    missing: '{{name}} still needs to sign and tap Accept.',
    problems: {
      empty: 'Draw your signature first.',
      tooSmall: 'That is too small for a signature. Please write your name.',
      tooLong: 'That drawing is too long. Clear it and sign again.',
    },
    terms: 'You are asking for a net rent of {{rent}} from {{date}}.',
    legalNote:
      'The courts have not decided whether a printed finger signature counts as written form; the risk is small once your landlord answers, and you can also print the purchased letter and sign it in ink.',
  },
  changed: {
    title: 'The figures have changed',
    text: 'Please check them and sign the new letter.',
    parties: 'The details in the letter have changed. Please sign again.',
    rate: 'Reference rate',
    cpi: 'Price index',
    saving: 'Saving per month',
    effectiveDate: 'Lower rent from',
    price: 'Price of the letter',
    beforeAndNow: 'before {{previous}}, now {{current}}',
  },
  preview: {
    title: 'Ready to send',
    recipient: 'To',
    signers: 'Signed by',
    rentFrom: '{{rent}} from {{date}}',
    registered: 'Registered mail',
    registeredBenefit: '+\u00a0{{amount}} · Tracking and proof of delivery',
    alwaysRegistered: 'Always, as proof of the day of posting',
    letterPrice: 'Letter, printing and A-Post',
    total: 'Total',
    pay: 'Pay & Send · {{amount}}',
    footnote: 'TWINT or card. Refunded if we cannot post it.',
    paymentStarted: 'You have already started a payment for this letter. You never pay twice.',
    notes: {
      request: 'Keep paying the old rent until the new one is agreed.',
      reminder: 'This letter does not extend your time to apply for conciliation.',
      docRequest: 'This letter does not extend your time to apply for conciliation.',
      conciliation: 'The authority may ask you for a signature in ink.',
    },
    terms: 'By paying you accept the terms',
  },
  preparing: {
    title: 'Checking your letter',
    text: 'The postal partner checks the address and the layout before you pay. Then the payment page opens.',
  },
  payment: {
    title: 'Payment',
    open: 'Open payment page · {{amount}}',
    continue: 'Continue to payment',
    openFailed: 'The payment page could not be opened. Please try again.',
    waiting: {
      title: 'Waiting for your payment',
      text: 'Finish on the payment page. Already paid? It shows here in a moment, and your letter goes out even if you close Senkli.',
    },
    declined: {
      title: 'Your payment was declined',
      text: 'Open the payment page again and try another card or TWINT.',
    },
    unreachable: {
      title: 'We cannot check your payment right now',
      text: 'If you have paid, your letter goes out anyway, and you never pay twice. We keep checking.',
    },
  },
  facts: {
    payment: 'Payment',
    letter: 'Letter',
    unpaid: { payment: 'Nothing charged', letter: 'Not sent' },
    unconfirmed: { payment: 'Not confirmed yet', letter: 'Goes out once paid' },
  },
  problems: {
    offline: {
      title: 'You are offline',
      text: 'Connect to the internet and try again. Your letter is saved.',
    },
    unreachable: {
      title: 'Senkli is not responding',
      text: 'Our server is slow or cannot be reached. Your letter is saved. Please try again in a few minutes.',
    },
    rateStale: {
      title: 'The reference rate may have changed',
      text: 'A new rate was due and we have not received it yet. So that your letter has the right figures, please try again later. Your letter is saved.',
    },
    dailyLimit: {
      title: 'Too many attempts today',
      text: 'This phone has reached the daily limit. Your letter is saved. Please try again tomorrow.',
    },
    tooLarge: {
      title: 'The letter is too large to post',
      text: 'It has too many pages or is larger than 8 MB. Remove some photos, or print and post it yourself.',
    },
    addressRejected: {
      title: 'The address was not accepted',
      text: 'The postal partner cannot deliver to the recipient’s address. Please check the street, postcode and town.',
    },
    documentRejected: {
      title: 'The letter was not accepted',
      text: 'The postal partner could not process it. Try again. If it happens again, write to us: the address is in Settings.',
    },
    expired: {
      title: 'The payment page has expired',
      text: 'Your letter is saved. You can start the payment again.',
    },
    deviceFailure: {
      title: 'The letter could not be prepared',
      text: 'Your phone could not create or save the PDF. Free up some space and try again.',
    },
  },
  unavailable: {
    title: 'We cannot post this letter now',
    text: 'Something has changed, or your deadline is too close. Your case shows what you can still do.',
  },
  backToLetter: 'Back to the letter',
  backToCase: 'Back to the case',
  correctAddress: 'Correct the address',
  recipientIntroduction: 'Your next letters go to this address. Your deadlines stay as they are.',
  editPhotos: 'Edit the photos',
  chooseNextStep: 'Choose the next step',
  reference: 'Reference {{reference}}',
  states: {
    unconfirmed: {
      title: 'Payment not confirmed',
      text: 'If you have paid, the letter goes out anyway. Otherwise it waits for your payment.',
    },
    queued: {
      title: 'Queued with the postal partner',
      text: 'We expect it to be printed and handed to the post on {{date}}. You need to do nothing.',
    },
    cancelling: {
      title: 'Cancellation requested',
      text: 'We are asking the postal partner to stop the letter. If printing has started, it still goes out. Otherwise you get your money back.',
    },
    cancelled: {
      title: 'You cancelled this letter',
      text: 'It was not sent. You can send it again.',
    },
    failed: {
      title: 'The letter could not be sent',
      text: 'The postal partner could not print it, so it did not go out. Send it again, or print and post it yourself.',
    },
    timedOut: {
      title: 'The letter was not sent in time',
      text: 'It was still not posted after two working days, so we stopped it. Send it again, or print and post it yourself.',
    },
    notCollected: {
      title: 'The letter was not collected',
      text: 'It went out and came back. An uncollected registered letter can still count as received, so your deadlines stand.',
    },
    wrongAddress: {
      title: 'The letter came back: wrong address',
      text: 'Your landlord did not receive it. Send a new request to the right address. New dates will apply.',
    },
    returnedUnknown: {
      title: 'The letter came back',
      text: 'The post gave no reason. Check the address and send a new request if it was wrong. To be safe, keep to the deadline shown here.',
    },
    returnedFollowUp: {
      title: 'The letter came back',
      text: 'It went out but could not be delivered. Your deadlines stay as they are.',
    },
    returnedFiling: {
      title: 'Your request came back',
      text: 'The authority did not receive it. Check its address, then print, sign and post the request today.',
    },
  },
  money: {
    unconfirmed: '{{amount}} not confirmed yet. You never pay twice.',
    paid: '{{amount}} paid',
    notRefundable: '{{amount}} paid. A posted letter is not refunded.',
    refundPending: 'Your refund of {{amount}} is on its way',
    refunded: '{{amount}} refunded. It can take a few days to show.',
    refundFailed:
      'Your refund of {{amount}} did not go through. Please write to us with the reference: the address is in Settings.',
  },
  cancel: {
    action: 'Cancel letter',
    title: 'Cancel this letter?',
    text: 'This works until printing starts. The letter is then not sent, and you get {{amount}} back.',
    confirm: 'Cancel and refund',
    keep: 'Keep sending',
    tooLate: 'Printing has started, so the letter can no longer be cancelled.',
    failed: 'We could not confirm the cancellation. Check your connection and try again.',
  },
  delete: {
    title: 'Delete this case?',
    text: 'Its letters, photos and reminders are removed from this phone. This cannot be undone.',
    queuedLetter:
      'Your paid letter will still go out, and we could no longer remind you of its deadlines. You can cancel it first.',
    openPayment:
      'A payment is still open. If you have paid, the letter will still go out. You can cancel it first.',
    refundContinues: 'Your refund continues after deleting.',
    confirm: 'Delete case',
    confirmAnyway: 'Delete anyway',
    keep: 'Keep case',
  },
  pdf: {
    read: 'Read letter',
    retryPreview: 'No preview. Try again',
    loading: 'Loading the letter',
    version: 'Version of the letter',
    original: 'Original',
    translation: 'Translation ({{language}})',
    translationNote: 'This translation is only for you. The original is the letter that is posted.',
    failedTitle: 'The PDF cannot be opened',
    missingText:
      'The file is missing or damaged on this phone. This does not affect the posted letter or your deadlines.',
    share: 'Share PDF',
    print: 'Print',
    shareOrPrint: 'Share or print',
    fileNames: {
      request: 'Reduction-request',
      reminder: 'Reminder-letter',
      docRequest: 'Document-request',
      conciliation: 'Conciliation-request',
    },
  },
} as const;
