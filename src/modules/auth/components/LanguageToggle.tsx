import { useTranslation } from 'react-i18next';

import type { Language } from '../../../types/domain';
import { useAppStore } from '../../../store/hooks';
import { SegmentedControl } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';

// Each language is named in itself, so that a user who cannot read the current one finds their own.
const LANGUAGES: { value: Language; label: string }[] = [
  { value: 'it', label: 'Italiano' },
  { value: 'en', label: 'English' },
];

interface LanguageToggleProps {
  isAbbreviated?: boolean;
}

export default function LanguageToggle({ isAbbreviated = false }: LanguageToggleProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const updateSettings = useAppStore((state) => state.updateSettings);

  return (
    <SegmentedControl
      label={t('settings.language')}
      options={isAbbreviated ? LANGUAGES.map(({ value }) => ({ value, label: value.toUpperCase() })) : LANGUAGES}
      value={language}
      onChange={(chosenLanguage) => updateSettings({ chosenLanguage })}
    />
  );
}
