import {expect} from '@playwright/test';

/** Waits until no loading indicator is shown. */
export async function waitUntilLoaded(page) {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
}

/** Lists the visible text that leaves the viewport sideways, unless it scrolls or ends in an ellipsis. */
export function listOverflowingText(page) {
  return page.evaluate(() => {
    function isClippedByDesign(element) {
      const {overflowX, textOverflow} = getComputedStyle(element);
      return (
        overflowX === 'auto' ||
        textOverflow === 'ellipsis' ||
        (element.parentElement && isClippedByDesign(element.parentElement))
      );
    }
    return [...document.body.querySelectorAll('*')]
      .filter(element => {
        const {left, right} = element.getBoundingClientRect();
        return (
          (left < -1 || right > innerWidth + 1) &&
          element.textContent &&
          element.checkVisibility() &&
          !isClippedByDesign(element.parentElement)
        );
      })
      .map(element => element.textContent.slice(0, 80));
  });
}
