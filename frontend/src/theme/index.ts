export * from './childAppearance';
export * from './textStyles';
export * from './dimensions';
export type * from './iconNames';
export * from './motion';
export * from './palette';
export * from './stylesBy';
export * from './taskAppearance';
export * from './themedStyles';
