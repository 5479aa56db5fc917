// A browser itself makes room for the on-screen keyboard: see the viewport in public/index.html.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
  ScrollView as KeyboardAwareScrollView,
} from 'react-native';
