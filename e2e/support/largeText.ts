import { expect } from '@playwright/test';

/** Runs in the page. A phone scales each text up to the limit in its props, which the web drops. */
function scaleTexts(scale: number) {
  function scaleOf(element) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))[1];
    do {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
      fiber = fiber.return;
    } while (typeof fiber.type !== 'string');
    return scale;
  }

  const scaledSizes = new WeakMap();
  new MutationObserver(() => {
    const unscaled = [...document.querySelectorAll('[dir=auto]')]
      .filter((element) => scaledSizes.get(element) !== element.style.fontSize)
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, sizes: { fontSize, lineHeight } };
      });
    for (const { element, sizes } of unscaled) {
      for (const [name, size] of Object.entries(sizes))
        element.style[name] = `${parseFloat(size) * scaleOf(element)}px`;
      scaledSizes.set(element, element.style.fontSize);
    }
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['style'] });
}

/** Restarts the phone with the system's text size set to `scale`. It must have no service worker. */
export async function enlargeText(phone, scale: number) {
  await phone.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale:1\b/g, `fontScale:${scale}`);
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  await phone.addInitScript(scaleTexts, scale);
  await phone.restart();
}

/** Runs in the page. */
function findMisfits(longestWord: number) {
  const misfits = new Set();
  for (const element of document.querySelectorAll('div, button, input, textarea, h1, h2, h3')) {
    const own = element.getBoundingClientRect();
    if (own.width === 0 || element.closest('[aria-hidden=true]')) continue;

    const { position, marginLeft, marginRight } = getComputedStyle(element);
    const frame = element.parentElement.getBoundingClientRect();
    const scrollsSideways = getComputedStyle(element.parentElement).overflowX === 'auto';
    const overhang = Math.max(
      frame.left - own.left + Math.min(0, parseFloat(marginLeft)),
      own.right - frame.right + Math.min(0, parseFloat(marginRight)),
    );
    if (overhang > 1 && position !== 'absolute' && !scrollsSideways)
      misfits.add(`overflows: ${element.innerText.slice(0, 60)}`);

    const words = element.firstChild?.data?.matchAll(/[^\s/–-]+/g) ?? [];
    for (const { 0: word, index } of words) {
      const range = new Range();
      range.setStart(element.firstChild, index);
      range.setEnd(element.firstChild, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1 && word.length <= longestWord) misfits.add(`squeezed: ${word}`);
    }
  }
  return [...misfits];
}

/** Nothing sticks out of its frame sideways, and no column is so narrow that it breaks a word. */
export async function expectAllFits(phone, where: string, longestWord = 12) {
  expect.soft(await phone.evaluate(findMisfits, longestWord), where).toEqual([]);
}
