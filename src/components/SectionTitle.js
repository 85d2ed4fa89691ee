import { StyleSheet } from 'react-native';

import AppText from './AppText';

export default function SectionTitle({ children }) {
  return (
    <AppText role="heading" variant="labelBold" color="secondaryText" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 16, paddingBottom: 8, paddingHorizontal: 4 },
});
