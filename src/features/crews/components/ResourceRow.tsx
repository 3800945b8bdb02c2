import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { costPerUnit, shiftCost } from '../../../shared/domain/costing';
import type { Crew, Resource } from '../../../shared/domain/crew';
import { format } from '../../../shared/domain/format';
import { Badge } from '../../../shared/ui/components/Badge';
import { Button } from '../../../shared/ui/components/Button';
import { Card } from '../../../shared/ui/components/Card';
import { Row } from '../../../shared/ui/components/Row';
import { Text } from '../../../shared/ui/components/Text';
import { describeCharge, describeExtras } from '../../lines';

interface Props {
  crew: Crew;
  resource: Resource;
  /** A swipeable takes longer to build than the row inside it. */
  isSwipeable: boolean;
  onEdit(resource: Resource): void;
  onRemove(resource: Resource): void;
}

function describeCost(
  resource: Resource,
  { currency, unit, shiftHours }: Crew,
): string {
  return resource.rateBasis === 'per_unit'
    ? `${format.rate(costPerUnit([resource]).toFixed(), currency)}/${unit}`
    : format.money(shiftCost(resource, shiftHours), currency);
}

export const ResourceRow = memo(function SwipeableResource({
  crew,
  resource,
  isSwipeable,
  onEdit,
  onRemove,
}: Props) {
  // Until the row is swiped its Remove is not mounted, so nothing can focus it unseen.
  const [isSwiped, setIsSwiped] = useState(false);
  // The end of a swipe can also arrive as a press.
  const dragged = useRef(false);
  const extras = describeExtras(resource, crew.currency);

  function markSwiped(isOpen: boolean) {
    dragged.current = isOpen;
    setIsSwiped(isOpen);
  }

  const card = (
    <Card>
      <Row
        title={resource.description}
        detail={describeCharge(resource, crew)}
        end={
          resource.needsRate ? (
            <Badge label="needs rate" />
          ) : (
            <Text variant="amount">{describeCost(resource, crew)}</Text>
          )
        }
        onPress={() => dragged.current || onEdit(resource)}
      >
        {extras !== null && (
          <Text variant="small" colour="secondary">
            {extras}
          </Text>
        )}
      </Row>
    </Card>
  );

  return isSwipeable ? (
    <ReanimatedSwipeable
      overshootRight={false}
      rightThreshold={32}
      onSwipeableOpenStartDrag={() => markSwiped(true)}
      onSwipeableClose={() => markSwiped(false)}
      renderRightActions={() => (
        <View style={styles.action}>
          {isSwiped && (
            <Button
              label="Remove"
              kind="danger"
              onPress={() => onRemove(resource)}
            />
          )}
        </View>
      )}
    >
      {card}
    </ReanimatedSwipeable>
  ) : (
    card
  );
});

const styles = StyleSheet.create({ action: { minWidth: 112, paddingLeft: 8 } });
