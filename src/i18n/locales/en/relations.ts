export default {
  title: 'Linked objects',
  link: 'Link object',
  unlink: 'Unlink {{title}}',
  linked: 'Linked',
  picker: {
    instruction: 'Tap an object on the map, or choose one nearby.',
    underTap: 'Several objects are here. Choose one.',
    distance: '{{distance}} away',
    confirm: 'Link',
    noneNearby: 'Nothing to link within {{distance}}',
    lookFurther: 'Move the map and tap an object further away.',
  },
  rejection: {
    duplicateLink: 'These objects are already linked.',
    selfLink: 'An object cannot be linked to itself.',
    layerNotAllowed: 'Objects of this layer cannot be linked here.',
  },
};
