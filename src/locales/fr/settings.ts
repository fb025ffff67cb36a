import type { Catalogue } from '../Catalogue';
import { help } from './help';
import { privacy } from './privacy';
import { terms } from './terms';

export const settings: Catalogue['settings'] = {
  title: 'Réglages',
  groups: {
    notifications: 'Notifications',
    general: 'Général',
    data: 'Vos données',
    about: 'À propos de Senkli',
  },
  permission: {
    title: 'Autorisation',
    granted: 'Les notifications sont autorisées',
    denied: 'Refusée. Accordez-la dans les réglages du téléphone.',
    undetermined: 'Pas encore demandée. Touchez pour autoriser.',
  },
  rate: {
    title: 'Revérifier le taux',
    status: '{{rate}}, état au {{date}}',
  },
  language: {
    title: 'Langue',
    system: 'Comme le téléphone',
    hint: 'Vous choisissez séparément la langue des lettres.',
  },
  exportData: {
    title: 'Exporter mes données',
    subtitle: 'Dossiers, lettres et photos en fichier ZIP',
    nothing: 'Vous n’avez pas encore de dossier à exporter.',
    incomplete_one: 'Un élément était illisible et manque dans l’export.',
    incomplete_other: '{{count}} éléments étaient illisibles et manquent dans l’export.',
  },
  deleteData: {
    title: 'Supprimer toutes les données',
    question: 'Supprimer toutes les données\u00a0?',
    text: 'Tous les dossiers, signatures, lettres, photos et rappels ainsi que l’alerte de taux seront supprimés. Cette action est irréversible.',
    queuedTitle_one: 'Une lettre payée partira quand même',
    queuedTitle_other: '{{count}} lettres payées partiront quand même',
    queuedText:
      'Vous ne pourrez plus rien suivre ni annuler. Pour arrêter une lettre, annulez-la d’abord dans son dossier.',
    pendingPayment: 'Un paiement est encore en cours. S’il aboutit, la lettre partira.',
    openRefund: 'Votre remboursement sera tout de même versé.',
    openDeadlines: 'Vos délais continuent de courir, mais Senkli ne vous les rappellera plus.',
    server:
      'Votre inscription aux notifications sur notre serveur est aussi supprimée. Hors ligne, elle le sera dès que vous rouvrirez Senkli en ligne.',
    confirm: 'Tout supprimer',
    failed: 'Tout n’a pas pu être supprimé. Réessayez.',
    done: 'Toutes les données ont été supprimées.',
  },
  sources: 'Sources',
  contact: 'Contact',
  version: 'Senkli, version {{version}}',
  crash: {
    title: 'Une erreur s’est produite',
    text: 'Vos dossiers et vos lettres sont intacts, et les lettres payées partiront. Si cela se reproduit, écrivez-nous.',
    restart: 'Retour à l’accueil',
  },
  help,
  privacy,
  terms,
};
