import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';

/** A card with an optional `icon`, two lines of text, and `children` as its control. */
export default function OptionCard({ icon, title, description, children }) {
  return (
    <Card style={styles.card}>
      {icon}
      <View style={styles.texts}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="label" color="secondaryText">
          {description}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1 },
});
