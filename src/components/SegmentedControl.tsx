import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { Tappable } from './Tappable';

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string; detail?: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <FontScaleLimit>
      <View role="tablist" className="flex-row rounded-full bg-surfaceMuted px-1">
        {segments.map(({ value, label, detail }) => {
          const isSelected = value === selectedValue;
          return (
            <Tappable
              key={value}
              role="tab"
              label={detail ? `${label}, ${detail}` : label}
              aria-selected={isSelected}
              onPress={() => onChange(value)}
              className="min-h-11 flex-1 py-1"
            >
              <View className={clsx('grow items-center justify-center rounded-full p-1', isSelected && 'bg-surface')}>
                <AppText
                  variant="captionStrong"
                  color={isSelected ? 'textPrimary' : 'textSecondary'}
                  className="text-center"
                >
                  {label}
                </AppText>
                {detail !== undefined && (
                  <AppText variant="footnote" color="textSecondary" className="text-center">
                    {detail}
                  </AppText>
                )}
              </View>
            </Tappable>
          );
        })}
      </View>
    </FontScaleLimit>
  );
}
