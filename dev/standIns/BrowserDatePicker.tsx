import { type CSSProperties, useEffect, useState } from 'react';
import { isLocalDate } from '../../src/shared/domain/dates';
import type { DatePickerProps } from '../../src/shared/ui/services';

const FRAME: CSSProperties = { position: 'relative' };
const OVERLAY: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** An invisible date input lies over the field that the app draws. */
export function BrowserDatePicker({
  label,
  value,
  latest,
  onChange,
  children,
}: DatePickerProps) {
  const [typed, setTyped] = useState(value);
  useEffect(() => setTyped(value), [value]);

  return (
    <div style={FRAME}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={typed}
        max={latest}
        style={OVERLAY}
        onClick={event => event.currentTarget.showPicker()}
        onBlur={() => setTyped(value)}
        onChange={({ target }) => {
          setTyped(target.value);
          // A year being typed passes through 0002, 0020 and 0202.
          if (isLocalDate(target.value) && !target.value.startsWith('0')) {
            onChange(target.value);
          }
        }}
      />
    </div>
  );
}
