import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { analyzeReviews, computeFigures, findDisputedPromise, mergeTopics } from '.';
import { getFullText } from '../review-import';

function listLabels(texts, language) {
  return analyzeReviews(
    texts.map((text) => ({ text })),
    language,
  ).topics.map(({ label }) => label);
}

function getFigures(reviews, language = 'en') {
  return computeFigures(reviews, analyzeReviews(reviews, language)).figures;
}

describe('topics', () => {
  it.each([
    [
      'en',
      [
        'Great product, the zip is stiff.',
        'The zips are poor. Great product otherwise.',
        'I bought it last week and the zip jammed.',
      ],
      ['zip'],
    ],
    [
      'de',
      [
        'Super Produkt, der Reißverschluss klemmt.',
        'Die Reißverschlüsse sind schlecht.',
        'Nach zwei Wochen ist der Reißverschluss schwergängig.',
      ],
      ['Reißverschluss'],
    ],
    [
      'fr',
      [
        'Bon produit, la sangle est trop fine.',
        'Les sangles sont mauvaises.',
        'Après deux jours la sangle a lâché.',
      ],
      ['sangle'],
    ],
    ['de', ['Akku hält nicht lange.', 'Akku nach zwei Stunden leer.'], ['Akku']],
    ['fr', ['Très bon son.', 'Le son est excellent, mon fils adore son cadeau.'], ['son']],
    ['en', ['La cerniera è pessima.', 'Ottimo prodotto ma la cerniera si blocca.'], ['cerniera']],
  ])(
    'are things, not filler, with their inflections merged (%s)',
    (language, texts, expectedLabels) => {
      expect(listLabels(texts, language)).toEqual(expectedLabels);
    },
  );

  it('include compounds', () => {
    expect(
      listLabels(
        ['The battery life is poor.', 'Great battery life.', 'Battery life is fine.'],
        'en',
      ),
    ).toEqual(['battery life']);
  });

  it('leave out circumstances and brands', () => {
    expect(
      listLabels(
        ['Great in my kitchen.', 'I love the Norvik in the kitchen.', 'Sadly the Norvik is poor.'],
        'en',
      ),
    ).toEqual([]);
  });

  it('include a noun from a title in title case', () => {
    expect(listLabels(['Poor Strap', 'Bad Strap', 'The strap is thin.'], 'en')).toEqual(['strap']);
  });

  it('leave out French verbs that follow an object pronoun', () => {
    expect(
      listLabels(
        ['Difficile de l’appliquer.', 'Impossible de l’appliquer.', 'Je l’applique mal.'],
        'fr',
      ),
    ).toEqual([]);
  });

  it('count breakage in transit as damage, not durability', () => {
    expect(listLabels(['Arrived damaged. Completely broken.'], 'en')).toEqual([
      'condition on arrival',
    ]);
  });

  it('merge a common aspect across languages and name it in the requested one', () => {
    const reviews = [
      'It smells of rubber.',
      'Es riecht nach Gummi.',
      'Une forte odeur de caoutchouc.',
    ].map((text) => ({ text }));

    expect(analyzeReviews(reviews, 'de').topics).toMatchObject([
      { label: 'Geruch', mentionCount: 3 },
    ]);
  });

  it('include a noun that always follows a modifier', () => {
    expect(listLabels(['I love the leather strap.', 'The shoulder strap is poor.'], 'en')).toEqual([
      'strap',
    ]);
  });

  it.each([
    ['The scent is odd.', 'scent'],
    ['It smells odd.', 'smell'],
    ['Der Duft ist seltsam.', 'smell'],
  ])('label three reviews that say "%s" with the noun %s', (text, expectedLabel) => {
    expect(listLabels([text, text, text], 'en')).toEqual([expectedLabel]);
  });

  it.each([
    [['Works great.', 'Good price and size.', 'Nice colour and design.'], false],
    [['It does not work.', 'Good price and size.', 'Nice colour and design.'], true],
    [['Works great.', 'Very effective.', 'Good price.'], true],
  ])('of %j include effectiveness: %s', (texts, isIncluded) => {
    expect(listLabels(texts, 'en').includes('effectiveness')).toBe(isIncluded);
  });

  it('count a review once however often it repeats a word', () => {
    expect(
      analyzeReviews([{ title: 'Leaks', text: 'It leaks and leaks.' }], 'en').topics[0]
        .mentionCount,
    ).toBe(1);
  });

  it('quote verbatim from any text', () => {
    const word = fc.oneof(
      fc.constantFrom(
        'the',
        'lid',
        'leaks',
        'Größe',
        'l’odeur',
        'is',
        'bad',
        '.',
        '\n',
        '👍',
        'e\u0301',
      ),
      fc.string({ unit: 'grapheme' }),
    );
    const text = fc.array(word, { maxLength: 60, size: 'max' }).map((words) => words.join(' '));

    fc.assert(
      fc.property(fc.array(fc.record({ title: text, text })), (reviews) =>
        analyzeReviews(reviews, 'en')
          .topics.flatMap(({ quotes }) => quotes)
          .every((quote) => quote && reviews.some((review) => getFullText(review).includes(quote))),
      ),
      { seed: 5 },
    );
  });
});

describe('figures', () => {
  const reviews = [
    { rating: 1, date: '2026-02-01', variant: 'Red', text: 'Looks fine. It leaks in my bag.' },
    { rating: 2, date: '2026-02-20', variant: 'Red', text: 'Leaked at once, and too small.' },
    { rating: 4, date: '2026-01-05', variant: 'Blue', text: 'Good price.' },
    { rating: 5, date: '2026-01-09', variant: 'Blue', text: 'It never leaks.' },
    { text: 'Came on Monday.' },
  ];

  it('average the rated reviews only', () => {
    expect(getFigures(reviews)).toMatchObject({
      reviewCount: 5,
      averageRating: 3,
      starCounts: [1, 1, 0, 1, 1],
    });
  });

  it('rank complaints by their effect on the average', () => {
    expect(getFigures(reviews).complaints).toMatchObject([
      { label: 'leaks', reviewCount: 2, ratingEffect: -1.5 },
      { label: 'size', reviewCount: 1, ratingEffect: expect.closeTo(-0.333, 2) },
    ]);
  });

  it('quote the sentence with the range of its phrase', () => {
    expect(getFigures(reviews).complaints[0].quotes[0]).toEqual({
      text: 'It leaks in my bag.',
      startIndex: 3,
      endIndex: 8,
    });
  });

  it('group months oldest first and variants worst first', () => {
    expect(getFigures(reviews)).toMatchObject({
      months: [
        { key: '2026-01', averageRating: 4.5 },
        { key: '2026-02', averageRating: 1.5 },
      ],
      variants: [
        { key: 'Red', reviewCount: 2, topComplaintId: 'complaint-1' },
        { key: 'Blue', reviewCount: 2 },
      ],
    });
  });

  it('count a review once in a merged topic', () => {
    const lidReviews = ['The lid leaks.', 'The lid is bad.', 'It leaks.'].map((text) => ({
      text,
      rating: 1,
    }));
    const extraction = analyzeReviews(lidReviews, 'en');

    const { figures } = computeFigures(lidReviews, {
      ...extraction,
      topics: [mergeTopics(extraction.topics)],
    });

    expect(figures.complaints).toMatchObject([{ aspectId: 'leaks', reviewCount: 3 }]);
  });

  it("do not list the product's own name as a complaint", () => {
    const kettleReviews = [
      'This kettle is bad.',
      'I hate this kettle.',
      'The kettle is awful.',
    ].map((text) => ({ text, rating: 1 }));

    expect(getFigures(kettleReviews).complaints).toEqual([]);
  });

  it.each([
    [
      'en',
      [
        'Bad for the moths.',
        'It hardly bothers the moths.',
        'Awful with moths.',
        'I still see the moths.',
        'No match for the moths.',
      ],
    ],
    [
      'fr',
      [
        'Il faut ajouter du vinaigre, nul.',
        'Déçu, je reprends du vinaigre.',
        'Pire que si on met du vinaigre.',
      ],
    ],
  ])('do not list what the product is used on or with as a complaint (%s)', (language, texts) => {
    expect(
      getFigures(
        texts.map((text) => ({ text, rating: 1 })),
        language,
      ).complaints,
    ).toEqual([]);
  });

  it('count a fault under its aspect, not under another name of the product', () => {
    const { complaints } = getFigures([
      { rating: 1, text: 'The torch broke.' },
      { rating: 1, text: 'The torch is faulty.' },
      { rating: 5, text: 'The torch is in the car.' },
      { rating: 5, text: 'I carry the torch daily.' },
    ]);

    expect(complaints).toMatchObject([{ label: 'durability' }]);
  });

  it('list a part that only the complaints mention', () => {
    const { complaints } = getFigures([
      { rating: 1, text: 'The hinge broke.' },
      { rating: 1, text: 'The hinge is faulty.' },
      { rating: 5, text: 'Lovely.' },
    ]);

    expect(complaints).toMatchObject([{ label: 'hinge' }, { label: 'durability' }]);
  });

  it.each([
    ['Very sharp! I cut my finger on the first day.', 'injury'],
    ['Great for my son who cut his hand on the rim.', 'injury'],
    ['It soothes my back. I ended up in hospital with burns.', 'injury'],
    ['Lovely and soothing. It gave my daughter a rash.', 'allergy'],
    ['The first one caught fire. Great service.', 'fire'],
    ['My toddler choked on a bead. Five stars for the refund.', 'choking'],
    ['Tolles Messer. Ich habe mich an der Kante verletzt.', 'injury'],
    ['Super produit. Mon fils s’est blessé avec le couvercle.', 'injury'],
  ])('report harm in the five-star review "%s"', (text, hazard) => {
    expect(getFigures([{ rating: 5, text }]).safetyReports).toMatchObject([{ hazard }]);
  });

  it.each([
    'The wound healed in two days.',
    'Meine Brandwunde ist schnell verheilt.',
    'Parfait pour les petites blessures.',
  ])('report no harm in the five-star praise of a remedy "%s"', (text) => {
    expect(getFigures([{ rating: 5, text }]).safetyReports).toEqual([]);
  });

  it.each([
    ["It doesn't work.", 'complaints'],
    ['It had no effect.', 'complaints'],
    ['Wirkt bei mir nicht.', 'complaints'],
    ['Ça ne marche pas.', 'complaints'],
    ['It does not leak.', 'praise'],
    ['Ist nicht teuer.', 'praise'],
    ['Elle ne fuit jamais.', 'praise'],
  ])('put the unrated review "%s" under %s', (text, section) => {
    expect(getFigures([{ text }])).toMatchObject({
      complaints: [],
      praise: [],
      [section]: [{ reviewCount: 1 }],
    });
  });

  it.each([
    ['My old one leaked.', 0],
    ['Lovely, but it leaks.', 1],
  ])('find in the five-star review "%s" %i complaints', (text, complaintCount) => {
    expect(getFigures([{ rating: 5, text }]).complaints).toHaveLength(complaintCount);
  });

  it.each([
    [5, 'Wonderful for a burn or a small injury.', 0],
    [1, 'Rash and irritation.', 1],
  ])('find with %i stars in "%s" %i hazards', (rating, text, hazardCount) => {
    expect(getFigures([{ rating, text }]).safetyReports).toHaveLength(hazardCount);
  });

  it('report a single safety incident, even in a five-star review', () => {
    expect(
      getFigures([...reviews, { rating: 5, text: 'Nice, but the charger caught fire.' }])
        .safetyReports,
    ).toMatchObject([{ hazard: 'fire', reportCount: 1 }]);
  });
});

describe('findDisputedPromise', () => {
  it.each([
    [{ title: 'Bottle, Leak-Proof' }, 'leaks', { field: 'title', text: 'Leak-Proof' }],
    [
      { title: 'Matte', bullets: ['Völlig geruchsneutral'] },
      'smell',
      { field: 'bullets', text: 'geruchsneutral' },
    ],
    [{ title: 'Bottle, not dishwasher safe' }, 'cleaning', undefined],
    [{ title: 'Bottle, Leak-Proof' }, 'smell', undefined],
  ])('in %o for %s is %o', (listing, aspectId, expectedPromise) => {
    expect(findDisputedPromise({ marketplace: 'DE', ...listing }, aspectId)).toEqual(
      expectedPromise,
    );
  });
});
