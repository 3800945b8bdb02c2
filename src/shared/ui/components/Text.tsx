import { createContext, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { type Colour, themedStyles, TYPE } from '../theme';

export type Variant = keyof typeof TYPE;

interface Props extends TextProps {
  variant?: Variant;
  colour?: Colour;
  align?: 'center' | 'right';
}

// Type that is large already grows less, so that a figure stays on its line.
const LARGE: Variant[] = ['hero', 'heroLong', 'pageTitle'];

/** So does text that never scrolls, or it would leave a form no room above the keyboard. */
export const IsPinnedContext = createContext(false);

export function Text({
  variant = 'body',
  colour = 'text',
  align,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const isCapped = useContext(IsPinnedContext) || LARGE.includes(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={isCapped ? 1.4 : undefined}
      style={[
        styles.fitting,
        styles[variant],
        styles[colour],
        align && styles[align],
        style,
      ]}
      {...rest}
    />
  );
}

/** A screen's main figure, set smaller when it is long. */
export function HeroText({ children, ...rest }: Props & { children: string }) {
  return (
    <Text variant={children.length > 13 ? 'heroLong' : 'hero'} {...rest}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles(palette => ({
  ...TYPE,
  ...(Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [name, { color }]),
  ) as Record<Colour, TextStyle>),
  fitting: { flexShrink: 1, maxWidth: '100%' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));
