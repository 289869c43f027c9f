import type en from '../en/conflicts';

export default {
  title: 'Risolvi conflitto',
  explanation: {
    bothEdited: '{{name}} ha modificato questo oggetto {{time}}, dopo la tua ultima sincronizzazione.',
    deletedOnServer:
      '{{name}} ha eliminato questo oggetto {{time}}, ma tu l’hai modificato. Se lo ripristini, torna per tutti.',
    deletedOnDevice:
      'Hai eliminato questo oggetto, ma {{name}} l’ha modificato {{time}}. Se lo elimini, le sue modifiche vanno perse.',
  },
  side: { mine: 'Mio', server: 'Server', both: 'Entrambi' },
  changedByBoth: 'Modificato da entrambi',
  noValue: 'Non indicato',
  position: 'Posizione',
  shape: 'Geometria',
  unchanged: 'Invariata',
  moved: 'Spostata',
  movedBy: 'Spostata di {{distance}}',
  reshaped: 'Ridisegnata',
  photosToKeep: 'Foto da tenere',
  tooManyPhotos_one: 'Troppe foto: escludine 1.',
  tooManyPhotos_other: 'Troppe foto: escludine {{count, number}}.',
  equalFields_one: 'Un altro campo è uguale.',
  equalFields_other: 'Altri {{count, number}} campi sono uguali.',
  allFieldsEqual: 'Tutti i campi sono uguali.',
  keepMine: {
    bothEdited: 'Mia versione',
    deletedOnServer: 'Ripristina la mia versione',
    deletedOnDevice: 'Elimina comunque',
  },
  keepServer: {
    bothEdited: 'Versione server',
    deletedOnServer: 'Accetta l’eliminazione',
    deletedOnDevice: 'Ripristina dal server',
  },
  keepSelected: 'Tieni i valori selezionati',
  resolved: 'Conflitto risolto',
} satisfies typeof en;
