export default {
  title: 'Oggetti collegati',
  link: 'Collega oggetto',
  unlink: 'Scollega {{title}}',
  linked: 'Collegato',
  picker: {
    instruction: 'Tocca un oggetto sulla mappa o scegline uno vicino.',
    underTap: 'Qui ci sono più oggetti. Scegline uno.',
    distance: 'a {{distance}}',
    confirm: 'Collega',
    noneNearby: 'Niente da collegare entro {{distance}}',
    lookFurther: 'Sposta la mappa e tocca un oggetto più lontano.',
  },
  rejection: {
    duplicateLink: 'Questi oggetti sono già collegati.',
    selfLink: 'Un oggetto non può essere collegato a sé stesso.',
    layerNotAllowed: 'Gli oggetti di questo livello non si possono collegare qui.',
  },
};
