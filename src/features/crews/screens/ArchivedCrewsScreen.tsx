import Archive from 'lucide-react-native/icons/archive';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/ui/components/Card';
import { EmptyState } from '../../../shared/ui/components/EmptyState';
import { Row } from '../../../shared/ui/components/Row';
import {
  Header,
  Screen,
  ScreenList,
  Waiting,
} from '../../../shared/ui/components/screen';
import { Text } from '../../../shared/ui/components/Text';
import { useArchivedCrews } from '../hooks/useArchivedCrews';

export function ArchivedCrewsScreen() {
  const { query, bringBack } = useArchivedCrews();
  return (
    <Screen
      header={
        <Header
          title="Archived crews"
          subtitle="Hidden from Crews, kept for Reports"
        />
      }
    >
      {query.data ? (
        <ScreenList
          data={query.data}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <Card>
                <Row
                  title={item.name}
                  detail={item.operationName}
                  end={
                    <Text variant="strong" colour="link">
                      Bring back
                    </Text>
                  }
                  onPress={() => bringBack(item)}
                />
              </Card>
            </View>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={Archive}
              title="No archived crews"
              message="A crew that you remove is kept here if it has saved days."
            />
          }
        />
      ) : (
        <Waiting query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: 8 } });
