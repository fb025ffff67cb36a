export * from './entries/data';
export * from './entries/orders';
export * from './entries/push';
