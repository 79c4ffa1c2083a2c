import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getFileSizeError, storePickedFile } from '@/lib/files/attachments';
import { useMembership } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

// Android may destroy the app while a picker is open. This names the field that opened it.
const OPEN_PICKER_KEY = 'openPickerId';

/** Picks a file for the field `pickerId`, stores it and passes the Attachment to `onPick`. */
export function useAttachmentPicker(pickerId, onPick) {
  const { t } = useTranslation();
  const services = useServices();
  const { membershipId, storage } = useMembership();
  const [error, setError] = useState(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const isPickingRef = useRef(false);

  async function markOpenPicker(id) {
    try {
      await storage.writeValue(OPEN_PICKER_KEY, id);
    } catch (writeError) {
      // The marker only serves recovery, so the picker opens without it.
      services.crashReporter.recordError(writeError);
    }
  }

  async function attachFile(file) {
    const sizeError = getFileSizeError(file);
    setError(sizeError);
    if (!sizeError) onPick(await storePickedFile(services, membershipId, file));
    try {
      await services.mediaPicker.releaseFile(file.uri);
    } catch (releaseError) {
      // The pick has succeeded, and the system purges the picker's copy later.
      services.crashReporter.recordError(releaseError);
    }
  }

  /** `openPicker` receives the media picker and calls one of its methods. */
  async function pickFile(openPicker) {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    Keyboard.dismiss();
    try {
      await markOpenPicker(pickerId);
      const file = await openPicker(services.mediaPicker);
      if (file) await attachFile(file);
    } catch ({ code }) {
      if (code === 'camera_denied') setIsCameraDenied(true);
      else setError(t('forms.attachments.pickFailed'));
    }
    await markOpenPicker(null);
    isPickingRef.current = false;
  }

  const recoverPhoto = useEffectEvent((openPickerId) => {
    if (openPickerId === pickerId) pickFile((picker) => picker.recoverPhoto());
  });
  useEffect(() => {
    storage.readValue(OPEN_PICKER_KEY).then((id) => recoverPhoto(id));
  }, [storage]);

  return { pickFile, error, isCameraDenied };
}
