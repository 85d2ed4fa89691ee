import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { getNameLength } from '../core/names';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useMessages } from '../hooks/useMessages';
import { useAppColorScheme, usePalette } from '../hooks/usePalette';
import { COMMON_MESSAGES } from '../locales/commonMessages';
import { RADII } from '../theme/metrics';
import { FONT_FAMILIES } from '../theme/typography';

/**
 * The name input of an item or a counter. `lengthLimit` is only displayed: the `maxLength` prop
 * would cut off a Hangul syllable while it is being composed.
 */
export default function NameField({
  value,
  lengthLimit,
  errorMessage,
  inputRef,
  onLayout,
  ...inputProps
}) {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const messages = useMessages(COMMON_MESSAGES);
  const [isFocused, setIsFocused] = useState(false);
  const length = getNameLength(value);
  const validBorderColor = isFocused ? palette.primary : palette.outline;

  useAnnouncement(errorMessage);

  return (
    <View onLayout={onLayout} style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="labelBold" color="secondaryText">
          {messages.name}
        </AppText>
        <AppText
          variant="label"
          color={length > lengthLimit ? 'danger' : 'secondaryText'}
          isTabular
        >
          {`${length}/${lengthLimit}`}
        </AppText>
      </View>
      <TextInput
        ref={inputRef}
        aria-label={messages.name}
        value={value}
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        keyboardAppearance={colorScheme}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: palette.text,
            backgroundColor: palette.card,
            borderColor: errorMessage ? palette.danger : validBorderColor,
          },
        ]}
        {...inputProps}
      />
      {errorMessage && (
        <View style={styles.errorRow}>
          <Icon name="alert-circle-outline" size={18} color="danger" />
          <AppText role="alert" variant="label" color="danger" style={styles.errorText}>
            {errorMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 4 },
  input: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: RADII.card,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 18,
  },
  errorRow: { flexDirection: 'row', gap: 6, paddingHorizontal: 4 },
  errorText: { flex: 1 },
});
