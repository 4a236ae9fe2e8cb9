import { z } from 'zod';
import {
  auditContextSchema,
  findingSchema,
  getChangedFields,
  getFindingFix,
  TEXT_FIELDS,
  type Finding,
} from '../audit';
import { listingSchema, type Listing } from '../listing';
import { MAX_SEARCH_TERM_BYTES } from '../search-terms';
import { countUtf8Bytes } from '../text';
import { pickFields, type ListingEntry } from './listingFields';

const MAX_UNDO_STEP_COUNT = 30;

/** Without the length limits, so that a draft with an over-long paste still loads. */
const draftListingSchema = listingSchema.extend({
  title: z.string(),
  highlights: z.string().optional(),
  bullets: z.array(z.string()).optional(),
  description: z.string().optional(),
  searchTerms: z.string().optional(),
});

const stepSchema = z.object({
  fields: z.array(z.enum(TEXT_FIELDS)),
  previousValues: draftListingSchema.partial(),
  previousRewriteJobId: z.string().optional(),
  /** Set on an accepted fix. */
  finding: findingSchema
    .pick({ ruleId: true, field: true })
    .extend({ omittedPhrases: z.array(z.string()) })
    .optional(),
  /** Set on typing. Consecutive changes of one input are one step. */
  inputId: z.string().optional(),
});
type Step = z.infer<typeof stepSchema>;

export const listingDraftSchema = z.object({
  originalListing: draftListingSchema,
  listing: draftListingSchema,
  context: auditContextSchema,
  /** The check that the draft started from, if any. */
  check: z
    .object({ jobId: z.string(), asin: z.string().optional(), sku: z.string().optional() })
    .optional(),
  /** The job that generated `originalListing`, where a model did. */
  generatorJobId: z.string().optional(),
  /** The AI rewrite whose text is in the draft. */
  rewriteJobId: z.string().optional(),
  /** Oldest first. */
  steps: z.array(stepSchema),
});
export type ListingDraft = z.infer<typeof listingDraftSchema>;
export type DraftSource = Pick<ListingDraft, 'listing' | 'context' | 'check' | 'generatorJobId'>;

export function hasEdits(draft: ListingDraft): boolean {
  return getChangedFields(draft.originalListing, draft.listing).length > 0;
}

/** Starts a draft of `source`. The fields that the seller edited in `storedDraft` keep their text. */
export function openDraft(source: DraftSource, storedDraft?: ListingDraft): ListingDraft {
  const draft = { ...source, originalListing: source.listing, steps: [] };
  if (!storedDraft || !hasEdits(storedDraft)) {
    return draft;
  }
  const editedFields = getChangedFields(storedDraft.originalListing, storedDraft.listing);
  const isSameOriginal = getChangedFields(storedDraft.originalListing, source.listing).length === 0;
  return {
    ...draft,
    listing: { ...source.listing, ...pickFields(storedDraft.listing, editedFields) },
    rewriteJobId: storedDraft.rewriteJobId,
    steps: isSameOriginal ? storedDraft.steps : [],
  };
}

/** Replaces the draft's text with that of `listing`, as one step that can be undone. */
export function replaceDraftText(
  draft: ListingDraft,
  listing: Listing,
  { finding, inputId }: Pick<Step, 'finding' | 'inputId'> = {},
): ListingDraft {
  const fields = getChangedFields(draft.listing, listing);
  const isSameStep =
    fields.length === 0 || (inputId !== undefined && draft.steps.at(-1)?.inputId === inputId);
  const step = {
    fields,
    previousValues: pickFields(draft.listing, fields),
    previousRewriteJobId: draft.rewriteJobId,
    finding,
    inputId,
  };
  return {
    ...draft,
    listing: { ...draft.listing, ...pickFields(listing, fields) },
    steps: isSameStep ? draft.steps : [...draft.steps, step].slice(-MAX_UNDO_STEP_COUNT),
  };
}

/** Records typing. An unknown field that is emptied again returns to unknown, not to empty. */
export function setDraftEntry(
  draft: ListingDraft,
  { field, bulletIndex = 0, text }: ListingEntry,
): ListingDraft {
  const bullets = [...(draft.listing.bullets ?? [])];
  bullets[bulletIndex] = text;
  const value = field === 'bullets' ? bullets : text;
  const isEmpty = text === '' && (field !== 'bullets' || bullets.length === 1);
  const isUnknown = isEmpty && draft.originalListing[field] === undefined;
  return replaceDraftText(
    draft,
    { ...draft.listing, [field]: isUnknown ? undefined : value },
    { inputId: `${field}-${bulletIndex}` },
  );
}

/** Returns undefined when `term` would take the search terms past their byte limit. */
export function addDraftSearchTerm(draft: ListingDraft, term: string): ListingDraft | undefined {
  const currentTerms = draft.listing.searchTerms ?? '';
  const words = currentTerms.toLowerCase().split(/\s+/);
  const newWords = term
    .toLowerCase()
    .split(' ')
    .filter((word) => !words.includes(word));
  const searchTerms = [currentTerms.trimEnd(), ...newWords].join(' ').trim();
  return countUtf8Bytes(searchTerms) > MAX_SEARCH_TERM_BYTES
    ? undefined
    : replaceDraftText(draft, { ...draft.listing, searchTerms });
}

export function acceptDraftFix(
  draft: ListingDraft,
  { ruleId, field }: Pick<Finding, 'ruleId' | 'field'>,
): ListingDraft {
  const fix = getFindingFix(draft.listing, { ruleId, field }, draft.context);
  return fix
    ? replaceDraftText(draft, fix.listing, {
        finding: { ruleId, field, omittedPhrases: fix.omittedPhrases },
      })
    : draft;
}

/** Returns to the original text, as one step that can be undone. */
export function resetDraft(draft: ListingDraft): ListingDraft {
  return { ...replaceDraftText(draft, draft.originalListing), rewriteJobId: undefined };
}

export function undoLastStep(draft: ListingDraft): ListingDraft {
  const step = draft.steps.at(-1);
  if (!step) {
    return draft;
  }
  return {
    ...draft,
    listing: { ...draft.listing, ...pickFields(step.previousValues, step.fields) },
    rewriteJobId: step.previousRewriteJobId,
    steps: draft.steps.slice(0, -1),
  };
}

export interface AcceptedFix extends Pick<Finding, 'ruleId' | 'field'> {
  omittedPhrases: string[];
  stepIndex: number;
}

/** Returns the accepted fixes that can be undone singly: those whose text was not edited since. */
export function listUndoableFixes({ steps }: ListingDraft): AcceptedFix[] {
  return steps.flatMap(({ finding, fields }, stepIndex) => {
    const isEditedSince = steps
      .slice(stepIndex + 1)
      .some((step) => !step.finding && step.fields.some((field) => fields.includes(field)));
    return finding && !isEditedSince ? [{ ...finding, stepIndex }] : [];
  });
}

/** Undoes the step at `stepIndex` alone, by undoing each later step and applying it again. */
export function undoStep(draft: ListingDraft, stepIndex: number): ListingDraft {
  const lastStep = draft.steps.at(-1);
  if (!lastStep || stepIndex >= draft.steps.length) {
    return draft;
  }
  if (stepIndex === draft.steps.length - 1) {
    return undoLastStep(draft);
  }
  const earlierDraft = undoStep(undoLastStep(draft), stepIndex);
  const replayedDraft = lastStep.finding
    ? acceptDraftFix(earlierDraft, lastStep.finding)
    : replaceDraftText(
        earlierDraft,
        { ...earlierDraft.listing, ...pickFields(draft.listing, lastStep.fields) },
        lastStep,
      );
  return { ...replayedDraft, rewriteJobId: draft.rewriteJobId };
}
