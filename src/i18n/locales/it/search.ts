import type en from '../en/search';

export default {
  address: {
    title: 'Cerca indirizzo',
    field: 'Via e numero civico',
    idleTitle: 'Trova un indirizzo',
    idleMessage: 'Scrivi la via e, se lo conosci, il numero civico.',
    noneTitle: 'Nessun indirizzo trovato',
    noneMessage: 'Controlla come l’hai scritto o prova solo con il nome della via.',
    offlineTitle: 'Sei offline',
    remove: 'Rimuovi l’indirizzo dalla mappa',
  },
  objects: {
    open: 'Elenco oggetti',
    title: 'Oggetti',
    field: 'Codice, nome o nota',
    nearestToPosition: 'Dal più vicino a te',
    nearestToCenter: 'Dal più vicino al centro della mappa',
    emptyTitle: 'Ancora nessun oggetto',
    emptyMessage: 'Tocca Aggiungi sulla mappa per rilevare il primo.',
    noneTitle: 'Nessun oggetto trovato',
    noneMessage: 'Prova con meno parole o con altri filtri.',
  },
  filters: {
    layer: 'Livello',
    syncState: 'Stato di invio',
    all: 'Tutti',
    clear: 'Azzera i filtri',
    states: { pending: 'Da inviare', conflict: 'Conflitto', error: 'Errore', synced: 'Sincronizzato' },
  },
} satisfies typeof en;
