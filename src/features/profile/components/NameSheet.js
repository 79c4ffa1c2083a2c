import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Sheet } from '@/components/ui';

import { NameForm } from './NameForm';

/** The form outlives the sheet, so a dismissed edit is still there when the sheet reopens. */
export function NameSheet({ displayName, isOpen, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ values: { displayName } });

  function handleSaved() {
    Keyboard.dismiss();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('profile.name.title')}>
      <NameForm form={form} submitLabel={t('common.save')} onSaved={handleSaved} />
    </Sheet>
  );
}
