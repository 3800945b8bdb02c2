import Calendar from 'lucide-react-native/icons/calendar';
import { View } from 'react-native';
import { formatDate, formatDay, type LocalDate } from '../../../domain/dates';
import type { Problem } from '../../../domain/reading';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useToday } from '../../hooks/useToday';
import { useServices } from '../../services';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { FieldFrame, useFieldStyles } from './FieldFrame';

interface Props {
  label: string;
  value: LocalDate;
  onChange(date: LocalDate): void;
  allowsFuture?: boolean;
  problem?: Problem;
}

export function DateField({
  label,
  value,
  onChange,
  allowsFuture = false,
  problem,
}: Props) {
  const styles = useFieldStyles();
  const today = useToday();
  const { DatePicker } = useServices();
  const pick = useStableCallback(
    (date: LocalDate) => date !== value && onChange(date),
  );
  return (
    <FieldFrame label={label} message={problem?.message}>
      <DatePicker
        label={label}
        spoken={formatDate(value, 'EEEE d MMMM yyyy')}
        value={value}
        latest={allowsFuture ? undefined : today}
        onChange={pick}
      >
        <View style={[styles.box, problem && styles.invalid]}>
          <Text style={styles.value}>{formatDay(value, today)}</Text>
          <Icon glyph={Calendar} colour="secondary" size={18} />
        </View>
      </DatePicker>
    </FieldFrame>
  );
}
