import type en from '../en/conflicts';

export default {
  title: 'Risolvi conflitto',
  explanation: {
    bothEdited: '{{name}} ha modificato questo oggetto {{time}}, dopo la tua ultima sincronizzazione.',
    deletedOnServer:
      '{{name}} ha eliminato questo oggetto {{time}}, ma tu l’hai modificato. Se tieni il tuo, viene ripristinato per tutti.',
    deletedOnDevice:
      'Hai eliminato questo oggetto, ma {{name}} l’ha modificato {{time}}. Se lo elimini, spariscono anche le sue modifiche.',
  },
  side: { mine: 'Mio', server: 'Server', both: 'Entrambi' },
  changedByBoth: 'Cambiato da entrambi',
  noValue: 'Vuoto',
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
    bothEdited: 'Tieni il mio',
    deletedOnServer: 'Tieni il mio: ripristinalo',
    deletedOnDevice: 'Tieni il mio: eliminalo',
  },
  keepServer: {
    bothEdited: 'Tieni il server',
    deletedOnServer: 'Tieni il server: eliminalo',
    deletedOnDevice: 'Tieni il server: ripristinalo',
  },
  keepSelected: 'Tieni i valori selezionati',
  resolved: 'Conflitto risolto',
} satisfies typeof en;
