import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useDraft } from '@/lib/draft';
import { useLayout } from '@/lib/layout';
import { useShortcuts } from '@/lib/shortcuts';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { IconButton } from '../buttons/IconButton';
import { InputBox, type Props as InputProps } from './InputBox';

interface BoxProps extends InputProps {
  /** What can be searched for. It is the placeholder too. */
  label: string;
  text: string;
  onChangeText(text: string): void;
}

interface Props extends Pick<BoxProps, 'label'> {
  value: string;
  /** Called once typing pauses. */
  onSearch(text: string): void;
}

export function SearchBox({ label, text, ...input }: BoxProps): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      outlined
      height={useLayout().control}
      value={text}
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
            onPress={() => input.onChangeText('')}
          />
        )
      }
      {...input}
    />
  );
}

/** A screen's search, which the / key reaches. */
export function SearchField({ label, value, onSearch }: Props): ReactElement {
  const input = useRef<TextInput>(null);
  const [text, setText] = useDraft(value, onSearch);
  useShortcuts({ '/': () => input.current?.focus() });
  return <SearchBox ref={input} label={label} text={text} onChangeText={setText} />;
}
