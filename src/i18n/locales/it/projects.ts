import type en from '../en/projects';

export default {
  count_one: '1 progetto',
  count_other: '{{count, number}} progetti',
  refresh: 'Aggiorna i progetti',
  downloaded: 'Scaricato',
  notDownloaded: 'Non scaricato',
  accessRemoved: 'Accesso revocato',
  accessRemovedHint: 'Il tuo lavoro resta su questo telefono. Per inviarlo, chiedi l’accesso all’amministratore.',
  download: 'Scarica',
  toSync: '{{count, number}} da inviare',
  nothingToSync: 'Tutto inviato',
  syncedAt: 'Sincronizzato {{time}}',
  neverSynced: 'Mai sincronizzato',
  empty: 'Nessun progetto assegnato.',
  emptyHint: 'Chiedi all’amministratore di aggiungerti a un progetto.',
  emptyOffline: 'Sei offline',
  emptyOfflineHint: 'Connettiti per vedere i tuoi progetti.',
  offline: 'Sei offline. I progetti scaricati funzionano come sempre.',
  refreshFailed: 'Elenco non aggiornato',
  readOnlyHint: 'I dati restano su questo telefono. Connettiti per verificare la licenza.',
} satisfies typeof en;
