import {
  normalizeCode,
  normalizeName,
  normalizePhone,
  validateEmail,
  validateName,
  validatePhone,
} from '../fieldRules';

describe('normalizeCode', () => {
  it.each([
    '123456',
    '123 456',
    '123-456',
    ' 123456\n',
    'Code: 123456',
    '1234567',
  ])('reads %j as 123456', text => {
    expect(normalizeCode(text)).toBe('123456');
  });
});

describe('validateEmail', () => {
  it.each([' Rider@Example.org ', "o'rider+bus@mail.example.org"])(
    'accepts %j',
    text => {
      expect(validateEmail(text)).toBe(true);
    },
  );

  it.each([
    'rider',
    'rider@example',
    'a..b@example.org',
    'ri der@example.org',
    'rider@example,org',
  ])('refuses %j', text => {
    expect(validateEmail(text)).toBe('Enter an address like name@example.org');
  });

  it('refuses more than 254 characters', () => {
    expect(validateEmail(`${'a'.repeat(243)}@example.org`)).toBe(
      'Enter an address like name@example.org',
    );
  });

  it('asks for an address when the field is blank', () => {
    expect(validateEmail(' ')).toBe('Enter your e-mail address');
  });

  it('refuses the current address in any letter case', () => {
    expect(validateEmail('Rider@example.org', 'rider@example.org')).toBe(
      'This is already your address',
    );
  });
});

describe('name', () => {
  it('replaces pasted tabs and line breaks with one space', () => {
    expect(normalizeName(' Example\t\nRider ')).toBe('Example Rider');
  });

  it('accepts 100 characters', () => {
    expect(validateName('a'.repeat(100))).toBe(true);
  });

  it('refuses 101 characters', () => {
    expect(validateName('a'.repeat(101))).toBe('Use at most 100 characters');
  });
});

describe('phone', () => {
  it.each(['', '06.39.98.00.00', '+33 (0)6 39-98-00-00'])(
    'accepts %j',
    text => {
      expect(validatePhone(text)).toBe(true);
    },
  );

  it.each(['12345', '1234567890123456', '06 39 98 AB', '06+39980000'])(
    'refuses %j',
    text => {
      expect(validatePhone(text)).toBe('Enter a number with 6 to 15 digits');
    },
  );

  it('removes the direction marks around a copied number', () => {
    expect(normalizePhone('\u202d06 39 98 00 00\u202c')).toBe('06 39 98 00 00');
  });

  it('turns a blank field into null', () => {
    expect(normalizePhone(' ')).toBeNull();
  });
});
