import type { Page } from '@playwright/test';
import type { Config, Node } from 'yoga-layout';

import { type LayoutBox, readLayoutBoxes } from './layoutBoxes';

type YogaModule = typeof import('yoga-layout');

/** The engines round differently, and the error adds up over nested views. */
const TOLERANCE_DP = 3;
/** In the order of Yoga's `Edge`. */
const EDGES = ['left', 'top', 'right', 'bottom'];

function parseLength(value: string): number | `${number}%` | undefined {
  if (value.endsWith('%')) return `${parseFloat(value)}%`;
  return value.endsWith('px') ? parseFloat(value) : undefined;
}

/** Returns the member of a Yoga enum for a CSS keyword, such as `Align.FlexStart` for `flex-start`. */
function findEnumValue(members: object, keyword: string, defaultValue: number): number {
  const name = keyword.replaceAll('-', '');
  return Object.entries(members).find(([key]) => key.toLowerCase() === name)?.[1] ?? defaultValue;
}

function applyFlexStyle(yoga: YogaModule, node: Node, { style }: LayoutBox) {
  const { Align, FlexDirection, Gutter, Justify, Overflow, Wrap } = yoga;
  node.setFlexDirection(
    findEnumValue(FlexDirection, style['flex-direction'], FlexDirection.Column),
  );
  node.setFlexWrap(findEnumValue(Wrap, style['flex-wrap'], Wrap.NoWrap));
  node.setJustifyContent(findEnumValue(Justify, style['justify-content'], Justify.FlexStart));
  node.setAlignItems(findEnumValue(Align, style['align-items'], Align.Stretch));
  node.setAlignSelf(findEnumValue(Align, style['align-self'], Align.Auto));
  node.setFlexGrow(Number(style['flex-grow']));
  node.setFlexShrink(Number(style['flex-shrink']));
  node.setFlexBasis(parseLength(style['flex-basis']));
  node.setGap(Gutter.Column, parseLength(style['column-gap']));
  node.setGap(Gutter.Row, parseLength(style['row-gap']));
  if (style['overflow-y'] === 'auto') node.setOverflow(Overflow.Scroll);
}

function applyBoxStyle(yoga: YogaModule, node: Node, { style }: LayoutBox) {
  node.setWidth(parseLength(style.width));
  node.setHeight(parseLength(style.height));
  // react-native-web sets minimums of 0, where React Native sets none.
  node.setMinWidth(parseLength(style['min-width']) || undefined);
  node.setMinHeight(parseLength(style['min-height']) || undefined);
  node.setMaxWidth(parseLength(style['max-width']));
  node.setMaxHeight(parseLength(style['max-height']));
  const [ratioWidth, ratioHeight = 1] = style['aspect-ratio'].split('/').map(Number);
  if (ratioWidth) node.setAspectRatio(ratioWidth / ratioHeight);
  if (style.position === 'absolute') node.setPositionType(yoga.PositionType.Absolute);
  EDGES.forEach((edgeName, edge) => {
    const margin = style[`margin-${edgeName}`];
    node.setMargin(edge, margin === 'auto' ? margin : parseLength(margin));
    node.setPadding(edge, parseLength(style[`padding-${edgeName}`]));
    const hasBorder = style[`border-${edgeName}-style`] !== 'none';
    node.setBorder(edge, hasBorder ? parseFloat(style[`border-${edgeName}-width`]) : 0);
    node.setPosition(edge, parseLength(style[edgeName]));
  });
}

function createNode(yoga: YogaModule, config: Config, box: LayoutBox): Node {
  const node = yoga.default.Node.create(config);
  applyFlexStyle(yoga, node, box);
  applyBoxStyle(yoga, node, box);
  const { style, textWidth } = box;
  if (textWidth !== undefined) {
    // Text keeps Chromium's height: at another width it is reported anyway.
    const height =
      box.height - parseFloat(style['padding-top']) - parseFloat(style['padding-bottom']);
    node.setMeasureFunc((maxWidth) => ({
      width: maxWidth < textWidth ? maxWidth : textWidth,
      height,
    }));
    // Text shrinks by default in a browser only.
    if (!/<.*\b(shrink|flex-1)\b.*>/.test(box.description)) node.setFlexShrink(0);
  }
  box.children.forEach((child, index) => node.insertChild(createNode(yoga, config, child), index));
  return node;
}

/** Reports only the outermost views that differ. */
function listDifferences(box: LayoutBox, node: Node): string[] {
  const { width, height } = node.getComputedLayout();
  if (Math.max(Math.abs(width - box.width), Math.abs(height - box.height)) > TOLERANCE_DP) {
    return [`${box.description} is ${box.width} × ${box.height}, but ${width} × ${height} in Yoga`];
  }
  return box.children.flatMap((child, index) => listDifferences(child, node.getChild(index)));
}

/** Lays the page out again with Yoga, as Android does. Returns one line per view of another size. */
export async function findYogaDifferences(page: Page) {
  const yoga = await import('yoga-layout');
  const config = yoga.default.Config.create();
  // React Native keeps all of Yoga's departures from CSS.
  config.setErrata(yoga.Errata.All);
  return (await readLayoutBoxes(page)).flatMap((rootBox) => {
    const rootNode = createNode(yoga, config, rootBox);
    rootNode.setWidth(rootBox.width);
    rootNode.setHeight(rootBox.height);
    rootNode.calculateLayout(rootBox.width, rootBox.height);
    const differences = listDifferences(rootBox, rootNode);
    rootNode.freeRecursive();
    return differences;
  });
}
