import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, FormTextField, ListRow, Sheet } from '@/components/ui';
import { getDependantOptions } from '@/lib/events/family';
import { useRsvpMutation } from '@/lib/events/useRsvpMutation';
import { showFailureToast } from '@/lib/ui/toast';

const NOTE_MAX_LENGTH = 200;
const FIELD_STYLE = { minHeight: 96 };

/** The note on the RSVP of `event`. A dismissed edit is still there when the sheet reopens. */
export function NoteRow({ event }) {
  const { t } = useTranslation();
  const { note } = event.rsvp;
  const textOptions = getDependantOptions(event);
  const [isOpen, setIsOpen] = useState(false);
  const { control, formState, handleSubmit, reset } = useForm({ defaultValues: { note } });
  const { isDirty } = formState;
  const rsvp = useRsvpMutation(event, { onSaved: finishEditing });
  const submitForm = handleSubmit((values) => rsvp.mutate({ note: values.note.trim() }));

  function startEditing() {
    if (!isDirty) reset({ note });
    setIsOpen(true);
  }

  function finishEditing(savedEvent) {
    if (!savedEvent.rsvp) showFailureToast(t('events.note.noReply'));
    reset({ note: savedEvent.rsvp?.note ?? '' });
    Keyboard.dismiss();
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="message-square"
        title={t(note === '' ? 'events.note.add' : 'events.note.title', textOptions)}
        subtitle={note || t('events.note.hint', textOptions)}
        onPress={startEditing}
      />
      <Sheet
        isOpen={isOpen}
        title={t('events.note.title', textOptions)}
        onClose={() => setIsOpen(false)}
      >
        <FormTextField
          control={control}
          name="note"
          label={t('events.note.field')}
          hint={t('events.note.hint', textOptions)}
          placeholder={t('events.note.placeholder', { context: event.rsvp.status })}
          maxLength={NOTE_MAX_LENGTH}
          style={FIELD_STYLE}
          multiline
          autoFocus
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={submitForm}
        />
        <Button
          label={t('common.save')}
          requiresConnection
          isPending={rsvp.isPending}
          onPress={submitForm}
        />
      </Sheet>
    </>
  );
}
