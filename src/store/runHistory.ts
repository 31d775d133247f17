import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface RunHistoryState {
  hasFinishedRun: boolean;
}

export const useRunHistoryStore = create<RunHistoryState>()(
  persist((): RunHistoryState => ({ hasFinishedRun: false }), {
    name: 'run-history',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function markRunFinished(): void {
  useRunHistoryStore.setState({ hasFinishedRun: true });
}

export function clearRunHistory(): void {
  useRunHistoryStore.setState({ hasFinishedRun: false });
}
