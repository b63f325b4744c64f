import { Segments } from '../controls';
import Field from './Field';

/** Segments under a visible label. */
export default function SegmentsField({ label, error, hint, options, value, onChange }) {
  return (
    <Field label={label} error={error} hint={hint}>
      <Segments label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
