import type { Catalogue } from '../Catalogue';
import { help } from './help';
import { privacy } from './privacy';
import { terms } from './terms';

export const settings: Catalogue['settings'] = {
  title: 'Impostazioni',
  groups: {
    notifications: 'Notifiche',
    general: 'Generali',
    data: 'I suoi dati',
    about: 'Su Senkli',
  },
  permission: {
    title: 'Permesso',
    granted: 'Le notifiche sono consentite',
    denied: 'Negato. Lo conceda nelle impostazioni del telefono.',
    undetermined: 'Non ancora chiesto. Tocchi per consentire.',
  },
  rate: {
    title: 'Ricontrolla il tasso',
    status: '{{rate}}, stato al {{date}}',
  },
  language: {
    title: 'Lingua',
    system: 'Come il telefono',
    hint: 'La lingua delle lettere si sceglie separatamente.',
  },
  exportData: {
    title: 'Esporta i miei dati',
    subtitle: 'Casi, lettere e foto in un file ZIP',
    nothing: 'Non ha ancora casi da esportare.',
    incomplete_one: 'Un elemento era illeggibile e manca nell’esportazione.',
    incomplete_other: '{{count}} elementi erano illeggibili e mancano nell’esportazione.',
  },
  deleteData: {
    title: 'Elimina tutti i dati',
    question: 'Eliminare tutti i dati?',
    text: 'Vengono eliminati casi, firme, lettere, foto, promemoria e l’avviso sul tasso. L’operazione è irreversibile.',
    queuedTitle_one: 'Una lettera pagata partirà comunque',
    queuedTitle_other: '{{count}} lettere pagate partiranno comunque',
    queuedText:
      'In seguito non potrà più seguire né annullare nulla. Per fermare una lettera, la annulli prima nel suo caso.',
    pendingPayment: 'Un pagamento è ancora aperto. Se va a buon fine, la lettera partirà.',
    openRefund: 'Il rimborso le sarà versato comunque.',
    openDeadlines: 'I termini continuano a decorrere, ma Senkli non glieli ricorderà più.',
    server:
      'Viene eliminata anche la sua iscrizione alle notifiche sul nostro server. Se è offline, avverrà appena riaprirà Senkli online.',
    confirm: 'Elimina tutto',
    failed: 'Non è stato possibile eliminare tutto. Riprovi.',
    done: 'Tutti i dati sono stati eliminati.',
  },
  sources: 'Fonti',
  contact: 'Contatto',
  version: 'Senkli, versione {{version}}',
  crash: {
    title: 'Qualcosa è andato storto',
    text: 'I suoi casi e le sue lettere sono al sicuro, e le lettere pagate partiranno. Se succede di nuovo, ci scriva.',
    restart: 'Torna all’inizio',
  },
  help,
  privacy,
  terms,
};
