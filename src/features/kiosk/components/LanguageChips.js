import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceOption } from '@/components/ui/ChoiceOption';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n';
import { useLanguage } from '@/lib/locale/useLanguage';
import { useSession } from '@/lib/session/hooks';

export function LanguageChips() {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const { setVisitorLanguage } = useSession().languagePreference;
  return (
    <View role="radiogroup" aria-label={t('profile.language')} className="flex-row flex-wrap gap-2">
      {LANGUAGES.map((language) => (
        <ChoiceOption
          key={language}
          option={{ value: language, label: LANGUAGE_NAMES[language] }}
          isSelected={language === currentLanguage}
          isCompact
          onSelect={setVisitorLanguage}
          className="grow"
        />
      ))}
    </View>
  );
}
