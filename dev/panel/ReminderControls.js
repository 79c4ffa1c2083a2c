import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

function ReminderItem({ reminder, services }) {
  const { title, body, remindAt, actions, hasFired, data } = reminder;
  const { labels } = services.reminderScheduler.state;
  return (
    <p>
      {hasFired ? 'Fired' : 'Due'} {new Date(remindAt).toLocaleString()}
      <br />
      <b>{title}</b>: {body}
      <br />
      <button onClick={() => services.pushGateway.emitTap(data)}>Tap</button>
      {actions.map((action) => (
        <button key={action} onClick={() => services.pushGateway.emitTap({ ...data, action })}>
          {labels[action]}
        </button>
      ))}
    </p>
  );
}

function ReminderList({ services }) {
  const [reminders, setReminders] = useState([]);
  useEffect(() => {
    const { listFiredReminders, listReminders } = services.reminderScheduler;
    const intervalId = setInterval(async () => {
      const firedReminders = listFiredReminders().map((fired) => ({ ...fired, hasFired: true }));
      setReminders([...firedReminders, ...(await listReminders())]);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [services]);
  return (
    <>
      <button onClick={services.backgroundTasks.runTasks}>Run background tasks</button>
      {reminders.map((reminder) => (
        <ReminderItem
          key={reminder.id + reminder.remindAt}
          reminder={reminder}
          services={services}
        />
      ))}
    </>
  );
}

export function ReminderControls({ services }) {
  // The list is mounted only while open, so that its text cannot match a test's locator.
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details onToggle={({ target }) => setIsOpen(target.open)}>
      <summary>Scheduled on this device</summary>
      {isOpen && <ReminderList services={services} />}
    </details>
  );
}
