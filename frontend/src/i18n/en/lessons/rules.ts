export const rules = {
  promotionalClaims: {
    title: "Offers don't belong in the text",
    introduction:
      'Titles, bullets and descriptions describe the product. Prices, shipping, stock and rankings change, and Amazon shows them itself, so phrases like "best seller" or "free shipping" are banned.',
    advice:
      'The same goes for web addresses, contact details and requests for reviews. Another brand may appear only to say truthfully what your product fits.',
    goodExample: 'Norvik Replacement Lid, compatible with Brimlow bottles',
    badExample: 'Best seller! Free shipping, only £19.99 at norvik.example',
    quiz: {
      first: {
        question: 'Which phrase is allowed in a title?',
        a: 'On sale',
        b: 'Best seller',
        c: 'Pack of 2',
        explanation: 'A count describes the product. The others are promotion.',
      },
      second: {
        question: 'How may you mention another brand?',
        a: '"Compatible with", if it is true',
        b: '"Just like"',
        c: 'As a hidden search term',
        explanation:
          'True compatibility is allowed. Comparisons and brands in search terms are not.',
      },
      third: {
        question: 'May the description give your web address?',
        a: 'Yes, at the end',
        b: 'No',
        c: 'Only for support',
        explanation: 'No visible field may hold a link or contact details.',
      },
    },
  },
  greenClaims: {
    title: 'Green claims need proof',
    introduction:
      'Since September 2026 the EU bans general claims such as "eco-friendly" unless you say in the same place what exactly is meant, or hold a recognised label such as the EU Ecolabel.',
    advice:
      'Calling a product "carbon neutral" because of offsets is banned there outright. The UK expects evidence for every green claim. Replace the adjective with a fact that you can prove.',
    goodExample: 'The box is made of 90% recycled cardboard',
    badExample: 'Eco-friendly, sustainable and carbon neutral',
    quiz: {
      first: {
        question: 'Which claim is safest, if you can prove it?',
        a: 'Kind to the planet',
        b: 'Body made of 80% recycled steel',
        c: 'A green choice',
        explanation: 'It names a part and a figure. The others are general claims.',
      },
      second: {
        question: 'You pay for offsets. May you write "carbon neutral" in the EU?',
        a: 'Yes',
        b: 'Yes, with the certificate',
        c: 'No',
        explanation: 'Neutrality that rests on offsetting is always banned for products.',
      },
      third: {
        question: 'What does the UK require for a green claim?',
        a: 'Evidence',
        b: 'A green logo',
        c: 'Nothing',
        explanation: 'The Green Claims Code expects every claim to be backed up.',
      },
    },
  },
  healthClaims: {
    title: 'Health and hygiene claims',
    introduction:
      'Saying that a product cures, treats or prevents a condition is a medical claim. It needs a licensed medicine or medical device, and is never allowed for food or supplements.',
    advice:
      'Words like "antibacterial" or "repellent" can make your product a biocide, with its own approval. A biocide may not be advertised as harmless, natural or non-toxic. If you lack the approval, describe what the product is and how it feels.',
    goodExample: 'A rich cream with calendula oil for dry hands',
    badExample: 'Cures eczema and kills 99% of bacteria',
    quiz: {
      first: {
        question: 'Which wording is a medical claim?',
        a: 'Cures eczema',
        b: 'Absorbs quickly',
        c: 'For dry skin',
        explanation: 'It promises to heal a disease. The others describe a cosmetic.',
      },
      second: {
        question: 'What can "antibacterial" require?',
        a: 'A higher price',
        b: 'A second image',
        c: 'Approval as a biocide',
        explanation: 'Claims about killing or repelling organisms fall under biocide law.',
      },
      third: {
        question: 'You sell an approved insect spray. May you call it "harmless"?',
        a: 'Yes',
        b: 'No',
        c: 'Only in the title',
        explanation: 'Advertising for biocides must not play down their risks.',
      },
    },
  },
};
