import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER, RADIUS, themedStyles, type Tone, usePalette } from '../theme';
import { Split } from './layout';
import { Text } from './Text';

interface Props {
  children: ReactNode;
}

export function Card({ children }: Props) {
  return <View style={useStyles().card}>{children}</View>;
}

export function CardBody({ children }: Props) {
  return <View style={useStyles().body}>{children}</View>;
}

/** The one filled card of a screen. */
export function Hero({ children }: Props) {
  return <View style={useStyles().hero}>{children}</View>;
}

/** A card's tinted footer. */
export function StatusStrip({
  tone,
  text,
  end,
}: {
  tone: Tone;
  text: string;
  end?: ReactNode;
}) {
  const tint = { backgroundColor: usePalette()[`${tone}Tint`] };
  return (
    <Split end={end} style={[useStyles().strip, tint]}>
      <Text variant="status" colour={tone}>
        {text}
      </Text>
    </Split>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  body: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 8 },
  hero: {
    backgroundColor: palette.primary,
    borderRadius: 16,
    paddingHorizontal: 18,
    paddingVertical: 16,
    gap: 12,
  },
  strip: { minHeight: 36, paddingHorizontal: GUTTER, paddingVertical: 7 },
}));
