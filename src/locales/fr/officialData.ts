import type { Catalogue } from '../Catalogue';

export const officialData: Catalogue['officialData'] = {
  hero: {
    title: 'Taux d’intérêt de référence',
    caption: 'Publié le {{date}}, valable dès {{month}}',
    staleCaption: 'Publié le {{date}}, peut-être dépassé',
  },
  chart: {
    description:
      'Graphique : le taux de référence est passé de {{firstRate}} en {{firstYear}} à {{rate}}.',
    today: 'Aujourd’hui',
    baseRate: 'Votre loyer repose sur {{rate}}',
  },
  check: {
    action: 'Vérifier maintenant',
    running: 'Vérification…',
    current: 'Le taux est à jour : {{rate}}.',
    pending: 'Nous n’avons pas encore le nouveau taux officiel. Veuillez réessayer plus tard.',
    failed: 'Le taux n’a pas pu être vérifié. Contrôlez votre connexion et réessayez.',
  },
  stale: {
    title: 'Le taux a peut-être changé',
    text: 'Une nouvelle publication était prévue le {{date}}. Senkli n’envoie aucune demande de baisse avant d’avoir ce chiffre.',
  },
  history: {
    title: 'Évolution du taux',
    nextPublication: 'Prochaine publication',
    nextPublicationDate_one: '{{date}}, demain',
    nextPublicationDate_other: '{{date}}, dans {{count}} jours',
    nextPublicationToday: 'Aujourd’hui, vers 8 heures',
    stepsBelow_one: '{{count}} palier sous votre taux',
    stepsBelow_other: '{{count}} paliers sous votre taux',
    stepsBelowText: 'Le renchérissement et les coûts comptent aussi.',
    notBelow: 'Pas inférieur à votre taux',
    notBelowText: 'Une nouvelle demande suppose un taux inférieur à {{rate}}.',
    changes: 'Tous les changements',
    changesText: 'Chaque taux s’applique dès la date indiquée.',
    fell: 'Baisse (avant : {{rate}})',
    rose: 'Hausse (avant : {{rate}})',
    introduced: 'Premier taux fédéral',
    source: 'Source : Office fédéral du logement (OFL). État au {{date}}.',
    openTable: 'Ouvrir le tableau officiel',
  },
  sources: {
    title: 'Sources et avertissement',
    asOf: 'État au {{date}}',
    independence: {
      title: 'Service indépendant',
      text: 'Senkli est un service privé, indépendant de toute autorité. Les offices cités ici ne l’ont ni contrôlé ni approuvé.',
    },
    advice: {
      title: 'Pas de conseil juridique',
      text: 'Senkli calcule d’après vos indications et n’évalue pas votre cas. Pour un conseil, adressez-vous à votre autorité de conciliation, gratuitement, ou à une association de locataires.',
    },
    figures: {
      title: 'Chiffres officiels',
      text: 'Repris tels que publiés, jamais estimés ni convertis.',
      rateStatus: '{{rate}} · état au {{date}}',
      rate: 'Taux d’intérêt de référence',
      cpi: 'Indice des prix à la consommation',
      cpiCredit:
        'Source : Office fédéral de la statistique (OFS), indice suisse des prix à la consommation',
      cpiStatus: 'Dernier mois : {{month}}',
    },
    bwoCredit: 'Source : Office fédéral du logement (OFL)',
    law: {
      title: 'Droit fédéral',
      version: 'RS {{number}} · état au {{date}}',
      OR: {
        name: 'Code des obligations',
        text: 'Votre droit à une baisse et ses délais ({{citation}})',
      },
      VMWG: {
        name: 'Ordonnance sur le bail à loyer',
        text: 'L’effet du taux ({{rateCitation}}) et du renchérissement ({{inflationCitation}}) sur le loyer',
      },
      ZPO: {
        name: 'Code de procédure civile',
        text: 'La procédure de conciliation',
      },
    },
    practice: {
      title: 'Pratique locale',
      text: 'Aucune loi ne fixe ces valeurs. Vous pouvez les modifier dans votre calcul.',
      costs: 'Forfait pour la hausse des coûts',
      costsCredit: 'Source : tribunaux zurichois',
      lucerneCosts: 'Forfait à Lucerne',
      lucerneCostsCredit: 'Source : autorité de conciliation de Lucerne',
      terminationDates: 'Termes de résiliation usuels',
      terminationDatesCredit: 'Tirés de sources non officielles. Votre bail prime.',
    },
    directories: {
      title: 'Répertoires',
      authorities: 'Autorités de conciliation',
      postcodes: 'NPA et localités',
      postcodesCredit:
        'Source : Office fédéral de topographie swisstopo, répertoire officiel des localités',
      edition: 'Édition {{year}}',
      municipalities: 'Communes',
      municipalitiesCredit:
        'Source : Office fédéral de la statistique (OFS), répertoire officiel des communes',
    },
  },
};
