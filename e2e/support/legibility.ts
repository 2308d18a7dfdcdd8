import AxeBuilder from '@axe-core/playwright';

export async function seriousFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .slice(0, 3)
        .map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 140)}`),
    );
}

/** Grows text as a phone's text size setting does: letters and line heights, and nothing else. Icons keep their size. */
export const enlargeText = (page, factor) =>
  page.addInitScript((scale) => {
    const grow = () => {
      const fresh = [...document.querySelectorAll('[dir=auto]:not([data-grown]):not([aria-hidden])')];
      const sizes = fresh
        .map((text) => getComputedStyle(text))
        .map(({ fontSize, lineHeight }) => [fontSize, lineHeight]);
      fresh.forEach((text, at) => {
        const [fontSize, lineHeight] = sizes[at].map((size) => `${parseFloat(size) * scale}px`);
        Object.assign(text.style, { fontSize, lineHeight });
        text.dataset.grown = '';
      });
    };
    new MutationObserver(grow).observe(document, { childList: true, subtree: true });
  }, factor);

/** Words and controls that are cut off by the screen or by a box that does not scroll. An ellipsis is not a cut. */
export const clippedParts = (page) =>
  page.evaluate(() => {
    const SLACK = 2;
    const AXES = [
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ];
    function isCut(part, [overflow, start, end]) {
      const own = part.getBoundingClientRect();
      for (let box = part.parentElement; box; box = box.parentElement) {
        const flow = getComputedStyle(box)[overflow];
        if (flow === 'auto' || flow === 'scroll') return false;
        const room = box.getBoundingClientRect();
        if (flow === 'hidden' && (own[start] < room[start] - SLACK || own[end] > room[end] + SLACK))
          return true;
      }
      return false;
    }
    return [
      ...document.querySelectorAll('[dir=auto], [role=button], [role=tab], [role=radio], [role=switch]'),
    ]
      .filter(
        (part) =>
          part.checkVisibility({ opacityProperty: true }) && !part.closest('[aria-hidden=true], [inert]'),
      )
      .filter((part) => AXES.some((axis) => isCut(part, axis)))
      .map((part) => `clipped: ${part.ariaLabel ?? part.textContent}`);
  });
