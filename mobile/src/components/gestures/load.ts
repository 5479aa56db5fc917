/**
 * The only way in to whatever uses Reanimated or Gesture Handler. They weigh 200 KB gzipped, and the bundler moves
 * anything that two lazy modules share into the web app's first load.
 */
export function loadGestures(): Promise<typeof import('./parts')> {
  return import('./parts');
}
