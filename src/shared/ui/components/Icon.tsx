import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { type Colour, usePalette } from '../theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  colour?: Colour;
  size?: number;
  /** For an icon that says something no text beside it says. */
  label?: string;
}

export const Icon = memo(function DrawnIcon({
  glyph: Drawing,
  colour = 'text',
  size = 20,
  label,
}: Props) {
  const palette = usePalette();
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    >
      <Drawing color={palette[colour]} size={size} />
    </View>
  );
});
