import { Linking } from 'react-native';
import { SERVER_URL } from './api/server';

/** The merchants' guide is a page of its own, which needs no sign-in. */
export function openGuide(): void {
  void Linking.openURL(`${SERVER_URL}/huong-dan.html`);
}
