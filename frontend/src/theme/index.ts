export * from './childAppearance';
export * from './textStyles';
export * from './dimensions';
export * from './motion';
export * from './palette';
export * from './taskAppearance';
export * from './themedStyles';
