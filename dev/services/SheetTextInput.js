import { useEffect, useImperativeHandle, useRef } from 'react';
import { TextInput } from 'react-native';

export function SheetTextInput({ ref, autoFocus, submitBehavior, ...props }) {
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);

  // The browser's own autofocus scrolls to a sheet that is still rising, and leaves a gap below it.
  useEffect(() => {
    if (autoFocus) inputRef.current.focus({ preventScroll: true });
  }, [autoFocus]);

  // react-native-web ignores `submitBehavior`: a multiline input submits only with `blurOnSubmit`.
  const blurOnSubmit = submitBehavior ? submitBehavior !== 'newline' : undefined;
  return <TextInput ref={inputRef} blurOnSubmit={blurOnSubmit} {...props} />;
}
