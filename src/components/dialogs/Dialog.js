import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentPadding } from '../../hooks/useContentPadding';
import { usePalette } from '../../hooks/usePalette';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import AppText from '../AppText';
import Button from '../Button';

/**
 * A modal dialog that is open while it is mounted. `actions` is a list of `Button` props.
 * Android Back and the VoiceOver escape gesture call `onDismiss`.
 */
export default function Dialog({ title, description, actions, onDismiss, onShow, children }) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const shouldReduceMotion = useReduceMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={shouldReduceMotion ? 'none' : 'fade'}
      onRequestClose={onDismiss}
      onShow={onShow}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: palette.scrim }]}
      >
        <View style={[styles.safeArea, contentPadding, { paddingTop: top + SCREEN_MARGIN }]}>
          <View
            onAccessibilityEscape={onDismiss}
            style={[styles.dialog, { backgroundColor: palette.card }]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              style={styles.body}
              contentContainerStyle={styles.bodyContent}
            >
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {description && <AppText color="secondaryText">{description}</AppText>}
              {children}
            </ScrollView>
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} style={styles.action} {...action} />
              ))}
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 342,
    flexShrink: 1,
    gap: 20,
    padding: 20,
    borderRadius: RADII.header,
  },
  body: { flexGrow: 0 },
  bodyContent: { gap: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, minWidth: 116, maxWidth: '100%', minHeight: 48 },
});
