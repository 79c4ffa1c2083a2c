import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/theme/ThemeProvider';

export function Spinner({ color = 'primaryText', size = 'small' }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return <ActivityIndicator aria-label={t('common.loading')} color={palette[color]} size={size} />;
}
