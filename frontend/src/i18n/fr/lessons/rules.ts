import type { rules as english } from '../../en/lessons/rules';

export const rules: typeof english = {
  promotionalClaims: {
    title: 'Pas de promotion dans le texte',
    introduction:
      'Titre, puces et description décrivent le produit. Prix, livraison, stock et classement changent, et Amazon les affiche lui-même : « meilleure vente » ou « livraison gratuite » sont donc interdits.',
    advice:
      'Il en va de même des adresses web, des coordonnées et des demandes d’avis. Une autre marque ne peut figurer que pour indiquer une compatibilité réelle.',
    goodExample: 'Norvik Bouchon de rechange, compatible avec les gourdes Brimlow',
    badExample: 'Meilleure vente ! Livraison gratuite, 19,99 € seulement sur norvik.example',
    quiz: {
      first: {
        question: 'Quelle mention est permise dans un titre ?',
        a: 'En promotion',
        b: 'Meilleure vente',
        c: 'Lot de 2',
        explanation: 'La quantité décrit le produit. Le reste est de la promotion.',
      },
      second: {
        question: 'Comment citer une autre marque ?',
        a: '« Compatible avec », si c’est vrai',
        b: '« Comme »',
        c: 'En terme de recherche caché',
        explanation:
          'Une compatibilité réelle est permise, pas les comparaisons ni les marques en termes de recherche.',
      },
      third: {
        question: 'La description peut-elle donner votre adresse web ?',
        a: 'Oui, à la fin',
        b: 'Non',
        c: 'Seulement pour l’assistance',
        explanation: 'Aucun champ visible ne peut contenir de lien ni de coordonnées.',
      },
    },
  },
  greenClaims: {
    title: 'Prouver ses allégations vertes',
    introduction:
      'Depuis septembre 2026, l’UE interdit les allégations générales comme « écologique », sauf à préciser au même endroit ce qu’elles recouvrent ou à détenir un label reconnu comme l’Écolabel européen.',
    advice:
      'Dire un produit « neutre en carbone » grâce à la compensation y est toujours interdit. Le Royaume-Uni attend des preuves pour toute allégation. Remplacez l’adjectif par un fait démontrable.',
    goodExample: 'La boîte contient 90 % de carton recyclé',
    badExample: 'Écologique, durable et neutre en carbone',
    quiz: {
      first: {
        question: 'Quelle allégation est la plus sûre, preuve à l’appui ?',
        a: 'Bon pour la planète',
        b: 'Corps en acier recyclé à 80 %',
        c: 'Un choix vert',
        explanation: 'Elle nomme une pièce et un chiffre. Les autres sont générales.',
      },
      second: {
        question:
          'Vous financez une compensation. Pouvez-vous écrire « neutre en carbone » dans l’UE ?',
        a: 'Oui',
        b: 'Oui, avec le certificat',
        c: 'Non',
        explanation:
          'La neutralité fondée sur la compensation est toujours interdite pour un produit.',
      },
      third: {
        question: 'Qu’exige le Royaume-Uni pour une allégation verte ?',
        a: 'Des preuves',
        b: 'Un logo vert',
        c: 'Rien',
        explanation: 'Le Green Claims Code demande que chaque allégation soit étayée.',
      },
    },
  },
  healthClaims: {
    title: 'Santé et hygiène',
    introduction:
      'Dire qu’un produit guérit, traite ou prévient une maladie est une allégation médicale. Elle suppose un médicament autorisé ou un dispositif médical, et n’est jamais permise pour un aliment ou un complément.',
    advice:
      'Des mots comme « antibactérien » ou « répulsif » peuvent faire de votre produit un biocide, soumis à autorisation. Un biocide ne peut être dit inoffensif, naturel ou non toxique. Sans autorisation, décrivez le produit et sa sensation.',
    goodExample: 'Une crème riche à l’huile de calendula pour les mains sèches',
    badExample: 'Guérit l’eczéma et tue 99 % des bactéries',
    quiz: {
      first: {
        question: 'Quelle formule est une allégation médicale ?',
        a: 'Guérit l’eczéma',
        b: 'Pénètre vite',
        c: 'Pour peaux sèches',
        explanation: 'Elle promet de guérir une maladie. Les autres décrivent un cosmétique.',
      },
      second: {
        question: 'Que peut exiger le mot « antibactérien » ?',
        a: 'Un prix plus élevé',
        b: 'Une deuxième image',
        c: 'Une autorisation biocide',
        explanation: 'Tuer ou repousser des organismes relève de la réglementation des biocides.',
      },
      third: {
        question: 'Votre insecticide est autorisé. Pouvez-vous le dire « inoffensif » ?',
        a: 'Oui',
        b: 'Non',
        c: 'Seulement dans le titre',
        explanation: 'La publicité d’un biocide ne doit pas minimiser ses risques.',
      },
    },
  },
};
