/**
 * The browser hides a covered stack screen with `display: none`, under which a FlashList measures its
 * rows at 0 and can stay blank after going back. On a phone, a covered screen keeps its layout.
 */
export function keepCoveredScreenLayout(): void {
  const textContent =
    '[aria-hidden=true][style*="display: none"] { display: flex !important; visibility: hidden }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
