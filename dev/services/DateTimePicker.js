import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const FORMAT_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = { font: '16px Manrope_500Medium', padding: 12, borderRadius: 16, border: 0 };

export function DateTimePicker({ mode, value, minimumDate, maximumDate, onChange, onClose }) {
  const formatValue = (date) => date && format(date, FORMAT_BY_MODE[mode]);

  function handleChange({ target }) {
    if (!target.value || !target.validity.valid) return;
    onClose();
    onChange(parse(target.value, FORMAT_BY_MODE[mode], value));
  }

  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={formatValue(value)}
      min={formatValue(minimumDate)}
      max={formatValue(maximumDate)}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
}
