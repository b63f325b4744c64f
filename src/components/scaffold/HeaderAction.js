import { IconAction } from '../ui';

export default function HeaderAction(actionProps) {
  return <IconAction color="onHeader" {...actionProps} />;
}
