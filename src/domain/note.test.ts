import { normalizeNote } from './note';

test('a blank note is absent', () => {
  expect(normalizeNote(' \n')).toBeNull();
});

test('NUL and half an emoji are dropped, and a whole emoji stays', () => {
  expect(normalizeNote('🚗 а\0б\ud83d')).toBe('🚗 аб');
});
