import type en from '../en/errors';

export default {
  unknown: 'Si è verificato un problema. Riprova.',
  network: 'Server non raggiungibile. Controlla la connessione.',
} satisfies typeof en;
