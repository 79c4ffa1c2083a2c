import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';

import { useMembership } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

const STORAGE_KEY = 'feedbackDrafts';
const FORMAT_VERSION = 1;

/**
 * The feedback form, stored as it is edited so that leaving the screen loses nothing. There is
 * one draft per `prefilledMessage`, so reporting an asset does not replace other unsent text.
 */
export function useFeedbackForm(prefilledMessage) {
  const { storage } = useMembership();
  const { crashReporter, fileStore, generateUuid } = useServices();
  const draftsRef = useRef(new Map());

  async function loadValues() {
    const [{ value: stored }] = await Promise.allSettled([storage.readValue(STORAGE_KEY)]);
    if (stored?.version === FORMAT_VERSION) draftsRef.current = new Map(stored.drafts);
    const initialValues = { channel: 'organisation', message: prefilledMessage, screenshot: null };
    return draftsRef.current.get(prefilledMessage)?.values ?? initialValues;
  }

  /**
   * Stores `values`, or deletes the draft for null, and returns the id to send them under.
   * The id changes with the values, so the server drops a repeat and keeps a correction.
   */
  function saveValues(values) {
    const drafts = draftsRef.current;
    const previous = drafts.get(prefilledMessage);
    if (JSON.stringify(previous?.values) === JSON.stringify(values)) return previous.id;

    const id = generateUuid();
    if (values) drafts.set(prefilledMessage, { id, values: { ...values } });
    else drafts.delete(prefilledMessage);
    // With a full disk the text stays on screen and can still be sent.
    storage
      .writeValue(STORAGE_KEY, { version: FORMAT_VERSION, drafts: [...drafts] })
      .catch(crashReporter.recordError);
    const previousPath = previous?.values.screenshot?.path;
    if (previousPath && previousPath !== values?.screenshot?.path) {
      fileStore.deleteFile(previousPath);
    }
    return id;
  }

  const form = useForm({ defaultValues: loadValues });
  const { subscribe } = form;
  const handleChange = useEffectEvent(({ name, values }) => name && saveValues(values));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (state) => handleChange(state) }),
    [subscribe],
  );

  return { form, saveValues };
}
