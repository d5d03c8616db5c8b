import {useState} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {colors, fonts, radius, space} from '../styles/tokens';
import Text from './Text';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string;
  hint?: string;
  /** Shown after the text: "m²", "km". */
  unit?: string;
  style?: StyleProp<ViewStyle>;
};

const TextField = ({label, error, hint, unit, style, ...input}: Props) => {
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          {...input}
          onFocus={event => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[inputStyle, input.multiline && styles.multiline]}
        />
        {!!unit && <Text color="muted">{unit}</Text>}
      </View>
      {!!note && (
        <Text
          variant="small"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.text,
    boxShadow: `0 0 0 1px ${colors.text}`,
  },
  invalid: {borderColor: colors.danger},
  // A line height would push the text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});

export const inputStyle = styles.input;

export default TextField;
