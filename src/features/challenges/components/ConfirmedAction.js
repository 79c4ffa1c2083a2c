import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';

/** A button that asks first. `textKey` holds its `action`, `title`, `message` and `confirm`. */
export function ConfirmedAction({ textKey, tone, isPending, onConfirm }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t(`${textKey}.action`)}
        tone={tone}
        requiresConnection
        isPending={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        confirmLabel={t(`${textKey}.confirm`)}
        tone={tone}
        onConfirm={onConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
