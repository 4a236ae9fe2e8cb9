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

interface MarketCheckForm {
  values: Values;
  updateValues: (changes: Partial<Values>) => void;
  toggleMarketplace: (marketplace: Marketplace) => void;
  photo: LocalPhoto | undefined;
  setPhoto: (photo: LocalPhoto | undefined) => void;
  /** Defined from the first submission until the input is valid. */
  validationMessage?: string;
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

  function findValidationMessage(): string | undefined {
    if (source === 'photo' ? !photo : text.trim() === '') {
      return t(`market.form.required.${source}`);
    }
    if (source === 'text' && text.length > MAX_TEXT_LENGTH) {
      return t('errors.textTooLong', { limit: MAX_TEXT_LENGTH });
    }
    return marketplaces.length === 0 ? t('market.form.required.marketplace') : undefined;
  }

  function submit(): void {
    setHasSubmitted(true);
    upload.reset();
    createJob.reset();
    if (findValidationMessage()) {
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
    validationMessage: hasSubmitted ? findValidationMessage() : undefined,
    error: upload.error ?? createJob.error,
    isSubmitting: upload.isPending || createJob.isPending,
    submit,
  };
}
