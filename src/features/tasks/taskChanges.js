/**
 * @typedef {import('@/lib/api/schema').components['schemas']['TaskResponse']} Task
 *
 * @typedef {object} TaskChange
 * @property {'create' | 'update' | 'delete' | 'restore'} operation
 * @property {Task} task The task as it is expected to be after the change.
 * @property {object} [body] The request body.
 * @property {{id: string, tenantId: string}} [membership] Defaults to the active one.
 * @property {boolean} [wasTimed] The task had a time before the change.
 * @property {{reminderOffsetMin: number | null} | null} [reminderChoice] Saved after the task.
 */

const NEW_TASK_DEFAULTS = {
  source: 'self',
  sourceId: null,
  sourceTitle: '',
  done: false,
  completedAt: null,
};

export function isTimedTask({ dueAt, dueOn }) {
  return dueAt !== null && dueOn === null;
}

export function buildCreation(id, values) {
  const body = { id, ...values };
  return { operation: 'create', task: { ...NEW_TASK_DEFAULTS, ...body }, body };
}

export function buildUpdate(task, values) {
  const wasTimed = isTimedTask(task);
  return { operation: 'update', task: { ...task, ...values }, body: values, wasTimed };
}

export function buildDoneToggle(task) {
  const completedAt = task.done ? null : new Date().toISOString();
  return buildUpdate({ ...task, completedAt }, { done: !task.done });
}

export function buildTaskEntry(task) {
  const { id, title, dueAt } = task;
  return { type: 'task', id, title, startsAt: dueAt, endsAt: null, detail: task };
}

/**
 * Returns `entries` after the change. Other entries keep their identity, so their rows do not
 * render again.
 *
 * @param {TaskChange} change
 */
export function applyTaskChange(entries, { operation, task }) {
  const isChanged = (entry) => entry.id === task.id;
  if (operation === 'delete') return entries.filter((entry) => !isChanged(entry));
  if (!entries.some(isChanged)) return [...entries, buildTaskEntry(task)];
  return entries.map((entry) => (isChanged(entry) ? buildTaskEntry(task) : entry));
}
