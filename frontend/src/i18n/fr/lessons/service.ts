import type { service as english } from '../../en/lessons/service';

export const service: typeof english = {
  reviewAnalysis: {
    title: 'La plainte qui coûte des étoiles',
    introduction:
      'Un avis furieux est une opinion. La même plainte dans vingt avis est un chantier. Regroupez les avis par thème et commencez par celui qui pèse le plus sur la moyenne.',
    advice:
      'Chaque plainte a l’une de trois causes : la fiche promet trop, le produit déçoit ou l’emballage cède. Blessure, incendie ou allergie passent avant tout, même rares.',
    goodExample:
      '23 avis citent un bouchon qui fuit : changer le joint et retirer « étanche » d’ici là',
    badExample: 'Réécrire la fiche après un seul avis sur la couleur',
    quiz: {
      first: {
        question: 'Que traitez-vous en premier ?',
        a: 'Un signalement de brûlure',
        b: 'Dix remarques sur la couleur',
        c: 'Cinq sur la boîte',
        explanation: 'La sécurité d’abord, quel que soit le nombre.',
      },
      second: {
        question: 'Beaucoup l’imaginaient plus grand. Que faire ?',
        a: 'Baisser le prix',
        b: 'Donner les dimensions et une image à l’échelle',
        c: 'Renforcer la boîte',
        explanation: 'Le produit est bon, mais la fiche crée une fausse attente.',
      },
      third: {
        question: 'Peut-on répondre publiquement à un avis ?',
        a: 'Oui, toujours',
        b: 'Seulement avec le registre des marques',
        c: 'Non',
        explanation:
          'Amazon a supprimé les commentaires publics. Vous pouvez répondre à un acheteur qui vous écrit.',
      },
    },
  },
  buyerMessages: {
    title: 'Répondre sans risque',
    introduction:
      'Répondez sous 24 heures, week-end compris, dans la langue de l’acheteur. Dites ce que vous allez faire, sans promettre une date que vous ignorez.',
    advice:
      'Ne demandez jamais un bon avis ni sa modification, et n’offrez rien en échange. Pas de promotion, de lien ni de coordonnées. Ne niez aucun droit : la plupart des achats en ligne ouvrent 14 jours de rétractation.',
    goodExample:
      'Nous sommes désolés que le bouchon fuie. Nous vous en envoyons un autre sans frais.',
    badExample: 'Nous vous rembourserons dès que vous aurez retiré votre avis.',
    quiz: {
      first: {
        question: 'Dans quel délai répondre à un acheteur ?',
        a: 'Sous une semaine',
        b: 'Sous 24 heures',
        c: 'Le jour ouvré suivant',
        explanation: 'Les 24 heures courent aussi les week-ends et jours fériés.',
      },
      second: {
        question: 'Quelle phrase est permise ?',
        a: 'Pouvez-vous envoyer une photo du dommage ?',
        b: 'Cinq étoiles nous feraient plaisir.',
        c: 'Voici 10 % sur votre prochain achat.',
        explanation:
          'Elle aide à régler le problème. Les autres réclament une note ou font de la promotion.',
      },
      third: {
        question: 'Le problème est réglé. Pouvez-vous demander de modifier l’avis ?',
        a: 'Oui, poliment',
        b: 'Oui, une fois',
        c: 'Non',
        explanation: 'Demander une modification ou un retrait est interdit sous toute forme.',
      },
    },
  },
  returns: {
    title: 'Moins de retours',
    introduction:
      'Un retour vous coûte la vente, une partie des frais et souvent le produit. Son motif indique où agir.',
    advice:
      '« Non conforme » et « mauvaise taille » visent la fiche, « défectueux » et « pièces manquantes » le produit, et la casse en transport l’emballage. Commencez par le plus grand groupe sur lequel vous pouvez agir.',
    goodExample: 'Ajouter un guide des tailles après de nombreux retours « trop petit »',
    badExample: 'Cacher les dimensions pour ne décourager personne',
    quiz: {
      first: {
        question: 'La plupart des retours disent « non conforme à la description ». Que changer ?',
        a: 'Le transporteur',
        b: 'Le prix',
        c: 'La fiche',
        explanation:
          'Les acheteurs ont reçu autre chose que ce que le texte et les images annonçaient.',
      },
      second: {
        question: 'Les articles arrivent souvent cabossés. Que changer ?',
        a: 'L’emballage',
        b: 'Le titre',
        c: 'Les termes de recherche',
        explanation: 'La casse en transport demande une meilleure protection.',
      },
      third: {
        question: 'Sur quel motif avez-vous le moins de prise ?',
        a: 'Pièces manquantes',
        b: 'N’en veut plus',
        c: 'Incompatible',
        explanation: 'Changer d’avis appartient à l’acheteur. Le reste a une solution.',
      },
    },
  },
};
