/**
 * The Firestore emulator keeps serving the listeners of a page that was closed, and slows to a halt
 * over a long run. Signing out as another tab would makes the app remove them first. The stored
 * sign-in is put back for the next page load.
 */
export async function releaseListeners(page) {
  if (page.isClosed() || !page.url().startsWith('http')) return;
  await page.evaluate(async () => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('firebase:authUser:'));
    if (!key) return;
    const storedUser = localStorage.getItem(key);
    localStorage.removeItem(key);
    window.dispatchEvent(new StorageEvent('storage', { key }));
    await new Promise((resolve) => setTimeout(resolve, 700));
    localStorage.setItem(key, storedUser);
  });
}
