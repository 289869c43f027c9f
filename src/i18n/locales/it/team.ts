import type en from '../en/team';

export default {
  title: 'Squadra',
  subtitle: 'All’ultima sincronizzazione di ciascuno',
  hint: 'Chi ha sincronizzato e chi ha conflitti',
  withConflicts_one: '1 su {{memberCount}} ha conflitti',
  withConflicts_other: '{{count, number}} su {{memberCount}} hanno conflitti',
  refresh: 'Aggiorna la squadra',
  updatedAt: 'Aggiornato {{time}}',
  conflictsOn: 'In conflitto: {{titles}}',
  offline: 'Sei offline. Questo è l’ultimo stato ricevuto.',
  empty: 'Ancora nessun dato sulla squadra',
  emptyHint: 'Connettiti per vedere lo stato dei progetti della squadra.',
} satisfies typeof en;
