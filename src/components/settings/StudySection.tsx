import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { MAX_TIMER_SECONDS, MIN_TIMER_SECONDS } from '@/domain/timerSetting';
import { useSettings, useSettingsEditor } from '@/hooks/useSettings';
import { useTranslation } from '@/lib/i18n';

import { SwitchRow } from './SwitchRow';
import { TimerStepper } from './TimerStepper';

export function StudySection(): ReactElement {
  const { t } = useTranslation();
  const { showTranslation, timerSeconds, autoplayAudio } = useSettings();
  const { changeSettings } = useSettingsEditor();
  return (
    <ListGroup title={t('settings.study.title')}>
      <SwitchRow
        icon="language"
        title={t('settings.study.translation')}
        subtitle={t('settings.study.translationNote')}
        value={showTranslation}
        onValueChange={(isOn) => changeSettings({ showTranslation: isOn })}
      />
      <SwitchRow
        icon="timer"
        title={t('settings.study.timer')}
        value={timerSeconds !== null}
        onValueChange={(isOn) => changeSettings({ timerSeconds: isOn ? MAX_TIMER_SECONDS : null })}
      />
      {timerSeconds !== null && (
        <ListRow
          icon="hourglass"
          title={t('settings.study.perQuestion')}
          subtitle={t('settings.study.range', { min: MIN_TIMER_SECONDS, max: MAX_TIMER_SECONDS })}
          trailing={
            <TimerStepper
              seconds={timerSeconds}
              onChange={(seconds) => changeSettings({ timerSeconds: seconds })}
            />
          }
        />
      )}
      <SwitchRow
        icon="volume-high"
        title={t('settings.study.autoplay')}
        value={autoplayAudio}
        onValueChange={(isOn) => changeSettings({ autoplayAudio: isOn })}
      />
    </ListGroup>
  );
}
