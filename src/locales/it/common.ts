import type { Catalogue } from '../Catalogue';

export const common: Catalogue['common'] = {
  back: 'Indietro',
  close: 'Chiudi',
  cancel: 'Annulla',
  done: 'Fatto',
  next: 'Avanti',
  save: 'Salva',
  retry: 'Riprova',
  change: 'Modifica',
  changeItem: 'Modifica: {{item}}',
  choose: 'Scegli',
  chooseDate: 'Scegli una data',
  step: 'Passo {{stepNumber}} di {{stepCount}}',
  checkEntries: 'Controlli i dati inseriti',
  saveFailed: 'Senkli non è riuscita a salvare. Liberi spazio sul telefono e riprovi.',
  openFailed: 'Non è stato possibile aprire il link.',
  shareFailed: 'Non è stato possibile preparare il file. Liberi spazio sul telefono e riprovi.',
  startupFailed: {
    title: 'Senkli non riesce ad aprire i suoi dati',
    text: 'Nulla è stato modificato o eliminato. Riprovi o riavvii il telefono.',
  },
  letterKinds: {
    request: 'Richiesta di riduzione',
    reminder: 'Sollecito',
    docRequest: 'Richiesta di documenti',
    conciliation: 'Istanza di conciliazione',
  },
};
