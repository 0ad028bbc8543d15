export * from './legend';
export * from './mapScene';
export * from './objectStyle';
export * from './standClasses';
