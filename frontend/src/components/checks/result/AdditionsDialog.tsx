import { zodResolver } from '@hookform/resolvers/zod';
import type { AuditCategory } from '@shelfgrade/core/audit';
import {
  additionsUpdateSchema,
  listingFormSchema,
  toListingFormValues,
  type ListingCheck,
  type ListingFormField,
  type ListingFormOutput,
} from '@shelfgrade/core/checks';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFindingText } from '../../../hooks/audit/useFindingText';
import { useRecheck } from '../../../hooks/checks/useRecheck';
import { AppText, Button, Dialog, ErrorNotice } from '../../common';
import { ListingFormFields } from '../ListingFormFields';
import type { CheckProps } from './CheckResultScreen';

const additionsFormSchema = listingFormSchema.partial();

/** The fields of each category that can be unknown, the decisive one first. */
export const CATEGORY_FIELDS: Record<AuditCategory, ListingFormField[]> = {
  title: [],
  images: ['imageCount'],
  bullets: ['bullets'],
  description: ['description'],
  searchTerms: ['searchTerms'],
  reviews: ['rating', 'reviewCount'],
};

/** Returns the fields of `category` that are unknown or that the seller typed in. */
export function getAddableFields(
  { asin, listing, additions }: ListingCheck,
  category: AuditCategory,
): ListingFormField[] {
  // The editor changes pasted text, but not the numbers that came with it.
  const isTypedIn = (name: ListingFormField): boolean =>
    asin ? name in additions : typeof listing[name] === 'number';
  return CATEGORY_FIELDS[category].filter((name) => listing[name] === undefined || isTypedIn(name));
}

interface AdditionsDialogProps extends CheckProps {
  category: AuditCategory;
  isOpen: boolean;
  onClose: () => void;
}

/** Takes what the check lacks for `category`, then checks the listing again with it. */
export function AdditionsDialog({
  jobId,
  check,
  category,
  ...dialogProps
}: AdditionsDialogProps): ReactNode {
  const { t } = useTranslation();
  const { getCategoryName } = useFindingText();
  const { asin, listing } = check;
  const names = getAddableFields(check, category);
  const recheck = useRecheck();
  const listingValues = toListingFormValues(listing);
  const form = useForm({
    resolver: zodResolver(additionsFormSchema),
    defaultValues: Object.fromEntries(names.map((name) => [name, listingValues[name]])),
  });

  function submitAdditions(additions: Partial<ListingFormOutput>): void {
    recheck.mutate(
      asin
        ? {
            source: 'amazon',
            product: { asin, marketplace: listing.marketplace },
            ...additionsUpdateSchema.parse({ clearedFields: names, additions }),
          }
        : { source: 'text', listing: { ...listing, ...additions }, previousJobId: jobId },
    );
  }

  return (
    <Dialog
      {...dialogProps}
      title={getCategoryName(category)}
      actions={
        <Button
          label={t('checks.additions.submit')}
          isLoading={recheck.isPending}
          onPress={() => void form.handleSubmit(submitAdditions)()}
        />
      }
    >
      <AppText color="neutral">{t('checks.additions.explanation')}</AppText>
      <FormProvider {...form}>
        <ListingFormFields names={names} />
      </FormProvider>
      <ErrorNotice error={recheck.error} />
    </Dialog>
  );
}
