import type en from '../en/settings';

export default {
  role: { operator: 'Operatore', lead: 'Caposquadra' },
  licenceUntil: 'Scadenza licenza: {{date}}',
  language: 'Lingua',
  gpsThreshold: 'Soglia di precisione GPS',
  gpsThresholdHint: 'Le posizioni meno precise vengono rifiutate.',
  decreaseThreshold: 'Riduci la soglia',
  increaseThreshold: 'Aumenta la soglia',
  offlineData: 'Dati offline',
  noOfflineData: 'Nessun dato offline',
  noOfflineDataHint: 'Scarica un progetto per lavorare senza connessione.',
  storageBreakdown: 'Mappa {{map}} · foto {{photos}} · oggetti {{objects}}',
  changeMapDetail: 'Cambia dettaglio mappa',
  freePhotos: 'Libera lo spazio delle foto ({{size}})',
  photosFreed: 'Spazio liberato. Le foto si riscaricano quando le apri.',
  removeOfflineData: 'Rimuovi dati offline',
  removalBlocked_one: 'Prima di rimuovere, sincronizza 1 modifica.',
  removalBlocked_other: 'Prima di rimuovere, sincronizza {{count, number}} modifiche.',
  removalBlockedWithoutAccess_one: '1 modifica non è sincronizzata. Chiedi l’accesso all’amministratore o scartala.',
  removalBlockedWithoutAccess_other:
    '{{count, number}} modifiche non sono sincronizzate. Chiedi l’accesso all’amministratore o scartale.',
  removalDuringSync: 'Attendi la fine della sincronizzazione.',
  removalTitle: 'Rimuovere i dati offline?',
  removalMessage: 'Mappa, oggetti e foto di {{name}} vengono rimossi da questo telefono. Restano sul server.',
  remove: 'Rimuovi',
  signOutTitle: 'Vuoi uscire?',
  signOutMessage: 'Per accedere di nuovo serve una connessione. I progetti scaricati restano su questo telefono.',
  signOutPending_one:
    '1 modifica non è ancora stata inviata. Resta su questo telefono e solo tu potrai inviarla, dopo un nuovo accesso.',
  signOutPending_other:
    '{{count, number}} modifiche non sono ancora state inviate. Restano su questo telefono e solo tu potrai inviarle, dopo un nuovo accesso.',
} satisfies typeof en;
