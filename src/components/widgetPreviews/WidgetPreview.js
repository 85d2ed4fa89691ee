import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import CompactLayout from './CompactLayout';
import CounterCardLayout from './CounterCardLayout';
import IconGridLayout from './IconGridLayout';
import IconRowLayout from './IconRowLayout';
import ItemCardLayout from './ItemCardLayout';
import MessageLayout from './MessageLayout';
import NextCardLayout from './NextCardLayout';
import StepperLayout from './StepperLayout';
import { WidgetPreviewContext } from './useWidgetPreview';
import { selectColors } from '../../core/widgets/selectColors';
import { useAppColorScheme, usePalette } from '../../hooks/usePalette';

const LAYOUTS = {
  iconRow: IconRowLayout,
  iconGrid: IconGridLayout,
  compact: CompactLayout,
  nextCard: NextCardLayout,
  itemCard: ItemCardLayout,
  counterCard: CounterCardLayout,
  stepper: StepperLayout,
  message: MessageLayout,
};

const LOCK_SCREEN_SIZES = ['rectangular', 'circular'];

/** The lock screen replaces a widget's colors with white on a translucent fill. */
function getLockScreenColors({ lockWidgetFill: fill, onHeader: white }) {
  return {
    backgroundStart: fill,
    backgroundEnd: fill,
    text: white,
    secondaryText: white,
    accent: white,
  };
}

/** Draws a widget `model`. A tap calls `onCommand(command)` or `onOpenUrl(url)`. */
export default function WidgetPreview({ model, onCommand, onOpenUrl }) {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const isLockScreen = LOCK_SCREEN_SIZES.includes(model.size);
  const colors = isLockScreen
    ? getLockScreenColors(palette)
    : selectColors(model.colors, colorScheme);
  const Layout = LAYOUTS[model.layout];

  return (
    <WidgetPreviewContext value={{ colors, isLockScreen, onCommand, onOpenUrl }}>
      <LinearGradient
        colors={[colors.backgroundStart, colors.backgroundEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.frame, styles[model.size]]}
      >
        <Layout model={model} />
      </LinearGradient>
    </WidgetPreviewContext>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 22, overflow: 'hidden' },
  circular: { width: 76, height: 76, borderRadius: 38 },
  rectangular: { width: 172, height: 76, borderRadius: 14 },
  small: { width: 158, height: 158, padding: 14 },
  medium: { width: 338, maxWidth: '100%', height: 158, padding: 12 },
  large: { width: 338, maxWidth: '100%', height: 338, padding: 12 },
});
