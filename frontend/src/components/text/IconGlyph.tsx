export { default as IconGlyph } from '@expo/vector-icons/Ionicons';
