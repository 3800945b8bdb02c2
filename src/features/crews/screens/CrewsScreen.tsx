import CloudRain from 'lucide-react-native/icons/cloud-rain';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../shared/ui/components/Button';
import { EmptyState } from '../../../shared/ui/components/EmptyState';
import {
  PageHeader,
  Screen,
  ScreenList,
  Waiting,
} from '../../../shared/ui/components/screen';
import { useAppNavigation } from '../../../shared/ui/hooks/useAppNavigation';
import { BackupReminder } from '../../backup';
import { UnfinishedResults } from '../../shifts';
import { CrewCard } from '../components/CrewCard';
import { TodayHero } from '../components/TodayHero';
import { useCrewsScreen } from '../hooks/useCrewsScreen';

export function CrewsScreen() {
  const vm = useCrewsScreen();
  const { navigate } = useAppNavigation();
  const today = vm.query.data;
  const createCrew = () => navigate('ChooseOperation');

  const overview = today && today.crews.length > 0 && (
    <View style={styles.overview}>
      <TodayHero {...today} onEnter={() => navigate('ResultsWalk')} />
      <View style={styles.shortcuts}>
        <Button
          kind="link"
          label="No work today"
          icon={CloudRain}
          onPress={() => navigate('NoWork')}
        />
        <Button
          kind="link"
          label="Share targets"
          icon={Share}
          onPress={vm.shareTargets}
        />
      </View>
      <UnfinishedResults />
      <BackupReminder />
    </View>
  );

  return (
    <Screen
      header={
        <PageHeader
          title="Crews"
          subtitle={vm.dateLabel}
          action={
            <IconButton
              label="New crew"
              icon={Plus}
              isFilled
              onPress={createCrew}
            />
          }
        />
      }
    >
      {today ? (
        <ScreenList
          data={today.crews}
          initialNumToRender={6}
          keyExtractor={item => item.crew.id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <CrewCard item={item} onPress={() => vm.openCrew(item.crew.id)} />
            </View>
          )}
          ListHeaderComponent={overview || null}
          ListEmptyComponent={
            <EmptyState
              icon={HardHat}
              title="No crews yet"
              message="Set a crew up to see what it must produce each day to break even."
            >
              <Button label="Create crew" onPress={createCrew} />
            </EmptyState>
          }
        />
      ) : (
        <Waiting query={vm.query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 12, paddingBottom: 12 },
  shortcuts: {
    justifyContent: 'space-around',
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -10,
    marginHorizontal: -8,
  },
  item: { paddingBottom: 12 },
});
