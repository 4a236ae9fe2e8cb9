import { MAX_TEXT_LENGTH } from '@shelfgrade/core/limits';
import { marketCheckContract } from '@shelfgrade/core/market';
import { MARKETPLACES, marketplaceSchema, type Marketplace } from '@shelfgrade/core/marketplaces';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { LocalPhoto } from '../../services/photos';
import { useFormDraft } from '../calculators/useFormDraft';
import { useMarketplace } from '../common/useMarketplace';
import { useCreateJob } from '../jobs/useCreateJob';
import { useUploadPhoto } from '../photos/useUploadPhoto';
import {
  createParameterSchema,
  textParameterSchema,
  useRouteParameters,
} from '../tools/useRouteParameters';

const valuesSchema = z.object({
  source: z.enum(['text', 'photo']),
  text: z.string(),
  marketplaces: z.array(marketplaceSchema),
});
type Values = z.infer<typeof valuesSchema>;

const parametersSchema = z.object({
  text: textParameterSchema,
  marketplace: createParameterSchema(marketplaceSchema),
});

type FieldErrors = Partial<Record<'text' | 'photo' | 'marketplaces', string>>;

interface MarketCheckForm {
  values: Values;
  updateValues: (changes: Partial<Values>) => void;
  toggleMarketplace: (marketplace: Marketplace) => void;
  photo: LocalPhoto | undefined;
  setPhoto: (photo: LocalPhoto | undefined) => void;
  /** Empty until the first submission. */
  fieldErrors: FieldErrors;
  error: unknown;
  isSubmitting: boolean;
  submit: () => void;
}

export function useMarketCheckForm(): MarketCheckForm {
  const { t } = useTranslation();
  const [lastMarketplace] = useMarketplace();
  const { values, updateValues } = useFormDraft('marketCheck', valuesSchema, {
    source: 'photo',
    text: '',
    marketplaces: [lastMarketplace],
  });
  const [photo, setPhoto] = useState<LocalPhoto>();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const upload = useUploadPhoto();
  const createJob = useCreateJob(marketCheckContract);
  const { source, text, marketplaces } = values;

  useRouteParameters(parametersSchema, (parameters) =>
    updateValues({
      ...(parameters.text ? { source: 'text', text: parameters.text } : { source: 'photo' }),
      marketplaces: MARKETPLACES.filter(
        (marketplace) =>
          marketplace === parameters.marketplace || marketplaces.includes(marketplace),
      ),
    }),
  );

  const fieldErrors: FieldErrors = {};
  if (source === 'photo' ? !photo : text.trim() === '') {
    fieldErrors[source] = t(`market.form.required.${source}`);
  }
  if (source === 'text' && text.length > MAX_TEXT_LENGTH) {
    fieldErrors.text = t('errors.textTooLong', { limit: MAX_TEXT_LENGTH });
  }
  if (marketplaces.length === 0) {
    fieldErrors.marketplaces = t('market.form.required.marketplace');
  }

  function submit(): void {
    setHasSubmitted(true);
    upload.reset();
    createJob.reset();
    if (Object.keys(fieldErrors).length > 0) {
      return;
    }
    if (source === 'photo' && photo) {
      upload.mutate(photo, {
        onSuccess: (photoId) => createJob.mutate({ text: '', photoId, marketplaces }),
      });
    } else {
      createJob.mutate({ text, marketplaces });
    }
  }

  return {
    values,
    updateValues,
    toggleMarketplace: (toggled) =>
      updateValues({
        marketplaces: marketplaces.includes(toggled)
          ? marketplaces.filter((marketplace) => marketplace !== toggled)
          : [...marketplaces, toggled],
      }),
    photo,
    setPhoto,
    fieldErrors: hasSubmitted ? fieldErrors : {},
    error: upload.error ?? createJob.error,
    isSubmitting: upload.isPending || createJob.isPending,
    submit,
  };
}
