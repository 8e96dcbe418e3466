import type { Page } from '@playwright/test';

/** A view with its styles, and the size that Chromium gave it. */
export interface LayoutBox {
  description: string;
  /** Computed values by CSS name, with percentages and `auto` unresolved. */
  style: Record<string, string>;
  width: number;
  height: number;
  /** For text only: its width on one line. */
  textWidth?: number;
  children: LayoutBox[];
}

/** Returns the tree of the app, and one for each modal. */
export function readLayoutBoxes(page: Page): Promise<LayoutBox[]> {
  return page.evaluate(() => {
    const LAYOUT_PROPERTY =
      /^(flex-|align-|justify-content|(min-|max-)?(width|height)$|margin-|padding-|border-\w+-(width|style)|(row|column)-gap|(left|top|right|bottom|position|aspect-ratio|overflow-y)$)/;
    const propertyNames = [...getComputedStyle(document.body), 'aspect-ratio'].filter((name) =>
      LAYOUT_PROPERTY.test(name),
    );
    const isModal = (element: Element) => getComputedStyle(element).position === 'fixed';

    function listChildren(element: Element): Element[] {
      return [...element.children].flatMap((child) => {
        const { display } = getComputedStyle(child);
        if (display === 'contents') return listChildren(child);
        return display === 'none' || isModal(child) ? [] : [child];
      });
    }

    function measureTextWidth(element: Element) {
      const copy = element.cloneNode(true) as HTMLElement;
      copy.style.cssText += 'position: fixed; width: max-content; max-width: none; padding: 0';
      element.after(copy);
      const { width } = copy.getBoundingClientRect();
      copy.remove();
      return width;
    }

    function readBox(element: Element): LayoutBox {
      const styleMap = element.computedStyleMap();
      const isView = getComputedStyle(element).display === 'flex';
      const classNames = [...element.classList].filter((name) => !/^(css|r)-/.test(name));
      const text = element.textContent ?? '';
      // Unlike the bounding rectangle, the offset size ignores transforms. An `svg` has none.
      const { offsetWidth, offsetHeight, clientWidth, clientHeight } = element as HTMLElement;
      return {
        description: `<${classNames.join(' ')}> "${text.slice(0, 40)}"`,
        style: Object.fromEntries(propertyNames.map((name) => [name, `${styleMap.get(name)}`])),
        width: offsetWidth ?? clientWidth,
        height: offsetHeight ?? clientHeight,
        textWidth: !isView && text ? measureTextWidth(element) : undefined,
        children: isView ? listChildren(element).map(readBox) : [],
      };
    }

    const modals = [...document.querySelectorAll('body *')].filter(isModal);
    return [...document.querySelectorAll('#root'), ...modals].map(readBox);
  });
}
