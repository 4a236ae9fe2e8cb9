import type { profit as english } from '../../en/lessons/profit';

export const profit: typeof english = {
  fees: {
    title: 'Ce que rapporte une vente',
    introduction:
      'Le prix payé comprend la TVA, qui ne vous revient pas. Du reste, retirez la commission d’Amazon, l’expédition, le stockage, l’envoi à l’entrepôt et votre coût d’achat.',
    advice:
      'La commission porte sur le prix TTC. Les frais d’expédition dépendent de la taille et du poids emballés : un centimètre peut changer de tranche. La marge est le bénéfice divisé par le prix HT.',
    goodExample:
      '24,00 € de prix − 4,00 € de TVA − 7,50 € de frais − 6,00 € d’achat = 6,50 € de bénéfice',
    badExample: '24,00 € de prix − 6,00 € d’achat = 18,00 € de bénéfice',
    quiz: {
      first: {
        question: 'Un prix de 24 € comprend 20 % de TVA. Quel est le prix HT ?',
        a: '19,20 €',
        b: '20,00 €',
        c: '24,00 €',
        explanation: 'Divisez par 1,2. Retirer 20 % du prix TTC enlève trop.',
      },
      second: {
        question: 'De quoi dépendent les frais d’expédition FBA ?',
        a: 'Surtout de la taille et du poids emballés',
        b: 'De votre note',
        c: 'Du nombre d’images',
        explanation: 'Amazon classe l’unité emballée dans une tranche de taille et de poids.',
      },
      third: {
        question: 'Qu’est-ce que le prix d’équilibre ?',
        a: 'Votre coût d’achat',
        b: 'Le prix du concurrent le moins cher',
        c: 'Le prix le plus bas sans perte',
        explanation: 'Il couvre TVA, frais et coûts, sans rien laisser.',
      },
    },
  },
  advertising: {
    title: 'Des enchères rentables',
    introduction:
      'L’ACOS est la dépense publicitaire divisée par les ventes qu’elle a générées. Votre ACOS d’équilibre est le bénéfice avant publicité divisé par le prix. Au-delà, chaque vente sponsorisée perd de l’argent.',
    advice:
      'L’enchère maximale est prix × ACOS cible × taux de conversion. Une meilleure fiche transforme plus de clics en commandes et permet d’enchérir plus haut à ACOS égal.',
    goodExample: '25 € × 20 % d’ACOS cible × 10 % de conversion = 0,50 € le clic',
    badExample: 'Enchérir 1,50 € parce qu’Amazon le suggère',
    quiz: {
      first: {
        question: 'Vous gagnez 6 € avant publicité sur 24 €. Votre ACOS d’équilibre ?',
        a: '6 %',
        b: '18 %',
        c: '25 %',
        explanation: '6 € ÷ 24 € font 25 %.',
      },
      second: {
        question: 'Prix 20 €, ACOS cible 25 %, conversion 10 %. L’enchère maximale ?',
        a: '0,25 €',
        b: '0,50 €',
        c: '5,00 €',
        explanation: '20 € × 25 % × 10 % font 0,50 €.',
      },
      third: {
        question: 'Votre taux de conversion double. Et l’enchère maximale ?',
        a: 'Elle double',
        b: 'Elle diminue de moitié',
        c: 'Elle ne change pas',
        explanation: 'Il faut deux fois moins de clics par vente : chacun peut coûter le double.',
      },
    },
  },
  reorder: {
    title: 'Commander avant la rupture',
    introduction:
      'Une offre sans stock ne vend rien et perd sa visibilité. Commandez quand le stock atteint le point de commande : ventes par jour × (délai + jours de sécurité).',
    advice:
      'Le délai court de la commande à la mise en vente : production, transport et réception chez Amazon compris. Les jours de sécurité couvrent les retards et les fortes semaines.',
    goodExample: '10 par jour × (30 jours de délai + 10 de sécurité) = commander à 400 unités',
    badExample: 'Commander à l’ouverture du dernier carton',
    quiz: {
      first: {
        question: '5 ventes par jour, 20 jours de délai, 10 de sécurité. Quand commander ?',
        a: 'À 100 unités',
        b: 'À 150 unités',
        c: 'À 200 unités',
        explanation: '5 × (20 + 10) font 150.',
      },
      second: {
        question: 'Quand le délai prend-il fin ?',
        a: 'Au paiement',
        b: 'À la sortie de l’usine',
        c: 'Quand la marchandise peut être vendue',
        explanation: 'Le transport et la réception comptent aussi.',
      },
      third: {
        question: 'À quoi servent les jours de sécurité ?',
        a: 'Aux retards et aux pics de demande',
        b: 'À réduire les frais de stockage',
        c: 'Au délai de retour',
        explanation: 'C’est une réserve pour l’imprévu.',
      },
    },
  },
};
