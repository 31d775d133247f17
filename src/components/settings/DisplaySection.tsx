import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSettings, useSettingsEditor } from '@/hooks/useSettings';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

/** Each is named in itself, so that it can be found from the other language. */
const LANGUAGE_OPTIONS = [
  { value: 'ja', label: '日本語', language: 'ja' },
  { value: 'en', label: 'English', language: 'en' },
] as const;

const THEMES = ['system', 'light', 'dark'] as const;

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { changeSettings } = useSettingsEditor();
  return (
    <ListGroup title={t('settings.display.title')}>
      <ChoiceRow
        icon="globe"
        label={t('settings.display.language')}
        options={[{ value: 'system', label: t('settings.display.system') }, ...LANGUAGE_OPTIONS]}
        value={settings.language}
        onValueChange={(language) => changeSettings({ language })}
      />
      <ChoiceRow
        icon="contrast"
        label={t('settings.display.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.display.${value}`) }))}
        value={settings.theme}
        onValueChange={(theme) => changeSettings({ theme })}
      />
    </ListGroup>
  );
}

function ChoiceRow<Value extends string>({
  icon,
  ...controlProps
}: ComponentProps<typeof SegmentedControl<Value>> & { icon: IconName }): ReactElement {
  const { tw } = useTheme();
  return (
    <View>
      <ListRow icon={icon} title={controlProps.label} />
      <SegmentedControl {...controlProps} style={tw`mx-3.5 mb-3.5`} />
    </View>
  );
}
