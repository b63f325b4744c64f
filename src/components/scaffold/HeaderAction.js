import { IconAction } from '../ui';

export default function HeaderAction({ icon, label, onPress }) {
  return <IconAction icon={icon} label={label} color="onHeader" onPress={onPress} />;
}
