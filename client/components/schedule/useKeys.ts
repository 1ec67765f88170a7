/** A phone passes on no key presses; there, the sheets do all that the keys do. */
export const useKeys: (handle: (event: KeyboardEvent) => boolean) => void = () => undefined;
