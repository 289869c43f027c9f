export default {
  untitled: 'Oggetto senza nome',
  yes: 'Sì',
  no: 'No',
  noValue: 'Non indicato',
  edit: 'Modifica',
  guideMe: 'Guidami',
  delete: 'Elimina',
  deleted: 'Oggetto eliminato.',
  geometryType: { point: 'Punto', line: 'Linea', polygon: 'Poligono' },
  vertexCount_one: '{{count, number}} vertice',
  vertexCount_other: '{{count, number}} vertici',
  gpsAccuracy: 'GPS ± {{accuracy}}',
  geometry: 'Geometria',
  editedByYou: 'Modificato da te {{time}}',
  editedBy: 'Modificato da {{name}} {{time}}',
  conflict: {
    message: 'L’oggetto è stato modificato anche sul server. Scegli cosa tenere.',
    resolve: 'Risolvi conflitto',
    resolveFirst: 'Prima risolvi il conflitto.',
  },
  syncFailure: { title: 'Non sincronizzato', details: 'Dettagli' },
  missing: { title: 'L’oggetto non c’è più', message: 'È stato eliminato, su questo telefono o da un collega.' },
  deleteDialog: {
    title: 'Eliminare «{{title}}»?',
    newMessage:
      'Esiste solo su questo telefono. Verranno eliminati anche foto e collegamenti, senza poterli recuperare.',
    syncedMessage:
      'Verranno eliminati anche foto e collegamenti. Alla prossima sincronizzazione sparirà per tutta la squadra.',
  },
};
