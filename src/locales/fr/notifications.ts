import type { Catalogue } from '../Catalogue';

export const notifications: Catalogue['notifications'] = {
  categories: {
    letters: 'Lettres',
    deadlines: 'Délais',
    rateAlert: 'Alerte de taux',
  },
  hint: 'Autorisez les notifications à l’étape suivante pour suivre l’envoi et ne manquer aucun délai.',
  banner: {
    title: 'Notifications désactivées',
    text: 'Senkli ne peut ni vous informer de votre lettre ni vous rappeler vos délais.',
  },
  enable: {
    allow: 'Autoriser les notifications',
    openSettings: 'Ouvrir les réglages',
  },
  rateAlert: {
    title: 'Alerte de taux',
    off: 'Notification gratuite quand le taux baisse',
    active: 'Activée pour la prochaine baisse',
    blocked: 'Démarre dès que vous autorisez les notifications',
    pending: 'Pas encore active, faute de connexion',
  },
  fileAgain: {
    title: 'Vous pouvez refaire une demande',
    text: 'Le taux de référence a baissé à {{rate}}.',
    saving: '{{amount}} de moins par\u00a0mois',
    includesOpenRequest: 'demande en cours comprise',
    lease: 'Loyer net {{amount}}',
    checkHint: 'La vérification gratuite indique si vous y avez droit.',
    dismiss: 'Masquer ce message',
  },
  calendar: {
    title: 'Ajouter au calendrier',
    subtitle: 'Si votre calendrier n’est pas proposé, envoyez-vous le fichier par e-mail.',
    fileName: 'Senkli-delais',
    responseDeadline: {
      title: 'Réponse du bailleur attendue',
      text: 'Dernier jour du bailleur pour répondre à votre demande de baisse de loyer.',
    },
    filingDeadline: {
      title: 'Dernier jour pour la conciliation',
      text: 'Sans accord, votre requête de conciliation doit être remise à la Poste au plus tard ce jour-là.',
    },
    hearing: {
      title: 'Audience de conciliation',
      text: 'Vous devez comparaître en personne. La convocation indique l’heure et le lieu.',
    },
    earlierIfAnswered: 'Le délai peut être avancé si votre bailleur répond.',
    provisional: 'Cette date est provisoire. Senkli affiche la date à jour.',
  },
  reminders: {
    sendBy: {
      title: 'Votre demande n’est pas encore envoyée',
      text: 'Envoyez-la d’ici au {{date}}, sinon votre loyer baissera plus tard.',
    },
    answerQuestion: {
      title: 'Votre bailleur a-t-il répondu ?',
      text: 'Si oui, notez sa réponse dans Senkli. Un refus raccourcit votre délai.',
    },
    noAnswer: {
      title: 'Pas de réponse après 30 jours ?',
      text: 'Votre bailleur a jusqu’au {{date}}. Vous pouvez le relancer dès maintenant.',
    },
    filing: {
      title: 'Délai de conciliation : {{date}}',
      text: 'Pas encore d’accord ? Votre requête doit être remise à la Poste d’ici là, sinon cette demande devient caduque.',
    },
    lastFilingDay: {
      title: 'Dernier jour pour la conciliation',
      text: 'Pas encore d’accord ? Imprimez votre requête et apportez-la à la Poste aujourd’hui.',
    },
    hearing: {
      title: 'Votre audience a lieu demain',
      text: 'Présentez-vous en personne, avec votre bail et les lettres.',
    },
  },
  provisionalReminders: {
    title: 'Vérifiez votre demande de baisse',
    answerQuestion:
      'Si elle a été envoyée : votre bailleur a-t-il répondu ? Notez sa réponse dans Senkli.',
    noAnswer: 'Si elle a été envoyée et reste sans réponse, vous pouvez relancer votre bailleur.',
    filing:
      'Si elle a été envoyée et qu’il n’y a pas d’accord, saisissez l’autorité de conciliation d’ici au {{date}}.',
    lastFilingDay:
      'Si elle a été envoyée et qu’il n’y a pas d’accord, postez votre requête de conciliation aujourd’hui.',
  },
};
