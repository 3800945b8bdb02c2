import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { format } from '../../../shared/domain/format';
import { CATEGORY_HEADINGS } from '../../../shared/domain/line';
import { Button, IconButton } from '../../../shared/ui/components/Button';
import { Stack } from '../../../shared/ui/components/layout';
import { Notice } from '../../../shared/ui/components/Notice';
import {
  Header,
  Loaded,
  Screen,
  ScreenList,
} from '../../../shared/ui/components/screen';
import { SectionHeading } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import { useAppNavigation } from '../../../shared/ui/hooks/useAppNavigation';
import { useIsDrawn } from '../../../shared/ui/hooks/useIsDrawn';
import type { ScreenProps } from '../../../shared/ui/routes';
import type { CostedPlan } from '../application/loadCostedPlan';
import { ResourceRow } from '../components/ResourceRow';
import { ResourceSheet } from '../components/ResourceSheet';
import { TargetsHero } from '../components/TargetsHero';
import { describeUnpriced } from '../domain/describeTargets';
import {
  type CrewDetailViewModel,
  useCrewDetail,
} from '../hooks/useCrewDetail';

export function CrewDetailScreen({ route }: ScreenProps<'CrewDetail'>) {
  const vm = useCrewDetail(route.params.crewId);
  return (
    <Loaded title="Crew" query={vm.query}>
      {plan => <CrewDetail plan={plan} vm={vm} />}
    </Loaded>
  );
}

function CrewDetail({
  plan,
  vm,
}: {
  plan: CostedPlan;
  vm: CrewDetailViewModel;
}) {
  const { navigate } = useAppNavigation();
  const { crew, resources, totals } = plan;
  const isDrawn = useIsDrawn();
  const params = { crewId: crew.id };
  const terms = [
    crew.operationName,
    `${format.rate(crew.revenueRatePerUnit, crew.currency)}/${crew.unit}`,
    format.measure(crew.shiftHours, 'h shift'),
  ];

  return (
    <Screen
      header={
        <Header
          title={crew.name}
          subtitle={terms.join(' · ')}
          action={
            <IconButton
              label="Edit crew"
              icon={Pencil}
              onPress={() => navigate('EditCrew', params)}
            />
          }
        />
      }
      buttons={
        <>
          <Button
            label="History"
            kind="secondary"
            onPress={() => navigate('History', params)}
          />
          <Button
            label="Enter shift result"
            onPress={() => navigate('ShiftResult', params)}
          />
        </>
      }
      sheet={
        vm.job && (
          <ResourceSheet plan={plan} job={vm.job} onClose={vm.closeSheet} />
        )
      }
    >
      <ScreenList
        data={resources}
        initialNumToRender={4}
        renderItem={({ item, index }) => (
          <View style={styles.line}>
            {item.category !== resources[index - 1]?.category && (
              <SectionHeading title={CATEGORY_HEADINGS[item.category]} />
            )}
            <ResourceRow
              crew={crew}
              resource={item}
              isSwipeable={isDrawn}
              onEdit={vm.edit}
              onRemove={vm.remove}
            />
          </View>
        )}
        ListHeaderComponent={
          <Stack>
            <TargetsHero crew={crew} totals={totals} />
            {totals.unpricedCount > 0 && (
              <Notice
                tone="attention"
                icon={TriangleAlert}
                title={describeUnpriced(totals.unpricedCount)}
                onPress={vm.priceAll}
              />
            )}
          </Stack>
        }
        ListEmptyComponent={
          <Text colour="secondary" align="center" style={styles.none}>
            Add the plant, labour, materials and subcontractors that this crew
            pays for.
          </Text>
        }
        ListFooterComponent={
          <Button
            kind="link"
            icon={Plus}
            label="Add resource"
            onPress={vm.add}
          />
        }
        ListFooterComponentStyle={styles.line}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { gap: 8, paddingTop: 8 },
  none: { padding: 24, paddingBottom: 0 },
});
