import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  acceptDraftFix,
  addDraftSearchTerm,
  hasEdits,
  listingDraftSchema,
  listUndoableFixes,
  openDraft,
  replaceDraftText,
  resetDraft,
  setDraftEntry,
  undoLastStep,
  undoStep,
} from '.';
import { auditListing } from '../audit';

const listing = {
  marketplace: 'UK',
  title: 'Norvik Steel Water Bottle 750 ml',
  bullets: [
    '✅ Cold: keeps water cold for 24 hours',
    'Lid: an eco-friendly silicone seal stops drips',
  ],
};
const draft = openDraft({ listing, context: {} });
const findFinding = (quote) =>
  auditListing(listing).findings.find(({ quotes }) => quotes[0]?.text === quote);
const typeTitle = (current, text) => setDraftEntry(current, { field: 'title', text });
const storeAndLoad = (current) => listingDraftSchema.parse(JSON.parse(JSON.stringify(current)));

describe('typing', () => {
  it('is undone as one step for each input', () => {
    expect(undoLastStep(typeTitle(typeTitle(draft, 'M'), 'Mug')).listing).toEqual(listing);
  });

  it('leaves an unknown field unknown once it is empty again', () => {
    const typed = setDraftEntry(draft, { field: 'description', text: 'A' });

    expect(hasEdits(setDraftEntry(typed, { field: 'description', text: '' }))).toBe(false);
  });

  it('past the length limit still loads', () => {
    expect(storeAndLoad(typeTitle(draft, 'a'.repeat(20_001))).listing.title).toHaveLength(20_001);
  });
});

describe('an accepted fix', () => {
  const fixed = acceptDraftFix(
    acceptDraftFix(draft, findFinding('✅')),
    findFinding('eco-friendly'),
  );

  it('is undone without the later fix of the same field', () => {
    expect(undoStep(fixed, 0).listing.bullets).toEqual([
      listing.bullets[0],
      'Lid: a silicone seal stops drips',
    ]);
  });

  it('is undone without later typing in another field', () => {
    expect(undoStep(typeTitle(fixed, 'Mug'), 1).listing).toMatchObject({
      title: 'Mug',
      bullets: ['Cold: keeps water cold for 24 hours', listing.bullets[1]],
    });
  });

  it('is not offered for undo once its field was edited', () => {
    expect(listUndoableFixes(fixed)).toHaveLength(2);
    expect(
      listUndoableFixes(setDraftEntry(fixed, { field: 'bullets', bulletIndex: 0, text: 'Cold' })),
    ).toEqual([]);
  });
});

describe('addDraftSearchTerm', () => {
  const withTerms = (text) => setDraftEntry(draft, { field: 'searchTerms', text });

  it('adds only the words that the field lacks', () => {
    expect(addDraftSearchTerm(withTerms('wall flask '), 'Double Wall').listing.searchTerms).toBe(
      'wall flask double',
    );
  });

  it('fills the field to 249 bytes and no further', () => {
    expect(addDraftSearchTerm(withTerms('a'.repeat(245)), 'öl').listing.searchTerms).toMatch(
      / öl$/,
    );
    expect(addDraftSearchTerm(withTerms('a'.repeat(246)), 'öl')).toBeUndefined();
  });
});

it("keeps the seller's edits and takes the rest from a newer check", () => {
  const newerListing = { ...listing, bullets: ['Light'], rating: 4.5 };

  expect(
    openDraft({ listing: newerListing, context: {} }, typeTitle(draft, 'Mug')).listing,
  ).toEqual({ ...newerListing, title: 'Mug' });
});

it('marks the draft as AI-made only while it holds the rewrite', () => {
  const rewritten = {
    ...replaceDraftText(draft, { ...listing, title: 'Mug' }),
    rewriteJobId: 'job-1',
  };

  expect(
    [undoLastStep(rewritten), resetDraft(rewritten), undoLastStep(resetDraft(rewritten))].map(
      ({ rewriteJobId }) => rewriteJobId,
    ),
  ).toEqual([undefined, undefined, 'job-1']);
});

it('returns to the original after undoing any stored sequence of edits', () => {
  const edit = fc.oneof(
    fc
      .record({
        field: fc.constantFrom('title', 'highlights', 'bullets', 'description'),
        text: fc.string(),
      })
      .map((entry) => (current) => setDraftEntry(current, entry)),
    fc.constantFrom(
      resetDraft,
      (current) => acceptDraftFix(current, findFinding('✅')),
      (current) => addDraftSearchTerm(current, 'flask'),
    ),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 12 }), (edits) => {
      const edited = edits.reduce((current, applyEdit) => storeAndLoad(applyEdit(current)), draft);

      expect(edits.reduce(undoLastStep, edited).listing).toEqual(listing);
    }),
    { seed: 1 },
  );
});
