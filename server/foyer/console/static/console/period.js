// Moves a form's end with its start, so that the duration stays. Times are wall-clock values,
// which are parsed as UTC so that the browser's own zone has no effect.
const DEFAULT_DURATION_MS = 60 * 60 * 1000;

/** Returns NaN while an input is empty. */
function readTimestamp([dateInput, timeInput]) {
  return Date.parse(`${dateInput.value}T${timeInput ? timeInput.value : '00:00'}Z`);
}

function writeTimestamp([dateInput, timeInput], timestamp) {
  const [day, time] = new Date(timestamp).toISOString().split('T');
  dateInput.value = day;
  if (timeInput) timeInput.value = time.slice(0, 5);
}

function linkInputs(startNames, endNames, defaultDuration) {
  const findInput = (name) => document.querySelector(`input[name=${name}]`);
  const start = startNames.map(findInput);
  const end = endNames.map(findInput);
  if (![...start, ...end].every(Boolean)) return;

  let duration = defaultDuration;
  function updateDuration() {
    const enteredDuration = readTimestamp(end) - readTimestamp(start);
    if (enteredDuration >= 0) duration = enteredDuration;
  }

  function moveEnd() {
    const [startDate] = start;
    const [endDate] = end;
    if (!endDate.required && !endDate.value) return;
    const startTimestamp = readTimestamp(start);
    if (!Number.isNaN(startTimestamp)) writeTimestamp(end, startTimestamp + duration);
    else if (endDate.value < startDate.value) endDate.value = startDate.value;
  }

  updateDuration();
  for (const input of start) input.addEventListener('change', moveEnd);
  for (const input of end) input.addEventListener('change', updateDuration);
}

linkInputs(['starts_at_0', 'starts_at_1'], ['ends_at_0', 'ends_at_1'], DEFAULT_DURATION_MS);
linkInputs(['starts_on'], ['ends_on'], 0);
