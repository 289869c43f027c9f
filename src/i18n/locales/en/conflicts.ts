export default {
  title: 'Resolve conflict',
  explanation: {
    bothEdited: '{{name}} changed this object {{time}}, after your last sync.',
    deletedOnServer:
      '{{name}} deleted this object {{time}}, but you edited it. Keeping yours restores it for everyone.',
    deletedOnDevice:
      'You deleted this object, but {{name}} changed it {{time}}. Deleting it also removes those changes.',
  },
  side: { mine: 'Mine', server: 'Server', both: 'Both' },
  changedByBoth: 'Changed by both',
  noValue: 'Not set',
  position: 'Position',
  shape: 'Shape',
  unchanged: 'Unchanged',
  moved: 'Moved',
  movedBy: 'Moved {{distance}}',
  reshaped: 'Redrawn',
  photosToKeep: 'Photos to keep',
  tooManyPhotos_one: 'Too many photos: leave out 1.',
  tooManyPhotos_other: 'Too many photos: leave out {{count, number}}.',
  equalFields_one: '1 other field is the same.',
  equalFields_other: '{{count, number}} other fields are the same.',
  allFieldsEqual: 'All fields are the same.',
  keepMine: {
    bothEdited: 'Keep mine',
    deletedOnServer: 'Keep mine: restore it',
    deletedOnDevice: 'Keep mine: delete it',
  },
  keepServer: {
    bothEdited: 'Keep server',
    deletedOnServer: 'Keep server: delete it',
    deletedOnDevice: 'Keep server: restore it',
  },
  keepSelected: 'Keep selected values',
  resolved: 'Conflict resolved',
};
