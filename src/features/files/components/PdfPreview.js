import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusPill } from '@/components/ui';
import { useOpenLink } from '@/lib/navigation/useOpenLink';
import { useServices } from '@/services/ServicesContext';
import { usePalette } from '@/theme/ThemeProvider';

export function PdfPreview(props) {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const palette = usePalette();
  const openLink = useOpenLink();
  const [position, setPosition] = useState({ pageNumber: 1, pageCount: 1 });
  return (
    <View className="flex-1">
      <PdfView
        backgroundColor={palette.surfaceMuted}
        onPageChange={setPosition}
        onPressLink={openLink}
        {...props}
      />
      {position.pageCount > 1 && (
        <View className="absolute left-4 top-3">
          <StatusPill tone="inverse" label={t('files.pagePosition', position)} />
        </View>
      )}
    </View>
  );
}
