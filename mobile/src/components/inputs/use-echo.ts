import { useEffect, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';

type Control = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * In a phone's sheet an input gets its owner's text one render late, and would put the old text back meanwhile, which
 * moves the caret and breaks a letter being composed. So for that render it shows what was typed.
 */
export function useEcho({ value, onChangeText }: Control): Control {
  const [typed, setTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the second render is the point
  useEffect(() => setTyped(undefined), [typed]);
  if (Platform.OS === 'web' || value === undefined) return { value, onChangeText };
  return {
    value: typed ?? value,
    onChangeText(text) {
      setTyped(text);
      onChangeText?.(text);
    },
  };
}
