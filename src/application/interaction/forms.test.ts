import type { ZodType } from 'zod';

import { codeSchema, emailSchema, nameSchema, newPasswordSchema } from './forms';

function getFirstError(schema: ZodType, input: string) {
  return schema.safeParse(input).error?.issues[0]?.message;
}

describe('nameSchema', () => {
  it.each([
    ['stray white space', '  Maple \n Street\u00A0', 'Maple Street'],
    ['direction marks', '\u202Bשרה\u202C', 'שרה'],
    ['decomposed accents', 'Jose\u0301', 'José'],
  ])('normalizes %s', (_, input, expected) => {
    expect(nameSchema.parse(input)).toBe(expected);
  });

  it.each(['خانه\u200Cی ما', '👨\u200D👩\u200D👧'])('keeps the joiners in %s', (name) => {
    expect(nameSchema.parse(name)).toBe(name);
  });

  it('accepts 40 characters outside the Basic Multilingual Plane', () => {
    expect(getFirstError(nameSchema, '𠮷'.repeat(40))).toBeUndefined();
  });

  it('refuses 41 characters', () => {
    expect(getFirstError(nameSchema, '家'.repeat(41))).toBe('Use 40 characters or fewer.');
  });

  it('treats invisible text as missing', () => {
    expect(getFirstError(nameSchema, ' \u200B\uFEFF ')).toBe('Fill this in to continue.');
  });
});

describe('emailSchema', () => {
  it.each([
    ' Alex@Example.COM ',
    '\u200Ealex@example.com\u200B',
    'ａｌｅｘ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  ])('normalizes %j', (input) => {
    expect(emailSchema.parse(input)).toBe('alex@example.com');
  });

  it.each(['alex', 'alex@example', 'alex @example.com', 'a@example.com, b@example.com'])(
    'refuses %j',
    (input) => {
      expect(getFirstError(emailSchema, input)).toMatch(/like name@example.com/);
    },
  );
});

describe('newPasswordSchema', () => {
  it('keeps surrounding spaces', () => {
    expect(newPasswordSchema.parse(' password ')).toBe(' password ');
  });

  it('counts characters instead of UTF-16 units', () => {
    expect(getFirstError(newPasswordSchema, '🔥'.repeat(7))).toBe('Use at least 8 characters.');
  });
});

it('extracts the code from a pasted link', () => {
  expect(codeSchema.parse(' larum://invitation?code=ABCD-EFGH-2345\n')).toBe('ABCD-EFGH-2345');
});
