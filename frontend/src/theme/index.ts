export * from './childLooks';
export * from './lettering';
export * from './measures';
export * from './motion';
export * from './palette';
export * from './taskLooks';
export * from './themedStyles';
