/** A phone or tablet is used by touch, even with a trackpad attached. */
export function useMouse(): boolean {
  return false;
}
