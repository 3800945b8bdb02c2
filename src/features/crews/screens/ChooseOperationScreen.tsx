import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupedBy } from '../../../shared/domain/collections';
import { TextField } from '../../../shared/ui/components/form';
import { Row } from '../../../shared/ui/components/Row';
import {
  Header,
  Screen,
  ScreenList,
} from '../../../shared/ui/components/screen';
import { Section } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import type { ScreenProps } from '../../../shared/ui/routes';
import { OTHER_OPERATION, searchOperations } from '../domain/catalogue';

export function ChooseOperationScreen({
  navigation,
}: ScreenProps<'ChooseOperation'>) {
  const [search, setSearch] = useState('');
  const groups = [
    ...groupedBy(searchOperations(search), operation => operation.group),
  ];
  const choose = (operationId: string) =>
    navigation.navigate('NewCrew', { operationId });

  return (
    <Screen
      header={
        <>
          <Header title="New crew" subtitle="What work will it do?" />
          <TextField
            label="Search operations"
            icon={Search}
            autoCorrect={false}
            autoCapitalize="none"
            text={search}
            onChange={setSearch}
          />
        </>
      }
    >
      <ScreenList
        data={groups}
        initialNumToRender={2}
        windowSize={21}
        keyExtractor={([group]) => group}
        renderItem={({ item: [group, operations] }) => (
          <View style={styles.group}>
            <Section title={group}>
              {operations.map(({ id, name, unit }) => (
                <Row
                  key={id}
                  title={name}
                  end={
                    <Text variant="small" colour="secondary">
                      {unit}
                    </Text>
                  }
                  onPress={() => choose(id)}
                />
              ))}
            </Section>
          </View>
        )}
        ListEmptyComponent={
          <Text colour="secondary" align="center" style={styles.none}>
            No operation matches. Try another word, or name your own.
          </Text>
        }
        ListFooterComponent={
          <Section>
            <Row
              icon={PencilLine}
              title="Other operation"
              detail="Use your own name and unit"
              hasChevron
              onPress={() => choose(OTHER_OPERATION)}
            />
          </Section>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: 12 },
  none: { padding: 24 },
});
