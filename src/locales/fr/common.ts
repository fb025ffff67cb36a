import type { Catalogue } from '../Catalogue';

export const common: Catalogue['common'] = {
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  done: 'Terminé',
  next: 'Suivant',
  save: 'Enregistrer',
  retry: 'Réessayer',
  change: 'Modifier',
  changeItem: 'Modifier\u00a0: {{item}}',
  choose: 'Choisir',
  chooseDate: 'Choisir une date',
  step: 'Étape {{stepNumber}} sur {{stepCount}}',
  checkEntries: 'Veuillez vérifier vos données',
  saveFailed:
    'Senkli n’a pas pu enregistrer. Libérez de l’espace sur votre téléphone et réessayez.',
  openFailed: 'Le lien n’a pas pu être ouvert.',
  shareFailed:
    'Le fichier n’a pas pu être préparé. Libérez de l’espace sur votre téléphone et réessayez.',
  startupFailed: {
    title: 'Senkli ne peut pas ouvrir vos données',
    text: 'Rien n’a été modifié ni supprimé. Réessayez ou redémarrez votre téléphone.',
  },
  letterKinds: {
    request: 'Demande de baisse de loyer',
    reminder: 'Rappel',
    docRequest: 'Demande de justificatifs',
    conciliation: 'Requête de conciliation',
  },
};
