import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps) {
  const percent = totalCount === 0 ? 0 : Math.round((100 * completedCount) / totalCount);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-surfaceMuted"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
