import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { hasInput, readFeedbackDrafts, writeFeedbackDrafts } from '@/lib/drafts/feedbackDrafts';
import { useMembership } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

const ORGANISATION_DRAFT_KEY = 'channel=organisation';

/**
 * The feedback form, stored as it is edited so that leaving the screen loses nothing. There is
 * one draft per `prefilledMessage`, so reporting an asset does not replace other unsent text.
 * `isForOrganisation` has a draft of its own too, so it never readdresses text for the app maker.
 */
export function useFeedbackForm({ prefilledMessage, isForOrganisation }) {
  const draftKey = isForOrganisation ? ORGANISATION_DRAFT_KEY : prefilledMessage;
  const { storage } = useMembership();
  const { crashReporter, fileStore, generateUuid } = useServices();
  const draftsRef = useRef(new Map());
  const [hasReadError, setHasReadError] = useState(false);
  const [hasWriteError, setHasWriteError] = useState(false);

  async function loadValues() {
    try {
      draftsRef.current = await readFeedbackDrafts(storage);
    } catch (error) {
      crashReporter.recordError(error);
      setHasReadError(true);
    }
    const initialValues = { channel: 'organisation', message: prefilledMessage, screenshot: null };
    const values = draftsRef.current.get(draftKey)?.values;
    if (!values || !hasInput(values, prefilledMessage)) return initialValues;
    return isForOrganisation ? { ...values, channel: 'organisation' } : values;
  }

  async function writeDrafts() {
    // Writing after a failed read would replace the stored drafts.
    if (hasReadError) return;
    try {
      await writeFeedbackDrafts(storage, draftsRef.current);
      setHasWriteError(false);
    } catch {
      setHasWriteError(true);
    }
  }

  /**
   * Stores `values`, or deletes the draft for null, and returns the id to send them under.
   * The id changes with the values, so the server drops a repeat and keeps a correction.
   */
  function saveValues(values) {
    const drafts = draftsRef.current;
    const previous = drafts.get(draftKey);
    if (JSON.stringify(previous?.values) === JSON.stringify(values)) return previous.id;

    const id = generateUuid();
    if (values) drafts.set(draftKey, { id, values: { ...values } });
    else drafts.delete(draftKey);
    writeDrafts();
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

  return { form, saveValues, isDraftUnsaved: hasReadError || hasWriteError };
}
