import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface Props<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A single choice among pill chips. Each 40 dp chip has a 48 dp touch target. */
export function ChipGroup<Value extends string>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row flex-wrap gap-x-2">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            className="py-1 active:opacity-70"
          >
            <View
              className={`min-h-10 justify-center rounded-full px-5 ${isSelected ? 'bg-accent-fill' : 'bg-control'}`}
            >
              <Text variant="action" color={isSelected ? 'on-accent' : 'primary'}>
                {label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
