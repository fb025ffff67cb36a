export const terms = {
  title: 'Terms',
  heading: 'Terms of use',
  sections: {
    service: {
      title: 'What Senkli does',
      text: 'Senkli calculates a possible rent reduction from your entries and official figures, writes the letters and, if you order it, has them printed and posted. You act in your own name. Senkli is independent of any authority and does not represent you.',
    },
    advice: {
      title: 'No legal advice',
      text: 'The result is a calculation, not a promise. Your landlord may raise objections that Senkli cannot know of. For advice on your case, ask the conciliation authority or a tenants’ association.',
    },
    prices: {
      title: 'Prices',
      text: 'The check and the rate alert are free. The request costs {{minPrice}} to {{maxPrice}} depending on your saving, and each further letter {{followUpPrice}}. Registered mail adds {{registeredPrice}}. You see the total before you pay. There is no subscription.',
    },
    refunds: {
      title: 'Cancellation and refunds',
      text: 'You can cancel a paid letter in its case as long as the printer can still stop it. We then refund the full price, as we do automatically if the letter cannot be sent. There is no refund once it has been posted, even if it comes back or your landlord refuses.',
    },
    responsibility: {
      title: 'Your part',
      text: 'Check your entries and the letter before you send it. Each tenant signs personally. Meeting deadlines remains your responsibility: reminders can fail to appear, and the post can be late.',
    },
    liability: {
      title: 'Liability and law',
      text: 'We are liable for intent and gross negligence. Any further liability is limited to the price that you paid, as far as the law allows. Swiss law applies.',
    },
  },
  operator: 'Provider',
} as const;
