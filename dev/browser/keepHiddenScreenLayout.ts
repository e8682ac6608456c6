/**
 * A covered screen keeps its layout on a phone, but gets `display: none` in a browser. There a
 * FlashList would measure every row as zero, render them all, and download every page.
 */
export function keepHiddenScreenLayout(): void {
  const style = document.head.appendChild(document.createElement("style"));
  style.textContent =
    'div[style*="display: none"] { display: flex !important; visibility: hidden; }';
}
