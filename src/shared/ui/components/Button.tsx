import { useEffect, useState } from 'react';
import { useStableCallback } from '../hooks/useStableCallback';
import { type Colour, RADIUS, themedStyles, TOUCH_TARGET } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

const DOUBLE_TAP_MS = 350;

const INK = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onPrimary',
  onHero: 'onWhite',
  link: 'link',
} satisfies Record<string, Colour>;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof INK;
  icon?: Glyph;
  isDisabled?: boolean;
  /** For a button that stays put for the next item, which a double tap would hit too. */
  ignoresDoubleTap?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  isDisabled = false,
  ignoresDoubleTap = false,
}: Props) {
  const styles = useStyles();
  const [isResting, setIsResting] = useState(false);
  useEffect(() => {
    if (isResting) {
      const timer = setTimeout(() => setIsResting(false), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [isResting]);

  const press = useStableCallback(() => {
    setIsResting(ignoresDoubleTap);
    onPress();
  });

  const ink = isDisabled ? 'secondary' : INK[kind];
  return (
    <Touch
      onPress={press}
      disabled={isDisabled || isResting}
      style={[
        styles.button,
        styles[kind],
        isDisabled && kind !== 'link' && styles.disabled,
      ]}
    >
      {icon && <Icon glyph={icon} colour={ink} />}
      <Text
        variant={kind === 'link' ? 'strong' : 'button'}
        colour={ink}
        align="center"
      >
        {label}
      </Text>
    </Touch>
  );
}

interface IconProps {
  label: string;
  icon: Glyph;
  onPress(): void;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  isFilled = false,
  isDisabled = false,
}: IconProps) {
  const styles = useStyles();
  const ink = isFilled ? 'onPrimary' : 'text';
  return (
    <Touch
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.round, isFilled && styles.filled]}
    >
      <Icon
        glyph={icon}
        size={isFilled ? 26 : 22}
        colour={isDisabled ? 'outline' : ink}
      />
    </Touch>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  // In a row, the main button takes nearly all of the spare width.
  primary: { flexGrow: 100, backgroundColor: palette.primary },
  danger: { flexGrow: 100, backgroundColor: palette.danger },
  secondary: {
    flexGrow: 1,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  onHero: { minHeight: TOUCH_TARGET, backgroundColor: palette.onPrimary },
  link: { minHeight: TOUCH_TARGET, paddingHorizontal: 8 },
  disabled: { backgroundColor: palette.border, opacity: 0.7 },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  filled: { backgroundColor: palette.primary },
}));
