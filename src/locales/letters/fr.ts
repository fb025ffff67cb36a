import type { CreateWording } from '../../utils/letters/LetterWording';

export const createFrenchWording: CreateWording = (claim, selectForm) => ({
  common: {
    dateLine: (city, date) => `${city}, le ${date}`,
    registeredMail: 'Recommandé',
    priorityMail: 'Courrier A',
    property: (address) => `Objet loué\u00a0: ${address}`,
    landlord: (name) => `Partie bailleresse\u00a0: ${name}`,
    salutation: 'Madame, Monsieur,',
    closing: `Veuillez agréer, Madame, Monsieur, ${selectForm('mes', 'nos')} salutations distinguées.`,
    rateChange: `${selectForm('Mon', 'Notre')} loyer, fixé en dernier lieu avec effet au ${claim.lastAdjustmentDate}, repose sur un taux d’intérêt de référence de ${claim.baseRate}. Depuis le ${claim.currentRateDate}, ce taux s’élève à ${claim.currentRate}.`,
    requestSent: (requestDate) =>
      `Par courrier du ${requestDate}, ${selectForm('j’ai', 'nous avons')} demandé une baisse de loyer en vertu de l’art.\u00a0270a CO.`,
    requestDelivered: (deliveredDate) => `Ce courrier a été distribué le ${deliveredDate}.`,
    claimSummary: `Selon ${selectForm('mon', 'notre')} calcul, le loyer mensuel net passe de ${claim.oldRent} à ${claim.newRent} dès le ${claim.effectiveDate}.`,
  },
  calculation: {
    rate: 'Taux de référence',
    rateDetail: `Baisse de ${claim.baseRate} à ${claim.currentRate} (art.\u00a013 OBLF)`,
    inflation: 'Renchérissement',
    inflationDetail: `${claim.inflationShare} de la variation de l’indice des prix (IPC), de ${claim.cpiBase} (${claim.cpiBaseMonth}) à ${claim.cpiCurrent} (${claim.cpiCurrentMonth}), base ${claim.cpiIndexBaseMonth}\u00a0=\u00a0100 (art.\u00a016 OBLF)`,
    costs: 'Forfait de coûts',
    costsDetail: `${claim.costRate} par an pendant ${claim.costMonthCount} mois`,
    total: 'Total',
    totalDetail: 'Pourcentages indiqués après arrondi',
    oldRent: 'Loyer mensuel net actuel',
    saving: 'Baisse',
    newRent: 'Nouveau loyer mensuel net',
    costReservation:
      'Le forfait pour la hausse des coûts est pris en compte sans reconnaissance d’une obligation et sous réserve de justification.',
    noCostAllowance: `${selectForm('Je n’admets', 'Nous n’admettons')} une hausse des coûts que sur justification\u00a0; aucun forfait n’est donc pris en compte.`,
  },
  request: {
    subject: 'Demande de baisse de loyer',
    legalBasis:
      'En vertu des art.\u00a0270a CO et 13\u00a0OBLF, il en résulte l’adaptation suivante\u00a0:',
    demand: `${selectForm('Je vous prie', 'Nous vous prions')} de réduire le loyer mensuel net de ${claim.oldRent} à ${claim.newRent} dès le ${claim.effectiveDate} ou, à défaut, pour le prochain terme de résiliation possible.`,
    answer: `${selectForm('Je vous remercie de me', 'Nous vous remercions de nous')} répondre par écrit dans les 30 jours suivant la réception de ce courrier (art.\u00a0270a al.\u00a02 CO) et de motiver un éventuel refus, total ou partiel.`,
  },
  reminder: {
    subject: 'Rappel\u00a0: demande de baisse de loyer',
    notYetAnswered: (responseDeadline) =>
      `À ce jour, ${selectForm('je n’ai', 'nous n’avons')} pas reçu votre détermination. Selon ${selectForm('mon', 'notre')} calcul, le délai de réponse de 30 jours (art.\u00a0270a al.\u00a02 CO) court jusqu’au ${responseDeadline}.`,
    overdue: `Le délai de réponse de 30 jours (art.\u00a0270a al.\u00a02 CO) a expiré sans que ${selectForm('j’aie', 'nous ayons')} reçu votre détermination.`,
    finalDate: (finalDate) =>
      `${selectForm('Je vous prie de me', 'Nous vous prions de nous')} confirmer la baisse par écrit d’ici au ${finalDate}.`,
    conciliationNotice: `À défaut, ${selectForm('je saisirai', 'nous saisirons')} l’autorité de conciliation afin de respecter le délai légal. Une solution amiable aurait ${selectForm('ma', 'notre')} préférence. Si votre réponse s’est croisée avec ce courrier, veuillez ne pas tenir compte de celui-ci.`,
  },
  docRequest: {
    subject: 'Baisse de loyer\u00a0: demande de pièces',
    answered: (receivedDate) =>
      `${selectForm('Je vous remercie', 'Nous vous remercions')} de votre réponse, reçue le ${receivedDate}, par laquelle vous refusez tout ou partie de la baisse.`,
    unanswered: `Si vous entendez refuser tout ou partie de la baisse, ${selectForm('je souhaiterais', 'nous souhaiterions')} en comprendre les raisons. Dans ce cas, veuillez ${selectForm('me', 'nous')} transmettre\u00a0:`,
    reasons: {
      costs: {
        introduction: `Vous invoquez une hausse des coûts. Veuillez ${selectForm('me', 'nous')} transmettre à ce sujet\u00a0:`,
        documents: [
          'un relevé des frais d’entretien et d’exploitation pour les années précédant et suivant la dernière fixation du loyer',
          'les comptes de l’immeuble ou les justificatifs correspondants',
          'la clé de répartition de ces frais sur l’objet loué',
        ],
      },
      inflation: {
        introduction: `Vous invoquez le renchérissement. Veuillez ${selectForm('me', 'nous')} transmettre à ce sujet\u00a0:`,
        documents: [
          'les valeurs retenues de l’indice suisse des prix à la consommation, avec leur mois et leur base',
          'le calcul de la part du renchérissement prise en compte',
        ],
      },
      reservation: {
        introduction: `Vous invoquez une réserve de hausse. Veuillez ${selectForm('me', 'nous')} transmettre à ce sujet\u00a0:`,
        documents: [
          'le contrat ou l’avis dans lequel la réserve est chiffrée en francs ou en pour-cent',
          'les motifs et le calcul de cette réserve',
        ],
      },
      improvements: {
        introduction: `Vous invoquez des travaux à plus-value. Veuillez ${selectForm('me', 'nous')} transmettre à ce sujet\u00a0:`,
        documents: [
          'le décompte des travaux, avec leur nature, leur date d’achèvement et les éventuelles subventions',
          'la répartition entre plus-value et entretien',
          'le calcul de la part afférente à l’objet loué',
        ],
      },
      yield: {
        introduction: `Vous invoquez un rendement insuffisant. Veuillez ${selectForm('me', 'nous')} transmettre à ce sujet\u00a0:`,
        documents: [
          'le calcul de rendement, avec le prix de revient, les fonds propres et les fonds empruntés',
          'les intérêts hypothécaires et les frais d’entretien et d’exploitation des dernières années',
          'l’état locatif de l’immeuble et la part de l’objet loué',
        ],
      },
      localRents: {
        introduction: `Vous invoquez les loyers usuels dans la localité ou le quartier. Veuillez ${selectForm('me', 'nous')} transmettre à ce sujet\u00a0:`,
        documents: [
          'les objets de comparaison, avec leur emplacement, leur dimension, leur équipement, leur état et leur année de construction, ou la statistique officielle utilisée',
          'leurs loyers nets et le taux de référence sur lequel ils reposent',
        ],
      },
      none: {
        introduction: `Afin de comprendre votre décision, ${selectForm('je vous prie de me', 'nous vous prions de nous')} transmettre\u00a0:`,
        documents: [
          'les motifs qui, selon vous, s’opposent à la baisse',
          'votre calcul, avec le taux de référence, les indices et l’état des coûts',
          'les justificatifs des montants que vous opposez en compensation',
        ],
      },
    },
    reservation: `${selectForm('Je vous remercie', 'Nous vous remercions')} d’avance d’un prompt envoi. ${selectForm('Je maintiens ma demande et me réserve', 'Nous maintenons notre demande et nous réservons')} le droit de saisir l’autorité de conciliation dans le délai légal.`,
  },
  conciliation: {
    subject: 'Requête de conciliation en baisse de loyer',
    reference: (setCount) =>
      `Art.\u00a0202 CPC et art.\u00a0270a CO\u00a0; déposée en ${setCount} exemplaires`,
    claimant: 'Partie demanderesse (locataire)',
    respondent: 'Partie défenderesse (bailleresse)',
    furtherRespondent: 'Autre partie défenderesse (colocataire)',
    property: 'Objet loué',
    telephone: (phoneNumber) => `Téléphone\u00a0: ${phoneNumber}`,
    representedBy: (propertyManager) => `représentée par ${propertyManager}`,
    introduction: `${selectForm('Je requiers', 'Nous requérons')} l’ouverture d’une procédure de conciliation et ${selectForm('prends', 'prenons')} les conclusions suivantes.`,
    reliefHeading: 'Conclusions',
    relief: [
      `Réduire le loyer mensuel net de ${claim.oldRent} à ${claim.newRent}, soit de ${claim.monthlySaving}, dès le ${claim.effectiveDate}, subsidiairement pour le prochain terme de résiliation possible.`,
      'Condamner la partie bailleresse à restituer les loyers perçus en trop dès cette date.',
      'Inviter la partie bailleresse à produire les pièces justifiant ses éventuelles objections.',
    ],
    matterHeading: 'Objet du litige',
    silence: 'La partie bailleresse ne s’est pas déterminée dans le délai de 30 jours.',
    refusal: (receivedDate) =>
      `La partie bailleresse a rejeté la demande. Sa réponse a été reçue le ${receivedDate}.`,
    partialAnswer: (receivedDate) =>
      `La partie bailleresse n’a accepté la demande qu’en partie. Sa réponse a été reçue le ${receivedDate}.`,
    offer: (newRent, startDate) => `Elle propose un loyer net de ${newRent} dès le ${startDate}.`,
    nonSigningTenant: (name) =>
      `${name}, également partie au bail, ne signe pas la présente requête et figure pour cette raison du côté de la partie défenderesse.`,
    conclusion: `${selectForm('Je vous prie', 'Nous vous prions')} de citer les parties à une audience de conciliation.`,
    enclosuresHeading: 'Annexes',
    photoTitles: {
      lease: 'Contrat de bail',
      rentNotice: 'Dernier avis de modification du loyer',
      ownRequest: 'Demande de baisse de loyer',
      answer: 'Réponse de la partie bailleresse',
    },
    letterTitle: {
      request: (letterDate) => `Demande de baisse de loyer du ${letterDate}`,
      reminder: (letterDate) => `Rappel du ${letterDate}`,
      docRequest: (letterDate) => `Demande de pièces du ${letterDate}`,
    },
    caption: (enclosureNumber, title) => `Annexe ${enclosureNumber}\u00a0: ${title}`,
    placeholders: {
      authority: '[Autorité de conciliation]',
      landlord: '[Nom de la partie bailleresse]',
      street: '[Rue]',
      postcode: '[NPA]',
      city: '[Localité]',
      phone: '[Numéro de téléphone]',
    },
  },
});
