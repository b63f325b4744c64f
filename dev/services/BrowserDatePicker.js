import { toIsoDate, toJsDate } from '../../src/domain';

export default function BrowserDatePicker({ value, onChange }) {
  return (
    <input
      autoFocus
      type="date"
      max="9999-12-31"
      className="date-picker"
      aria-label="Date picker"
      defaultValue={toIsoDate(value.getTime())}
      onChange={({ target }) => target.value && onChange(toJsDate(target.value))}
    />
  );
}
