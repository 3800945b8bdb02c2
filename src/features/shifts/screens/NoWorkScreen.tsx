import { format } from '../../../shared/domain/format';
import { IncompleteBadge } from '../../../shared/ui/components/Badge';
import { Button } from '../../../shared/ui/components/Button';
import { Card, StatusStrip } from '../../../shared/ui/components/Card';
import {
  Checkbox,
  DateField,
  FieldPair,
  FigureField,
} from '../../../shared/ui/components/form';
import { Inline } from '../../../shared/ui/components/layout';
import { Profit } from '../../../shared/ui/components/Profit';
import { Row } from '../../../shared/ui/components/Row';
import {
  Header,
  Screen,
  ScreenScroll,
  Waiting,
} from '../../../shared/ui/components/screen';
import { Section } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import { binder } from '../../../shared/ui/hooks/useForm';
import { ReasonChoice } from '../components/ReasonChoice';
import { type NoWorkViewModel, useNoWork } from '../hooks/useNoWork';

export function NoWorkScreen() {
  const vm = useNoWork();
  const { values, update } = vm.form;

  return (
    <Screen
      header={
        <Header
          title="No work"
          subtitle={
            values.lostReason
              ? 'The whole shift is lost'
              : 'Choose a reason, then save'
          }
        />
      }
      status={<DayCost {...vm} />}
      buttons={
        <Button label="Save" isDisabled={!vm.canSave} onPress={vm.save} />
      }
    >
      {vm.query.data ? (
        <ScreenScroll>
          <ReasonChoice
            value={values.lostReason}
            onChange={lostReason => update({ lostReason })}
          />
          <FieldPair>
            <DateField
              label="Date"
              value={values.date}
              problem={vm.problems.date}
              onChange={date => update({ date })}
            />
            <FigureField
              label="Paid hours"
              suffix="h"
              {...binder<'hoursWorked'>(vm.form, vm.problems)('hoursWorked')}
            />
          </FieldPair>
          <Section title="Crews it hit">
            {vm.crews.map(
              ({ crew, hasResult, isTicked, reading: { preview } }) => {
                const detail = hasResult
                  ? 'Already has a result'
                  : crew.operationName;
                return (
                  <Checkbox
                    key={crew.id}
                    label={crew.name}
                    hint={detail}
                    isChecked={isTicked}
                    onChange={isOn =>
                      update({ ticks: { ...values.ticks, [crew.id]: isOn } })
                    }
                  >
                    <Row
                      title={crew.name}
                      detail={detail}
                      end={
                        isTicked &&
                        preview && (
                          <Profit
                            amount={preview.profit}
                            currency={crew.currency}
                            isIncomplete={preview.isIncomplete}
                          />
                        )
                      }
                    />
                  </Checkbox>
                );
              },
            )}
          </Section>
        </ScreenScroll>
      ) : (
        <Waiting query={vm.query} />
      )}
    </Screen>
  );
}

function DayCost({ tickedCount, cost, isIncomplete }: NoWorkViewModel) {
  const amount = (
    <Inline>
      {isIncomplete && <IncompleteBadge />}
      <Text variant="amount" colour="loss" align="right">
        {cost || '–'}
      </Text>
    </Inline>
  );
  return (
    <Card>
      {tickedCount > 0 ? (
        <StatusStrip
          tone="loss"
          text={`Cost for ${format.count(tickedCount, 'crew')}`}
          end={amount}
        />
      ) : (
        <StatusStrip tone="secondary" text="Tick the crews it hit" />
      )}
    </Card>
  );
}
