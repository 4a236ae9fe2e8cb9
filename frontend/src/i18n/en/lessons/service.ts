export const service = {
  reviewAnalysis: {
    title: 'Find the complaint that costs stars',
    introduction:
      'One angry review is an opinion. The same complaint in twenty is a task. Group reviews by topic, and start with the one that pulls your average down most.',
    advice:
      'Each complaint has one of three fixes: the listing promised too much, the product falls short, or the packaging failed. Reports of injury, fire or allergy come before everything, however rare.',
    goodExample:
      '23 reviews mention a leaking lid: change the seal and drop "leak-proof" until then',
    badExample: 'Rewriting the listing after one review about the colour',
    quiz: {
      first: {
        question: 'Which do you deal with first?',
        a: 'One report of a burn',
        b: 'Ten remarks about the colour',
        c: 'Five about the box',
        explanation: 'Safety comes first, whatever the count.',
      },
      second: {
        question: 'Many buyers expected it to be bigger. What helps?',
        a: 'A lower price',
        b: 'Dimensions and a picture for scale',
        c: 'A stronger box',
        explanation: 'The product is fine, but the listing set the wrong expectation.',
      },
      third: {
        question: 'Can you answer a review in public?',
        a: 'Yes, always',
        b: 'Only with Brand Registry',
        c: 'No',
        explanation: 'Amazon ended public comments. You may answer a buyer who writes to you.',
      },
    },
  },
  buyerMessages: {
    title: 'Answer buyers safely',
    introduction:
      "Answer within 24 hours, weekends included, in the buyer's language. Say what you will do, and promise no date that you don't have.",
    advice:
      "Never ask for a good review or for one to be changed, and offer nothing in return for one. Leave out marketing, links and contact details. Don't deny a legal right: most online orders can be cancelled within 14 days.",
    goodExample: "We're sorry that the lid leaks. We'll send you a replacement free of charge.",
    badExample: "We'll refund you as soon as you remove your review.",
    quiz: {
      first: {
        question: 'How soon should you answer a buyer?',
        a: 'Within a week',
        b: 'Within 24 hours',
        c: 'On the next working day',
        explanation: 'The 24 hours run on weekends and holidays too.',
      },
      second: {
        question: 'Which sentence is allowed?',
        a: 'Could you send a photo of the damage?',
        b: "We'd love five stars.",
        c: 'Here is 10% off your next order.',
        explanation: 'It helps to solve the case. The others ask for a good review or advertise.',
      },
      third: {
        question: 'You have solved the problem. May you ask them to update their review?',
        a: 'Yes, politely',
        b: 'Yes, once',
        c: 'No',
        explanation: 'Asking for a change or removal is banned in any form.',
      },
    },
  },
  returns: {
    title: 'Fewer returns',
    introduction:
      'A return costs you the sale, part of the fees and often the product. Its reason tells you where to act.',
    advice:
      '"Not as described" and "doesn\'t fit" point to the listing. "Defective" and "missing parts" point to the product. Damage in transit points to the packaging. Start with the largest group that you can influence.',
    goodExample: 'Adding a size chart after many "too small" returns',
    badExample: 'Hiding the dimensions so that nobody is put off',
    quiz: {
      first: {
        question: 'Most returns say "not as described". What do you change?',
        a: 'The carrier',
        b: 'The price',
        c: 'The listing',
        explanation: 'Buyers got something other than what text and images led them to expect.',
      },
      second: {
        question: 'Items keep arriving dented. What do you change?',
        a: 'The packaging',
        b: 'The title',
        c: 'The search terms',
        explanation: 'Damage in transit calls for better protection.',
      },
      third: {
        question: 'Which reason can you influence least?',
        a: 'Missing parts',
        b: 'No longer wanted',
        c: 'Not compatible',
        explanation: "A change of mind is the buyer's. The others have a fix.",
      },
    },
  },
};
