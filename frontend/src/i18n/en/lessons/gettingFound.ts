export const gettingFound = {
  searchTerms: {
    title: 'Filling {{maxSearchTermBytes}} bytes',
    introduction:
      "Search terms are a hidden field for words that shoppers type but your text doesn't use. It holds {{maxSearchTermBytes}} bytes. Go over, and Amazon ignores the whole field.",
    advice:
      'Letters such as ä, ß and é take two bytes. Separate words with spaces, use each once, and skip what the title already says. Brand names, ASINs and words like "best" or "new" are not allowed.',
    goodExample: 'flask canteen gym hiking metal reusable',
    badExample: 'best bottle, bottle, bottles, cheap bottle, Norvik, new',
    quiz: {
      first: {
        question: 'What happens when search terms are too long?',
        a: 'The end is cut off',
        b: 'Nothing',
        c: 'The whole field is ignored',
        explanation: 'Over {{maxSearchTermBytes}} bytes, none of the words count.',
      },
      second: {
        question: 'How many bytes does "é" take?',
        a: 'One',
        b: 'Two',
        c: 'Four',
        explanation: 'Accented letters take two, so count bytes and not characters.',
      },
      third: {
        question: 'Which word belongs in the search terms?',
        a: 'A synonym that your title lacks',
        b: "A competitor's brand",
        c: 'The main word of your title',
        explanation: 'Brands are not allowed, and title words are found already.',
      },
    },
  },
  missingTerms: {
    title: 'Words that shoppers use',
    introduction:
      'A listing is mostly found for words that it contains. You may say "bottle" while half of your shoppers type "flask".',
    advice:
      "Similar listings show which words matter: one that most of them use and you don't is a likely gap. Add it only if it is true for your product, or you attract clicks that end in returns.",
    goodExample:
      'Adding "double wall" because most similar listings say it and your bottle has one',
    badExample: 'Adding "with straw" because others rank for it, although yours has none',
    quiz: {
      first: {
        question: 'Which missing word is most worth adding?',
        a: 'One used by a single competitor',
        b: 'One that most similar listings use and that fits yours',
        c: "The market leader's brand",
        explanation: 'Wide use suggests that shoppers look for it, and it must be true.',
      },
      second: {
        question: 'A useful synonym makes your title clumsy. Where does it go?',
        a: 'Into the search terms',
        b: 'Into the title anyway',
        c: 'Into the brand field',
        explanation: "Search terms are made for words that shoppers needn't read.",
      },
      third: {
        question: "Why leave out a popular word that doesn't fit?",
        a: 'It costs an extra fee',
        b: 'It slows down the page',
        c: 'It brings disappointed buyers',
        explanation: 'People who expected something else return it and say so in reviews.',
      },
    },
  },
  shoppingAi: {
    title: 'Answers for the shopping AI',
    introduction:
      'Shoppers now ask Amazon\'s shopping AI whole questions, such as "Can it go in the dishwasher?". It answers from your listing, its attributes and its reviews.',
    advice:
      'If your text is silent, the answer comes from a reviewer or not at all. State size, material, care, contents and who it suits in plain sentences, even when the answer is no.',
    goodExample: 'Care: wash by hand; the lid is dishwasher safe',
    badExample: 'Effortless cleaning for your modern lifestyle',
    quiz: {
      first: {
        question: 'Where does the shopping AI find its answers?',
        a: 'In your listing and its reviews',
        b: 'In your invoices',
        c: 'In your buyer messages',
        explanation: 'It reads the product page, so that is where your facts must be.',
      },
      second: {
        question: "Your product can't go in the dishwasher. What do you write?",
        a: 'Nothing',
        b: '"Wash by hand"',
        c: '"Easy to clean"',
        explanation: 'A clear answer prevents a ruined product and a poor review.',
      },
      third: {
        question: 'Which sentence answers "Will it fit my bag?"',
        a: 'A handy size',
        b: 'Made for travel',
        c: '26 cm tall and 7.8 cm wide',
        explanation: 'Only the measurements let anyone decide.',
      },
    },
  },
};
