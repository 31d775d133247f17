import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface BuilderControlsProps {
  canClear: boolean;
  canCheck: boolean;
  onClear: () => void;
  onCheck: () => void;
}

export function BuilderControls({
  canClear,
  canCheck,
  onClear,
  onCheck,
}: BuilderControlsProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      <Button
        variant="secondary"
        icon="arrow-undo"
        label={t('builder.clear')}
        isDisabled={!canClear}
        onPress={onClear}
        style={tw`grow`}
      />
      <Button
        label={t('builder.check')}
        isDisabled={!canCheck}
        onPress={onCheck}
        style={{ flexGrow: 6 }}
      />
    </View>
  );
}
