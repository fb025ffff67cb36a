import type { Catalogue } from '../Catalogue';

export const help: Catalogue['settings']['help'] = {
  title: 'Aide',
  heading: 'Questions fréquentes',
  disclaimer: 'Informations générales, pas un conseil juridique.',
  questions: {
    eviction: {
      question: 'Mon bail peut-il être résilié pour cela\u00a0?',
      answer:
        'La loi vous protège contre un congé donné parce que vous demandez de bonne foi une baisse de loyer. Si vous en recevez un malgré tout, vous devez le contester dans les 30 jours auprès de l’autorité de conciliation. Sinon, il est valable.',
    },
    retroactive: {
      question: 'La baisse est-elle rétroactive\u00a0?',
      answer:
        'Non. Elle s’applique dès le prochain terme de résiliation, et votre lettre doit arriver avant le début du délai de résiliation. Personne ne rembourse les mois précédents\u00a0: mieux vaut écrire tôt.',
    },
    keepPaying: {
      question: 'Dois-je continuer à payer l’ancien loyer\u00a0?',
      answer:
        'Oui, en entier, jusqu’à ce que la baisse soit convenue ou décidée. Si vous réduisez le loyer vous-même, vous risquez un congé pour retard de paiement. Vous pouvez réclamer le trop-payé à partir de la date convenue.',
    },
    policyRate: {
      question: 'Taux de référence ou taux directeur\u00a0?',
      answer:
        'Seul le taux de référence compte pour votre loyer. L’Office fédéral du logement le publie quatre fois par an, sur la base de la moyenne de toutes les hypothèques. Une baisse du taux directeur de la Banque nationale ne vous donne à elle seule aucun droit.',
    },
    coTenant: {
      question: 'Et si mon colocataire a déménagé\u00a0?',
      answer:
        'Toutes les personnes nommées dans le bail doivent signer, même après leur départ. Cela ne cesse que si le bail est modifié avec l’accord du bailleur. Si quelqu’un refuse de signer, prenez conseil avant l’envoi. En conciliation, vous pouvez désigner cette personne comme autre partie adverse.',
    },
    refusal: {
      question: 'Et si le bailleur refuse ou ne répond pas\u00a0?',
      answer:
        'Le bailleur a 30 jours pour répondre. Après un refus, une offre partielle ou son silence, vous avez 30 jours pour demander la conciliation, qui est gratuite. Votre dossier indique le dernier jour.',
    },
    newPhone: {
      question: 'Et si je change de téléphone\u00a0?',
      answer:
        'Vos dossiers n’existent que sur ce téléphone et aucune sauvegarde ne les restaure. Exportez vos données dans les réglages pour garder les lettres. Sur le nouveau téléphone, vous pouvez saisir une demande déjà envoyée pour en suivre les délais.',
    },
  },
};
