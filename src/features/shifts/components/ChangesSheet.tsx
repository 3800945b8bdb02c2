import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayLine } from '../../../shared/domain/day';
import { format } from '../../../shared/domain/format';
import { MAX_DAY_LINES } from '../../../shared/domain/limits';
import { Button } from '../../../shared/ui/components/Button';
import {
  Checkbox,
  FieldPair,
  FigureField,
} from '../../../shared/ui/components/form';
import { Row } from '../../../shared/ui/components/Row';
import { Section } from '../../../shared/ui/components/Section';
import { useToast } from '../../../shared/ui/hooks/useToast';
import { describeCharge, LineMark } from '../../lines';
import { linesOfDay, withChange } from '../domain/lineChanges';
import { DayLineSheet } from './DayLineSheet';
import { ExtraSheet, type ExtraSheetProps } from './ExtraSheet';
import { RevenueRateField } from './RevenueRateField';

export function ChangesSheet({ vm, onClose }: ExtraSheetProps) {
  const { plan, values } = vm;
  const showToast = useToast();
  const [editing, setEditing] = useState<{ line?: DayLine } | null>(null);
  const lines = linesOfDay(plan, values.changedLines);

  if (editing) {
    return (
      <DayLineSheet
        vm={vm}
        line={editing.line}
        onClose={() => setEditing(null)}
      />
    );
  }

  const describe = (line: DayLine) =>
    [
      describeCharge(line, plan),
      line.hours && format.measure(line.hours, 'h'),
      line.used && format.measure(line.used, 'used'),
    ]
      .filter(Boolean)
      .join(' · ');
  const addLine = () =>
    lines.length < MAX_DAY_LINES
      ? setEditing({})
      : showToast({
          text: `A day can have up to ${MAX_DAY_LINES} lines`,
          isError: true,
        });

  return (
    <ExtraSheet extra="changes" vm={vm} onClose={onClose}>
      <Section>
        {lines.map(line => (
          <View key={line.id} style={styles.line}>
            <Checkbox
              label={line.description}
              hint="Untick to switch the line off for this day"
              isChecked={!line.isOff}
              onChange={isOn =>
                vm.update({
                  changedLines: withChange(plan, values.changedLines, {
                    ...line,
                    isOff: !isOn,
                  }),
                })
              }
            />
            <View style={styles.details}>
              <Row
                title={line.description}
                mark={<LineMark line={line} />}
                detail={describe(line)}
                hasChevron
                onPress={() => setEditing({ line })}
              />
            </View>
          </View>
        ))}
        <Button
          kind="link"
          icon={Plus}
          label="Add one-off line"
          onPress={addLine}
        />
      </Section>
      <FieldPair>
        <FigureField
          label="Share of the day"
          suffix="%"
          hint="Of the per-day costs"
          {...vm.bind('sharePercent')}
        />
        {!vm.isCorrection && <RevenueRateField vm={vm} />}
      </FieldPair>
    </ExtraSheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  details: { flex: 1 },
});
