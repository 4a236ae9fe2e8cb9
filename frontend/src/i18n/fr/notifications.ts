import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifications',
  types: {
    suppressed: { title: 'Offres masquées', description: 'Amazon masque ou bloque une offre' },
    outOfStock: {
      title: 'Rupture de stock',
      description: 'Une de vos meilleures ventes est épuisée',
    },
    buyBoxLost: { title: 'Buy Box perdue', description: 'Votre offre n’est plus mise en avant' },
    rankDrop: { title: 'Termes de recherche', description: 'Un terme suivi quitte la page 1' },
    jobDone: { title: 'Tâches terminées', description: 'Un nouveau résultat vous attend' },
    watchStatus: {
      title: 'Surveillance',
      description: 'Elle démarre, s’arrête ou est interrompue',
    },
  },
  turnOn: 'Activer',
  turnOnLabel: 'Activer les notifications',
  reasons: {
    alerts: 'Recevez une notification quand une offre ne se vend plus.',
    job: 'Recevez une notification dès que le résultat est prêt.',
    settings: 'Les notifications ne sont pas encore activées sur ce téléphone.',
  },
  denied:
    'Les notifications sont bloquées dans les réglages de votre téléphone. Les alertes restent visibles sur l’accueil.',
  quietHours: 'Heures de silence',
  quietHoursDescription: 'Les notifications attendent la fin de cette plage',
  quietTimes: 'Début et fin',
  quietStart: 'Début',
  quietEnd: 'Fin',
  timeZoneNote: 'Les heures suivent le fuseau de votre téléphone : {{timeZone}}.',
  invalidTime: 'Saisissez une heure comme 7, 7h30 ou 22:00.',
  sameTime: 'La fin doit être différente du début.',
};
