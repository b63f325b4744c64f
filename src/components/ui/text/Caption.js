import AppText from './AppText';

export default function Caption(textProps) {
  return <AppText color="onSurfaceVariant" {...textProps} />;
}
