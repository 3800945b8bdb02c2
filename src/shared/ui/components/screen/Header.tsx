import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from '../Button';
import { Split } from '../layout';
import { Text } from '../Text';

interface Props {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The top of a screen that was pushed onto another. */
export function Header({
  title,
  subtitle,
  action,
  isSubtitleKey = false,
}: Props & { isSubtitleKey?: boolean }) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton label="Back" icon={ChevronLeft} onPress={navigation.goBack} />
      <View style={styles.titles}>
        <Text role="heading" variant={title.length > 30 ? 'strong' : 'title'}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            {...(isSubtitleKey
              ? { variant: 'label' }
              : { variant: 'small', colour: 'secondary' })}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

/** The top of a tab. */
export function PageHeader({ title, subtitle, action }: Props) {
  return (
    <Split isStartWhole end={action} style={styles.page}>
      <Text role="heading" variant="pageTitle">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" colour="secondary">
          {subtitle}
        </Text>
      ) : null}
    </Split>
  );
}

const styles = StyleSheet.create({
  // The icons line up with the content; their targets reach into the gutter.
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10 },
  titles: { flex: 1, paddingRight: 10 },
  page: { minHeight: 52, paddingTop: 4 },
});
