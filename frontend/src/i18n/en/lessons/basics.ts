export const basics = {
  title: {
    title: 'A title in {{maxTitleLength}} characters',
    introduction:
      'Since July 2026 Amazon allows {{maxTitleLength}} characters in a title, spaces included. Only books, music and video are exempt. A longer title stays live, but Amazon may rewrite it for you.',
    advice:
      'Lead with the brand and what the product is, then the one feature that sets it apart, then size or count. The rest goes into Item Highlights: {{maxHighlightsLength}} characters under the title that count just as much in search.',
    goodExample: 'Norvik Steel Water Bottle 750 ml, Insulated, Forest Green',
    badExample: 'BEST Water Bottle!!! Bottle for Gym, Bottle for School, Perfect Gift for Everyone',
    quiz: {
      first: {
        question: 'How long may the title of a water bottle be?',
        a: '200 characters',
        b: '{{maxTitleLength}} characters',
        c: 'There is no limit',
        explanation:
          'The limit is {{maxTitleLength}} characters with spaces. The old limit of 200 no longer applies.',
      },
      second: {
        question: 'Where do features go that no longer fit?',
        a: 'Into the brand name',
        b: 'Onto the main image',
        c: 'Into Item Highlights',
        explanation:
          'Shoppers see Item Highlights under the title, and search treats them the same.',
      },
      third: {
        question: 'How often may one word appear in a title?',
        a: 'Twice',
        b: 'Three times',
        c: 'As often as it fits',
        explanation: 'Twice at most. Small words such as "for" and "and" don\'t count.',
      },
    },
  },
  bullets: {
    title: 'Bullets that answer doubts',
    introduction:
      'Shoppers skim bullet points to settle one doubt: will it fit, last, or do the job? Amazon requires at least {{minBulletCount}}. Write {{recommendedBulletCount}}, each about one thing.',
    advice:
      'Start with a short heading and a colon, then give a fact that someone could check. Leave out emojis, symbols such as ™, refund promises and words in capitals.',
    goodExample: 'No drips: a silicone seal closes the lid, so it can lie in your bag',
    badExample: '⭐ AMAZING QUALITY ⭐ You will love it or your money back!',
    quiz: {
      first: {
        question: 'How many bullet points does Amazon require?',
        a: 'None',
        b: 'One',
        c: 'At least {{minBulletCount}}',
        explanation:
          '{{minBulletCount}} is the minimum, and {{recommendedBulletCount}} is the usual recommendation.',
      },
      second: {
        question: 'Which of these is banned in a bullet?',
        a: 'A money-back guarantee',
        b: 'A measurement',
        c: 'A care instruction',
        explanation:
          'Refund promises are banned. Measurements and care tips are what shoppers look for.',
      },
      third: {
        question: 'Which bullet helps a shopper most?',
        a: 'Premium quality you can trust',
        b: "Compact: 7 cm wide, fits a car's cup holder",
        c: 'The perfect choice for everyone',
        explanation:
          'It gives a fact and says why it matters. The others could describe any product.',
      },
    },
  },
  mainImage: {
    title: 'Main images that pass',
    introduction:
      'The main image decides whether anyone taps your offer, and a missing one hides it from search. It shows the whole product once, on pure white, with no text, border or props.',
    advice:
      'Let the product fill at least {{minImageFill}} of the frame. From {{minZoomSidePx}} pixels on the longer side, shoppers can zoom. Aim for {{recommendedImageCount}} images, and use the others for scale, detail and use.',
    goodExample: 'The bottle alone on pure white, reaching from top to bottom',
    badExample: 'The bottle on a grey table with a "New!" sticker and a plant beside it',
    quiz: {
      first: {
        question: 'Which background does a main image need?',
        a: 'Pure white',
        b: 'Any light colour',
        c: "Your brand's colour",
        explanation: 'Only pure white passes. Light grey shows as a box in search results.',
      },
      second: {
        question: 'How much of the frame should the product fill?',
        a: 'About half',
        b: 'Exactly two thirds',
        c: 'At least {{minImageFill}}',
        explanation: 'A large product is easier to recognise in a small search tile.',
      },
      third: {
        question: 'Where does a picture with dimensions written on it belong?',
        a: 'In the main image',
        b: 'In one of the other images',
        c: 'Nowhere',
        explanation: 'Text is banned on the main image only. On the others it answers questions.',
      },
    },
  },
};
