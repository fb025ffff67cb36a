import type { PushTexts } from './PushTexts';

export const en: PushTexts = {
  letterNames: {
    request: 'Your rent reduction request',
    reminder: 'Your reminder',
    docRequest: 'Your document request',
    conciliation: 'Your conciliation request',
  },
  handedOver: (letter) => ({
    title: 'Your letter is on its way',
    body: `${letter} was handed to the post as priority mail.`,
  }),
  handedOverRegistered: (letter) => ({
    title: 'Your letter is on its way',
    body: `${letter} was handed to the post as registered mail. We will tell you when it is delivered.`,
  }),
  delivered: (letter) => ({
    title: 'Your letter was delivered',
    body: `${letter} has arrived.`,
  }),
  requestDelivered: (letter, responseDeadline) => ({
    title: 'Your letter was delivered',
    body: `${letter} has arrived. Your landlord has to answer by ${responseDeadline}.`,
  }),
  failed: (letter, refundAmount) => ({
    title: 'Your letter was not sent',
    body: `${letter} did not reach the post. We are refunding ${refundAmount}. Send it again in the app.`,
  }),
  returned: (letter) => ({
    title: 'Your letter came back',
    body: `${letter} could not be delivered. The app shows what to do next.`,
  }),
  rateDrop: (rate, previousRate) => ({
    title: `Reference rate falls to ${rate}`,
    body: `It was ${previousRate}. Check for free whether you can ask for a lower rent.`,
  }),
};
