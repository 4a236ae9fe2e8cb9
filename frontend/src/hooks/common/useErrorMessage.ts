import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailure } from '../../utils/getFailure';

/** Returns the function that turns any thrown value into a sentence for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const { code, parameters } = getFailure(error);
      return t(`errors.${code}`, { replace: parameters });
    },
    [t],
  );
}
