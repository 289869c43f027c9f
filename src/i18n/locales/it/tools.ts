import type en from '../en/tools';

export default {
  title: 'Strumenti',
  measure: 'Misura',
  measureHint: 'Lunghezze e superfici',
  guidance: {
    stop: 'Termina la guida',
    waiting: 'In attesa del GPS…',
    arrived: 'Sei sul posto',
    open: 'Apri',
    directions: {
      north: 'a nord',
      northEast: 'a nord-est',
      east: 'a est',
      southEast: 'a sud-est',
      south: 'a sud',
      southWest: 'a sud-ovest',
      west: 'a ovest',
      northWest: 'a nord-ovest',
    },
  },
} satisfies typeof en;
