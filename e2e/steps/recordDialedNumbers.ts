/** Cancels the page's `tel:` navigations and appends each number to the returned array. */
export async function recordDialedNumbers(page) {
  const dialedNumbers = [];
  await page.exposeFunction('recordDialedNumber', (number) => dialedNumbers.push(number));
  await page.evaluate(() =>
    window.navigation.addEventListener('navigate', (event) => {
      const { protocol, pathname } = new URL(event.destination.url);
      if (protocol !== 'tel:') return;
      event.preventDefault();
      window.recordDialedNumber(pathname);
    }),
  );
  return dialedNumbers;
}
