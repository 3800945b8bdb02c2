import { type DayLine, isChanged } from '../../../shared/domain/day';
import { Badge } from '../../../shared/ui/components/Badge';

/** How a day's line differs from an ordinary, priced one. */
export function LineMark({ line }: { line: DayLine }) {
  if (line.isOff) {
    return <Badge label="Off" tone="secondary" />;
  }
  if (isChanged(line)) {
    return (
      <Badge label={line.isOneOff ? 'One-off' : 'Changed'} tone="accent" />
    );
  }
  return line.needsRate ? <Badge label="needs rate" /> : null;
}
