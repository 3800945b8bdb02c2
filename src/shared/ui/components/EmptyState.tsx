import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon glyph={icon} colour="accent" size={32} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text colour="secondary" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 24,
  },
  disc: {
    padding: 20,
    marginBottom: 8,
    borderRadius: 36,
    backgroundColor: palette.accentTint,
  },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: 16 },
}));
