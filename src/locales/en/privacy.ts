export const privacy = {
  title: 'Privacy',
  heading: 'Your cases stay on this phone',
  introduction:
    'They are stored encrypted. There is no account, no advertising and no tracking. Only the following leaves your phone.',
  labels: { data: 'What', recipient: 'Who gets it', retention: 'How long' },
  transfers: {
    connection: {
      title: 'When the app is online',
      data: 'Your IP address and a random app identifier, for example to fetch the official figures.',
      recipient: 'Our server, run by Google Cloud in Zurich.',
      retention: 'The IP address stays in the server logs for 30 days.',
    },
    letter: {
      title: 'When you send a letter',
      data: 'The PDF, with names, addresses, rent, signatures and enclosed photos, and the addresses for the envelope. They are sent just before you pay.',
      recipient:
        'Pingen, the Swiss service that prints the letter and hands it to the post. The PDF passes through our server and is not stored there.',
      retention:
        'Pingen keeps the PDF for up to 12 months and the addresses for up to 18. We have an unpaid letter deleted there. Our server keeps the addresses only for registered mail, until the letter is released for printing or deleted.',
    },
    order: {
      title: 'To track your order',
      data: 'Type of letter, price, language, status, dates and tracking number, under a coded form of the app identifier. Your monthly saving sets the price and is not stored.',
      recipient: 'Our server.',
      retention:
        '{{paidOrder}} days after the order is finished, or {{unpaidOrder}} days if it was not paid. The order number alone stays for {{liveOrderReference}} days.',
    },
    payment: {
      title: 'When you pay',
      data: 'The e-mail address and the card or TWINT details that you enter on the payment page, the amount and the order number.',
      recipient:
        'Stripe, the payment service, which also processes data abroad, including in the USA. We see the payment and your e-mail address there, never the full card number.',
      retention:
        'Accounting records must be kept for ten years. Stripe’s own privacy policy applies to what it keeps.',
    },
    push: {
      title: 'With the rate alert or letter updates',
      data: 'Your phone’s push address, your language and whether the rate alert is on. The messages contain no name or address. Deadline reminders are created on your phone.',
      recipient: 'Our server, and Apple or Google, who deliver the messages, also via the USA.',
      retention:
        'With the rate alert, until you turn it off or the push address expires. Without it, up to {{installationWithoutAlert}} days after the last update. “Delete all data” removes it.',
    },
  },
  rights: {
    title: 'Your rights',
    text: 'You can export or delete the data on this phone in the settings. For anything else, ask us for access, correction or deletion, and quote the reference of your order. You can also turn to the Federal Data Protection and Information Commissioner.',
  },
  operator: 'Responsible for your data',
} as const;
