import type { Catalogue } from '../Catalogue';

export const common: Catalogue['common'] = {
  back: 'Zurück',
  close: 'Schliessen',
  cancel: 'Abbrechen',
  done: 'Fertig',
  next: 'Weiter',
  save: 'Speichern',
  retry: 'Erneut versuchen',
  change: 'Ändern',
  changeItem: 'Ändern: {{item}}',
  choose: 'Auswählen',
  chooseDate: 'Datum wählen',
  step: 'Schritt {{stepNumber}} von {{stepCount}}',
  checkEntries: 'Bitte prüfen Sie Ihre Angaben',
  saveFailed:
    'Senkli konnte nicht speichern. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
  openFailed: 'Der Link liess sich nicht öffnen.',
  shareFailed:
    'Die Datei liess sich nicht erstellen. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
  startupFailed: {
    title: 'Senkli kann Ihre Daten nicht öffnen',
    text: 'Es wurde nichts geändert oder gelöscht. Versuchen Sie es erneut oder starten Sie Ihr Telefon neu.',
  },
  letterKinds: {
    request: 'Herab\u00adsetzungs\u00adbegehren',
    reminder: 'Erinnerung',
    docRequest: 'Anfrage nach Belegen',
    conciliation: 'Schlichtungs\u00adgesuch',
  },
};
