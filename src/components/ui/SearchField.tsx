import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { FlatIconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="search" tone="secondary" />}
      trailing={
        props.value !== '' && (
          <FlatIconButton
            icon="close-circle"
            label="Clear search"
            tone="secondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
