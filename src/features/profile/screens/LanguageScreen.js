import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n';
import { useSession, useSessionState } from '@/lib/session/hooks';
import { showErrorToast } from '@/lib/ui/toast';

/** A null `language` follows the phone. */
function LanguageRow({ language, title }) {
  const { saveMemberLanguage } = useSession().languagePreference;
  const isSelected = useSessionState((state) => state.memberLanguage === language);
  return (
    <ListRow
      role="radio"
      label={title}
      aria-checked={isSelected}
      title={title}
      trailing={isSelected ? <Icon name="check" color="primaryText" /> : null}
      onPress={() => saveMemberLanguage(language).catch(showErrorToast)}
    />
  );
}

export function LanguageScreen() {
  const { t } = useTranslation();
  const title = t('profile.language');
  return (
    <Screen header={<ScreenHeader eyebrow={t('profile.settings')} title={title} />}>
      <ScrollContent>
        <View role="radiogroup" aria-label={title}>
          <RowGroup>
            <LanguageRow language={null} title={t('profile.phoneLanguage')} />
            {LANGUAGES.map((language) => (
              <LanguageRow key={language} language={language} title={LANGUAGE_NAMES[language]} />
            ))}
          </RowGroup>
        </View>
        <Text variant="caption" color="textMuted" className="px-1">
          {t('profile.languageHint')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
