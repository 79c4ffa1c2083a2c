import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/**
 * A TextField bound to react-hook-form. A rule's message takes precedence over `error`.
 * `normalizeText` maps the entered text to the field's value.
 */
export function FormTextField({ control, name, rules, error, normalizeText, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(normalizeText ? normalizeText(text) : text)}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}
