import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before an action. Confirming calls `onClose`, then `onConfirm`. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  tone = 'danger',
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  function handleConfirm() {
    onClose();
    onConfirm();
  }
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {children}
      <View className="gap-2 pt-2">
        <Button label={confirmLabel} tone={tone} onPress={handleConfirm} />
        <Button label={cancelLabel ?? t('common.cancel')} tone="muted" onPress={onClose} />
      </View>
    </Sheet>
  );
}
