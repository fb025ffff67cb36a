export const wizardParties = {
  parties: {
    title: 'Qui écrit à qui',
    tenants: 'Locataires',
    tenantsHint: 'Toutes les personnes qui figurent comme locataires dans le bail. Chacune signe.',
    firstTenant: 'Vos prénom et nom',
    otherTenant: 'Prénom et nom, locataire\u00a0{{number}}',
    addTenant: 'Ajouter un locataire',
    removeTenant: 'Retirer le locataire {{number}}',
    nameErrors: {
      missing: 'Indiquez le prénom et le nom.',
      tooShort: 'Un nom compte au moins {{minLength}} caractères.',
      tooLong: 'Un nom compte au plus {{maxLength}} caractères.',
    },
    rentalAddress: 'Logement loué',
    hasReturnAddress: 'Je reçois mon courrier à une autre adresse',
    returnAddress: 'Adresse de retour',
    recipient: 'Qui figure sur votre bail\u00a0?',
    recipientKinds: {
      landlord: 'Un bailleur',
      propertyManager: 'Une gérance',
      both: 'Les deux',
    },
    landlord: 'Bailleur',
    propertyManager: 'Gérance',
    receivesLetter: 'Reçoit votre lettre.',
    addressRejected:
      'Notre partenaire postal n’a pas pu utiliser cette adresse. Comparez-la avec votre bail et corrigez-la.',
    namedOnly:
      'Est mentionné dans la lettre. Si le bail n’indique pas son adresse, choisissez seulement la gérance.',
    letterLanguage: 'Langue de la lettre',
    letterLanguageHint:
      'Présélectionnée d’après votre NPA. Vous pourrez lire une traduction avant l’envoi.',
  },
  address: {
    name: 'Nom ou société',
    street: 'Rue',
    houseNo: 'N°',
    postcode: 'NPA',
    city: 'Localité',
    careOf: 'c/o',
    poBox: 'Case postale',
    addExtras: 'Ajouter c/o ou case postale',
    confirmTown: 'Le NPA et la localité sont corrects',
    errors: {
      nameMissing: 'Indiquez le nom.',
      streetMissing: 'Indiquez la rue.',
      postcodeMissing: 'Indiquez le NPA.',
      postcodeMalformed: 'Un NPA suisse compte quatre chiffres, par exemple 1004.',
      liechtenstein:
        'Ce NPA se trouve au Liechtenstein. Senkli ne vaut que pour les logements en Suisse.',
      cityMissing: 'Indiquez la localité.',
      unknownPostcode:
        'Ce NPA ne figure pas dans le répertoire officiel, ce qui est normal pour les cases postales et les grandes entreprises. Vérifiez-le et confirmez.',
      townMismatch: 'Cette localité ne correspond pas au NPA. Corrigez l’un des deux ou confirmez.',
      tooLong: 'Utilisez au plus {{maxLength}} caractères.',
      exceedsWindow:
        'Cette adresse est trop longue pour la fenêtre de l’enveloppe. Raccourcissez le nom ou supprimez une ligne.',
    },
  },
  local: {
    datesTitle: 'Pour quand votre bail est-il résiliable\u00a0?',
    customaryHint:
      'Les termes de votre bail priment. À défaut, l’usage local s’applique. Notre liste des usages n’est pas officielle.',
    noCustomHint:
      'Nous ne connaissons pas de termes usuels ici\u00a0: consultez votre bail. Sans terme convenu ni usage local, il est résiliable tous les trois mois dès son début.',
    customary: 'Usage local\u00a0: {{town}}',
    leaseDates: 'Autres termes ou délai plus long',
    costsTitle: 'Quel forfait de coûts appliquer\u00a0?',
    costsHint:
      'L’autorité de conciliation lucernoise n’admet aucun forfait dans les trois ans suivant la fixation du loyer, puis en général {{rate}}\u00a0% par an.',
    costChoices: {
      lucerne: 'Pratique lucernoise\u00a0: {{rate}}\u00a0% par an',
      default: 'Garder {{rate}}\u00a0% par an',
    },
    saving: 'Vous économisez {{amount}} par mois',
    errors: {
      datesAnswerMissing: 'Choisissez pour quand votre bail est résiliable.',
      monthsMissing: 'Choisissez au moins un mois de résiliation.',
      costsAnswerMissing: 'Choisissez le forfait de coûts à appliquer.',
    },
    changed: {
      title: 'Votre résultat a changé',
      text: 'Vos réponses modifient ce que demande la lettre. Vous la signerez avec ces valeurs.',
      previous: 'Avant\u00a0: {{value}}',
      sendBy: 'À envoyer d’ici au',
      price: 'Prix de la lettre',
      submit: 'Passer à la signature',
    },
  },
};
