import {
  Choice,
  DateField,
  FieldPair,
} from '../../../shared/ui/components/form';
import { PRESETS } from '../domain/ranges';
import type { ReportsViewModel } from '../hooks/useReports';

export function ReportFilters({
  choice,
  choose,
  range,
  rangeProblem,
  query: { data: report },
}: ReportsViewModel) {
  return (
    <>
      <Choice
        label="Range"
        options={PRESETS}

        value={typeof choice.range === 'string' ? choice.range : null}
        onChange={preset => choose({ range: preset })}
      />
      <FieldPair>
        <DateField
          label="From"
          allowsFuture
          value={range.from}
          onChange={from => choose({ range: { ...range, from } })}
        />
        <DateField
          label="To"
          allowsFuture
          value={range.to}
          problem={rangeProblem}
          onChange={to => choose({ range: { ...range, to } })}
        />
      </FieldPair>
      {report && report.currencies.length > 1 && (
        <Choice
          label="Currency"
          options={report.currencies}

          value={report.filter.currency}
          onChange={currency => choose({ currency })}
        />
      )}
    </>
  );
}
