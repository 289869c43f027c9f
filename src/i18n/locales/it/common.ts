import type en from '../en/common';

export default {
  back: 'Indietro',
  cancel: 'Annulla',
  clear: 'Cancella',
  close: 'Chiudi',
  retry: 'Riprova',
  loading: 'Caricamento…',
  loadFailed: 'Caricamento non riuscito',
  todayAt: 'oggi alle {{time}}',
  yesterdayAt: 'ieri alle {{time}}',
  dateAt: 'il giorno {{date}} alle {{time}}',
  needsConnection: 'Serve una connessione.',
  readOnly: 'Sola lettura: la licenza è scaduta.',
  syncState: {
    synced: 'Sincronizzato',
    new: 'Da inviare',
    modified: 'Modificato',
    deleted: 'Eliminato',
    conflict: 'Conflitto',
    error: 'Errore',
  },
  tabs: { projects: 'Progetti', sync: 'Sincronizza', settings: 'Impostazioni' },
  crash: {
    title: 'Si è verificato un problema',
    message: 'Tutto ciò che hai salvato è ancora su questo telefono.',
    restart: 'Riavvia',
  },
} satisfies typeof en;
