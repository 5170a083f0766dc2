import { StyleSheet } from 'react-native';
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import { device } from './device';

const LENGTH = /^(margin|padding|top|left|right|bottom|flexBasis)|(width|height|gap|radius)$/i;

function isUnderstood(name, value) {
  const attribute = styleAttributes[name];
  if (!attribute || Number.isNaN(value)) return false;
  if (name === 'fontFamily') return device.fonts.has(value);
  if (LENGTH.test(name)) return Number.isFinite(value) || /^(auto|-?[\d.]+%)$/.test(value);
  // React Native's parsers give nothing, or an empty list, for what they cannot read.
  const parsed = attribute.process ? attribute.process(value) : value;
  return parsed !== undefined && parsed?.length !== 0;
}

function faultsOf({ type, props, children }) {
  const style = StyleSheet.flatten([props.style, props.contentContainerStyle]);
  const text = (children ?? []).filter((child) => typeof child === 'string').join('');
  return [
    ...Object.entries(style)
      .filter(([name, value]) => value !== undefined && !isUnderstood(name, value))
      .map(([name, value]) => `a phone cannot read ${name}: ${value}`),
    text && type !== 'Text' && `"${text}" stands outside <Text>`,
    // Android's own text colour is half transparent, and fades emoji too.
    text && !style.color && `"${text}" has no colour`,
    props.multiline && props.scrollEnabled !== false && 'iOS leaves this box under the keyboard',
    type === 'Modal' &&
      !props.supportedOrientations?.includes('landscape') &&
      'iOS turns the screen upright for this modal',
  ].filter(Boolean);
}

const viewsIn = (node) => (node?.type ? [node, ...(node.children ?? []).flatMap(viewsIn)] : []);

/** What a browser forgives in a rendered tree, and a phone does not. */
export function phoneFaultsIn(tree) {
  const views = [tree].flat().flatMap(viewsIn);
  const modals = views.filter(({ type }) => type === 'Modal');
  const tooMany = modals.length > 1 ? ['iOS presents one modal at a time'] : [];
  return [...new Set(views.flatMap(faultsOf)), ...tooMany];
}
