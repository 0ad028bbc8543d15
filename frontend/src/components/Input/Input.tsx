import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useContext,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useStyles, useTheme } from '../../theme';
import { IsInsideSheetContext } from '../Sheet';
import { Text } from '../Text';
import { createStyles } from './Input.styles';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

// The library types its ref as gesture-handler's wrapper, but forwards the native input.
const SheetTextInput = BottomSheetTextInput as ComponentType<NativeInputProps>;

export interface InputProps extends NativeInputProps {
  accessibilityLabel: string;
  isInvalid?: boolean;
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A framed text input without label or form binding. */
export function Input({
  isInvalid = false,
  unit,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput = useContext(IsInsideSheetContext)
    ? SheetTextInput
    : TextInput;

  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        inputProps.editable === false && styles.readOnly,
      ]}
    >
      {leading}
      <NativeInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {unit ? <Text color="textMuted">{unit}</Text> : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}
