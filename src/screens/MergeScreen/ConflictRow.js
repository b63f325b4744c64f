import { describeRow, formatScore } from '../../domain';
import ChoiceRow from './ChoiceRow';

/** `incomingLabel` names the other side, such as "Theirs". */
export default function ConflictRow({ conflict, display, incomingLabel, chosenSide, onChange }) {
  const { title, context } = describeRow('scores', conflict.local, display);
  const labels = { local: display.t('merge.mine'), incoming: incomingLabel };
  const options = Object.entries(labels).map(([side, label]) => ({
    value: side,
    label: `${label} ${formatScore(conflict[side].value)}`,
    icon: side === chosenSide ? 'check' : undefined,
  }));

  return (
    <ChoiceRow
      title={title}
      description={context}
      options={options}
      value={chosenSide}
      onChange={onChange}
    />
  );
}
