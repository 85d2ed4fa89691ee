import { LinearGradient } from 'expo-linear-gradient';

import { usePalette } from '../../hooks/usePalette';

export default function Wallpaper(gradientProps) {
  const palette = usePalette();
  return (
    <LinearGradient colors={[palette.wallpaperTop, palette.wallpaperBottom]} {...gradientProps} />
  );
}
