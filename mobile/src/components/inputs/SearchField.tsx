import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useDraft } from '@/lib/draft';
import { useShortcuts } from '@/lib/shortcuts';
import { useTexts } from '@/lib/texts';
import { colors, size } from '@/themes';
import { IconButton } from '../buttons/IconButton';
import { InputBox } from './InputBox';

interface Props {
  /** What can be searched for. It is the placeholder too. */
  label: string;
  value: string;
  /** Called once typing pauses. */
  onSearch(text: string): void;
}

export function SearchField({ label, value, onSearch }: Props): ReactElement {
  const t = useTexts(commonTexts);
  const input = useRef<TextInput>(null);
  const [text, setText] = useDraft(value, onSearch);
  useShortcuts({ '/': () => input.current?.focus() });
  return (
    <InputBox
      ref={input}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      height={size.touch}
      value={text}
      onChangeText={setText}
      maxLength={100}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        text && (
          <IconButton
            icon="close-circle"
            label={t.clearSearch}
            color={colors.grey}
            onPress={() => setText('')}
          />
        )
      }
    />
  );
}
