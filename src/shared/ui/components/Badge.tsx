import { StyleSheet, View } from 'react-native';
import { type Tone, usePalette } from '../theme';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'attention',
}: {
  label: string;
  tone?: Tone;
}) {
  const tint = { backgroundColor: usePalette()[`${tone}Tint`] };
  return (
    <View style={[styles.badge, tint]}>
      <Text variant="caption" colour={tone}>
        {label}
      </Text>
    </View>
  );
}

export function IncompleteBadge() {
  return <Badge label="Incomplete" />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: 6,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
});
