import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import errorMessages from '../../../i18n/locales/en/errors';

/** Returns a function that translates an error code, or an error that has a `code`. */
export function useErrorMessage(): (errorOrCode: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (errorOrCode) => {
      const code = errorOrCode instanceof Object && 'code' in errorOrCode ? errorOrCode.code : errorOrCode;
      return isTranslatedCode(code) ? t(`errors.${code}`) : t('errors.unknown');
    },
    [t],
  );
}

function isTranslatedCode(code: unknown): code is keyof typeof errorMessages {
  return typeof code === 'string' && Object.hasOwn(errorMessages, code);
}
