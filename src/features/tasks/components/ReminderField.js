import { useController, useWatch } from 'react-hook-form';

import { ReminderControl } from '@/components/reminders/ReminderControl';
import { useReminderPlan, useReminderPreferenceQuery } from '@/lib/reminders/api';
import { chooseDefaultOffset } from '@/lib/reminders/offsets';
import { useNow } from '@/lib/time/useNow';

import { getDueAt } from '../taskForm';

function TimedReminderField({ control, taskId, dueAt }) {
  const now = useNow();
  const { value: choice, onChange } = useController({ control, name: 'reminderChoice' }).field;
  const plan = useReminderPlan(taskId);
  const preference = useReminderPreferenceQuery().data;
  const defaultReminder = preference && {
    reminderOffsetMin: chooseDefaultOffset(preference.defaultOffsetMin, dueAt, now),
  };
  const reminder = choice ?? plan ?? defaultReminder;
  if (!reminder) return null;
  return (
    <ReminderControl
      startsAt={dueAt}
      offsetMin={reminder.reminderOffsetMin}
      now={now}
      onChange={(reminderOffsetMin) => onChange({ reminderOffsetMin })}
    />
  );
}

/** Edits the form's `reminderChoice` while it has a time. A new task has no `taskId`. */
export function ReminderField({ control, taskId }) {
  const [day, time] = useWatch({ control, name: ['day', 'time'] });
  const dueAt = getDueAt(day, time);
  return dueAt && <TimedReminderField control={control} taskId={taskId} dueAt={dueAt} />;
}
