import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette, useThemeScheme } from '@/hooks/useTheme';
import { Card } from './Card';
import type { SurfaceVariant } from './surfaces';

export interface InputBoxProps extends TextInputProps {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function getVariant(isInvalid: boolean, isFocused: boolean): SurfaceVariant {
  if (isInvalid) return 'dangerOutline';
  return isFocused ? 'accentOutline' : 'neutral';
}

/** The raised box shared by `TextField` and `SearchField`. Its edge shows focus and errors. */
export function InputBox({ isInvalid = false, leading, trailing, ...props }: InputBoxProps): ReactNode {
  const palette = usePalette();
  const scheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Card
      variant={getVariant(isInvalid, isFocused)}
      isPadded={false}
      className="flex-row items-center gap-2 pl-4 pr-1"
    >
      {leading}
      <TextInput
        placeholderTextColor={palette.secondary}
        cursorColor={palette.accent}
        selectionColor={palette.accentEdge}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={1.6}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        className="min-h-11 min-w-0 flex-1 py-2 pl-0 pr-3 text-[16px] text-primary"
        style={{ outlineStyle: 'solid', outlineWidth: 0 }}
      />
      {trailing}
    </Card>
  );
}
