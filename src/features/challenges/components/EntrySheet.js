import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DateField, FormTextField, Sheet } from '@/components/ui';
import { capitalizeText } from '@/lib/locale/text';
import { formatLongDay, toDate, toDayKey } from '@/lib/time/dates';
import { showToast } from '@/lib/ui/toast';

import {
  formatAmountInput,
  formatAmountWithUnit,
  getDisplayUnit,
  getMetricLabel,
  getMetricOptions,
  isDistance,
  parseAmount,
  validateAmount,
} from '../amounts';
import { useDeleteEntryMutation, useSaveEntryMutation } from '../api';
import { getLatestDay } from '../days';

function EntryFields({ form: { control, handleSubmit }, challenge, entry, latestDay, onSaved }) {
  const { t } = useTranslation();
  const saving = useSaveEntryMutation(challenge.id);
  const { value: day, onChange: setDay } = useController({ control, name: 'day' }).field;
  const existingEntry = challenge.participation.entries.find((item) => item.day === day);
  const replacementHint =
    !entry &&
    existingEntry &&
    t('challenges.entry.replaces', {
      amount: formatAmountWithUnit(existingEntry.value, challenge),
    });
  const amountLabel = isDistance(challenge)
    ? t('challenges.entry.distanceLabel', { unit: getDisplayUnit(challenge).label })
    : getMetricLabel(challenge);
  const submitForm = handleSubmit(({ amount }) => {
    const isUnedited = entry && amount === formatAmountInput(entry.value, challenge);
    const value = isUnedited ? entry.value : parseAmount(amount, challenge);
    saving.mutate({ day, value }, { onSuccess: onSaved });
  });

  return (
    <>
      {!entry && (
        <DateField
          label={t('challenges.entry.day')}
          value={toDate(day)}
          minimumDate={toDate(challenge.startsOn)}
          maximumDate={toDate(latestDay)}
          onChange={(date) => setDay(toDayKey(date))}
        />
      )}
      <FormTextField
        control={control}
        name="amount"
        rules={{ validate: (text) => validateAmount(text, challenge) }}
        label={amountLabel}
        hint={replacementHint}
        inputMode={isDistance(challenge) ? 'decimal' : 'numeric'}
        autoFocus
        autoComplete="off"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('common.save')}
        requiresConnection
        isPending={saving.isPending}
        onPress={submitForm}
      />
    </>
  );
}

/**
 * Corrects `entry`, deletes a manual one, or adds one when there is none. The form's state lives
 * outside the sheet, so dismissing the sheet keeps what was typed.
 */
export function EntrySheet({ challenge, entry, now, isOpen, onClose }) {
  const { t } = useTranslation();
  const deletion = useDeleteEntryMutation(challenge.id);
  const restoration = useSaveEntryMutation(challenge.id);
  const latestDay = getLatestDay(challenge, now);
  const form = useForm({
    values: {
      day: entry?.day ?? latestDay,
      amount: entry ? formatAmountInput(entry.value, challenge) : '',
    },
  });

  function handleSaved() {
    onClose();
    if (!entry) form.reset();
  }

  function offerUndo() {
    onClose();
    const action = { label: t('common.undo'), onPress: () => restoration.mutate(entry) };
    showToast(t('challenges.entry.deleted'), { icon: 'trash-2', action });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`challenges.entry.${entry ? 'editTitle' : 'addTitle'}`, getMetricOptions(challenge))}
      message={entry && capitalizeText(formatLongDay(entry.day))}
    >
      <EntryFields
        form={form}
        challenge={challenge}
        entry={entry}
        latestDay={latestDay}
        onSaved={handleSaved}
      />
      {entry?.source === 'manual' && (
        <Button
          label={t('challenges.entry.delete')}
          tone="danger"
          requiresConnection
          isPending={deletion.isPending}
          onPress={() => deletion.mutate(entry.day, { onSuccess: offerUndo })}
        />
      )}
    </Sheet>
  );
}
