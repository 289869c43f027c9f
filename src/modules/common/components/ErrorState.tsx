import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/useErrorMessage';
import Button from './Button';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export default function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState icon="error-outline" tone="error" title={t('common.loadFailed')} message={getErrorMessage(error)}>
      <Button variant="tonal" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
