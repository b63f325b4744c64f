import ListRow from './ListRow';

export default function AddRow({ label, ...rowProps }) {
  return <ListRow isDense icon="plus" color="primary" title={label} {...rowProps} />;
}
