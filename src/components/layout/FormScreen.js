import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentPadding } from '../../hooks/useContentPadding';
import { usePalette } from '../../hooks/usePalette';

const FOOTER_MARGIN = 12;

/** A screen whose `footer` stays above the keyboard. It reads no record and shows no notice. */
export default function FormScreen({ header, footer, children }) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const footerPadding = useContentPadding(FOOTER_MARGIN);

  // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. The
  // keyboard covers the bottom inset that the footer already has.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.container, { backgroundColor: palette.background }]}
    >
      {header}
      {children}
      <View style={[styles.footer, footerPadding]}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { paddingTop: 8 },
});
