import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  field: {
    title: 'Ajoutez une photo du produit',
    selected: 'Votre photo',
    remove: 'Retirer la photo',
    sources: { camera: 'Caméra', library: 'Galerie' },
    tips: {
      background: 'Un fond uni, d’une autre couleur.',
      light: 'La lumière du jour, sans flash.',
      framing: 'De près, avec le produit en entier.',
    },
    cameraDeniedTitle: 'Accès à l’appareil photo désactivé',
    cameraDenied:
      'Shelfgrade a besoin de l’appareil photo pour photographier votre produit. Autorisez-le dans les réglages ou choisissez une photo dans la galerie.',
  },
  recent: {
    title: 'Résultats récents',
    failed: 'Échec',
    running: 'En cours',
    showMore: 'Afficher plus',
  },
  errors: {
    photoUnreadable: 'Ce fichier est endommagé ou n’est pas une photo. Choisissez-en un autre.',
    photoTooLarge: 'Cette photo dépasse {{limit}} Ko. Recadrez-la ou choisissez-en une autre.',
    photoTooManyPixels: 'Cette photo dépasse {{limit}} mégapixels. Choisissez-en une plus petite.',
    photoTooSmall:
      'Cette photo ne mesure que {{sidePx, number}} px, trop peu pour une image nette de {{limit, number}} px. Utilisez l’original ou reprenez-la.',
    photoWithoutProduct:
      'Aucun produit n’a été trouvé sur cette photo. Reprenez-la sur un fond uni.',
    dailyPhotoLimitReached:
      'Vous avez atteint la limite de {{limit}} photos par jour. Elle est réinitialisée à minuit UTC.',
    cameraUnavailable:
      'Impossible d’ouvrir l’appareil photo. Choisissez plutôt une photo dans la galerie.',
    gallerySaveFailed:
      'Impossible d’enregistrer l’image. Vérifiez l’espace libre de votre téléphone.',
  },
};
