export default {
  title: 'Tools',
  measure: 'Measure',
  measureHint: 'Lengths and areas, without saving',
  guidance: {
    stop: 'Stop guiding',
    waiting: 'Waiting for GPS…',
    arrived: 'You have arrived',
    open: 'Open',
    directions: {
      north: 'north',
      northEast: 'north-east',
      east: 'east',
      southEast: 'south-east',
      south: 'south',
      southWest: 'south-west',
      west: 'west',
      northWest: 'north-west',
    },
  },
};
