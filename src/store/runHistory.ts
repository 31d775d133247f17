import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface RunHistoryState {
  hasFinishedRun: boolean;
  markRunFinished: () => void;
  clearRunHistory: () => void;
}

export const useRunHistoryStore = create<RunHistoryState>()(
  persist(
    (set) => ({
      hasFinishedRun: false,
      markRunFinished: () => set({ hasFinishedRun: true }),
      clearRunHistory: () => set({ hasFinishedRun: false }),
    }),
    { name: 'run-history', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);
