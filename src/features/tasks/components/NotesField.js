import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, IconLabel, Touchable } from '@/components/ui';
import { splitLinks } from '@/lib/navigation/links';
import { useOpenLink } from '@/lib/navigation/useOpenLink';

import { NOTES_MAX_LENGTH } from '../taskForm';

const INPUT_STYLE = { minHeight: 72 };

/** A link in a text input cannot be tapped, so each one is repeated below it. */
export function NotesField({ control }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const links = splitLinks(useWatch({ control, name: 'notes' })).filter(({ url }) => url !== null);
  return (
    <>
      <FormTextField
        multiline
        isOptional
        control={control}
        name="notes"
        label={t('tasks.form.notes')}
        placeholder={t('tasks.form.notesPlaceholder')}
        maxLength={NOTES_MAX_LENGTH}
        style={INPUT_STYLE}
      />
      {links.map(({ text, url }, index) => (
        <Touchable
          key={index}
          role="link"
          onPress={() => openLink(url)}
          className="-my-1.5 justify-center px-1"
        >
          <IconLabel icon="external-link" label={text} color="primaryText" weight="bold" />
        </Touchable>
      ))}
    </>
  );
}
