import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

interface ThemePreferenceState {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

/** The chosen theme. It belongs to the phone, so it survives sign-out. */
export const useThemePreference = create<ThemePreferenceState>()(
  persist((set) => ({ preference: 'system', setPreference: (preference) => set({ preference }) }), {
    name: 'theme-preference',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
