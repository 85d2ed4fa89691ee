import createIconSet from '@expo/vector-icons/createIconSet';

import iconFont from '../assets/fonts/MaterialDesignIcons.ttf';
import { usePalette } from '../hooks/usePalette';
import { GLYPH_CODE_POINTS } from '../theme/glyphs';
import { FONT_FAMILIES } from '../theme/typography';

const IconSet = createIconSet(GLYPH_CODE_POINTS, FONT_FAMILIES.icons, iconFont);

export const ICON_FONT = IconSet.font;

/** A decorative glyph. `color` names a palette token; a `style` can override it with a tint. */
export default function Icon({ name, size = 24, color = 'text', style }) {
  const palette = usePalette();
  return <IconSet aria-hidden name={name} size={size} color={palette[color]} style={style} />;
}
