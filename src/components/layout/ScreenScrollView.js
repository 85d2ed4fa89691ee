import { ScrollView, StyleSheet } from 'react-native';

import { useContentPadding } from '../../hooks/useContentPadding';

export default function ScreenScrollView({
  bottomMargin,
  contentContainerStyle,
  ...scrollViewProps
}) {
  const contentPadding = useContentPadding(bottomMargin);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
