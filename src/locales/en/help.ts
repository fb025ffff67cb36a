export const help = {
  title: 'Help',
  heading: 'What tenants ask',
  disclaimer: 'General information, not legal advice.',
  questions: {
    eviction: {
      question: 'Can I be evicted for this?',
      answer:
        'The law protects you against notice given because you ask in good faith for a lower rent. If you receive notice anyway, you must contest it at the conciliation authority within 30 days. Otherwise it stands.',
    },
    retroactive: {
      question: 'Is the reduction retroactive?',
      answer:
        'No. It starts after your next possible termination date, and your letter must arrive before the notice period begins. Nobody refunds the months before that, so it pays to ask early.',
    },
    keepPaying: {
      question: 'Do I keep paying the old rent?',
      answer:
        'Yes, in full, until the reduction is agreed or decided. If you cut the rent yourself, you risk losing your home for arrears. You can reclaim what you overpaid from the agreed date on.',
    },
    policyRate: {
      question: 'Reference rate or policy rate?',
      answer:
        'Only the reference rate counts for your rent. The Federal Office for Housing publishes it four times a year, based on the average of all mortgages. A cut in the National Bank’s policy rate gives you no claim by itself.',
    },
    coTenant: {
      question: 'What if my co-tenant has moved out?',
      answer:
        'Everyone named in the lease must sign, even after moving out. That ends only when the lease is changed with the landlord’s consent. If someone will not sign, get advice before you send. In conciliation you can name that person as a further opposing party.',
    },
    refusal: {
      question: 'What if my landlord refuses or says nothing?',
      answer:
        'Your landlord has 30 days to answer. After a refusal, a partial offer or silence, you have 30 days to apply for conciliation, which is free. Your case shows the last day.',
    },
    newPhone: {
      question: 'What happens when I change phones?',
      answer:
        'Your cases exist only on this phone and cannot be restored from a backup. Export your data in the settings to keep the letters. On the new phone you can enter a request that was already sent, to follow its deadlines.',
    },
  },
} as const;
