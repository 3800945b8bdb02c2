import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { describeDaysOnTarget } from '../../../shared/domain/totals';
import { Card, CardBody } from '../../../shared/ui/components/Card';
import { EmptyState } from '../../../shared/ui/components/EmptyState';
import { Split } from '../../../shared/ui/components/layout';
import { TotalProfit } from '../../../shared/ui/components/Profit';
import { ProfitChart } from '../../../shared/ui/components/ProfitChart';
import {
  Header,
  Screen,
  ScreenList,
  Waiting,
} from '../../../shared/ui/components/screen';
import { Text } from '../../../shared/ui/components/Text';
import type { ScreenProps } from '../../../shared/ui/routes';
import { WeekOfDays } from '../components/WeekOfDays';
import { type HistoryViewModel, useHistory } from '../hooks/useHistory';

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const vm = useHistory(route.params.crewId);
  return (
    <Screen header={<Header title="History" subtitle={vm.crewName} />}>
      {vm.awaited ? (
        <Waiting query={vm.awaited} />
      ) : (
        <ScreenList
          data={vm.weeks}
          initialNumToRender={1}
          keyExtractor={week => week.from}
          renderItem={({ item }) => <WeekOfDays week={item} />}
          onEndReached={vm.loadMore}
          ListHeaderComponent={<ToDate {...vm} />}
          ListEmptyComponent={
            <EmptyState
              icon={CalendarDays}
              title="No shifts recorded"
              message="Enter a shift result, and the day appears here."
            />
          }
        />
      )}
    </Screen>
  );
}

function ToDate({ toDate, bars }: HistoryViewModel) {
  if (!toDate) {
    return null;
  }
  return (
    <Card>
      <CardBody>
        <Split
          isStartWhole
          end={
            <>
              <Text variant="eyebrow" colour="secondary">
                On target
              </Text>
              <Text variant="title">{describeDaysOnTarget(toDate)}</Text>
            </>
          }
        >
          <Text variant="eyebrow" colour="secondary">
            Profit to date
          </Text>
          <TotalProfit
            totals={toDate}
            currency={toDate.currency}
            variant="title"
          />
        </Split>
        <ProfitChart bars={bars} currency={toDate.currency} />
      </CardBody>
    </Card>
  );
}
