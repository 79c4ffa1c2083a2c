import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmSheet, IconButton } from '@/components/ui';
import { useDraftStore } from '@/lib/drafts/hooks';
import { navigateBack } from '@/lib/navigation/navigation';
import { useServices } from '@/services/ServicesContext';

import { deleteDraft } from '../drafts';

export function DiscardDraftButton({ draft }) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const draftStore = useDraftStore();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestConfirmation() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function discardDraft() {
    navigateBack();
    deleteDraft(draftStore, fileStore, draft);
  }

  return (
    <>
      <IconButton icon="trash-2" label={t('forms.discard.label')} onPress={requestConfirmation} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('forms.discard.title')}
        message={t('forms.discard.message')}
        confirmLabel={t('forms.discard.confirm')}
        cancelLabel={t('forms.discard.cancel')}
        onConfirm={discardDraft}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
