/** Frees the element's decoder without waiting for garbage collection. */
export function unloadVideoElement(element: HTMLVideoElement): void {
  element.removeAttribute('src');
  element.load();
}
