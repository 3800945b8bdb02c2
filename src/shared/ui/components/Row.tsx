import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colour, GUTTER } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Inline, Split } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  title: string;
  /** Sits just after the title. */
  mark?: ReactNode;
  detail?: string;
  end?: ReactNode;
  /** Runs the full width, under the rest. */
  children?: ReactNode;
  icon?: Glyph;
  colour?: Colour;
  onPress?(): void;
  hasChevron?: boolean;
}

export function Row({
  title,
  mark,
  detail,
  end,
  children,
  icon,
  colour,
  onPress,
  hasChevron = false,
}: Props) {
  const heading = (
    <Text variant="strong" colour={colour}>
      {title}
    </Text>
  );
  const content = (
    <>
      {icon && <Icon glyph={icon} colour={colour} />}
      <View style={styles.middle}>
        <Split end={end}>
          {mark ? (
            <Inline>
              {heading}
              {mark}
            </Inline>
          ) : (
            heading
          )}
          {detail ? (
            <Text variant="small" colour="secondary">
              {detail}
            </Text>
          ) : null}
        </Split>
        {children}
      </View>
      {hasChevron && <Icon glyph={ChevronRight} colour="secondary" />}
    </>
  );

  return onPress ? (
    <Touch onPress={onPress} style={styles.row}>
      {content}
    </Touch>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A command with an explanation, which stays out of the button's name. */
export function ActionRow({
  detail,
  ...row
}: Pick<Props, 'title' | 'detail' | 'icon' | 'colour' | 'onPress'>) {
  return (
    <View>
      <Row {...row} />
      <View style={styles.explanation}>
        <Text variant="small" colour="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 11,
  },
  explanation: {
    marginTop: -15,
    paddingLeft: 48,
    paddingRight: GUTTER,
    paddingBottom: 14,
    pointerEvents: 'none',
  },
  middle: { flex: 1, gap: 2 },
});
