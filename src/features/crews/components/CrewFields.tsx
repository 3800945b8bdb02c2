import { useRef } from 'react';
import {
  Chip,
  ChipRow,
  type FieldHandle,
  FieldPair,
  FigureField,
  TextField,
} from '../../../shared/ui/components/form';
import { Text } from '../../../shared/ui/components/Text';
import { findOperation } from '../domain/catalogue';
import type { CrewFormViewModel } from '../hooks/useCrewForm';

interface Props {
  vm: CrewFormViewModel;
  operationId: string;
  isNew?: boolean;
  /** Saved days fix the unit and the currency. */
  hasDays?: boolean;
}

export function CrewFields({
  vm: { form, bind, save },
  operationId,
  isNew = false,
  hasDays = false,
}: Props) {
  const name = useRef<FieldHandle>(null);
  const rate = useRef<FieldHandle>(null);
  const operation = findOperation(operationId);
  const [unit, currency] = [
    form.values.unit.trim(),
    form.values.currency.trim(),
  ];
  const otherUnit =
    operation &&
    (unit === operation.usUnit ? operation.unit : operation.usUnit);

  return (
    <>
      {!operation && (
        <TextField
          label="Operation name"
          autoFocus={isNew}
          next={name}
          {...bind('operationName')}
        />
      )}
      <TextField ref={name} label="Crew name" next={rate} {...bind('name')} />
      <FieldPair>
        <FigureField
          ref={rate}
          label="Revenue rate"
          suffix={unit ? `${currency}/${unit}` : currency}
          hint={`What you are paid per ${unit || 'unit'}`}
          autoFocus={isNew && operation !== undefined}
          onSubmit={save}
          {...bind('revenueRatePerUnit')}
        />
        {!hasDays && (
          <TextField
            label="Unit"
            autoCapitalize="none"
            autoCorrect={false}
            offers={
              otherUnit !== undefined && (
                <ChipRow>
                  <Chip
                    label={`Use ${otherUnit}`}
                    onPress={() => form.update({ unit: otherUnit })}
                  />
                </ChipRow>
              )
            }
            {...bind('unit')}
          />
        )}
      </FieldPair>
      <FieldPair>
        <FigureField label="Shift length" suffix="h" {...bind('shiftHours')} />
        {!hasDays && (
          <TextField
            label="Currency symbol"
            autoCapitalize="none"
            autoCorrect={false}
            {...bind('currency')}
          />
        )}
      </FieldPair>
      {hasDays && (
        <Text variant="small" colour="secondary">
          {`The unit (${unit}) and currency (${currency}) are fixed, because the crew has saved days. Duplicate it to change them.`}
        </Text>
      )}
    </>
  );
}
