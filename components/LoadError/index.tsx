import { EmptyState } from '@/components/EmptyState';

interface LoadErrorProps {
  /** What failed to load, in the driver's words: "vehicles". */
  subject: string;
  onRetry(): void;
  isRetrying?: boolean;
}

export function LoadError({ subject, onRetry, isRetrying }: LoadErrorProps) {
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={`Couldn’t load ${subject}`}
      detail="Check your connection, then try again."
      action={{ label: 'Try again', onPress: () => onRetry(), isLoading: isRetrying }}
    />
  );
}
