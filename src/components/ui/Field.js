import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { IconLabel } from './IconLabel';
import { Text } from './Text';

/** Returns the classes of an input's outline. Padding offsets the wider border. */
export function getOutlineClasses({ hasError, isFocused }) {
  if (hasError) return 'rounded-field border-2 border-danger bg-surface p-0';
  if (isFocused) return 'rounded-field border-2 border-primary-text bg-surface p-0';
  return 'rounded-field border border-outline bg-surface p-px';
}

/** The label above a control, and its error or hint below. */
export function Field({ label, isOptional = false, hint, error, children }) {
  const { t } = useTranslation();

  useEffect(() => {
    // iOS has no live regions.
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(error, { queue: true });
    }
  }, [error]);

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-x-1.5 px-1">
        <Text variant="caption" weight="bold" className="shrink">
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" color="textMuted">
            {t('common.optional')}
          </Text>
        )}
      </View>
      {children}
      {Boolean(error) && (
        <View accessible role="alert" aria-live="polite" className="px-1">
          <IconLabel icon="alert-circle" label={error} color="danger" weight="bold" />
        </View>
      )}
      {Boolean(hint) && !error && (
        <Text variant="caption" color="textMuted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
