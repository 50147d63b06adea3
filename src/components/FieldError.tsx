import { AppText } from './AppText';

/** Stands beside the field or control that it is about. */
export function FieldError({ message, className }: { message: string; className?: string }) {
  return (
    <AppText variant="caption" color="danger" role="alert" className={className}>
      {message}
    </AppText>
  );
}
