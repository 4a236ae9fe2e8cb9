import {
  RECOMMENDED_BULLET_COUNT,
  type Finding,
  type TextField as TextFieldName,
} from '@shelfgrade/core/audit';
import {
  acceptDraftFix,
  listUndoableFixes,
  replaceDraftText,
  setDraftEntry,
  undoStep,
  type ListingEntry,
} from '@shelfgrade/core/checks';
import { MAX_TEXT_LENGTH } from '@shelfgrade/core/limits';
import type { Listing } from '@shelfgrade/core/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftAudit } from '../../../hooks/checks/useDraftAudit';
import { useListingLabels } from '../../../hooks/checks/useListingLabels';
import { Button, Card, Column, IconButton, TextField } from '../../common';
import { EntryControls } from '../ListingFields';
import type { DraftProps } from './EditorScreen';
import { AcceptedFixRow, FindingRow } from './FindingRows';
import { TermChips } from './TermChips';

/** Returns one entry for each input of `field`, empty ones included. */
function getInputs(listing: Listing, field: TextFieldName): ListingEntry[] {
  if (field !== 'bullets') {
    return [{ field, text: listing[field] ?? '' }];
  }
  const bullets = listing.bullets?.length ? listing.bullets : [''];
  return bullets.map((text, bulletIndex) => ({ field, bulletIndex, text }));
}

function isBrokenBy({ bulletIndex }: ListingEntry, { severity, quotes }: Finding): boolean {
  return (
    severity === 'high' &&
    (bulletIndex === undefined || quotes.some((quote) => quote.bulletIndex === bulletIndex))
  );
}

/** The card of one field: its inputs, each with its findings, and the fixes that can be undone. */
export function FieldEditor({
  field,
  audit,
  draft,
  onChange,
}: DraftProps & { field: TextFieldName; audit: DraftAudit }): ReactNode {
  const { t } = useTranslation();
  const { getEntryLabel } = useListingLabels();
  const inputs = getInputs(draft.listing, field);
  const texts = inputs.map(({ text }) => text);
  const findings = audit.result.findings.filter((finding) => finding.field === field);
  const setBullets = (bullets: string[]): void =>
    onChange(replaceDraftText(draft, { ...draft.listing, bullets }));

  /** A finding about single bullet points appears below the first of them. */
  const renderFindings = (bulletIndex: number | undefined): ReactNode =>
    findings
      .filter((finding) => finding.quotes[0]?.bulletIndex === bulletIndex)
      .map((finding) => (
        <FindingRow
          key={finding.id}
          finding={finding}
          listing={audit.listing}
          context={audit.context}
          isFixable={audit.fixableIds.includes(finding.id)}
          onAccept={() => onChange(acceptDraftFix(draft, finding))}
        />
      ));

  return (
    <Card gap="none">
      <Column gap="md">
        {inputs.map((entry, index) => (
          <Column key={index} gap="none">
            <TextField
              label={getEntryLabel(entry)}
              labelTrailing={<EntryControls entry={entry} />}
              value={entry.text}
              onChangeText={(text) => onChange(setDraftEntry(draft, { ...entry, text }))}
              minLines={field === 'description' ? 4 : 1}
              submitBehavior={field === 'description' ? 'newline' : 'blurAndSubmit'}
              autoCapitalize={field === 'searchTerms' ? 'none' : 'sentences'}
              isInvalid={findings.some((finding) => isBrokenBy(entry, finding))}
              error={
                entry.text.length > MAX_TEXT_LENGTH
                  ? t('errors.textTooLong', { limit: MAX_TEXT_LENGTH })
                  : undefined
              }
              hint={
                draft.check?.asin &&
                field !== 'highlights' &&
                draft.originalListing[field] === undefined
                  ? t('checks.editor.withheld')
                  : undefined
              }
              trailing={
                inputs.length > 1 &&
                entry.text === '' && (
                  <IconButton
                    icon="trash-outline"
                    size={20}
                    color="neutral"
                    label={t('checks.editor.removeBullet', { number: index + 1 })}
                    onPress={() => setBullets(texts.filter((_, textIndex) => textIndex !== index))}
                  />
                )
              }
            />
            {field === 'bullets' && renderFindings(index)}
          </Column>
        ))}
      </Column>
      {renderFindings(undefined)}
      {listUndoableFixes(draft)
        .filter((fix) => fix.field === field)
        .map((fix) => (
          <AcceptedFixRow
            key={fix.stepIndex}
            fix={fix}
            onUndo={() => onChange(undoStep(draft, fix.stepIndex))}
          />
        ))}
      {field === 'bullets' && inputs.length < RECOMMENDED_BULLET_COUNT && (
        <Button
          variant="text"
          icon="add-circle-outline"
          label={t('checks.editor.addBullet')}
          onPress={() => setBullets([...texts, ''])}
        />
      )}
      {field === 'searchTerms' && (
        <TermChips draft={draft} terms={audit.result.missingTerms} onChange={onChange} />
      )}
    </Card>
  );
}
