import { StyleSheet, View } from 'react-native';

import { ICON_CATALOG } from '../../core/icons/catalog';
import { useMessages } from '../../hooks/useMessages';
import { usePalette } from '../../hooks/usePalette';
import { ICON_NAME_MESSAGES } from '../../locales/iconNameMessages';
import AppPressable from '../AppPressable';
import IconTile from '../IconTile';

export default function IconOption({ iconKey, isSelected, onPress }) {
  const palette = usePalette();
  const iconNames = useMessages(ICON_NAME_MESSAGES);
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={iconNames[iconKey]}
      onPress={onPress}
      style={styles.option}
    >
      <View
        style={[
          styles.selectionRing,
          { borderColor: isSelected ? palette.primary : palette.transparent },
        ]}
      >
        <IconTile {...ICON_CATALOG.get(iconKey)} size={56} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', paddingBottom: 4 },
  selectionRing: { padding: 3, borderWidth: 2, borderRadius: 21 },
});
