import { zodResolver } from '@hookform/resolvers/zod';
import {
  LISTING_FORM_FIELDS,
  listingCheckContract,
  listingFormSchema,
  listingFormValuesSchema,
  parseListingText,
  selectMarketplace,
  toListingFormValues,
  type ListingFormOutput,
} from '@shelfgrade/core/checks';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useDraft } from '../../../hooks/common/useDraft';
import { useMarketplace } from '../../../hooks/common/useMarketplace';
import { useCreateJob } from '../../../hooks/jobs/useCreateJob';
import { showToast } from '../../../store/toastStore';
import {
  AppText,
  Button,
  Card,
  ChipGroup,
  ErrorNotice,
  IconButton,
  MarketplacePicker,
} from '../../common';
import { Screen } from '../../layout';
import { ListingFormFields, useListingFormError } from '../ListingFormFields';
import { ParsedFields } from './ParsedFields';
import { WholeTextField } from './WholeTextField';

const modeSchema = z.enum(['text', 'fields']);
const textSchema = z.string();
const EMPTY_VALUES = toListingFormValues({});

/** Takes a listing as one text or field by field. Both inputs are kept until they are cleared. */
export function PasteScreen(): ReactNode {
  const { t } = useTranslation();
  const getError = useListingFormError();
  const [marketplace, setMarketplace] = useMarketplace();
  const [mode = 'text', setMode] = useDraft('pastedListingMode', modeSchema);
  const [text = '', setText] = useDraft('pastedListingText', textSchema);
  const [storedValues = EMPTY_VALUES, setStoredValues] = useDraft(
    'pastedListingFields',
    listingFormValuesSchema,
  );
  const [textError, setTextError] = useState<string>();
  const parsedListing = useMemo(() => parseListingText(text), [text]);
  const createCheck = useCreateJob(listingCheckContract);
  const form = useForm({ resolver: zodResolver(listingFormSchema), defaultValues: storedValues });
  const { handleSubmit, reset, subscribe } = form;

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => setStoredValues(values) }),
    [subscribe, setStoredValues],
  );

  function checkListing(fields: ListingFormOutput): void {
    Keyboard.dismiss();
    createCheck.mutate({ source: 'text', listing: { ...fields, marketplace } });
  }

  function submitText(): void {
    const { data, error } = listingFormSchema.safeParse(toListingFormValues(parsedListing));
    setTextError(error?.issues[0]?.message);
    if (data) {
      checkListing(data);
    }
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setTextError(undefined);
    // Only a new listing selects a marketplace, so that an edit never overrides the seller's choice.
    const nextListing = parseListingText(nextText);
    const isNewListing =
      nextListing.title !== parsedListing.title &&
      nextListing.bullets?.[0] !== parsedListing.bullets?.[0];
    const nextMarketplace =
      isNewListing || text === ''
        ? selectMarketplace({ ...nextListing, marketplace })
        : marketplace;
    if (nextMarketplace !== marketplace) {
      setMarketplace(nextMarketplace);
      showToast(
        t('checks.paste.marketplaceSelected', {
          name: t(`common.marketplaces.${nextMarketplace}`),
        }),
      );
    }
  }

  function clearInputs(): void {
    setText(undefined);
    reset(EMPTY_VALUES);
    showToast(t('checks.paste.cleared'), {
      label: t('common.undo'),
      onPress: () => {
        setText(text);
        reset(storedValues);
      },
    });
  }

  return (
    <Screen
      title={t('checks.paste.title')}
      headerActions={
        <IconButton
          icon="trash-outline"
          label={t('checks.paste.clear')}
          size={22}
          isDisabled={![text, ...Object.values(storedValues)].some(Boolean)}
          onPress={clearInputs}
        />
      }
      footer={
        <>
          <ErrorNotice error={createCheck.error} />
          <Button
            label={t('checks.paste.submit')}
            isLoading={createCheck.isPending}
            onPress={mode === 'text' ? submitText : () => void handleSubmit(checkListing)()}
          />
        </>
      }
    >
      <MarketplacePicker value={marketplace} onSelect={setMarketplace} />
      <Card gap="md">
        <ChipGroup
          label={t('checks.paste.mode')}
          value={mode}
          onSelect={setMode}
          options={[
            { value: 'text', label: t('checks.paste.modes.text'), icon: 'document-text-outline' },
            { value: 'fields', label: t('checks.paste.modes.fields'), icon: 'list-outline' },
          ]}
        />
        {mode === 'text' ? (
          <WholeTextField text={text} error={getError(textError)} onChange={changeText} />
        ) : (
          <>
            <AppText color="neutral">{t('checks.paste.fieldsHint')}</AppText>
            <FormProvider {...form}>
              <ListingFormFields names={LISTING_FORM_FIELDS} />
            </FormProvider>
          </>
        )}
      </Card>
      {mode === 'text' && text.trim() !== '' && (
        <ParsedFields
          listing={parsedListing}
          onEdit={() => {
            reset(toListingFormValues(parsedListing));
            setMode('fields');
          }}
        />
      )}
    </Screen>
  );
}
