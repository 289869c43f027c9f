import type en from '../en/map';

export default {
  scale: 'Scala: {{distance}}',
  locate: 'Centra sulla mia posizione',
  omittedShapes: 'Ingrandisci per vedere tutte le geometrie',
  objectsFailed: 'Oggetti non caricati',
  offline: 'Offline · lavoro salvato',
  readOnly: 'Licenza scaduta · sola lettura',
  outsideProject: 'Fuori dal progetto',
  showProject: 'Inquadra tutto il progetto',
  filtered: 'Filtri attivi',
  gps: {
    title: 'GPS: {{status}}',
    openSettings: 'Apri impostazioni',
    labels: {
      good: '± {{accuracy}}',
      poor: 'Debole · ± {{accuracy}}',
      searching: 'Ricerca segnale…',
      off: 'GPS spento',
      approximate: 'Posizione approssimativa',
      denied: 'GPS non autorizzato',
    },
    hints: {
      good: 'La precisione rientra nella soglia di {{threshold}}.',
      poor: 'La precisione non rientra nella soglia di {{threshold}}. Spostati a cielo aperto.',
      searching: 'Ricerca dei satelliti in corso. Attendi a cielo aperto.',
      off: 'Attiva la posizione sul telefono. Intanto puoi disegnare toccando la mappa.',
      approximate:
        'Per rilevare con il GPS serve la posizione esatta. Attivala per Caposaldo nelle impostazioni del telefono.',
      denied:
        'Consenti la posizione a Caposaldo nelle impostazioni del telefono. Intanto puoi disegnare toccando la mappa.',
    },
  },
  toolbar: {
    add: 'Aggiungi',
    select: 'Seleziona',
    address: 'Indirizzo',
    sync: 'Sincronizza',
    selectHint: 'Tocca un oggetto sulla mappa per aprirlo.',
    addressOffline: 'Per cercare un indirizzo serve una connessione.',
    syncOffline: 'Per sincronizzare serve una connessione. Il lavoro è salvato sul telefono.',
    pendingCount_one: '{{count, number}} modifica da inviare',
    pendingCount_other: '{{count, number}} modifiche da inviare',
  },
  layers: {
    open: 'Livelli e strumenti',
    title: 'Livelli',
    none: 'Il progetto non ha ancora livelli.',
    objectCount_one: '{{count, number}} oggetto',
    objectCount_other: '{{count, number}} oggetti',
  },
  add: {
    title: 'Aggiungi un oggetto',
    types: { point: 'Punto', line: 'Linea', polygon: 'Poligono' },
    noLayer: {
      point: 'Il progetto non ha livelli di punti.',
      line: 'Il progetto non ha livelli di linee.',
      polygon: 'Il progetto non ha livelli di poligoni.',
    },
  },
  tappedObjects_one: '{{count, number}} oggetto in questo punto',
  tappedObjects_other: '{{count, number}} oggetti in questo punto',
} satisfies typeof en;
