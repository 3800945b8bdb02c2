import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS, type Tone, usePalette } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

export interface NoticeText {
  tone: Tone;
  title: string;
  detail?: string;
}

interface Props extends NoticeText {
  icon?: Glyph;
  onPress?(): void;
  /** Buttons, for a notice that is not itself one. */
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  detail,
  icon,
  onPress,
  children,
}: Props) {
  const style = [
    styles.notice,
    { backgroundColor: usePalette()[`${tone}Tint`] },
  ];
  const message = (
    <View style={styles.message}>
      {icon && <Icon glyph={icon} colour={tone} />}
      <View style={styles.words}>
        <Text variant="label" colour={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" colour={tone}>
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon glyph={ChevronRight} colour={tone} />}
    </View>
  );

  return onPress ? (
    <Touch onPress={onPress} style={style}>
      {message}
    </Touch>
  ) : (
    <View style={style}>
      {message}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    borderRadius: RADIUS,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    gap: 6,
  },
  message: {
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  words: { flex: 1 },
  actions: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
