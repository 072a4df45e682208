import { describe, expect, it } from 'vitest';
import { areCourtNamesSimilar } from './court-names';

describe('areCourtNamesSimilar', () => {
  it.each([
    ['Rucker Park', 'rucker park courts'],
    ['Venice Beach', 'venice beech'],
    ['West 4th Street', 'W. Fourth St Courts'],
    ['Plaza Bolívar', 'PLAZA BOLIVAR'],
    ['St. Mary’s Park', 'Saint Marys'],
    ['P.S. 11 North', 'PS11 Playground North'],
    ['Basketball Court', 'Rucker Park'],
    ['Pier Court 01', 'Pier Court 1'],
    [null, 'Rucker Park'],
    ['Парк Горького', 'парк горьково'],
    ['代々木公園', '代々木公園コート'],
  ])('treats %s and %s as one court', (name, otherName) => {
    expect(areCourtNamesSimilar(name, otherName)).toBe(true);
  });

  it.each([
    ['Court 1', 'Court 2'],
    ['Court A', 'Court B'],
    ['Lincoln Park North', 'Lincoln Park South'],
    ['Pier 2 Court One', 'Pier 2 Court #3'],
    ['Lincoln Court D', 'Lincoln Court E'],
    ['Lincoln Court I', 'Lincoln Court II'],
    ['Лужники корт А', 'Лужники корт Б'],
    ['ملعب الحديقة ١', 'ملعب الحديقة ٢'],
    ['Rucker Park', 'Dyckman Park'],
    ['Парк Горького', 'Сокольники'],
  ])('treats %s and %s as distinct', (name, otherName) => {
    expect(areCourtNamesSimilar(name, otherName)).toBe(false);
  });
});
