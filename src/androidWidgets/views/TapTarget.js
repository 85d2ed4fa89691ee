import { FlexWidget } from 'react-native-android-widget';

import { RADII } from '../../theme/metrics';
import { getClickProps } from '../clickActions';

/** The tap area of a model `element`. Its radius also shapes the ripple. */
export default function TapTarget({ element, style, children }) {
  return (
    <FlexWidget {...getClickProps(element)} style={{ borderRadius: RADII.card, ...style }}>
      {children}
    </FlexWidget>
  );
}
