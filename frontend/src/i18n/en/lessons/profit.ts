export const profit = {
  fees: {
    title: 'What a sale really earns',
    introduction:
      "The price that a shopper pays includes VAT, which is not yours. From the rest come Amazon's referral fee, fulfilment, storage, shipping to the warehouse and what the product cost you.",
    advice:
      'The referral fee is a share of the price with VAT. Fulfilment depends on the packed size and weight, so one centimetre can change the band. Margin is profit divided by the price without VAT.',
    goodExample: '€24.00 price − €4.00 VAT − €7.50 fees − €6.00 cost = €6.50 profit',
    badExample: '€24.00 price − €6.00 cost = €18.00 profit',
    quiz: {
      first: {
        question: 'A price of €24 includes 20% VAT. What is it without?',
        a: '€19.20',
        b: '€20.00',
        c: '€24.00',
        explanation: 'Divide by 1.2. Taking 20% off the full price removes too much.',
      },
      second: {
        question: 'What sets the FBA fulfilment fee?',
        a: 'Mainly packed size and weight',
        b: 'Your star rating',
        c: 'The number of images',
        explanation: 'Amazon sorts the packed unit into a band by size and weight.',
      },
      third: {
        question: 'What is the break-even price?',
        a: 'Your unit cost',
        b: "The lowest competitor's price",
        c: 'The lowest price without a loss',
        explanation: 'It covers VAT, fees and costs and leaves nothing over.',
      },
    },
  },
  advertising: {
    title: 'Bids that stay profitable',
    introduction:
      'ACOS is ad spend divided by the sales that the ads brought. Your break-even ACOS is your profit before ads divided by the price. Above it, each advertised sale loses money.',
    advice:
      'The highest sensible bid is price × target ACOS × conversion rate. A better listing turns more clicks into orders, which lets you bid more for the same ACOS.',
    goodExample: '€25 × 20% target ACOS × 10% conversion = €0.50 a click',
    badExample: 'Bidding €1.50 because Amazon suggests it',
    quiz: {
      first: {
        question: 'You earn €6 before ads on a €24 sale. What is your break-even ACOS?',
        a: '6%',
        b: '18%',
        c: '25%',
        explanation: '€6 ÷ €24 is 25%.',
      },
      second: {
        question: 'Price €20, target ACOS 25%, conversion 10%. What is the highest bid?',
        a: '€0.25',
        b: '€0.50',
        c: '€5.00',
        explanation: '€20 × 25% × 10% is €0.50.',
      },
      third: {
        question: 'Your conversion rate doubles. What happens to the highest bid?',
        a: 'It doubles',
        b: 'It halves',
        c: 'It stays the same',
        explanation: 'You need half as many clicks for a sale, so each may cost twice as much.',
      },
    },
  },
  reorder: {
    title: 'Reorder before you run out',
    introduction:
      'An offer without stock sells nothing and drops out of sight. Order when your stock reaches the reorder point: daily sales × (lead days + safety days).',
    advice:
      "Lead time runs from your order until the goods can be sold, so it includes production, freight and Amazon's check-in. Safety days cover delays and busy weeks.",
    goodExample: '10 a day × (30 lead days + 10 safety days) = order at 400 units',
    badExample: 'Ordering when the last carton is opened',
    quiz: {
      first: {
        question: 'You sell 5 a day, with 20 lead days and 10 safety days. When do you order?',
        a: 'At 100 units',
        b: 'At 150 units',
        c: 'At 200 units',
        explanation: '5 × (20 + 10) is 150.',
      },
      second: {
        question: 'When does lead time end?',
        a: 'When you pay',
        b: 'When the goods leave the factory',
        c: 'When the goods can be sold',
        explanation: 'Freight and check-in count too.',
      },
      third: {
        question: 'What are safety days for?',
        a: 'Delays and higher demand',
        b: 'Lower storage fees',
        c: 'The return period',
        explanation: "They are a buffer for what you can't predict.",
      },
    },
  },
};
