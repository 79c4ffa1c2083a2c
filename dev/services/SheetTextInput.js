import { TextInput } from 'react-native';

/** react-native-web ignores `submitBehavior`: a multiline input submits only with `blurOnSubmit`. */
export function SheetTextInput({ submitBehavior, ...props }) {
  const blurOnSubmit = submitBehavior ? submitBehavior !== 'newline' : undefined;
  return <TextInput blurOnSubmit={blurOnSubmit} {...props} />;
}
