const faultsNow = (page) =>
  page.evaluate(() => {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    const shown = [...root.querySelectorAll('*')].filter((each) => each.checkVisibility());
    const scrolls = (element, property) =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element)[property]) ||
        scrolls(element.parentElement, property));
    const tabBar = shown.find((each) => each.matches('[role=tablist]'));
    return shown.flatMap((element) => {
      const box = element.getBoundingClientRect();
      const isControl = element.matches(
        'button, input, [role=button], [role=switch], [role=tab], [role=radio]',
      );
      const isText = element.matches('[dir=auto]');
      const floor =
        tabBar && !tabBar.contains(element) ? tabBar.getBoundingClientRect().top : innerHeight;
      const faults = {
        small: isControl && Math.min(box.width, box.height) < 47.5,
        cut:
          isText &&
          (element.scrollWidth > element.clientWidth + 1 ||
            element.scrollHeight > element.clientHeight + 8),
        outside:
          (isText || isControl) && box.right > innerWidth + 1 && !scrolls(element, 'overflowX'),
        below: (isText || isControl) && box.bottom > floor + 1 && !scrolls(element, 'overflowY'),
      };
      return Object.keys(faults)
        .filter((fault) => faults[fault])
        .map((fault) => `${fault}: ${element.ariaLabel ?? element.textContent}`);
    });
  });

/** Controls that a gloved thumb would miss, and text that is cut off or pushed off the side. */
export async function layoutFaultsOn(page) {
  if ((await faultsNow(page)).length === 0) return [];
  // The weight is sized from its card's measured height, and so follows it by a frame or two.
  for (let frame = 0; frame < 3; frame += 1)
    await page.evaluate(() => new Promise(requestAnimationFrame));
  return faultsNow(page);
}
