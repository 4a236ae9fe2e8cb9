import type { gettingFound as english } from '../../en/lessons/gettingFound';

export const gettingFound: typeof english = {
  searchTerms: {
    title: 'Remplir {{maxSearchTermBytes}} octets',
    introduction:
      'Les termes de recherche sont un champ caché pour les mots que les clients saisissent et que votre texte n’emploie pas. Il contient {{maxSearchTermBytes}} octets. Au-delà, Amazon ignore tout le champ.',
    advice:
      'Les lettres comme é, ç et ä prennent deux octets. Séparez les mots par des espaces, sans doublon ni mot du titre. Les marques, les ASIN et les mots comme « meilleur » ou « nouveau » sont interdits.',
    goodExample: 'bidon bouteille fitness randonnée métal réutilisable',
    badExample: 'meilleure gourde, gourde, gourdes, gourde pas cher, Norvik, nouveau',
    quiz: {
      first: {
        question: 'Que se passe-t-il si le champ est trop long ?',
        a: 'La fin est coupée',
        b: 'Rien',
        c: 'Tout le champ est ignoré',
        explanation: 'Au-delà de {{maxSearchTermBytes}} octets, aucun mot ne compte.',
      },
      second: {
        question: 'Combien d’octets prend un « é » ?',
        a: 'Un',
        b: 'Deux',
        c: 'Quatre',
        explanation: 'Une lettre accentuée en prend deux : comptez les octets, pas les caractères.',
      },
      third: {
        question: 'Quel mot a sa place dans ce champ ?',
        a: 'Un synonyme absent du titre',
        b: 'La marque d’un concurrent',
        c: 'Le mot principal du titre',
        explanation: 'Les marques sont interdites, et les mots du titre sont déjà pris en compte.',
      },
    },
  },
  missingTerms: {
    title: 'Les mots des clients',
    introduction:
      'Une fiche est surtout trouvée pour les mots qu’elle contient. Vous écrivez « gourde », mais beaucoup de clients saisissent « bouteille ».',
    advice:
      'Les fiches similaires montrent les mots qui comptent : celui que la plupart emploient, et pas vous, est sans doute un manque. Ne l’ajoutez que s’il est vrai pour votre produit, sinon les clics finissent en retours.',
    goodExample:
      'Ajouter « double paroi » parce que la plupart le disent et que c’est le cas de votre gourde',
    badExample:
      'Ajouter « avec paille » parce que cela réussit aux autres, alors que la vôtre n’en a pas',
    quiz: {
      first: {
        question: 'Quel mot manquant ajouter en priorité ?',
        a: 'Celui d’un seul concurrent',
        b: 'Celui que la plupart emploient et qui vous correspond',
        c: 'La marque du leader',
        explanation: 'Un emploi fréquent suggère qu’on le recherche, et il doit être vrai.',
      },
      second: {
        question: 'Un bon synonyme alourdit le titre. Où le mettre ?',
        a: 'Dans les termes de recherche',
        b: 'Dans le titre quand même',
        c: 'Dans le champ de la marque',
        explanation: 'Les termes de recherche servent aux mots que personne n’a besoin de lire.',
      },
      third: {
        question: 'Pourquoi écarter un mot populaire mais inexact ?',
        a: 'Il entraîne des frais',
        b: 'Il ralentit la page',
        c: 'Il amène des clients déçus',
        explanation: 'Qui attendait autre chose renvoie le produit et le dit dans son avis.',
      },
    },
  },
  shoppingAi: {
    title: 'Répondre à l’IA d’achat',
    introduction:
      'Les clients posent de vraies questions à l’IA d’achat d’Amazon, comme « Passe-t-elle au lave-vaisselle ? ». Elle répond d’après votre fiche, ses attributs et ses avis.',
    advice:
      'Si votre texte se tait, la réponse vient d’un avis, ou ne vient pas. Indiquez clairement taille, matière, entretien, contenu et public visé, même quand la réponse est non.',
    goodExample: 'Entretien : laver à la main, le bouchon passe au lave-vaisselle',
    badExample: 'Un nettoyage sans effort pour votre vie moderne',
    quiz: {
      first: {
        question: 'Où l’IA d’achat trouve-t-elle ses réponses ?',
        a: 'Dans votre fiche et ses avis',
        b: 'Dans vos factures',
        c: 'Dans vos messages',
        explanation: 'Elle lit la page produit : vos informations doivent s’y trouver.',
      },
      second: {
        question: 'Votre produit ne va pas au lave-vaisselle. Qu’écrivez-vous ?',
        a: 'Rien',
        b: '« Laver à la main »',
        c: '« Facile à nettoyer »',
        explanation: 'Une réponse claire évite un produit abîmé et un mauvais avis.',
      },
      third: {
        question: 'Qu’est-ce qui répond à « Tient-elle dans mon sac ? »',
        a: 'Un format pratique',
        b: 'Pensée pour le voyage',
        c: '26 cm de haut et 7,8 cm de large',
        explanation: 'Seules les dimensions permettent de décider.',
      },
    },
  },
};
