export const notifications = {
  categories: {
    letters: 'Letters',
    deadlines: 'Deadlines',
    rateAlert: 'Rate alert',
  },
  hint: 'Allow notifications in the next step to hear when your letter is posted and before each deadline.',
  banner: {
    title: 'Notifications are off',
    text: 'Senkli cannot tell you about your letter or remind you of deadlines.',
  },
  enable: {
    allow: 'Allow notifications',
    openSettings: 'Open settings',
  },
  rateAlert: {
    title: 'Rate alert',
    off: 'Free. We notify you when the rate falls',
    active: 'On. We will tell you when the rate falls',
    blocked: 'Starts once you allow notifications',
    pending: 'Not active yet: no connection',
  },
  fileAgain: {
    title: 'You may file again',
    text: 'The reference rate has fallen to {{rate}}.',
    saving: '{{amount}} less a month',
    includesOpenRequest: 'including your open request',
    lease: 'Net rent {{amount}}',
    checkHint: 'The free check shows whether your lease qualifies.',
    dismiss: 'Hide this message',
  },
  calendar: {
    title: 'Add to calendar',
    subtitle: 'As a calendar file. If your calendar is not offered, e-mail it to yourself.',
    fileName: 'Senkli-deadlines',
    responseDeadline: {
      title: 'Landlord’s answer due',
      text: 'Your landlord’s last day to answer your rent reduction request.',
    },
    filingDeadline: {
      title: 'Last day for conciliation',
      text: 'Unless you have agreed, your conciliation request must reach Swiss Post by this day.',
    },
    hearing: {
      title: 'Conciliation hearing',
      text: 'You have to attend in person. The summons gives the time and place.',
    },
    earlierIfAnswered: 'The date can move earlier if your landlord answers.',
    provisional: 'This date is provisional. Senkli shows the current one.',
  },
  reminders: {
    sendBy: {
      title: 'Your request has not been sent',
      text: 'Send it by {{date}}, or your lower rent starts later.',
    },
    answerQuestion: {
      title: 'Has your landlord answered?',
      text: 'If so, record the answer in Senkli. A refusal shortens your time to act.',
    },
    noAnswer: {
      title: 'No answer after 30 days?',
      text: 'Your landlord has until {{date}}. You can send a follow-up now.',
    },
    filing: {
      title: 'Conciliation deadline: {{date}}',
      text: 'No agreement yet? Your conciliation request must reach the post by then, or this request lapses.',
    },
    lastFilingDay: {
      title: 'Last day for conciliation',
      text: 'No agreement yet? Print your conciliation request and take it to the post today.',
    },
    hearing: {
      title: 'Your hearing is tomorrow',
      text: 'Attend in person, and bring your lease and the letters.',
    },
  },
  provisionalReminders: {
    title: 'Check your rent reduction request',
    answerQuestion: 'If it was sent: has your landlord answered? Record the answer in Senkli.',
    noAnswer: 'If it was sent and you have no answer, you can send a follow-up now.',
    filing: 'If it was sent and you have no agreement, apply for conciliation by {{date}}.',
    lastFilingDay:
      'If it was sent and you have no agreement, post your conciliation request today.',
  },
} as const;
