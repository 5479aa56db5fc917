import { LANGUAGES, type Language } from '@merchant-payments/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceLanguageCode } from './device-language';

const deviceLanguage = LANGUAGES.find((language) => language === deviceLanguageCode()) ?? 'en';

const useChoice = create<{ chosen?: Language }>()(
  persist(() => ({}), { name: 'language', storage: createJSONStorage(() => AsyncStorage) }),
);

export function useLanguage(): Language {
  return useChoice((state) => state.chosen ?? deviceLanguage);
}

export function currentLanguage(): Language {
  return useChoice.getState().chosen ?? deviceLanguage;
}

export function setLanguage(chosen: Language): void {
  useChoice.setState({ chosen });
}
