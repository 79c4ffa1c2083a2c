import { CheckCircle, Touchable } from '@/components/ui';

export function TaskCheckbox({ label, isChecked, onPress }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      className="justify-center pl-4 pr-3"
    >
      <CheckCircle isChecked={isChecked} />
    </Touchable>
  );
}
