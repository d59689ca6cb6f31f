import { displayNameSchema, emailSchema, newPasswordSchema } from './fields';

describe('newPasswordSchema', () => {
  it.each(['a'.repeat(8), 'a'.repeat(72), ' spazi inclusi '])(
    'accepts "%s" unchanged',
    (password) => {
      expect(newPasswordSchema.parse(password)).toBe(password);
    },
  );

  it('rejects seven characters', () => {
    expect(() => newPasswordSchema.parse('a'.repeat(7))).toThrow('almeno 8 caratteri');
  });

  it('counts the upper limit in bytes', () => {
    expect(() => newPasswordSchema.parse('è'.repeat(37))).toThrow('troppo lunga');
  });
});

it.each([' L ', 'a'.repeat(31)])('rejects the display name "%s"', (name) => {
  expect(() => displayNameSchema.parse(name)).toThrow('da 2 a 30 caratteri');
});

it.each(['luca', 'luca@example', 'luca ferri@example.com'])('rejects the email "%s"', (email) => {
  expect(() => emailSchema.parse(email)).toThrow('email valida');
});
