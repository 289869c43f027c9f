import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { toLanguage } from '../../../i18n';
import { Formatter } from '../../../utils/Formatter';

/** Returns the number and date formatter of the current language. */
export function useFormat(): Formatter {
  const { t, i18n } = useTranslation();

  return useMemo(() => new Formatter(toLanguage(i18n.language), t), [i18n.language, t]);
}
