import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { App } from '@/App';
import { useTheme } from '@/lib/theme';
import type { Services } from '@/services/types';

import type { Fakes } from './fakes';
import { DeveloperPanel } from './panel/DeveloperPanel';

export function DevApp({ services, fakes }: { services: Services; fakes: Fakes }): ReactElement {
  const { tw } = useTheme();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <View style={tw`flex-1`}>
      <App services={services} />
      {/* As wide as the screens' 20-point padding, so that it covers no control. */}
      <Pressable
        role="button"
        aria-label="Developer panel"
        testID="developer-panel-handle"
        onPress={() => setIsPanelOpen(true)}
        style={tw`absolute right-0 top-1/3 h-14 w-5 items-end`}
      >
        <View style={tw`h-full w-1.5 rounded-l-full bg-borderStrong`} />
      </Pressable>
      {isPanelOpen && <DeveloperPanel fakes={fakes} onClose={() => setIsPanelOpen(false)} />}
    </View>
  );
}
