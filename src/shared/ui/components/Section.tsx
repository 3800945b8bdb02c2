import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import { Card } from './Card';
import { Stack } from './layout';
import { Text } from './Text';

export function SectionHeading({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="eyebrow"
      colour="secondary"
      style={useStyles().heading}
    >
      {title}
    </Text>
  );
}

/** Rows in one card with a rule between them, under an optional heading. */
export function Section({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Stack gap={8}>
      {title !== undefined && <SectionHeading title={title} />}
      <Card>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.rule} />}
              {row}
            </Fragment>
          ))}
      </Card>
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  heading: { paddingHorizontal: 4, paddingTop: 4 },
  rule: { height: 1, backgroundColor: palette.border },
}));
