import TextField from './TextField';

export default function PasswordField(fieldProps) {
  return (
    <TextField secureTextEntry autoCapitalize="none" submitBehavior="submit" {...fieldProps} />
  );
}
