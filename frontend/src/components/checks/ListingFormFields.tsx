import {
  listingFormErrorSchema,
  type ListingFormField,
  type ListingFormValues,
} from '@shelfgrade/core/checks';
import { MAX_TEXT_LENGTH } from '@shelfgrade/core/limits';
import { MAX_LISTING_BULLET_COUNT } from '@shelfgrade/core/listing';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../common';

const INPUT_PROPS: Record<ListingFormField, Partial<TextFieldProps>> = {
  title: { minLines: 2, submitBehavior: 'blurAndSubmit' },
  brand: { autoCorrect: false },
  highlights: { minLines: 1, submitBehavior: 'blurAndSubmit' },
  bullets: { minLines: 5 },
  description: { minLines: 4 },
  searchTerms: { minLines: 2, autoCapitalize: 'none', submitBehavior: 'blurAndSubmit' },
  imageCount: { inputMode: 'numeric' },
  rating: { inputMode: 'decimal' },
  reviewCount: { inputMode: 'numeric' },
};

/** Returns the function that translates the message of an issue of `listingFormSchema`. */
export function useListingFormError(): (message: string | undefined) => string | undefined {
  const { t } = useTranslation();
  return (message) => {
    const error = listingFormErrorSchema.safeParse(message).data;
    return (
      error &&
      t(`checks.inputErrors.${error}`, {
        textLimit: MAX_TEXT_LENGTH,
        bulletLimit: MAX_LISTING_BULLET_COUNT,
      })
    );
  };
}

/** The inputs `names` of the surrounding FormProvider, whose schema is `listingFormSchema`. */
export function ListingFormFields({ names }: { names: readonly ListingFormField[] }): ReactNode {
  const { t } = useTranslation();
  const getError = useListingFormError();
  return names.map((name) => (
    <Controller<ListingFormValues>
      key={name}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t(`checks.inputs.${name}.label`)}
          hint={t(`checks.inputs.${name}.hint`)}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={getError(fieldState.error?.message)}
          {...INPUT_PROPS[name]}
        />
      )}
    />
  ));
}
