import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from '../Button';
import { Split } from '../layout';
import { Text, type Variant } from '../Text';

interface Props {
  title: string;
  subtitle?: string;
  /** The subtitle says whose figure is being typed, and must not be missed. */
  isSubtitleKey?: boolean;
  action?: ReactNode;
}

interface TitlesProps extends Omit<Props, 'action'> {
  variant?: Variant;
}

export function Titles({
  title,
  subtitle,
  isSubtitleKey = false,
  variant,
}: TitlesProps) {
  return (
    <>
      <Text
        role="heading"
        variant={variant ?? (title.length > 30 ? 'strong' : 'title')}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text
          variant={isSubtitleKey ? 'label' : 'small'}
          colour={isSubtitleKey ? 'text' : 'secondary'}
        >
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}

/** The top of a screen that was pushed onto another. */
export function Header({ action, ...titles }: Props) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton label="Back" icon={ChevronLeft} onPress={navigation.goBack} />
      <View style={styles.titles}>
        <Titles {...titles} />
      </View>
      {action}
    </View>
  );
}

/** The top of a tab. */
export function PageHeader({ action, ...titles }: Props) {
  return (
    <Split isStartWhole end={action} style={styles.page}>
      <Titles {...titles} variant="pageTitle" />
    </Split>
  );
}

const styles = StyleSheet.create({
  // The icons line up with the content; their targets reach into the gutter.
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10 },
  titles: { flex: 1, paddingRight: 10 },
  page: { minHeight: 52, paddingTop: 4 },
});
