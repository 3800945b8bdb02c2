import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { IncompleteBadge } from '../../../shared/ui/components/Badge';
import { Button } from '../../../shared/ui/components/Button';
import { Progress } from '../../../shared/ui/components/Meter';
import {
  PageHeader,
  Screen,
  ScreenScroll,
  Waiting,
} from '../../../shared/ui/components/screen';
import { CrewPicker } from '../components/CrewPicker';
import { ReportBody } from '../components/ReportBody';
import { ReportFilters } from '../components/ReportFilters';
import { useReports } from '../hooks/useReports';

export function ReportsScreen() {
  const vm = useReports();
  const { choice, choose } = vm;
  const report = vm.query.data;
  const { dayCount = 0, incompleteCount = 0 } = report?.totals ?? {};

  return (
    <Screen
      header={
        <PageHeader
          title="Reports"
          action={
            <CrewPicker
              crewIds={choice.crewIds}
              onChange={crewIds => choose({ crewIds })}
            />
          }
        />
      }
      status={
        vm.progress !== null && (
          <Progress label="Writing the file" fraction={vm.progress} />
        )
      }
      buttons={
        <>
          {incompleteCount > 0 && <IncompleteBadge />}
          <Button
            label="Export CSV"
            icon={Share}
            isDisabled={!vm.canExport}
            onPress={vm.exportCsv}
          />
        </>
      }
    >
      <ScreenScroll>
        <ReportFilters {...vm} />
        {report ? <ReportBody report={report} /> : <Waiting query={vm.query} />}
        {dayCount > 0 && (
          <View>
            <Button
              label="Export cost lines"
              kind="secondary"
              isDisabled={!vm.canExport}
              onPress={vm.exportCostLines}
            />
          </View>
        )}
      </ScreenScroll>
    </Screen>
  );
}
