import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { memo, useContext, useDeferredValue, useState } from 'react';
import { EmptyState } from '../../../shared/ui/components/EmptyState';
import { IsInViewContext } from '../../../shared/ui/hooks/useToast';
import type { Report } from '../application/loadReport';
import { ByCrew } from './ByCrew';
import { CostByCategory, LostTime } from './Costs';
import { Gaps, Notes } from './DayLinks';
import { Summary } from './Summary';

interface Props {
  report: Report;
}

export const ReportBody = memo(function ReportCards({ report }: Props) {
  const isInView = useContext(IsInViewContext);
  const [hasBeenSeen, setHasBeenSeen] = useState(isInView);
  if (isInView && !hasBeenSeen) {
    setHasBeenSeen(true);
  }
  // The totals answer the tap first; the cards below them follow a moment later.
  const detailed = useDeferredValue(hasBeenSeen ? report : null, null);
  return (
    <>
      {report.totals.dayCount === 0 ? (
        <EmptyState
          icon={FileSpreadsheet}
          title="Nothing to export"
          message="No shifts are saved for these dates and crews. Try a longer range."
        />
      ) : (
        <Summary report={report} />
      )}
      {detailed && <Details report={detailed} />}
    </>
  );
});

const Details = memo(function DetailCards({ report }: Props) {
  return (
    <>
      <Gaps {...report} />
      {report.totals.dayCount > 0 && (
        <>
          <ByCrew {...report} />
          <CostByCategory {...report} />
          <LostTime {...report} />
          <Notes {...report} />
        </>
      )}
    </>
  );
});
