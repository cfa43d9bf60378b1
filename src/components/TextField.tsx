import { useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { countCharacters } from '@domain/text/phrases';

import { useServices } from '@/providers/services';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TEXT_STYLES,
  useTheme,
} from '@/theme';

import { ErrorText } from './ErrorText';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Shows a counter, and an error past the limit. Longer text is kept so that none is lost. */
  characterLimit?: number;
  error?: string;
  isInSheet?: boolean;
}

export function TextField({
  label,
  characterLimit,
  error,
  isInSheet,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { SheetTextInput } = useServices().inputs;
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? SheetTextInput : TextInput;
  // A sheet's content receives props one commit late, which would reset the text and the caret.
  const [sheetText, setSheetText] = useState(props.value);
  const value = isInSheet ? sheetText : props.value;
  const handleChangeText = (text: string): void => {
    setSheetText(text);
    props.onChangeText?.(text);
  };
  const characterCount = countCharacters(value);
  const excessCount = characterCount - (characterLimit ?? Infinity);
  const errorText =
    excessCount > 0
      ? `That's ${excessCount.toLocaleString('en-US')} over the limit. Shorten it to continue.`
      : error;
  return (
    <Stack gap="sm">
      <Row gap="md" justify="space-between" isWrapping>
        <Text variant="smallStrong">{label}</Text>
        {characterLimit !== undefined && (
          <Text variant="caption" color={excessCount > 0 ? 'dangerText' : 'textSecondary'}>
            {characterCount.toLocaleString('en-US')} / {characterLimit.toLocaleString('en-US')}
          </Text>
        )}
      </Row>
      <Input
        accessibilityLabel={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE.sans}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          errorText !== undefined && styles.invalid,
          style,
        ]}
        {...props}
        value={value}
        onChangeText={handleChangeText}
      />
      {errorText && <ErrorText message={errorText} />}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.inset,
    color: colors.text,
  },
  multiline: { minHeight: 88, lineHeight: 22, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
