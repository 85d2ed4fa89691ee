import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import SectionTitle from '../SectionTitle';

/** `steps` is a list of `[glyphName, text]`. */
export default function HelpSection({ title, steps, note }) {
  const palette = usePalette();
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.card}>
        {steps.map(([glyphName, text], index) => (
          <View key={text} accessible style={styles.step}>
            <View>
              <IconTile glyphName={glyphName} tintName="blue" size={44} />
              <View style={[styles.number, { backgroundColor: palette.primary }]}>
                <AppText variant="captionBold" color="onPrimary" allowFontScaling={false}>
                  {index + 1}
                </AppText>
              </View>
            </View>
            <AppText style={styles.text}>{text}</AppText>
          </View>
        ))}
        {note && (
          <AppText variant="label" color="secondaryText">
            {note}
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  number: {
    position: 'absolute',
    top: -6,
    left: -6,
    width: 20,
    height: 20,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
