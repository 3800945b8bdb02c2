import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { version } from '../../../../package.json';
import LICENCES from '../../../shared/data/licences.generated.json';
import MARK from '../../../shared/data/mark.generated.json';
import { Button } from '../../../shared/ui/components/Button';
import { Dialog } from '../../../shared/ui/components/Dialog';
import { Row } from '../../../shared/ui/components/Row';
import {
  Header,
  Screen,
  ScreenScroll,
} from '../../../shared/ui/components/screen';
import { Section } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';

export function AboutScreen() {
  const [opened, setOpened] = useState<(typeof LICENCES)[number] | null>(null);
  const close = () => setOpened(null);

  return (
    <Screen header={<Header title="About" />}>
      <ScreenScroll>
        <View style={styles.identity}>
          <Svg aria-hidden width={80} height={80} viewBox="0 0 72 72">
            <Rect width={72} height={72} rx={16} fill={MARK.ground} />
            {MARK.paths.map(path => (
              <Path key={path.d} {...path} />
            ))}
          </Svg>
          <Text variant="pageTitle">Levelpeg</Text>
          <Text variant="small" colour="secondary">{`Version ${version}`}</Text>
          <Text colour="secondary" align="center">
            Break-even targets and daily profit for civil works crews. There is
            no account and no server: your figures leave this phone only when
            you share them, or in the phone's own backup.
          </Text>
        </View>
        <Section title="Licences">
          {LICENCES.map(entry => (
            <Row
              key={entry.name}
              title={entry.name}
              detail={entry.licence}
              hasChevron
              onPress={() => setOpened(entry)}
            />
          ))}
        </Section>
      </ScreenScroll>
      {opened && (
        <Dialog
          title={opened.name}
          onClose={close}
          actions={<Button label="Close" onPress={close} />}
        >
          <Text variant="small" colour="secondary">
            {opened.text}
          </Text>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 6, paddingVertical: 12 },
});
