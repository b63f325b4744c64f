import IconAction from '../controls/IconAction';

export default function HeaderAction({ icon, label, onPress }) {
  return <IconAction icon={icon} label={label} color="onHeader" onPress={onPress} />;
}
