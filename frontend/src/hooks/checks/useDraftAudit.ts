import { auditListing, getFindingFix, type AuditResult } from '@shelfgrade/core/audit';
import type { AuditBasis, ListingDraft } from '@shelfgrade/core/checks';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

const SCORE_DELAY_MS = 150;
const MAX_SCORE_DELAY_MS = 1_000;
/** Trying every fix costs about ten audits, so it waits for a longer pause in the typing. */
const FIX_DELAY_MS = 900;

/** `listing` is the text that the findings' ranges refer to. */
export interface DraftAudit extends AuditBasis {
  result: AuditResult;
  originalResult: AuditResult;
  /** The findings that have a mechanical fix. */
  fixableIds: string[];
}

function auditDraft({
  listing,
  originalListing,
  context,
}: ListingDraft): Omit<DraftAudit, 'fixableIds'> {
  return {
    listing,
    context,
    result: auditListing(listing, context),
    originalResult: auditListing(originalListing, context),
  };
}

function listFixableIds({ listing, context }: ListingDraft): string[] {
  return auditListing(listing, context)
    .findings.filter((finding) => getFindingFix(listing, finding, context))
    .map(({ id }) => id);
}

/** Audits `draft` at once after a tap, and in the pauses of typing, so that no key press waits. */
export function useDraftAudit(draft: ListingDraft): DraftAudit {
  const isTyping = draft.steps.at(-1)?.inputId !== undefined;
  const [recentDraft] = useDebounce(draft, SCORE_DELAY_MS, { maxWait: MAX_SCORE_DELAY_MS });
  const [settledDraft] = useDebounce(draft, FIX_DELAY_MS);
  const scoredDraft = isTyping ? recentDraft : draft;
  const fixedDraft = isTyping ? settledDraft : draft;
  const audit = useMemo(() => auditDraft(scoredDraft), [scoredDraft]);
  const fixableIds = useMemo(() => listFixableIds(fixedDraft), [fixedDraft]);
  return { ...audit, fixableIds };
}
