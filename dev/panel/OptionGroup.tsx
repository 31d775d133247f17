import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/lib/theme';

interface OptionGroupProps<Value> {
  label: string;
  values: readonly Value[];
  initialValue: Value | null;
  onChange: (value: Value) => void;
}

export function OptionGroup<Value extends string>({
  label,
  values,
  initialValue,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const { tw } = useTheme();
  const [selectedValue, setSelectedValue] = useState(initialValue);
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-2`}>
      <AppText variant="label" language="en" style={tw`w-full`}>
        {label}
      </AppText>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              setSelectedValue(value);
              onChange(value);
            }}
            style={tw`justify-center rounded-full px-4 bg-${isSelected ? 'primary' : 'surfaceMuted'}`}
          >
            <AppText language="en" color={isSelected ? 'onPrimary' : 'textPrimary'}>
              {value}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
