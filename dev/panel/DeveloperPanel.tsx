import { useState, type ReactElement } from 'react';
import { Modal, ScrollView } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useTheme } from '@/lib/theme';

import type { Fakes } from '../fakes';
import { STORE_BEHAVIORS } from '../fakes/billing';
import { TEST_LOGINS } from '../fakes/identity';
import {
  setPushPermission,
  setStoreBehavior,
  setTestLogin,
  tapDailyNotification,
} from './commands';
import { OptionGroup } from './OptionGroup';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

interface DeveloperPanelProps {
  fakes: Fakes;
  onClose: () => void;
}

export function DeveloperPanel({ fakes, onClose }: DeveloperPanelProps): ReactElement {
  const { tw } = useTheme();
  const [errorMessage, setErrorMessage] = useState<string>();
  const commands: Record<string, () => Promise<void>> = {
    'Tap today’s notification': () => tapDailyNotification(fakes, 0),
    'Tap yesterday’s notification': () => tapDailyNotification(fakes, 1),
    'Cancel the renewal (then Restore)': () => fakes.billing.cancelRenewal(),
    'Expire the subscription (then Restore)': () => fakes.billing.expireSubscription(),
    'Reset the store account': () => fakes.billing.resetStoreAccount(),
  };

  return (
    <Modal onRequestClose={onClose}>
      <ScrollView style={tw`bg-background`} contentContainerStyle={tw`gap-3 px-5 py-14`}>
        <AppText role="heading" variant="title2" language="en">
          Developer panel
        </AppText>
        <OptionGroup
          label="Test login behind the Apple and Google buttons"
          values={TEST_LOGINS}
          initialValue={fakes.identity.login}
          onChange={(login) => setTestLogin(fakes, login)}
        />
        <OptionGroup
          label="Store"
          values={STORE_BEHAVIORS}
          initialValue={fakes.billing.behavior}
          onChange={(behavior) => setStoreBehavior(fakes, behavior)}
        />
        <OptionGroup
          label="Notification permission"
          values={PERMISSIONS}
          initialValue={fakes.push.permission}
          onChange={(permission) => setPushPermission(fakes, permission)}
        />
        {Object.entries(commands).map(([label, runCommand]) => (
          <Button
            key={label}
            variant="tonal"
            label={label}
            onPress={() =>
              runCommand().then(onClose, (error: Error) => setErrorMessage(error.message))
            }
          />
        ))}
        {errorMessage && <AppText color="dangerText">{errorMessage}</AppText>}
        <Button label="Close" onPress={onClose} />
      </ScrollView>
    </Modal>
  );
}
