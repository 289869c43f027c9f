import type en from '../en/auth';

export default {
  tagline: 'Rilievi e ispezioni sul campo,\ncon o senza connessione.',
  continueWithGoogle: 'Continua con Google',
  signingIn: 'Accesso in corso…',
  accountHint: 'Usa l’account registrato dalla tua organizzazione.',
  offline: 'Sei offline. Connettiti per accedere.',
  failed: 'Accesso non riuscito',
  cancelled: 'Accesso annullato.',
  sessionExpired: 'La sessione è scaduta. Accedi di nuovo: il tuo lavoro è ancora su questo telefono.',
  licenceRefused: 'Nessuna licenza attiva, contatta l’amministratore',
  pendingKept_one: '1 modifica resta su questo telefono. Potrai inviarla quando la licenza sarà di nuovo attiva.',
  pendingKept_other:
    '{{count, number}} modifiche restano su questo telefono. Potrai inviarle quando la licenza sarà di nuovo attiva.',
  checkAgain: 'Verifica di nuovo',
  signOut: 'Esci',
} satisfies typeof en;
