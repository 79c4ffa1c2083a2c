import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { Attachment } from './Attachment';
import { useAttachmentPicker } from './useAttachmentPicker';
import { Button, Field, Text } from '../ui';
import { getOutlineClasses } from '../ui/Field';

const SOURCES = {
  camera: { icon: 'camera', openPicker: (picker) => picker.takePhoto() },
  library: { icon: 'image', openPicker: (picker) => picker.choosePhoto() },
  screenshot: { icon: 'image', openPicker: (picker) => picker.choosePhoto() },
  imageFile: { icon: 'paperclip', openPicker: (picker) => picker.chooseDocument('image/*') },
  document: { icon: 'paperclip', openPicker: (picker) => picker.chooseDocument() },
};

function listSourceNames(kind, isCameraDenied) {
  if (kind !== 'photo') return [kind];
  return isCameraDenied ? ['camera', 'library', 'imageFile'] : ['camera', 'library'];
}

function CameraDeniedWarning() {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  return (
    <View className="px-1">
      <Text role="alert" variant="caption" color="textMuted" className="text-center">
        {t('forms.attachments.cameraDenied')}
      </Text>
      <Button
        label={t('forms.attachments.openSettings')}
        tone="plain"
        size="small"
        onPress={() => linkOpener.openSettings()}
      />
    </View>
  );
}

/**
 * Picks, previews and removes one Attachment. The caller deletes the file of a removed value.
 *
 * @param {'photo' | 'document' | 'screenshot'} props.kind
 * @param {string} props.pickerId Identifies this field across restarts.
 */
export function AttachmentField({ kind, pickerId, label, isOptional, error, value, onChange }) {
  const { t } = useTranslation();
  const picker = useAttachmentPicker(pickerId, onChange);
  const errorMessage = picker.error ?? error;
  const fieldProps = { label, isOptional, error: errorMessage };

  function getSourceProps(name) {
    const sourceLabel = t(`forms.attachments.sources.${name}`);
    return {
      label: sourceLabel,
      accessibilityLabel: `${sourceLabel}: ${label}`,
      icon: SOURCES[name].icon,
      onPress: () => picker.pickFile(SOURCES[name].openPicker),
    };
  }

  if (kind === 'screenshot' && !value) {
    return (
      <Field {...fieldProps}>
        <Button tone="surface" {...getSourceProps(kind)} />
      </Field>
    );
  }
  return (
    <Field {...fieldProps}>
      <View className={getOutlineClasses({ hasError: errorMessage })}>
        <View className="gap-2 p-2.5">
          {value ? (
            <Attachment attachment={value}>
              <Button
                label={t('common.remove')}
                accessibilityLabel={t('forms.attachments.remove', { name: value.name })}
                tone="muted"
                size="small"
                onPress={() => onChange(null)}
              />
            </Attachment>
          ) : (
            <View className="flex-row flex-wrap gap-2">
              {listSourceNames(kind, picker.isCameraDenied).map((name) => (
                <Button
                  key={name}
                  tone="muted"
                  size="small"
                  className="max-w-full grow"
                  {...getSourceProps(name)}
                />
              ))}
            </View>
          )}
          {picker.isCameraDenied && !value && <CameraDeniedWarning />}
        </View>
      </View>
    </Field>
  );
}
