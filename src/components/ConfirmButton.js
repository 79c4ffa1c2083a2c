import { useState } from 'react';

import { Button, ConfirmSheet } from './ui';

/** A Button that asks first. `confirmation` holds the texts of its ConfirmSheet. */
export function ConfirmButton({ confirmation, tone = 'danger', onConfirm, ...buttonProps }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button {...buttonProps} tone={tone} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        {...confirmation}
        isOpen={isConfirming}
        tone={tone}
        onConfirm={onConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
