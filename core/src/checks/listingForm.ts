import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../limits';
import { MAX_LISTING_BULLET_COUNT } from '../listing';
import { parseDecimal } from '../numbers';
import { parseBullets, type ListingText } from './listing-text/parseListingText';

/** The messages of the form's issues. The app translates them. */
export const listingFormErrorSchema = z.enum([
  'titleRequired',
  'textTooLong',
  'tooManyBullets',
  'invalidRating',
  'invalidCount',
]);
const ERRORS = listingFormErrorSchema.enum;

/** A rating has no thousands, so either separator is decimal in any language. */
function parseRating(text: string): number {
  const result = parseDecimal(text, 'en');
  return result.kind === 'number' ? result.value : NaN;
}

const blankAsUndefinedSchema = z.string().transform((text) => text.trim() || undefined);
const textSchema = z.string().trim().max(MAX_TEXT_LENGTH, ERRORS.textTooLong);
const bulletsSchema = z
  .string()
  .transform((text) => parseBullets(text.split('\n').map((line) => line.trim())))
  .refine((bullets) => bullets.length <= MAX_LISTING_BULLET_COUNT, ERRORS.tooManyBullets)
  .refine(
    (bullets) => bullets.every(({ length }) => length <= MAX_TEXT_LENGTH),
    ERRORS.textTooLong,
  );
// A count has no decimals, so "1,234" and "1.234" both mean 1234.
const countSchema = z
  .string()
  .regex(/^\d{1,3}(?:[.,\s]?\d{3}){0,2}$/, ERRORS.invalidCount)
  .transform((text) => Number(text.replace(/\D/g, '')));
const ratingSchema = z
  .string()
  .transform(parseRating)
  .pipe(z.number(ERRORS.invalidRating).min(1).max(5));

/** Turns typed text into listing fields. A blank input is unknown. */
export const listingFormSchema = z.object({
  title: textSchema.min(1, ERRORS.titleRequired),
  brand: blankAsUndefinedSchema.pipe(textSchema.optional()),
  highlights: blankAsUndefinedSchema.pipe(textSchema.optional()),
  bullets: blankAsUndefinedSchema.pipe(bulletsSchema.optional()),
  description: blankAsUndefinedSchema.pipe(textSchema.optional()),
  searchTerms: blankAsUndefinedSchema.pipe(textSchema.optional()),
  imageCount: blankAsUndefinedSchema.pipe(countSchema.optional()),
  rating: blankAsUndefinedSchema.pipe(ratingSchema.optional()),
  reviewCount: blankAsUndefinedSchema.pipe(countSchema.optional()),
});
export type ListingFormValues = z.input<typeof listingFormSchema>;
export type ListingFormOutput = z.output<typeof listingFormSchema>;
export type ListingFormField = keyof ListingFormValues;

export const LISTING_FORM_FIELDS = listingFormSchema.keyof().options;
export const listingFormValuesSchema = z.record(listingFormSchema.keyof(), z.string());

export function toListingFormValues(listing: Partial<ListingText>): ListingFormValues {
  const texts = LISTING_FORM_FIELDS.map((field) => [
    field,
    [listing[field] ?? ''].flat().join('\n'),
  ]);
  return listingFormValuesSchema.parse(Object.fromEntries(texts));
}
