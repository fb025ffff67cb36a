import type { Catalogue } from '../Catalogue';

export const privacy: Catalogue['settings']['privacy'] = {
  title: 'Vie privée',
  heading: 'Vos dossiers restent sur ce téléphone',
  introduction:
    'Ils y sont chiffrés. Il n’y a ni compte, ni publicité, ni pistage. Seul ce qui suit quitte votre téléphone.',
  labels: { data: 'Quoi', recipient: 'À qui', retention: 'Combien de temps' },
  transfers: {
    connection: {
      title: 'Quand l’app est en ligne',
      data: 'Votre adresse IP et un identifiant aléatoire de l’app, par exemple pour charger les chiffres officiels.',
      recipient: 'À notre serveur, hébergé par Google Cloud à Zurich.',
      retention: 'L’adresse IP reste 30 jours dans les journaux du serveur.',
    },
    letter: {
      title: 'Quand vous envoyez une lettre',
      data: 'Le PDF, avec les noms, adresses, loyer, signatures et photos jointes, et les adresses pour l’enveloppe. Ils sont transmis juste avant le paiement.',
      recipient:
        'À Pingen, le service suisse qui imprime la lettre et la remet à la poste. Le PDF transite par notre serveur sans y être enregistré.',
      retention:
        'Pingen garde le PDF jusqu’à 12 mois et les adresses jusqu’à 18. Nous y faisons supprimer une lettre non payée. Notre serveur ne garde les adresses que pour un recommandé, jusqu’à ce que la lettre parte à l’impression ou soit supprimée.',
    },
    order: {
      title: 'Pour suivre votre commande',
      data: 'Type de lettre, prix, langue, statut, dates et numéro d’envoi, sous une forme codée de l’identifiant de l’app. Votre économie mensuelle fixe le prix et n’est pas enregistrée.',
      recipient: 'À notre serveur.',
      retention:
        '{{paidOrder}} jours après la fin de la commande, ou {{unpaidOrder}} jours si elle n’a pas été payée. Le seul numéro de commande reste {{liveOrderReference}} jours.',
    },
    payment: {
      title: 'Quand vous payez',
      data: 'L’adresse e-mail et les données de carte ou TWINT que vous saisissez sur la page de paiement, le montant et le numéro de commande.',
      recipient:
        'À Stripe, le service de paiement, qui traite aussi des données à l’étranger, notamment aux États-Unis. Nous y voyons le paiement et votre adresse e-mail, jamais le numéro de carte complet.',
      retention:
        'Les pièces comptables doivent être conservées dix ans. Ce que Stripe garde relève de sa propre politique de confidentialité.',
    },
    push: {
      title: 'Avec l’alerte de taux ou le suivi des lettres',
      data: 'L’adresse push de votre téléphone, votre langue et l’état de l’alerte de taux. Les messages ne contiennent ni nom ni adresse. Les rappels de délai sont créés sur votre téléphone.',
      recipient:
        'À notre serveur, et à Apple ou Google, qui acheminent les messages, y compris par les États-Unis.',
      retention:
        'Avec l’alerte de taux, jusqu’à ce que vous la désactiviez ou que l’adresse push expire. Sans elle, jusqu’à {{installationWithoutAlert}} jours après la dernière mise à jour. «\u00a0Supprimer toutes les données\u00a0» efface l’inscription.',
    },
  },
  rights: {
    title: 'Vos droits',
    text: 'Vous exportez ou supprimez les données de ce téléphone dans les réglages. Pour le reste, demandez-nous l’accès, la rectification ou la suppression en indiquant la référence de votre commande. Vous pouvez aussi vous adresser au Préposé fédéral à la protection des données et à la transparence.',
  },
  operator: 'Responsable de vos données',
};
