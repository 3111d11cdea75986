export * from './palette';
export * from './PaletteContext';
export * from './tokens';
