import { useReminderMutation, useReminderPlan } from '@/lib/reminders/api';

import { ReminderControl } from './ReminderControl';

/** Renders nothing unless `targetId` is an upcoming plan of the member or of a dependant. */
export function ReminderCard({ targetId, now }) {
  const plan = useReminderPlan(targetId);
  const mutation = useReminderMutation();
  if (!plan) return null;
  return (
    <ReminderControl
      startsAt={plan.startsAt}
      offsetMin={plan.reminderOffsetMin}
      isWaitlisted={plan.isWaitlisted}
      now={now}
      onChange={(reminderOffsetMin) =>
        mutation.mutate({ targetType: plan.targetType, targetId, reminderOffsetMin })
      }
    />
  );
}
