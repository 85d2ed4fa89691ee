import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

/** An empty or error state that fills the space it is given. `children` are its actions. */
export default function StatusMessage({ illustration, title, description, children }) {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.description}>
        {description}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 24 },
  title: { marginTop: 24 },
  description: { marginTop: 8, maxWidth: 260 },
  actions: { marginTop: 24, minWidth: 180, maxWidth: '100%' },
});
