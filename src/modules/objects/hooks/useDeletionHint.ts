import { useTranslation } from 'react-i18next';

import { useIsReadOnly } from '../../../store/hooks';
import type { FeatureObject } from '../../../types/domain';

/** Returns why `object` cannot be deleted now, or undefined if it can. A sync sends no change that is in conflict. */
export function useDeletionHint(object: FeatureObject | null | undefined): string | undefined {
  const { t } = useTranslation();
  if (useIsReadOnly()) return t('common.readOnly');
  return object?.syncState === 'conflict' ? t('objects.conflict.resolveFirst') : undefined;
}
