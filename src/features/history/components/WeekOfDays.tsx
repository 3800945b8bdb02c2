import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../shared/domain/dates';
import { describeWork } from '../../../shared/domain/describeDay';
import { Icon } from '../../../shared/ui/components/Icon';
import { Profit } from '../../../shared/ui/components/Profit';
import { Row } from '../../../shared/ui/components/Row';
import { Section } from '../../../shared/ui/components/Section';
import { useAppNavigation } from '../../../shared/ui/hooks/useAppNavigation';
import type { Week } from '../domain/weeks';

export const WeekOfDays = memo(function DaysInWeek({ week }: { week: Week }) {
  const { navigate } = useAppNavigation();
  return (
    <View style={styles.week}>
      <Section title={week.title}>
        {week.days.map(day => (
          <Row
            key={day.id}
            title={formatDate(day.date, 'EEE d MMM')}
            mark={
              day.note !== '' && (
                <Icon
                  glyph={MessageSquareText}
                  size={16}
                  colour="secondary"
                  label="Has a note"
                />
              )
            }
            detail={describeWork(day)}
            end={
              <Profit
                amount={day.profit}
                currency={day.currency}
                isIncomplete={day.isIncomplete}
              />
            }
            onPress={() => navigate('SavedDay', { dayId: day.id })}
          />
        ))}
      </Section>
    </View>
  );
});

const styles = StyleSheet.create({ week: { paddingTop: 12 } });
