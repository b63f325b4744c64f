import TextField from '../forms/TextField';

export default function PasswordField(fieldProps) {
  return (
    <TextField secureTextEntry autoCapitalize="none" submitBehavior="submit" {...fieldProps} />
  );
}
