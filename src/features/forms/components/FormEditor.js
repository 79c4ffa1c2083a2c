import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, View } from 'react-native';

import { FooterNote } from '@/components/FooterNote';
import { MessageCard } from '@/components/MessageCard';
import {
  Button,
  Headline,
  IconLabel,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  Text,
} from '@/components/ui';
import { useHasDraftWriteError } from '@/lib/drafts/hooks';
import { joinDetails } from '@/lib/locale/text';
import { useMembership } from '@/lib/session/hooks';
import { formatDeadline } from '@/lib/time/deadlines';
import { useNow } from '@/lib/time/useNow';

import { AnswerList } from './AnswerList';
import { DecisionCard } from './DecisionCard';
import { DiscardDraftButton } from './DiscardDraftButton';
import { FieldInput } from './FieldInput';
import { getInputKey, validateInputs } from '../answers';
import { getDraftPath } from '../drafts';
import { useDependantLabel } from '../family';
import { describeFieldChange, listOrphanedAnswers } from '../formChanges';

function SaveStatus() {
  const { t } = useTranslation();
  const hasWriteError = useHasDraftWriteError();
  return (
    <FooterNote color={hasWriteError ? 'danger' : 'textMuted'}>
      {t(hasWriteError ? 'forms.draftNotSaved' : 'forms.draftSaved')}
    </FooterNote>
  );
}

function FormWarning({ name }) {
  const { t } = useTranslation();
  const [title, message] = [t(`forms.${name}.title`), t(`forms.${name}.message`)];
  return <MessageCard icon="alert-circle" tone="warning" title={title} message={message} />;
}

function FieldChange({ draft, field }) {
  const description = describeFieldChange(draft, field);
  if (!description) return null;
  return (
    <View className="px-1 pt-1.5">
      <IconLabel icon="info" label={description} color="warning" weight="bold" />
    </View>
  );
}

function OrphanedAnswers({ draft, form }) {
  const { t } = useTranslation();
  const { questions, answers } = listOrphanedAnswers(draft, form);
  if (questions.length === 0) return null;
  return (
    <Section title={t('forms.changes.orphaned')} detail={t('forms.changes.orphanedDetail')}>
      <AnswerList questions={questions} answers={answers} />
    </Section>
  );
}

/** `editor` comes from useDraftEditor. */
export function FormEditor({ query, form, editor }) {
  const { t } = useTranslation();
  const now = useNow();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const fieldViewsRef = useRef({});
  const [hasPressedSubmit, setHasPressedSubmit] = useState(false);
  const { draft, dependantId } = editor;
  const { dependants } = useMembership();
  const dependantLabel = useDependantLabel(dependantId);
  const isForFormerDependant =
    Boolean(dependantId) && !dependants.some(({ id }) => id === dependantId);
  const inputs = draft?.inputs ?? {};
  const { answers, errors } = validateInputs(form.fields, inputs);
  const visibleErrors = { ...draft?.fieldErrors, ...(hasPressedSubmit && errors) };
  const review = draft?.review;
  // A closed form still takes corrections.
  const isClosed = (query.error?.status === 404 && !review) || isForFormerDependant;
  const hasChanged = draft !== undefined && draft.form.version !== form.version;

  function revealField({ key, label }) {
    AccessibilityInfo.announceForAccessibility(joinDetails(label, visibleErrors[key]));
    // Wait for the errors to be laid out, or the last field's error stays below the viewport.
    requestAnimationFrame(() =>
      fieldViewsRef.current[key]?.measureLayout(contentRef.current, (x, y) =>
        scrollRef.current?.scrollTo({ y }),
      ),
    );
  }

  const revealRefusedField = useEffectEvent(() => {
    const refusedField = form.fields.find(({ key }) => draft?.fieldErrors[key]);
    if (refusedField) revealField(refusedField);
  });
  useEffect(() => revealRefusedField(), []);

  function submitForm() {
    Keyboard.dismiss();
    setHasPressedSubmit(true);
    const invalidField = form.fields.find(({ key }) => errors[key]);
    if (invalidField) revealField(invalidField);
    else router.replace(getDraftPath(editor.queueDraft(form, answers)));
  }

  const renderField = (field) => (
    <View
      key={field.key}
      collapsable={false}
      ref={(view) => {
        fieldViewsRef.current[field.key] = view;
      }}
    >
      <FieldInput
        draftKey={dependantId ? `${form.id}:${dependantId}` : form.id}
        field={field}
        value={inputs[getInputKey(field)]}
        error={visibleErrors[field.key]}
        onChange={(value) => editor.saveInput(form, field, value)}
      />
      {hasChanged && <FieldChange draft={draft} field={field} />}
    </View>
  );

  return (
    <Screen
      query={query}
      header={<ScreenHeader>{draft && <DiscardDraftButton draft={draft} />}</ScreenHeader>}
      footer={
        <>
          {draft && <SaveStatus />}
          <Button
            label={t(review ? 'forms.resubmit' : 'forms.submit')}
            isPending={editor.isQueued}
            isDisabled={isClosed}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent ref={scrollRef}>
        <View ref={contentRef} collapsable={false} className="gap-4">
          <View className="gap-1">
            <Headline
              eyebrow={joinDetails(
                dependantLabel ?? (form.dueOn ? formatDeadline(form.dueOn, now) : t('forms.form')),
                t('forms.questionCount', { count: form.fields.length }),
              )}
              title={form.title}
            />
            {form.description !== '' && (
              <Text color="textMuted" className="px-1">
                {form.description}
              </Text>
            )}
          </View>
          {review && <DecisionCard review={review} />}
          {draft?.errorCode === 'already_submitted' && <FormWarning name="alreadySubmitted" />}
          {isClosed && <FormWarning name="closed" />}
          {hasChanged && <FormWarning name="changes" />}
          {form.fields.map(renderField)}
          {hasChanged && <OrphanedAnswers draft={draft} form={form} />}
        </View>
      </ScrollContent>
    </Screen>
  );
}
