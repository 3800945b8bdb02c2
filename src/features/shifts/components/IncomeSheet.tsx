import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Problems } from '../../../shared/domain/reading';
import { Button, IconButton } from '../../../shared/ui/components/Button';
import { Card, CardBody } from '../../../shared/ui/components/Card';
import {
  type FieldHandle,
  FigureField,
  TextField,
} from '../../../shared/ui/components/form';
import { binder } from '../../../shared/ui/hooks/useForm';
import type { IncomeRow } from '../domain/dayForm';
import { ExtraSheet, type ExtraSheetProps } from './ExtraSheet';

const blankAfter = (rows: IncomeRow[]): IncomeRow => ({
  key: (rows.at(-1)?.key ?? -1) + 1,
  description: '',
  amount: '',
});

export function IncomeSheet({ vm, onClose }: ExtraSheetProps) {
  const rows =
    vm.values.income.length > 0 ? vm.values.income : [blankAfter([])];
  return (
    <ExtraSheet extra="income" vm={vm} onClose={onClose}>
      {rows.map(row => (
        <IncomeFields
          key={row.key}
          row={row}
          currency={vm.plan.currency}
          problems={vm.reading.incomeProblems.get(row.key) ?? {}}
          onChange={changes =>
            vm.update({
              income: rows.map(other =>
                other === row ? { ...row, ...changes } : other,
              ),
            })
          }
          onRemove={() =>
            vm.update({ income: rows.filter(other => other !== row) })
          }
        />
      ))}
      <Button
        kind="link"
        icon={Plus}
        label="Add income"
        onPress={() => vm.update({ income: [...rows, blankAfter(rows)] })}
      />
    </ExtraSheet>
  );
}

interface FieldsProps {
  row: IncomeRow;
  currency: string;
  problems: Problems<IncomeRow>;
  onChange(changes: Partial<IncomeRow>): void;
  onRemove(): void;
}

function IncomeFields({
  row,
  currency,
  problems,
  onChange,
  onRemove,
}: FieldsProps) {
  const amount = useRef<FieldHandle>(null);
  // An amount typed first must say why Done is disabled.
  const description = problems.description && {
    ...problems.description,
    isProvoked: true,
  };
  const bind = binder<'description' | 'amount'>(
    { values: row, update: onChange },
    { ...problems, description },
  );
  return (
    <Card>
      <CardBody>
        <TextField
          label="Description"
          placeholder="Dayworks, a variation, a claim"
          next={amount}
          {...bind('description')}
        />
        <View style={styles.amountRow}>
          <View style={styles.amount}>
            <FigureField
              ref={amount}
              label="Amount"
              suffix={currency}
              {...bind('amount')}
            />
          </View>
          <View style={styles.remove}>
            <IconButton
              label={`Remove ${row.description.trim() || 'income'}`}
              icon={Trash}
              onPress={onRemove}
            />
          </View>
        </View>
      </CardBody>
    </Card>
  );
}

const styles = StyleSheet.create({
  amountRow: { flexDirection: 'row', gap: 8 },
  amount: { flex: 1 },
  // Level with the box, below the field's label.
  remove: { paddingTop: 28 },
});
