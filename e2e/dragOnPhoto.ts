/** Drags in the photo editor between two points whose coordinates are fractions of the photo's size. */
export async function dragOnPhoto(page, [fromX, fromY], [toX, toY]) {
  const { x, y, width, height } = await page.getByLabel('Photo being edited').boundingBox();
  await page.mouse.move(x + width * fromX, y + height * fromY);
  await page.mouse.down();
  await page.mouse.move(x + width * toX, y + height * toY, { steps: 8 });
  await page.mouse.up();
}
