/**
 * The library calls the components in this directory as plain functions, without React: they can
 * use no hook, context or fragment, and cannot return null. They pass `theme` down instead:
 * `{ colors, colorScheme, scale, width, height }`, with lengths in layout units of `scale` dp.
 */
import { FlexWidget } from 'react-native-android-widget';

import { getBodyClickProps } from '../clickActions';
import CompactLayout from './CompactLayout';
import CounterCardLayout from './CounterCardLayout';
import IconGridLayout from './IconGridLayout';
import IconRowLayout from './IconRowLayout';
import ItemCardLayout from './ItemCardLayout';
import { FILL_PARENT } from './layoutStyles';
import MessageLayout from './MessageLayout';
import NextCardLayout from './NextCardLayout';
import StepperLayout from './StepperLayout';
import { selectColors } from '../../core/widgets/selectColors';

const LAYOUTS = {
  compact: CompactLayout,
  counterCard: CounterCardLayout,
  iconGrid: IconGridLayout,
  iconRow: IconRowLayout,
  itemCard: ItemCardLayout,
  message: MessageLayout,
  nextCard: NextCardLayout,
  stepper: StepperLayout,
};

const CORNER_RADII_DP = { circular: 16, rectangular: 18, small: 22, medium: 22, large: 22 };

export default function WidgetView({ model, frame, widgetId, colorScheme }) {
  const colors = selectColors(model.colors, colorScheme);
  const backgroundGradient = {
    from: colors.backgroundStart,
    to: colors.backgroundEnd,
    orientation: 'TL_BR',
  };
  const shape = { ...FILL_PARENT, borderRadius: CORNER_RADII_DP[model.size] };
  const Layout = LAYOUTS[model.layout];

  // The root is not the tap target, because TalkBack would read its label twice.
  return (
    <FlexWidget style={{ ...shape, backgroundGradient }}>
      <FlexWidget {...getBodyClickProps(model, widgetId)} style={shape}>
        <Layout model={model} theme={{ ...frame, colors, colorScheme }} />
      </FlexWidget>
    </FlexWidget>
  );
}
