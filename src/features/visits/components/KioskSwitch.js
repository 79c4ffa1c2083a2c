import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AlertCard } from '@/components/AlertCard';
import { Button, FormTextField, RowGroup, Section, Sheet, SwitchRow } from '@/components/ui';
import { useUnsentDraftCount } from '@/lib/drafts/hooks';
import { requireText } from '@/lib/ui/formRules';

import { NAME_MAX_LENGTH, useStartKioskMutation } from '../api';

function KioskSetupForm({ onCancel }) {
  const { t } = useTranslation();
  const draftCount = useUnsentDraftCount();
  const kioskStart = useStartKioskMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: t('visits.kiosk.defaultName') },
  });
  return (
    <>
      {draftCount > 0 && (
        <AlertCard tone="danger" message={t('visits.kiosk.drafts', { count: draftCount })} />
      )}
      <FormTextField
        control={control}
        name="name"
        rules={requireText(t('visits.kiosk.nameRequired'))}
        label={t('visits.kiosk.name')}
        hint={t('visits.kiosk.nameHint')}
        maxLength={NAME_MAX_LENGTH}
        enterKeyHint="done"
      />
      <Button
        label={t('visits.kiosk.confirm')}
        requiresConnection
        isPending={kioskStart.isPending}
        onPress={handleSubmit((values) => kioskStart.mutate(values))}
      />
      <Button label={t('common.cancel')} tone="muted" onPress={onCancel} />
    </>
  );
}

export function KioskSwitch() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <Section title={t('visits.kiosk.section')}>
      <RowGroup>
        <SwitchRow
          icon="tablet"
          title={t('visits.kiosk.switch')}
          subtitle={t('visits.kiosk.hint')}
          isOn={isOpen}
          onChange={setIsOpen}
        />
      </RowGroup>
      <Sheet
        isOpen={isOpen}
        title={t('visits.kiosk.title')}
        message={t('visits.kiosk.message')}
        onClose={closeSheet}
      >
        <KioskSetupForm onCancel={closeSheet} />
      </Sheet>
    </Section>
  );
}
