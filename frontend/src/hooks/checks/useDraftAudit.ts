import {
  auditListing,
  getFindingFix,
  type AuditResult,
  type Finding,
  type ListingFix,
} from '@shelfgrade/core/audit';
import type { ListingDraft } from '@shelfgrade/core/checks';
import type { Listing } from '@shelfgrade/core/listing';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

/** A tap is scored at once. Typing is scored in its pauses, so that no key press waits for it. */
const DEBOUNCE_MS = 150;
const DEBOUNCE_OPTIONS = { leading: true, maxWait: 1_000 };

export interface DraftAudit {
  /** The text that the findings' ranges refer to. */
  listing: Listing;
  result: AuditResult;
  originalResult: AuditResult;
  findings: { finding: Finding; fix: ListingFix | undefined }[];
}

export function useDraftAudit(draft: ListingDraft): DraftAudit {
  const [auditedDraft] = useDebounce(draft, DEBOUNCE_MS, DEBOUNCE_OPTIONS);
  return useMemo(() => {
    const { listing, originalListing, context } = auditedDraft;
    const result = auditListing(listing, context);
    return {
      listing,
      result,
      originalResult: auditListing(originalListing, context),
      findings: result.findings.map((finding) => ({
        finding,
        fix: getFindingFix(listing, finding, context),
      })),
    };
  }, [auditedDraft]);
}
